import { randomUUID } from "expo-crypto";
import type { LngLat } from "@/core/geo/types";
import type { ReportType } from "@/core/reports/types";
import { useGate } from "@/hooks/account/useGate";
import { filingToast } from "@/lib/filingWords";
import { useConnectionStore } from "@/store/connectionStore";
import { usePositionStore } from "@/store/positionStore";
import { queueReport } from "@/store/reportQueueStore";
import { showError, showToast } from "@/store/toastStore";
import { finishDraft } from "./useSendReport";

/** Files a bare report, by default where the driver is. The queue sends it, so they never wait. */
export function useQuickReport(): (type: ReportType, at?: LngLat) => void {
  const { requireSignIn } = useGate();
  return (type, at = usePositionStore.getState().fix?.at) => {
    if (at) requireSignIn(() => void queueBareReport(type, at).catch(showError));
    else showToast("Your position isn't known yet, so nothing was reported.");
  };
}

async function queueBareReport(type: ReportType, at: LngLat): Promise<void> {
  const { report, authorId } = finishDraft({ id: randomUUID(), type, at, note: "", photo: null });
  await queueReport(report, authorId);
  showToast(
    useConnectionStore.getState().isOnline ? "Sending your report…" : filingToast("queued"),
  );
}
