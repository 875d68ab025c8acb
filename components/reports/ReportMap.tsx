import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MetroMap } from "@/components/map/MetroMap";
import { useDriverPin } from "@/components/map/useDriverPin";
import { boundsAround } from "@/core/geo/bounds";
import type { RoadReport } from "@/core/reports/types";
import { RADIUS } from "@/lib/theme";
import type { MapProps } from "@/providers/map";
import { typePin } from "./typePin";

const SHOWN_RADIUS_M = 250;

/** A small, still map of where a report is. */
export function ReportMap({
  report: { id, type, lng, lat },
}: {
  report: RoadReport;
}): ReactElement {
  const view = useMemo(
    (): Pick<MapProps, "camera" | "pins"> => ({
      camera: { kind: "fit", bounds: boundsAround([lng, lat], SHOWN_RADIUS_M) },
      pins: [typePin(id, type, [lng, lat])],
    }),
    [id, type, lng, lat],
  );
  return (
    <View style={styles.map}>
      <MetroMap {...view} driver={useDriverPin()} showsReports={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 148, borderRadius: RADIUS.list, overflow: "hidden", pointerEvents: "none" },
});
