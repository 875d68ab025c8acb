import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { ToggleRow } from "@/components/ui/Toggle";
import { useAlertSwitch } from "@/hooks/alerts/useAlertSwitch";
import { useAllowLocation } from "@/hooks/useAllowLocation";
import type { Action } from "@/lib/message";
import { usePositionStore } from "@/store/positionStore";

export function AlertsRow(): ReactElement {
  const { isOn, isBusy, isRefused, setOn } = useAlertSwitch();
  const allowLocation = useAllowLocation();
  const hasLocation = usePositionStore(
    ({ permission }) => permission === null || permission === "granted",
  );
  return (
    <>
      <ToggleRow
        icon="notifications-outline"
        label="Incident alerts"
        detail="New incidents and closures near you or your route"
        isOn={isOn}
        isDisabled={isBusy}
        onChange={setOn}
      />
      {isRefused && (
        <Hindrance
          title="Alerts are off"
          detail="Allow notifications, then turn them on again."
          action={{ label: "Allow", onPress: () => void Linking.openSettings() }}
        />
      )}
      {isOn && !hasLocation && (
        <Hindrance
          title="Alerts need your location"
          detail="Without it, Ompad can't tell what is near you."
          action={{ label: "Allow", onPress: allowLocation }}
        />
      )}
    </>
  );
}

function Hindrance(message: { title: string; detail: string; action: Action }): ReactElement {
  return (
    <View style={styles.hindrance}>
      <Banner icon="notifications-off" tone="warning" {...message} />
    </View>
  );
}

const styles = StyleSheet.create({
  hindrance: { paddingHorizontal: 12, paddingBottom: 12 },
});
