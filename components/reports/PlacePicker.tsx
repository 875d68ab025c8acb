import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MetroMap } from "@/components/map/MetroMap";
import { Banner } from "@/components/ui/Banner";
import { boundsAround } from "@/core/geo/bounds";
import type { LngLat } from "@/core/geo/types";
import { METRO } from "@/core/metro/metro";
import type { ReportType } from "@/core/reports/types";
import { GUTTER } from "@/lib/theme";
import type { MapCamera } from "@/providers/map";
import { typePin } from "./typePin";

const STREET_RADIUS_M = 300;
const METRO_RADIUS_M = 12_000;

interface Props {
  type: ReportType;
  at: LngLat | null;
  onPick: (at: LngLat) => void;
}

/** A map on which a tap places a report's pin. */
export function PlacePicker({ type, at, onPick }: Props): ReactElement {
  const [camera] = useState<MapCamera>(() => ({
    kind: "fit",
    bounds: at ? boundsAround(at, STREET_RADIUS_M) : boundsAround(METRO.centre, METRO_RADIUS_M),
  }));
  const pins = useMemo(() => (at ? [typePin("picked", type, at)] : []), [type, at]);
  return (
    <>
      <MetroMap
        camera={camera}
        pins={pins}
        showsReports={false}
        showsTraffic={false}
        onTap={onPick}
        onLongPress={onPick}
      />
      <View style={styles.hint}>
        <Banner icon="hand-left" tone="accent" title="Tap the road where it is" isFloating />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", top: 12, left: GUTTER, right: GUTTER },
});
