import { useMutation } from "@tanstack/react-query";
import type { PendingImport } from "@/core/api/crime";
import { requireWithinLimit } from "@/core/crime/fileLimit";
import type { ImportPreview } from "@/core/crime/preview";
import { useServices } from "@/providers/services";
import type { PickedFile } from "@/services/csvPicker";
import { showError } from "@/store/toastStore";

export type ImportStep =
  | { name: "choosing" }
  | { name: "reading"; fileName: string }
  | { name: "failed"; fileName: string; error: unknown; retry: () => void }
  | {
      name: "previewing";
      fileName: string;
      preview: ImportPreview;
      confirm: () => void;
      isConfirming: boolean;
      error: unknown;
    }
  | { name: "done"; preview: ImportPreview };

export interface CrimeImport {
  step: ImportStep;
  chooseFile: () => void;
}

export function useCrimeImport(): CrimeImport {
  const { csvPicker, moderation } = useServices();
  const confirming = useMutation({ mutationFn: moderation.confirmImport });
  const reading = useMutation({
    mutationFn: async (file: PickedFile): Promise<PendingImport> => {
      requireWithinLimit(file.size);
      return moderation.previewImport(await file.text());
    },
    onMutate: () => confirming.reset(),
  });

  function chooseFile(): void {
    csvPicker.pick().then((file) => file && reading.mutate(file), showError);
  }

  function currentStep(): ImportStep {
    if (reading.isIdle) return { name: "choosing" };
    const file = reading.variables;
    const fileName = file.name;
    if (reading.isPending) return { name: "reading", fileName };
    if (reading.isError) {
      return { name: "failed", fileName, error: reading.error, retry: () => reading.mutate(file) };
    }
    const { preview, confirmation } = reading.data;
    if (confirming.isSuccess) return { name: "done", preview };
    return {
      name: "previewing",
      fileName,
      preview,
      confirm: () => confirming.mutate(confirmation),
      isConfirming: confirming.isPending,
      error: confirming.error,
    };
  }

  return { step: currentStep(), chooseFile };
}
