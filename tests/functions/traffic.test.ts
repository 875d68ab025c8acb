import { Query } from "firebase-admin/firestore";
import { logger } from "firebase-functions/logger";
import { planRoute } from "@/core/api/routing";
import { contributeSpeeds } from "@/core/api/traffic";
import { SPEED_LIFE_MS } from "@/core/traffic/liveSpeeds";
import { collection } from "@/functions/platform/firebase";
import { routingFunctions } from "@/functions/routing";
import { trafficFunctions } from "@/functions/traffic";
import { readTraffic } from "@/functions/traffic/currentTraffic";
import { slotOf, storeSpeeds } from "@/functions/traffic/storeSpeeds";
import { callerOf, driver, metro } from "../support/functions";

const call = callerOf({ ...trafficFunctions(metro), ...routingFunctions(metro) });

// The reader remembers samples, so each test has a stretch of its own.
let stretchId = 0;
beforeEach(() => void (stretchId += 1));
afterEach(() => jest.restoreAllMocks());

function send(caller, kmh, metroVersion = metro.manifest().version) {
  return call(contributeSpeeds, { metroVersion, speeds: [{ stretchId, kmh }] }, caller);
}

async function sendFromDifferentDrivers(...speeds) {
  const driversBySlot = new Map();
  while (driversBySlot.size < speeds.length) {
    const next = await driver();
    driversBySlot.set(slotOf(next.uid), next);
  }
  await Promise.all([...driversBySlot.values()].map((caller, i) => send(caller, speeds[i])));
}

async function liveKmh(roads = metro) {
  return (await readTraffic(roads, Date.now())).liveKmh.get(stretchId);
}

test("three drivers' speeds give the stretch their median", async () => {
  await sendFromDifferentDrivers(10, 90, 20);
  expect(await liveKmh()).toBe(20);
});

test("speeds on one of a route's stretches turn its typical traffic live", async () => {
  const trip = {
    from: [18.4652, -33.981],
    to: [18.4241, -33.9249],
    departAt: 0,
    stayOnFreeways: false,
    ignoredZoneIds: [],
  };
  const topRoute = async () => (await call(planRoute, trip)).routes[0];
  const before = await topRoute();
  stretchId = before.stretches.at(-1).id;
  await sendFromDifferentDrivers(40, 40, 40);
  expect([before.traffic, (await topRoute()).traffic]).toEqual(["typical", "live"]);
});

test("one driver can't supply all three", async () => {
  const caller = await driver();
  for (const kmh of [10, 11, 12]) await send(caller, kmh);
  expect(await liveKmh()).toBeUndefined();
});

test("speeds stop counting once they are stale, though still stored", async () => {
  const request = { metroVersion: metro.manifest().version, speeds: [{ stretchId, kmh: 10 }] };
  for (const slot of [1, 2, 3]) await storeSpeeds(request, slot, Date.now() - SPEED_LIFE_MS);
  expect(await liveKmh()).toBeUndefined();
});

test("a sample holds no user id", async () => {
  const caller = await driver();
  await send(caller, 10);
  const [sample] = (await collection("speedSamples").get()).docs;
  expect(sample.id + JSON.stringify(sample.data())).not.toContain(caller.uid);
});

test("speeds measured on other road data aren't stored", async () => {
  await send(await driver(), 10, "earlier");
  expect((await collection("speedSamples").get()).size).toBe(0);
});

test("stored speeds don't carry over to new road data", async () => {
  await sendFromDifferentDrivers(10, 20, 30);
  expect(await liveKmh({ manifest: () => ({ version: "next" }) })).toBeUndefined();
});

test("a flood of batches is refused", async () => {
  const caller = await driver();
  const flood = async () => {
    for (let batch = 0; batch < 20; batch++) await send(caller, 10);
  };
  await expect(flood()).rejects.toThrow("too often");
});

test("a second request reads no sample again", async () => {
  await sendFromDifferentDrivers(10, 20, 30);
  await liveKmh();
  const get = jest.spyOn(Query.prototype, "get");
  await liveKmh();
  expect((await get.mock.results[0].value).size).toBe(0);
});

describe("there is no estimate", () => {
  beforeEach(() => void jest.spyOn(logger, "warn").mockImplementation());

  test("when Firestore fails", async () => {
    jest.spyOn(Query.prototype, "get").mockRejectedValue(new Error("Unavailable"));
    expect(await readTraffic(metro, Date.now())).toBeUndefined();
  });

  test("when Firestore is slow", async () => {
    let answer;
    jest
      .spyOn(Query.prototype, "get")
      .mockReturnValue(new Promise((resolve) => (answer = resolve)));
    expect(await readTraffic(metro, Date.now())).toBeUndefined();
    answer({ docs: [] });
  });
});
