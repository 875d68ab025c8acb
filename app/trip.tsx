import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TripDetail } from "@/components/history/TripDetail";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useHistory } from "@/hooks/history/useHistory";
import { formatDate } from "@/lib/format";

export default function TripScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trips, isLoading } = useHistory();
  const trip = trips.find((each) => each.id === id);
  return (
    <Screen title={trip ? formatDate(trip.startedAt) : "Trip"} scrolls={false}>
      {trip && <TripDetail trip={trip} />}
      {!trip && isLoading && <LoadingState label="Loading your trip…" />}
      {!trip && !isLoading && (
        <EmptyState
          icon="time"
          title="Trip not found"
          detail="Go back and pick one from your history."
        />
      )}
    </Screen>
  );
}
