import { startShare, stopShare, updateShare, viewShare } from "@/core/api/sharing";
import { MINUTE_MS } from "@/core/time";
import { collection } from "@/functions/platform/firebase";
import { sharingFunctions } from "@/functions/sharing";
import { callerOf, driver } from "../support/functions";

const call = callerOf(sharingFunctions());

const ENDED = { status: "ended" };
const FURTHER_ON = [18.48, -33.95];
const TRIP = {
  destination: { name: "Canal Walk", at: [18.51, -33.89] },
  arrivalInMs: 12 * MINUTE_MS,
  hasArrived: false,
};
const UPDATE = { at: [18.47, -33.96], headingDeg: 90, trip: TRIP };
const arrived = (minutesAgo) => ({
  trip: { ...TRIP, hasArrived: true, arrivalInMs: -minutesAgo * MINUTE_MS },
});

async function liveShare({ duration = "30min", by = undefined } = {}) {
  const owner = by ?? (await driver("premium"));
  const { id, token } = await call(startShare, { ...UPDATE, duration }, owner);
  const session = collection("shareSessions").doc(id);
  return {
    owner,
    token,
    view: () => call(viewShare, { token }),
    update: (changes = {}, caller = owner) =>
      call(updateShare, { ...UPDATE, id, ...changes }, caller),
    stop: (caller = owner) => call(stopShare, { id }, caller),
    expire: () => session.update({ expiresAt: new Date(Date.now() - 1) }),
    lapse: () =>
      collection("entitlements")
        .doc(owner.uid)
        .update({ expiresAt: new Date(0) }),
    minutesLeft: async () =>
      Math.round(((await session.get()).get("expiresAt").toMillis() - Date.now()) / MINUTE_MS),
  };
}

const storedPositions = async () => (await collection("sharePositions").get()).size;

test("a token is 32 characters that a chat app leaves whole", async () => {
  expect((await liveShare()).token).toMatch(/^[0-9a-f]{32}$/);
});

test("a viewer learns the position, destination and ETA, and nothing else", async () => {
  expect(await (await liveShare()).view()).toEqual({
    status: "active",
    position: { at: UPDATE.at, headingDeg: 90, ageMs: expect.any(Number) },
    trip: { ...TRIP, arrivalInMs: expect.closeTo(TRIP.arrivalInMs, -5) },
  });
});

test.each([
  ["30min", 30],
  ["1h", 60],
  ["2h", 120],
  ["untilArrival", 360],
])("a share for %s lasts at most %i minutes", async (duration, minutes) => {
  expect(await (await liveShare({ duration })).minutesLeft()).toBe(minutes);
});

test.each(["free", "lapsed"])("a %s driver can't start a share", async (kind) => {
  await expect(liveShare({ by: await driver(kind) })).rejects.toThrow("needs Ompad Premium");
});

test("a new position replaces the old, so that no trail is kept", async () => {
  const share = await liveShare();
  await share.update({ at: FURTHER_ON });
  expect((await share.view()).position.at).toEqual(FURTHER_ON);
  expect(await storedPositions()).toBe(1);
});

test.each(["stop", "expire", "lapse"])(
  "on %s the viewer sees the end and the position is deleted",
  async (end) => {
    const share = await liveShare();
    await share[end]();
    expect(await share.view()).toEqual(ENDED);
    expect(await storedPositions()).toBe(0);
  },
);

test.each(["stop", "expire", "lapse"])(
  "a position that arrives after %s is not stored",
  async (end) => {
    const share = await liveShare();
    await share[end]();
    expect(await share.update()).toEqual({ isLive: false });
    expect(await storedPositions()).toBe(0);
  },
);

test.each(["0".repeat(32), "short", "", "../users/a"])(
  "the unknown token %j looks like an ended share",
  async (token) => {
    await liveShare();
    expect(await call(viewShare, { token })).toEqual(ENDED);
  },
);

test("an arrival that is heard late still ends the share five minutes after it happened", async () => {
  const share = await liveShare({ duration: "2h" });
  await share.update(arrived(2));
  expect(await share.minutesLeft()).toBe(3);
});

test("the viewer still sees the arrival after the driver closes the drive", async () => {
  const share = await liveShare();
  await share.update(arrived(0));
  await share.update({ trip: null });
  expect((await share.view()).trip.hasArrived).toBe(true);
});

test("starting a share ends the driver's earlier one", async () => {
  const first = await liveShare();
  await liveShare({ by: first.owner });
  expect(await first.view()).toEqual(ENDED);
});

test("another driver can neither move nor stop a share", async () => {
  const [share, other] = [await liveShare(), await driver("premium")];
  await share.update({ at: FURTHER_ON }, other);
  await share.stop(other);
  expect((await share.view()).position.at).toEqual(UPDATE.at);
});

test("a repeated Stop is no error", async () => {
  const share = await liveShare();
  await share.stop();
  await expect(share.stop()).resolves.toBeUndefined();
});
