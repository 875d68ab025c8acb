import { isUnreachable, messageFor } from "@/core/refusal";
import { firstExpiry } from "@/core/reports/lifetime";
import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { filingToast } from "@/lib/filingWords";
import { stopAll } from "@/lib/stopAll";
import type { Unsubscribe } from "@/services/backend";
import type { ReportService } from "@/services/reports";
import { currentAccount } from "@/store/accountStore";
import { useConnectionStore } from "@/store/connectionStore";
import {
  readQueuedReport,
  setQueueProblem,
  unqueueReport,
  useReportQueueStore,
  type QueuedReport,
} from "@/store/reportQueueStore";
import { showError, showToast } from "@/store/toastStore";

const RETRY_EVERY_MS = 10 * SECOND_MS;
const RETRY_REFUSED_AFTER_MS = 5 * MINUTE_MS;

type Sender = Pick<ReportService, "file">;

/** Sends the queued reports one at a time, whenever there is a chance that they will go. */
export function startSendingQueue(sender: Sender): Unsubscribe {
  let isSending = false;
  let hasNewChance = false;
  const tryNow = async (): Promise<void> => {
    hasNewChance = true;
    if (isSending) return;
    isSending = true;
    while (hasNewChance) {
      hasNewChance = false;
      await sendQueue(sender).catch(showError);
    }
    isSending = false;
  };

  const timer = setInterval(tryNow, RETRY_EVERY_MS);
  const stops = [useReportQueueStore.subscribe(tryNow), useConnectionStore.subscribe(tryNow)];
  void tryNow();
  return () => {
    clearInterval(timer);
    stopAll(stops);
  };
}

async function sendQueue(sender: Sender): Promise<void> {
  await dropOutdated();
  for (let next = nextToSend(); next; next = nextToSend()) {
    try {
      const { outcome } = await sender.file(await readQueuedReport(next), next.authorId);
      await unqueueReport(next.id);
      showToast(filingToast(outcome));
    } catch (error) {
      if (isUnreachable(error)) return;
      keepRefused(next, messageFor(error));
    }
  }
}

async function dropOutdated(): Promise<void> {
  const outdated = useReportQueueStore
    .getState()
    .queue.filter((report) => firstExpiry(report) <= Date.now());
  for (const { id } of outdated) await unqueueReport(id);
  if (outdated.length > 0) showToast("A saved report was too old to send, so it was dropped.");
}

function nextToSend(): QueuedReport | undefined {
  if (!useConnectionStore.getState().isOnline) return undefined;
  const userId = currentAccount().user?.id;
  const { queue } = useReportQueueStore.getState();
  return queue.find(
    ({ authorId, problem }) => authorId === userId && (!problem || problem.retryAt <= Date.now()),
  );
}

function keepRefused({ id, problem }: QueuedReport, message: string): void {
  setQueueProblem(id, { message, retryAt: Date.now() + RETRY_REFUSED_AFTER_MS });
  if (message !== problem?.message) showToast(`Your report is saved but not sent. ${message}`);
}
