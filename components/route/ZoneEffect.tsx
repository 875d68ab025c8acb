import type { ReactElement } from "react";
import { Banner } from "@/components/ui/Banner";
import type { Plan } from "@/core/routing/types";
import { describeZoneEffect } from "@/core/trip/routeWording";
import { listOf } from "@/core/wording";
import { setIgnoredZones, useTripStore } from "@/store/tripStore";
import { useZoneStore } from "@/store/zoneStore";

/** What the driver's own zones do to this trip, with a way to set them aside and bring them back. */
export function ZoneEffect({ effect }: { effect: Plan["zoneEffect"] }): ReactElement {
  const ignoredIds = useTripStore((trip) => trip.ignoredZoneIds);
  const ignoredNames = useZoneStore((state) => state.zones)
    .filter((zone) => zone.enabled && ignoredIds.includes(zone.id))
    .map((zone) => zone.name);
  const steeringIds = effect?.zones.map((zone) => zone.id) ?? [];
  const ignore = (): void => setIgnoredZones([...new Set([...ignoredIds, ...steeringIds])]);
  return (
    <>
      {effect && (
        <Banner
          icon="shapes"
          tone="zone"
          title={describeZoneEffect(effect)}
          action={{ label: "Ignore for this trip", onPress: ignore }}
        />
      )}
      {ignoredNames.length > 0 && (
        <Banner
          icon="shapes-outline"
          tone="muted"
          title={`Ignoring ${listOf(ignoredNames, 2)} for this trip`}
          action={{ label: "Avoid again", onPress: () => setIgnoredZones([]) }}
        />
      )}
    </>
  );
}
