import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { goBack, Screen } from "@/components/ui/Screen";
import type { Report } from "@/core/reports/types";
import { useModerationQueue } from "@/hooks/moderation/useModerationQueue";
import { ReportReview } from "./ReportReview";

export function FlaggedReport({ id }: { id: string }): ReactElement {
  const queue = useModerationQueue();
  // A ruling takes the report out of the queue while this screen is still sliding away.
  const [report, keepReport] = useState<Report>();
  const listed = queue.data?.find((each) => each.id === id);
  if (listed && listed !== report) keepReport(listed);

  if (report?.id === id) return <ReportReview report={report} />;
  return (
    <Screen title="Flagged report">
      <ErrorBanner error={queue.error} onRetry={queue.refetch} />
      {queue.isPending && <LoadingState label="Loading the report" />}
      {queue.isSuccess && (
        <EmptyState
          icon="checkmark-done"
          title="No longer in the queue"
          detail="It has been dealt with, or has expired."
          action={{ label: "Go back", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
