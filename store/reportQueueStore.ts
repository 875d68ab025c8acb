import AsyncStorage from "@react-native-async-storage/async-storage";
import type { NewReport } from "@/core/api/reports";
import { Refusal } from "@/core/refusal";
import { createPersistedStore } from "./persisted";

// Android gives AsyncStorage 6 MB in all and reads no value over 2 MB, so each photo has a key.
const MOST_QUEUED_PHOTOS = 8;
const photoKey = (reportId: string): string => `ompad.user.reportPhoto.${reportId}`;

export interface QueuedReport extends Omit<NewReport, "photo"> {
  authorId: string;
  hasPhoto: boolean;
  /** Why the server last refused it, and when to try again. */
  problem: { message: string; retryAt: number } | null;
}

export const useReportQueueStore = createPersistedStore<{ queue: QueuedReport[] }>({
  name: "reportQueue",
  owner: "user",
  version: 1,
  initial: { queue: [] },
});

export async function queueReport(
  { photo, ...report }: NewReport,
  authorId: string,
): Promise<void> {
  if (photo !== null) await storePhoto(report.id, photo);
  const queued: QueuedReport = { ...report, authorId, hasPhoto: photo !== null, problem: null };
  useReportQueueStore.setState(({ queue }) => ({ queue: [...queue, queued] }));
}

async function storePhoto(reportId: string, photo: string): Promise<void> {
  const { queue } = useReportQueueStore.getState();
  if (queue.filter(({ hasPhoto }) => hasPhoto).length >= MOST_QUEUED_PHOTOS) {
    throw new Refusal(
      "limitReached",
      "Too many photos are waiting to be sent. Remove this one to save the report.",
    );
  }
  await AsyncStorage.setItem(photoKey(reportId), photo);
}

/** The report as it was made, with its photo. */
export async function readQueuedReport({
  id,
  type,
  lat,
  lng,
  note,
  createdAt,
}: QueuedReport): Promise<NewReport> {
  return { id, type, lat, lng, note, createdAt, photo: await AsyncStorage.getItem(photoKey(id)) };
}

export function setQueueProblem(reportId: string, problem: QueuedReport["problem"]): void {
  useReportQueueStore.setState(({ queue }) => ({
    queue: queue.map((report) => (report.id === reportId ? { ...report, problem } : report)),
  }));
}

export async function unqueueReport(reportId: string): Promise<void> {
  useReportQueueStore.setState(({ queue }) => ({
    queue: queue.filter(({ id }) => id !== reportId),
  }));
  await AsyncStorage.removeItem(photoKey(reportId));
}
