import { router } from "expo-router";
import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { messageFor } from "@/core/refusal";
import type { Report } from "@/core/reports/types";
import { useModerationQueue } from "@/hooks/moderation/useModerationQueue";
import { formatAge } from "@/lib/format";
import { REPORT_LOOKS } from "@/lib/reportLooks";

const NOTE_OPENING_WORDS = 12;

export function QueueList(): ReactElement {
  const { data: reports, dataUpdatedAt, error, refetch } = useModerationQueue();
  if (!reports && error) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="danger"
        title="The queue didn't load"
        detail={messageFor(error)}
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  }
  if (!reports) return <LoadingState label="Loading flagged reports" />;
  return (
    <>
      <ErrorBanner error={error} onRetry={refetch} />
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
            <QueueRow key={report.id} report={report} now={dataUpdatedAt} />
          ))}
        </Section>
      )}
    </>
  );
}

interface RowProps {
  report: Report;
  now: number;
}

function QueueRow({ report: { id, type, note, createdAt }, now }: RowProps): ReactElement {
  const { label, icon, tone } = REPORT_LOOKS[type];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      label={`${label} · ${formatAge(createdAt, now)}`}
      detail={openingOf(note) || "No note"}
      onPress={() => router.push({ pathname: "/flagged-report", params: { id } })}
    />
  );
}

function openingOf(note: string): string {
  const words = note.split(/\s+/);
  const opening = words.slice(0, NOTE_OPENING_WORDS).join(" ");
  return words.length > NOTE_OPENING_WORDS ? `${opening}…` : opening;
}
