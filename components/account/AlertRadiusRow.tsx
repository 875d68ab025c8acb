import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { Slider } from "@/components/ui/Slider";
import { MAX_ALERT_RADIUS_KM, MIN_ALERT_RADIUS_KM } from "@/core/account/account";
import { useSettings } from "@/hooks/account/useSettings";
import { GUTTER } from "@/lib/theme";

export function AlertRadiusRow(): ReactElement {
  const { settings, change } = useSettings();
  return (
    <View>
      <Row icon="radio-outline" label="Alert radius" value={`${settings.alertRadiusKm} km`} />
      <View style={styles.slider}>
        <Slider
          label="Alert radius"
          value={settings.alertRadiusKm}
          min={MIN_ALERT_RADIUS_KM}
          max={MAX_ALERT_RADIUS_KM}
          step={1}
          onChange={(alertRadiusKm) => change({ alertRadiusKm })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -8, marginBottom: 4, paddingHorizontal: GUTTER },
});
