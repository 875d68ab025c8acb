import { outlineOf, spansInside } from "../geo/clip";
import type { Notice, Route, ZoneToAvoid } from "../routing/types";
import type { Guidance } from "./guidance";

const BROKEN_EXCLUSIONS: Notice["kind"][] = ["ownZone", "incident", "highRisk"];

/** What a new route can't stay out of that the old one could, in the driver's words. */
export function newWarning(before: Route, after: Route): string | null {
  // A high-risk notice gives a distance, which differs from route to route.
  const isKnown = ({ kind, text }: Notice): boolean =>
    before.notices.some((old) => old.kind === kind && (kind === "highRisk" || old.text === text));
  return (
    after.notices.find((notice) => BROKEN_EXCLUSIONS.includes(notice.kind) && !isKnown(notice))
      ?.text ?? null
  );
}

/** Whether the road ahead enters a zone that the route wasn't planned with. */
export function entersNewZone({ route, alongM }: Guidance, zones: readonly ZoneToAvoid[]): boolean {
  const unavoidable = route.notices.find(({ kind }) => kind === "ownZone")?.text ?? "";
  return zones
    .filter(({ name }) => !unavoidable.includes(name))
    .some(({ shape }) => spansInside(outlineOf(shape), route.line).some(({ toM }) => toM > alongM));
}
