import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useServices } from "@/providers/services";
import { showError, showToast } from "@/store/toastStore";

interface Props {
  reportId: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteReportSheet({ reportId, onDeleted, onCancel }: Props): ReactElement {
  const { reports } = useServices();
  const deleting = useMutation({
    mutationFn: () => reports.remove(reportId),
    onError: showError,
    onSuccess() {
      showToast("Report deleted.");
      onDeleted();
    },
  });
  return (
    <ConfirmSheet
      title="Delete this report?"
      detail="It will leave the map for every driver, and routes will no longer allow for it."
      confirmLabel="Delete"
      isBusy={deleting.isPending}
      onConfirm={deleting.mutate}
      onCancel={onCancel}
    />
  );
}
