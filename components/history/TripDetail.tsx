import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MapCredits } from "@/components/map/MapCredits";
import { MetroMap } from "@/components/map/MetroMap";
import {
  cameraShowing,
  chosenLines,
  destinationPin,
  originPin,
} from "@/components/map/routeDrawing";
import { SafetyBadge } from "@/components/route/SafetyBadge";
import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/Screen";
import { SheetHeader } from "@/components/ui/SheetHeader";
import { Text } from "@/components/ui/Text";
import { lineOf, type Trip } from "@/core/history/trip";
import { positionOf } from "@/core/reports/filing";
import { useRouteTo } from "@/hooks/route/useRouteTo";
import { useColors } from "@/hooks/useColors";
import { formatClock } from "@/lib/format";
import { GUTTER, RADIUS } from "@/lib/theme";
import { DeleteTripsButton } from "./DeleteTripsButton";
import { TripStats } from "./TripStats";

export function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const routeTo = useRouteTo();
  const { origin, destination } = trip;
  const goAgain = (): void =>
    routeTo({ name: destination.label, address: "", at: positionOf(destination) });
  return (
    <>
      <View style={styles.map}>
        <TripMap trip={trip} />
        <MapCredits bottom={0} />
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.facts}>
        <SheetHeader title={destination.label} subtitle={`From ${origin.label}`} />
        <View style={[styles.row, styles.times]}>
          <Text variant="label" style={styles.fill}>
            {formatClock(trip.startedAt)} – {formatClock(trip.endedAt)}
          </Text>
          <SafetyBadge label={trip.safetyLabel} />
        </View>
        <TripStats {...trip} />
        <View style={styles.row}>
          <DeleteTripsButton choice={{ id: trip.id }} onDeleted={goBack} />
          <Button
            label="Go again"
            icon="navigate"
            size="small"
            onPress={goAgain}
            style={styles.fill}
          />
        </View>
      </ScrollView>
    </>
  );
}

function TripMap({ trip }: { trip: Trip }): ReactElement {
  const colors = useColors();
  const drawing = useMemo(() => {
    const line = [positionOf(trip.origin), ...lineOf(trip)];
    const end = positionOf(trip.destination);
    return {
      camera: cameraShowing([...line, end]),
      lines: chosenLines(line, colors),
      pins: [originPin(line[0]), destinationPin(end)],
    };
  }, [trip, colors]);
  return <MetroMap {...drawing} showsReports={false} showsTraffic={false} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: {
    flex: 1,
    minHeight: 200,
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  scroller: { flexGrow: 0 },
  facts: { gap: 12, padding: GUTTER },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  times: { paddingLeft: 4 },
});
