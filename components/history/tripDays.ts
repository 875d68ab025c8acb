import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { Trip } from "@/core/history/trip";
import { formatDate } from "@/lib/format";

export interface DayOfTrips {
  title: string;
  trips: Trip[];
}

/** Groups trips that are already in order. */
export function tripDays(trips: Trip[]): DayOfTrips[] {
  const days: DayOfTrips[] = [];
  for (const trip of trips) {
    const title = dayName(trip.startedAt);
    const latest = days.at(-1);
    if (latest?.title === title) latest.trips.push(trip);
    else days.push({ title, trips: [trip] });
  }
  return days;
}

function dayName(time: number): string {
  if (isToday(time)) return "Today";
  return isYesterday(time) ? "Yesterday" : formatDate(time);
}
