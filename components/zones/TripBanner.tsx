import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { messageFor } from "@/core/refusal";
import type { Plan } from "@/core/routing/types";
import { describeZoneEffect } from "@/core/trip/routeWording";
import { ownZoneNotice } from "@/core/zones/detour";
import { formatDuration } from "@/lib/format";
import type { Message } from "@/lib/message";
import { GUTTER } from "@/lib/theme";

/** How much of the map the banner covers, with the gap over it. */
export const TRIP_BANNER_HEIGHT = 68;

interface Props {
  planning: UseQueryResult<Plan>;
  top: number;
}

/** What the zones do to the open trip, so that a switch shows its price at once. */
export function TripBanner({ planning, top }: Props): ReactElement {
  return (
    <View style={[styles.slot, { top }]}>
      <Banner {...tripMessage(planning)} isFloating />
    </View>
  );
}

function tripMessage({ data: plan, error, isFetching, refetch }: Props["planning"]): Message {
  if (error && !isFetching) {
    const action = { label: "Retry", onPress: () => void refetch() };
    return { icon: "alert-circle", tone: "warning", title: messageFor(error), action };
  }
  const action = { label: "View", onPress: () => router.navigate("/map") };
  const look = { icon: "navigate", tone: "accent", action } as const;
  if (!plan || isFetching) return { ...look, title: "Your trip", detail: "Finding the route…" };

  const [route] = plan.routes;
  const effects = [plan.zoneEffect && describeZoneEffect(plan.zoneEffect), ownZoneNotice(route)];
  return {
    ...look,
    title: `Your trip · ${formatDuration(route.durationS)}`,
    detail: effects.filter(Boolean).join("\n") || "No zone changes it",
  };
}

const styles = StyleSheet.create({
  slot: { position: "absolute", left: GUTTER, right: GUTTER, marginTop: 8 },
});
