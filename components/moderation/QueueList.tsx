import { router } from "expo-router";
import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Report } from "@/core/reports/types";
import { useModerationQueue } from "@/hooks/useModerationQueue";
import { REPORT_LOOKS } from "@/lib/reportLooks";

const NOTE_OPENING_LENGTH = 60;

export function QueueList(): ReactElement {
  const { data: reports, error, refetch } = useModerationQueue();
  const problem = <ErrorBanner error={error} onRetry={refetch} />;
  if (!reports) return error ? problem : <LoadingState label="Loading flagged reports" />;
  return (
    <>
      {problem}
      {reports.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing to review"
          detail="A report comes here once three drivers have flagged it."
        />
      ) : (
        <Section
          title="Flagged reports"
          footnote="They stay off the map and out of routes until you decide."
        >
          {reports.map((report) => (
            <QueueRow key={report.id} report={report} />
          ))}
        </Section>
      )}
    </>
  );
}

function QueueRow({ report: { id, type, note, flags } }: { report: Report }): ReactElement {
  const { label, icon, tone } = REPORT_LOOKS[type];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      label={label}
      detail={openingOf(note)}
      value={`${flags} flags`}
      onPress={() => router.push({ pathname: "/flagged-report", params: { id } })}
    />
  );
}

function openingOf(note: string): string {
  const characters = [...note.replace(/\s+/g, " ")];
  const ending = characters.length > NOTE_OPENING_LENGTH ? "…" : "";
  return characters.slice(0, NOTE_OPENING_LENGTH).join("").trim() + ending || "No note";
}
