import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { destinationPin, originPin, otherLines, routeLines } from "@/components/map/routeDrawing";
import { Text } from "@/components/ui/Text";
import { centreOf } from "@/core/geo/bounds";
import { shapeBounds } from "@/core/geo/shapes";
import { labelPoints } from "@/core/trip/labelPoints";
import type { PlannedRoutes } from "@/hooks/route/useRouteOptions";
import { useColors } from "@/hooks/useColors";
import { formatDuration } from "@/lib/format";
import { RADIUS } from "@/lib/theme";
import type { MapLine, MapPin } from "@/providers/map";
import { useTripStore } from "@/store/tripStore";
import { useZoneStore } from "@/store/zoneStore";

interface Drawing {
  lines: MapLine[];
  pins: MapPin[];
}

/** The chosen route, over the others with their times. */
export function usePlanDrawing({ plan, chosen, choose }: Partial<PlannedRoutes> = {}): Drawing {
  const colors = useColors();
  const hasTypedOrigin = useTripStore((trip) => trip.origin !== null);
  const zones = useZoneStore((state) => state.zones);
  return useMemo(() => {
    if (!plan || !chosen) return { lines: [], pins: [] };
    const others = plan.routes.filter((route) => route !== chosen);
    const steering = zones.filter(({ id }) =>
      plan.zoneEffect?.zones.some((zone) => zone.id === id),
    );
    const zoneCentres = steering.map(({ shape }) => centreOf(shapeBounds(shape)));
    const spots = labelPoints(
      [...others, chosen].map((route) => route.line),
      zoneCentres,
    );

    const timePins = others.map((route, index): MapPin => {
      const time = formatDuration(route.durationS);
      const label = `Route ${plan.routes.indexOf(route) + 1}, ${time}`;
      const face = <TimeBubble time={time} />;
      return { id: label, at: spots[index], label, face, onTap: () => choose?.(route) };
    });

    return {
      lines: [
        ...others.flatMap(({ line }) => otherLines(line, colors)),
        ...routeLines(chosen, colors),
      ],
      pins: [
        ...timePins,
        ...(hasTypedOrigin ? [originPin(chosen.line[0])] : []),
        destinationPin(chosen.line[chosen.line.length - 1]),
      ],
    };
  }, [plan, chosen, choose, hasTypedOrigin, zones, colors]);
}

function TimeBubble({ time }: { time: string }): ReactElement {
  const colors = useColors();
  const look = { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.bubble, look]}>
        <Text variant="captionStrong" numberOfLines={1} allowFontScaling={false}>
          {time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 10 },
  bubble: { paddingHorizontal: 8, paddingVertical: 2, borderWidth: 1, borderRadius: RADIUS.pill },
});
