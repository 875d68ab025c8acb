import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { notificationAsync } from "expo-haptics";
import type { NewReport } from "@/core/api/reports";
import { isUnreachable, Refusal } from "@/core/refusal";
import { checkPlace } from "@/core/reports/filing";
import type { SendOutcome } from "@/lib/filingWords";
import { useServices } from "@/providers/services";
import type { ReportService } from "@/services/reports";
import { currentAccount } from "@/store/accountStore";
import { useConnectionStore } from "@/store/connectionStore";
import { useMetroStore } from "@/store/metroStore";
import { queueReport } from "@/store/reportQueueStore";
import { thankForDraft, type ReportDraft } from "@/store/reportSheetStore";

type Draft = Omit<ReportDraft, "isMapPick">;

/** Sends a draft, or queues it when the server is out of reach. */
export function useSendReport(): UseMutationResult<SendOutcome, Error, Draft> {
  const { reports } = useServices();
  return useMutation({
    mutationFn: (draft) => sendOrQueue(reports, draft),
    onSuccess(outcome) {
      void notificationAsync();
      thankForDraft(outcome);
    },
  });
}

async function sendOrQueue(service: ReportService, draft: Draft): Promise<SendOutcome> {
  const { report, authorId } = finishDraft(draft);
  if (useConnectionStore.getState().isOnline) {
    try {
      return (await service.file(report, authorId)).outcome;
    } catch (error) {
      if (!isUnreachable(error)) throw error;
    }
  }
  await queueReport(report, authorId);
  return "queued";
}

/** Dates a draft, and refuses now what the server would refuse later. */
export function finishDraft({ id, type, note, photo, at }: Draft): {
  report: NewReport;
  authorId: string;
} {
  const { user } = currentAccount();
  if (!user) throw new Refusal("signInNeeded", "Please sign in first.");
  if (!type) throw new Refusal("invalid", "Choose what you're reporting.");
  if (!at) throw new Refusal("invalid", "Your position isn't known. Choose the place on the map.");

  const report = { id, type, note, photo, lng: at[0], lat: at[1], createdAt: Date.now() };
  const { manifest } = useMetroStore.getState();
  if (manifest) checkPlace(report, manifest.coverage);
  return { report, authorId: user.id };
}
