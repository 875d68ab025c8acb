import { DocumentReference } from "firebase-admin/firestore";
import { logger } from "firebase-functions/logger";
import { planRoute } from "@/core/api/routing";
import { distanceToLineM } from "@/core/geo/measure";
import { collection } from "@/functions/platform/firebase";
import { routingFunctions } from "@/functions/routing";
import { callerOf, driver, metro } from "../support/functions";

const call = callerOf(routingFunctions(metro));

const CLAREMONT_TO_MUIZENBERG = {
  from: [18.4652, -33.981],
  to: [18.4695, -34.1079],
  departAt: Date.UTC(2027, 0, 6, 10),
  stayOnFreeways: false,
  ignoredZoneIds: [],
};

async function topRoute(changes = {}, caller?) {
  return (await call(planRoute, { ...CLAREMONT_TO_MUIZENBERG, ...changes }, caller)).routes[0];
}

async function circleOverRoute() {
  const { line } = await topRoute();
  return { type: "Point", coordinates: line[Math.floor(line.length / 2)], radiusM: 300 };
}

async function driverWithZone(kind) {
  const [caller, circle] = [await driver(kind), await circleOverRoute()];
  const zone = {
    name: "School run",
    shape: JSON.stringify(circle),
    enabled: true,
    createdAt: new Date(),
  };
  await collection("avoidZones")
    .doc("school")
    .set({ ...zone, userId: caller.uid });
  return { caller, circle };
}

const avoids = (route, circle) => distanceToLineM(circle.coordinates, route.line) > circle.radiusM;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("a guest gets a route in typical traffic", async () => {
  expect((await topRoute()).traffic).toBe("typical");
});

test.each(["premium", "lapsed"])("a %s driver's stored zone steers their route", async (kind) => {
  const { caller, circle } = await driverWithZone(kind);
  expect(avoids(await topRoute({}, caller), circle)).toBe(true);
});

test("one driver's zone doesn't steer another's route", async () => {
  const { circle } = await driverWithZone("premium");
  expect(avoids(await topRoute({}, await driver("premium")), circle)).toBe(false);
});

test("a lapsed driver can ignore a zone for one trip", async () => {
  const { caller, circle } = await driverWithZone("lapsed");
  expect(avoids(await topRoute({ ignoredZoneIds: ["school"] }, caller), circle)).toBe(false);
});

test("a premium driver's draft zone steers the route", async () => {
  const draftZone = await circleOverRoute();
  expect(avoids(await topRoute({ draftZone }, await driver("premium")), draftZone)).toBe(true);
});

test.each(["guest", "free", "lapsed"])("a %s caller's draft zone is refused", async (kind) => {
  const caller = kind === "guest" ? undefined : await driver(kind);
  await expect(topRoute({ draftZone: await circleOverRoute() }, caller)).rejects.toMatchObject({
    details: { reason: "premiumNeeded" },
  });
});

test("there is no route when zones and reports can't be read", async () => {
  jest.spyOn(logger, "error").mockImplementation();
  jest.spyOn(DocumentReference.prototype, "get").mockRejectedValue(new Error("Firestore is down"));
  await expect(topRoute()).rejects.toMatchObject({ details: { reason: "unavailable" } });
});

test("it gives up after 10 seconds", async () => {
  jest.spyOn(logger, "warn").mockImplementation();
  jest.spyOn(DocumentReference.prototype, "get").mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const failure = topRoute().catch((error) => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect((await failure).details.reason).toBe("timedOut");
});
