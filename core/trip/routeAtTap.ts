import { distanceToLineM } from "../geo/measure";
import type { LngLat } from "../geo/types";
import type { Route } from "../routing/types";

/** The nearest route within reach of a tap. On a stretch that routes share, the first one wins. */
export function routeAtTap(routes: Route[], at: LngLat, reachM: number): Route | undefined {
  return routes
    .map((route) => ({ route, offM: Math.round(distanceToLineM(at, route.line)) }))
    .filter(({ offM }) => offM <= reachM)
    .sort((a, b) => a.offM - b.offM)[0]?.route;
}
