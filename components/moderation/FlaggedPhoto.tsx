import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { LoadingState } from "@/components/ui/EmptyState";
import { useFlaggedPhoto } from "@/hooks/moderation/useModerationQueue";

export function FlaggedPhoto({ reportId }: { reportId: string }): ReactElement {
  const { data: uri, error, refetch } = useFlaggedPhoto(reportId);
  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  return (
    <Card style={styles.frame}>
      {uri ? (
        // Uncropped, since what was flagged may be at an edge.
        <Image
          accessible
          accessibilityLabel="The report's photo"
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          style={styles.photo}
        />
      ) : (
        <LoadingState label="Loading the photo" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: "hidden" },
  photo: { flex: 1 },
});
