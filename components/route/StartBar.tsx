import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SECOND_MS } from "@/core/time";
import { TRAFFIC_WORDING } from "@/core/trip/routeWording";
import { useStartDrive } from "@/hooks/drive/useStartDrive";
import type { PlannedRoutes } from "@/hooks/route/useRouteOptions";
import { useColors } from "@/hooks/useColors";
import { useNow } from "@/hooks/useNow";
import { formatClock } from "@/lib/format";
import type { Message } from "@/lib/message";
import { GUTTER } from "@/lib/theme";
import { StepsSheet } from "./StepsSheet";

export function StartBar({ planned }: { planned: PlannedRoutes }): ReactElement {
  const { chosen, request, isReplanning } = planned;
  const { card, hairline } = useColors();
  const startDrive = useStartDrive();
  const arriveAt = useNow(15 * SECOND_MS) + chosen.durationS * SECOND_MS;
  const [steps, setSteps] = useState<{ reason?: Message }>();

  const start = (): void => {
    const reasonNotTo = startDrive(chosen, request);
    if (reasonNotTo) setSteps({ reason: reasonNotTo });
  };

  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: hairline }]}>
      <View style={styles.arrival}>
        <Text variant="label">Arrive {formatClock(arriveAt)}</Text>
        <Text variant="caption" ink="muted">
          {TRAFFIC_WORDING[chosen.traffic]}
        </Text>
      </View>
      <IconButton label="Steps" icon="list" ink="accent" onPress={() => setSteps({})} />
      <Button
        label="Start"
        icon="navigate"
        size="small"
        isBusy={isReplanning}
        onPress={start}
        style={styles.start}
      />
      {steps && (
        <StepsSheet route={chosen} message={steps.reason} onClose={() => setSteps(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  arrival: { flex: 1, paddingLeft: 4 },
  start: { minWidth: 132, minHeight: 48 },
});
