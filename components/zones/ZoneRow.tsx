import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { ToggleRow } from "@/components/ui/Toggle";
import type { AvoidZone } from "@/core/zones/types";
import { describeSize } from "@/core/zones/wording";
import { useColors } from "@/hooks/useColors";
import { useZoneActions } from "@/hooks/zones/useZoneActions";
import { useTripStore } from "@/store/tripStore";
import { ZoneThumbnail } from "./ZoneThumbnail";

interface Props {
  zone: AvoidZone;
  isSelected: boolean;
  canChange: boolean;
  onSelect: (zone: AvoidZone) => void;
}

export const ZoneRow = memo(function ZoneRow(props: Props): ReactElement {
  const { zone, isSelected, canChange, onSelect } = props;
  const { setEnabled } = useZoneActions();
  const isIgnored = useTripStore((trip) => zone.enabled && trip.ignoredZoneIds.includes(zone.id));
  const colors = useColors();
  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.zone : "transparent" }]}>
      <ToggleRow
        leading={<ZoneThumbnail zone={zone} />}
        label={zone.name}
        detail={isIgnored ? "Ignored for this trip" : describeSize(zone.shape)}
        isOn={zone.enabled}
        isDisabled={!canChange}
        onChange={(enabled) => setEnabled(zone, enabled)}
        onPress={() => onSelect(zone)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
});
