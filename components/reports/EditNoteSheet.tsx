import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import type { Report } from "@/core/reports/types";
import { useServices } from "@/providers/services";
import { NoteField } from "./NoteField";

export function EditNoteSheet({
  report,
  onClose,
}: {
  report: Report;
  onClose: () => void;
}): ReactElement {
  const { reports } = useServices();
  const [note, setNote] = useState(report.note);
  const [isLeaving, setLeaving] = useState(false);
  const saving = useMutation({
    mutationFn: () => reports.editNote(report.id, note),
    onSuccess: onClose,
  });
  const isChanged = note.trim() !== report.note;

  if (isLeaving) {
    return (
      <ConfirmSheet
        title="Discard your changes?"
        detail="The report will keep its earlier note."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      title="Edit note"
      isEasilyDismissed={!isChanged}
      onClose={isChanged ? () => setLeaving(true) : onClose}
    >
      <NoteField note={note} onChange={setNote} />
      <ErrorBanner error={saving.error} />
      <Button
        label="Save"
        isBusy={saving.isPending}
        isDisabled={!isChanged}
        onPress={saving.mutate}
      />
    </Sheet>
  );
}
