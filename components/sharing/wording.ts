import { formatClock } from "@/lib/format";
import type { ActiveShare } from "@/store/shareStore";

export function describeEnd({ duration, expiresAt, hasArrived }: ActiveShare): string {
  return duration === "untilArrival" && !hasArrived
    ? "until you arrive"
    : `until ${formatClock(expiresAt)}`;
}
