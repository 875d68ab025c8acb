import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { MINUTE_MS } from "@/core/time";

export function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

export function formatClock(time: number): string {
  return format(time, "HH:mm");
}

export function formatDate(time: number): string {
  return format(time, "d MMMM yyyy");
}

export function formatAge(time: number, now: number): string {
  if (now - time < MINUTE_MS) return "just now";
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: "floor" });
}
