import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { destinationPin, originPin, otherLines, routeLines } from "@/components/map/routeDrawing";
import { Text } from "@/components/ui/Text";
import { labelPoints } from "@/core/trip/labelPoints";
import type { PlannedRoutes } from "@/hooks/route/useRouteOptions";
import { useColors } from "@/hooks/useColors";
import { formatDuration } from "@/lib/format";
import { RADIUS } from "@/lib/theme";
import type { MapLine, MapPin } from "@/providers/map";
import { useTripStore } from "@/store/tripStore";

interface Drawing {
  lines: MapLine[];
  pins: MapPin[];
}

/** Every candidate with its time, and the chosen one on top. */
export function usePlanDrawing({ plan, chosen, choose }: Partial<PlannedRoutes> = {}): Drawing {
  const colors = useColors();
  const hasTypedOrigin = useTripStore((trip) => trip.origin !== null);
  return useMemo(() => {
    if (!plan || !chosen) return { lines: [], pins: [] };
    const others = plan.routes.filter((route) => route !== chosen);
    const spots = labelPoints(plan.routes.map((route) => route.line));

    const timePins = plan.routes.map((route, index): MapPin => {
      const time = formatDuration(route.durationS);
      return {
        id: `route-${index}-${time}-${route === chosen}`,
        at: spots[index],
        label: `Route ${index + 1}, ${time}`,
        face: <TimeBubble time={time} isChosen={route === chosen} />,
        onTap: () => choose?.(route),
      };
    });

    return {
      lines: [
        ...others.flatMap(({ line }) => otherLines(line, colors)),
        ...routeLines(chosen, colors),
      ],
      pins: [
        ...(others.length > 0 ? timePins.reverse() : []),
        ...(hasTypedOrigin ? [originPin(chosen.line[0])] : []),
        destinationPin(chosen.line[chosen.line.length - 1]),
      ],
    };
  }, [plan, chosen, choose, hasTypedOrigin, colors]);
}

function TimeBubble({ time, isChosen }: { time: string; isChosen: boolean }): ReactElement {
  const colors = useColors();
  const look = isChosen
    ? { backgroundColor: colors.accent, borderColor: colors.routeCasing }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.bubble, look]}>
        <Text
          variant="captionStrong"
          ink={isChosen ? "onTone" : "text"}
          numberOfLines={1}
          allowFontScaling={false}
        >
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
