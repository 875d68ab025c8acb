import type { Fix } from "@/core/geo/types";
import { newDrive, type Drive } from "@/core/guidance/drive";
import { advance, startGuidance, type Guidance } from "@/core/guidance/guidance";
import type { Route } from "@/core/routing/types";

export function driveOn(route: Route, startedAt = 0): Drive {
  const [from, to] = [route.line[0], route.line[route.line.length - 1]];
  const request = { from, to, departAt: startedAt, stayOnFreeways: false, ignoredZoneIds: [] };
  const destination = { name: "The station", address: "", at: to };
  return newDrive(
    { id: `drive-${startedAt}`, originName: "Home", destination, request, route, startedAt },
    from,
  );
}

export function guidanceFor(route: Route, fix: Fix, from = route.line[0]): Guidance {
  return startGuidance({ route, from, to: route.line[route.line.length - 1] }, fix);
}

/** The guidance after each fix. */
export function guide(route: Route, fixes: Fix[], from = route.line[0]): Guidance[] {
  let guidance = guidanceFor(route, fixes[0], from);
  return fixes.map((fix, i) => (guidance = i === 0 ? guidance : advance(guidance, fix)));
}

export function isOffRoute({ phase }: Guidance): boolean {
  return phase.kind === "offRoute";
}
