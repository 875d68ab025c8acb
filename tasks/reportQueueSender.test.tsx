import AsyncStorage from "@react-native-async-storage/async-storage";
import { Refusal } from "@/core/refusal";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time";
import { setOnline } from "@/store/connectionStore";
import { clearUserStores } from "@/store/persisted";
import { queueReport, useReportQueueStore } from "@/store/reportQueueStore";
import { useToastStore } from "@/store/toastStore";
import { signInAs } from "@/tests/support/accounts";
import { newReport } from "@/tests/support/reports";
import { startSendingQueue } from "./reportQueueSender";

const file = jest.fn();
const queue = () => useReportQueueStore.getState().queue;
const toast = () => useToastStore.getState().toast.text;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const readDisk = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

let stopSending;

beforeEach(async () => {
  jest.useFakeTimers();
  file.mockReset().mockResolvedValue({ outcome: "filed" });
  await signInAs("free");
  setOnline(false);
  stopSending = startSendingQueue({ file });
});

afterEach(async () => {
  stopSending();
  await clearUserStores();
});

async function reportOffline(fields = {}, authorId = "driver-1") {
  const report = newReport(fields);
  await queueReport(report, authorId);
  return report;
}

async function reconnect() {
  setOnline(true);
  await wait(0);
}

async function restartApp() {
  const disk = await readDisk();
  useReportQueueStore.setState({ queue: [] });
  await AsyncStorage.multiSet(disk);
  await useReportQueueStore.persist.rehydrate();
}

test("a report goes once on reconnecting, with its original time", async () => {
  const report = await reportOffline();
  await wait(HOUR_MS);
  await reconnect();
  await wait(MINUTE_MS);
  expect(file.mock.calls).toEqual([[report, "driver-1"]]);
});

test("a report and its photo survive a restart", async () => {
  const report = await reportOffline({ photo: "cGhvdG8=" });
  await restartApp();
  await reconnect();
  expect(file).toHaveBeenCalledWith(report, "driver-1");
});

test("a photo that has been sent leaves the phone", async () => {
  await reportOffline({ photo: "cGhvdG8=" });
  await reconnect();
  expect(JSON.stringify(await readDisk())).not.toContain("cGhvdG8=");
});

test("a report past its lifetime is dropped, and the driver is told", async () => {
  await reportOffline({ type: "incident" });
  await reportOffline({ type: "pothole" });
  jest.setSystemTime(Date.now() + 4 * HOUR_MS);
  await wait(MINUTE_MS);
  expect(queue()).toMatchObject([{ type: "pothole" }]);
  expect(toast()).toContain("too old");
});

test("another account's report is never sent", async () => {
  await reportOffline({}, "someone-else");
  await reconnect();
  expect(file).not.toHaveBeenCalled();
});

test("a server that is out of reach is tried again within seconds", async () => {
  file.mockRejectedValueOnce(new Refusal("unavailable", "Can't reach Ompad."));
  await reportOffline();
  await reconnect();
  await wait(10 * SECOND_MS);
  expect(queue()).toEqual([]);
});

test("a refused report stays queued with the reason, and holds up no other", async () => {
  file.mockRejectedValueOnce(new Refusal("invalid", "Check your clock."));
  const { id } = await reportOffline();
  await reportOffline();
  await reconnect();
  expect(queue()).toMatchObject([{ id, problem: { message: "Check your clock." } }]);
});

test("a report over the hourly limit goes by itself later", async () => {
  file.mockRejectedValueOnce(new Refusal("limitReached", "Ten an hour."));
  await reportOffline();
  await reconnect();
  expect(toast()).toContain("Ten an hour.");
  await wait(6 * MINUTE_MS);
  expect(queue()).toEqual([]);
});
