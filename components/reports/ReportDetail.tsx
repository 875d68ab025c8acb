import { useState, type ReactElement } from "react";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { LoadingState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { Report, ReportType } from "@/core/reports/types";
import { SECOND_MS } from "@/core/time";
import { useReport } from "@/hooks/reports/useReport";
import { useReportVote } from "@/hooks/reports/useReportVote";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/lib/format";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { DeleteReportSheet } from "./DeleteReportSheet";
import { EditNoteSheet } from "./EditNoteSheet";
import { ReportFacts } from "./ReportFacts";
import { ReportMap } from "./ReportMap";
import { TypeTile } from "./TypeTile";
import { VoteButtons } from "./VoteButtons";

const REFRESH_AGE_MS = 20 * SECOND_MS;

interface Props {
  reportId: string;
  type: ReportType;
  /** The report behind the pin that was tapped. Without a pin, the sheet shows a map of its own. */
  pinned?: Report;
  onClose: () => void;
}

export function ReportDetail({ reportId, type, pinned, onClose }: Props): ReactElement {
  const watched = useReport(reportId, pinned);
  const voting = useReportVote(reportId);
  const now = useNow(REFRESH_AGE_MS);
  const [task, setTask] = useState<"edit" | "delete" | null>(null);
  const report = watched.status === "live" ? watched.report : undefined;

  if (task === "delete") {
    return (
      <DeleteReportSheet reportId={reportId} onDeleted={onClose} onCancel={() => setTask(null)} />
    );
  }
  if (task === "edit" && report) {
    return <EditNoteSheet report={report} onClose={() => setTask(null)} />;
  }
  return (
    <Sheet
      title={REPORT_LOOKS[type].label}
      subtitle={report && `Reported ${formatAge(report.createdAt, now)}`}
      leading={<TypeTile type={type} />}
      isOverMap={pinned !== undefined}
      onClose={onClose}
    >
      {watched.status === "loading" && <LoadingState label="Loading the report…" />}
      {watched.status === "failed" && <ErrorBanner error={watched.error} />}
      {watched.status === "ended" && (
        <Banner
          icon="information-circle"
          tone="accent"
          title="No longer on the map"
          detail="This report has ended or was taken down."
        />
      )}
      {report && (
        <>
          {!pinned && <ReportMap report={report} />}
          <ReportFacts report={report} now={now} />
          {voting.role === "author" ? (
            <Section title="Your report">
              <Row
                icon="create-outline"
                label={report.note ? "Edit note" : "Add a note"}
                onPress={() => setTask("edit")}
              />
              <Row
                icon="trash-outline"
                label="Delete report"
                isDestructive
                onPress={() => setTask("delete")}
              />
            </Section>
          ) : (
            <VoteButtons voting={voting} />
          )}
        </>
      )}
    </Sheet>
  );
}
