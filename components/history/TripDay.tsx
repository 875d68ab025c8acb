import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { durationS, type Trip } from "@/core/history/trip";
import { formatDistance } from "@/core/wording";
import { formatClock, formatDuration } from "@/lib/format";
import type { DayOfTrips } from "./tripDays";

export function TripDay({ title, trips }: DayOfTrips): ReactElement {
  return (
    <Section title={title}>
      {trips.map((trip) => (
        <Row
          key={trip.id}
          leading={<IconTile icon="car" />}
          label={trip.destination.label}
          detail={summaryOf(trip)}
          onPress={() => router.push({ pathname: "/trip", params: { id: trip.id } })}
        />
      ))}
    </Section>
  );
}

function summaryOf(trip: Trip): string {
  return [
    formatClock(trip.startedAt),
    formatDuration(durationS(trip)),
    formatDistance(trip.distanceM),
  ].join(" · ");
}
