import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { LapsedBanner } from "@/components/premium/LapsedBanner";
import { PremiumWall } from "@/components/premium/PremiumWall";
import { ErrorBanner } from "@/components/ui/Banner";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { messageFor } from "@/core/refusal";
import { useAccount } from "@/hooks/account/useAccount";
import { useHistory, type History } from "@/hooks/history/useHistory";
import { useShowMap } from "@/hooks/route/useRouteTo";
import { GUTTER } from "@/lib/theme";
import { DeleteTripsButton } from "./DeleteTripsButton";
import { TripDay } from "./TripDay";
import { tripDays } from "./tripDays";

/** The History half of the Saved tab. */
export function HistoryList(): ReactElement {
  const { user, membership } = useAccount();
  if (user && membership !== "free") {
    return <Trips userId={user.id} isLapsed={membership === "lapsed"} />;
  }
  return (
    <View style={styles.content}>
      <PremiumWall feature="history" />
    </View>
  );
}

function Trips({ userId, isLapsed }: { userId: string; isLapsed: boolean }): ReactElement {
  const history = useHistory();
  const tools =
    history.trips.length === 0 ? null : (
      <View style={styles.tools}>
        <Text variant="caption" ink="muted" style={styles.note}>
          Only you can see these
        </Text>
        <DeleteTripsButton choice={{ userId }} />
      </View>
    );
  return (
    <FlatList
      testID="trips"
      data={tripDays(history.trips)}
      keyExtractor={(day) => day.title}
      renderItem={({ item }) => <TripDay {...item} />}
      onEndReached={history.loadMore}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isLapsed ? <LapsedBanner detail="Your trips are kept, but new ones aren't saved." /> : tools
      }
      ListFooterComponent={<Status {...history} />}
      ListFooterComponentStyle={styles.status}
    />
  );
}

function Status({ trips, isLoading, error, retry }: History): ReactElement {
  const showMap = useShowMap();
  if (isLoading) return <LoadingState label="Loading your trips…" />;
  if (trips.length > 0) return <ErrorBanner error={error} onRetry={retry} />;
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="Can't load your trips"
        detail={messageFor(error)}
        action={{ label: "Retry", onPress: retry }}
      />
    );
  }
  return (
    <EmptyState
      icon="time"
      title="No trips yet"
      detail="Each drive is saved here when it ends."
      action={{ label: "Plan a route", onPress: showMap }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 20, padding: GUTTER },
  tools: { flexDirection: "row", alignItems: "center", marginVertical: -12, marginRight: -8 },
  note: { flex: 1, marginLeft: 4 },
  status: { flexGrow: 1 },
});
