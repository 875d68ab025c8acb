import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DockedSheet } from "@/components/ui/DockedSheet";
import { LoadingState } from "@/components/ui/EmptyState";
import type { PlannedRoutes, RouteOptions } from "@/hooks/route/useRouteOptions";
import { FreewaySwitch } from "./FreewaySwitch";
import { RouteCard } from "./RouteCard";
import { OriginNeeded, RouteFailure } from "./RouteProblem";
import { ZoneEffect } from "./ZoneEffect";

interface Props {
  options: RouteOptions;
  restingHeight: number;
}

export function RouteSheet({ options, restingHeight }: Props): ReactElement {
  return (
    <DockedSheet restingHeight={restingHeight}>
      {options.status === "needsOrigin" && <OriginNeeded />}
      {options.status === "planning" && <LoadingState label="Finding routes around risk…" />}
      {options.status === "failed" && (
        <RouteFailure error={options.error} onRetry={options.retry} />
      )}
      {options.status === "planned" && <Candidates {...options} />}
    </DockedSheet>
  );
}

function Candidates({ plan, chosen, choose, isReplanning }: PlannedRoutes): ReactElement {
  return (
    <>
      <ZoneEffect effect={plan.zoneEffect} />
      <FreewaySwitch offer={plan.freewayOffer} />
      <View
        role="radiogroup"
        aria-label="Route options"
        aria-busy={isReplanning}
        style={[styles.cards, isReplanning && styles.stale]}
      >
        {plan.routes.map((route, rank) => (
          <RouteCard
            key={rank}
            route={route}
            isChosen={route === chosen}
            onChoose={() => choose(route)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  stale: { opacity: 0.5 },
});
