import { Refusal } from "@/core/refusal";
import { setOnline } from "@/store/connectionStore";
import { usePackStore } from "@/store/packStore";
import { whenStoresLoaded } from "@/store/persisted";
import { setOutOfReach, useReachStore } from "@/store/reachStore";
import { packServices, smallPack } from "@/tests/support/pack";
import { askServerOrPack } from "./takeover";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.useFakeTimers();

const answersAfter = (ms) => () =>
  new Promise((resolve) => setTimeout(() => resolve("server"), ms));
const refuses = (reason) => () => Promise.reject(new Refusal(reason, reason));

/** Who has answered by then, or the reason of the refusal. */
async function answerWithin(ms, server) {
  let answer;
  askServerOrPack(packServices().files, { server, pack: async () => "pack" }).then(
    (value) => (answer = value),
    (error) => (answer = error.reason),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return answer;
}

beforeEach(async () => {
  await whenStoresLoaded();
  jest.clearAllTimers();
  setOnline(true);
  setOutOfReach(false);
  usePackStore.setState({ installed: { manifest: smallPack().manifest, downloadedAt: 0 } });
});

test("a server that answers is preferred to the pack", async () => {
  expect(await answerWithin(1000, answersAfter(900))).toBe("server");
});

test("a phone that is offline goes straight to the pack", async () => {
  setOnline(false);
  expect(await answerWithin(10, answersAfter(0))).toBe("pack");
});

test("the pack takes over at once when the server can't be reached", async () => {
  expect(await answerWithin(10, refuses("unavailable"))).toBe("pack");
});

test("the pack takes over from a silent server after three seconds", async () => {
  expect(await answerWithin(3010, answersAfter(10_000))).toBe("pack");
});

test("a server that was silent gets only half a second the next time", async () => {
  await answerWithin(3010, answersAfter(10_000));
  expect(await answerWithin(510, answersAfter(10_000))).toBe("pack");
});

test("a late answer shows that the server is back in reach", async () => {
  await answerWithin(5000, answersAfter(4000));
  expect(useReachStore.getState().isOutOfReach).toBe(false);
});

test("the pack doesn't overrule the server's finding that there is no route", async () => {
  expect(await answerWithin(10, refuses("noRoute"))).toBe("noRoute");
});

test("a pack of an older format is not used", async () => {
  usePackStore.setState({ installed: { manifest: { ...smallPack().manifest, format: "0" } } });
  expect(await answerWithin(10, refuses("unavailable"))).toBe("unavailable");
});
