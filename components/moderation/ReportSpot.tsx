import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MetroMap } from "@/components/map/MetroMap";
import { PinFace } from "@/components/map/PinFace";
import { Card } from "@/components/ui/Card";
import { boundsAround } from "@/core/geo/bounds";
import type { RoadReport } from "@/core/reports/types";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import type { MapProps } from "@/providers/map";

const SURROUNDINGS_M = 200;

export function ReportSpot({
  report: { id, type, lng, lat },
}: {
  report: RoadReport;
}): ReactElement {
  const drawing = useMemo((): MapProps => {
    const { label, icon, tone } = REPORT_LOOKS[type];
    return {
      camera: { kind: "fit", bounds: boundsAround([lng, lat], SURROUNDINGS_M) },
      pins: [{ id, at: [lng, lat], label, face: <PinFace icon={icon} tone={tone} /> }],
    };
  }, [id, type, lng, lat]);
  return (
    <Card style={styles.frame}>
      <MetroMap
        {...drawing}
        isLocked
        showsReports={false}
        showsOwnZones={false}
        showsRiskZones={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, overflow: "hidden" },
});
