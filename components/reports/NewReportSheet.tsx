import { useIsMutating } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { ReportType } from "@/core/reports/types";
import { useSendReport } from "@/hooks/reports/useSendReport";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { changeDraft, closeReportSheets, type ReportDraft } from "@/store/reportSheetStore";
import { DraftPlaceRow } from "./DraftPlaceRow";
import { NoteField } from "./NoteField";
import { PHOTO_PICKING, PhotoField } from "./PhotoField";
import { TypeGrid } from "./TypeGrid";
import { TypeTile } from "./TypeTile";

/** First the type, then the rest, so that Send is in view on a small phone. */
export function NewReportSheet({ draft }: { draft: ReportDraft }): ReactElement {
  const sending = useSendReport();
  const isPickingPhoto = useIsMutating({ mutationKey: PHOTO_PICKING }) > 0;
  const [isLeaving, setLeaving] = useState(false);
  const [isChangingType, setChangingType] = useState(false);
  const type = isChangingType ? null : draft.type;
  const wouldLoseWork = draft.note.trim() !== "" || draft.photo !== null;

  const chooseType = (chosen: ReportType): void => {
    changeDraft({ type: chosen });
    setChangingType(false);
  };

  const close = (): void => {
    // The driver has to see the answer, since a refusal means that nothing was reported.
    if (sending.isPending) return;
    if (wouldLoseWork) setLeaving(true);
    else closeReportSheets();
  };

  if (isLeaving) {
    return (
      <ConfirmSheet
        title="Discard this report?"
        detail="It hasn't been sent, and what you've added will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={closeReportSheets}
        onCancel={() => setLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      title={type ? "New report" : "What do you see?"}
      subtitle="Other drivers won't see who sent it"
      isEasilyDismissed={!wouldLoseWork && !sending.isPending}
      onClose={close}
    >
      {type === null ? (
        <TypeGrid chosen={draft.type} onChoose={chooseType} />
      ) : (
        <>
          <DraftFields draft={draft} type={type} onChangeType={() => setChangingType(true)} />
          <ErrorBanner error={sending.error} />
          <Button
            label="Send report"
            isBusy={sending.isPending}
            isDisabled={draft.at === null || isPickingPhoto}
            onPress={() => sending.mutate(draft)}
          />
        </>
      )}
    </Sheet>
  );
}

interface FieldsProps {
  draft: ReportDraft;
  type: ReportType;
  onChangeType: () => void;
}

function DraftFields({ draft, type, onChangeType }: FieldsProps): ReactElement {
  return (
    <>
      <Section>
        <Row
          leading={<TypeTile type={type} shape="disc" />}
          label={REPORT_LOOKS[type].label}
          value="Change"
          onPress={onChangeType}
        />
        <DraftPlaceRow draft={draft} />
      </Section>
      <NoteField note={draft.note} onChange={(note) => changeDraft({ note })} />
      <PhotoField photo={draft.photo} onChange={(photo) => changeDraft({ photo })} />
    </>
  );
}
