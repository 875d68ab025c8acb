import { useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import { MINUTE_MS } from "@/core/time";
import { useNow } from "@/hooks/useNow";
import { FILING_WORDS } from "@/lib/filingWords";
import { formatAge } from "@/lib/format";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import {
  readQueuedReport,
  setQueueProblem,
  unqueueReport,
  useReportQueueStore,
  type QueuedReport,
} from "@/store/reportQueueStore";
import { closeReportSheets } from "@/store/reportSheetStore";
import { showError } from "@/store/toastStore";
import { ReportNote } from "./ReportNote";
import { ReportPhoto } from "./ReportPhoto";
import { TypeTile } from "./TypeTile";

/** A report that is waiting on the phone. The sheet closes once it has been sent or discarded. */
export function QueuedReportSheet({ reportId }: { reportId: string }): ReactElement | null {
  const report = useReportQueueStore(({ queue }) => queue.find(({ id }) => id === reportId));
  const now = useNow(MINUTE_MS);
  const [isDiscarding, setDiscarding] = useState(false);
  useEffect(() => {
    if (!report) closeReportSheets();
  }, [report]);

  if (!report) return null;
  if (isDiscarding) {
    return (
      <ConfirmSheet
        title="Discard this report?"
        detail="It will be removed from your phone without being sent."
        confirmLabel="Discard"
        onConfirm={() => unqueueReport(reportId).catch(showError)}
        onCancel={() => setDiscarding(false)}
      />
    );
  }
  return (
    <Sheet
      title={REPORT_LOOKS[report.type].label}
      subtitle={`Saved ${formatAge(report.createdAt, now)}`}
      leading={<TypeTile type={report.type} />}
      onClose={closeReportSheets}
      isOverMap
    >
      <QueueStatus report={report} />
      <ReportNote note={report.note} />
      <QueuedPhoto report={report} />
      <Button
        label="Discard report"
        kind="tinted"
        tone="danger"
        onPress={() => setDiscarding(true)}
      />
    </Sheet>
  );
}

function QueueStatus({ report: { id, problem } }: { report: QueuedReport }): ReactElement {
  if (!problem) {
    return (
      <Banner
        icon="cloud-upload"
        tone="accent"
        title="Waiting to be sent"
        detail={FILING_WORDS.queued.detail}
      />
    );
  }
  const retry = { label: "Retry", onPress: (): void => setQueueProblem(id, null) };
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      title="Not sent"
      detail={problem.message}
      action={retry}
    />
  );
}

function QueuedPhoto({ report }: { report: QueuedReport }): ReactElement {
  const { data, error } = useQuery({
    queryKey: ["queuedReport", report.id],
    queryFn: () => readQueuedReport(report),
  });
  return data?.photo ? (
    <ReportPhoto uri={`data:image/jpeg;base64,${data.photo}`} />
  ) : (
    <ErrorBanner error={error} />
  );
}
