import { planRoute } from "@/core/api/routing";
import { toDocument } from "@/core/documents";
import { PIECE_BYTES, piecesOf } from "@/core/pack/manifest";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";
import { zonesFrom } from "@/core/risk/zones";
import { collection, firestore } from "@/functions/platform/firebase";
import { routingFunctions } from "@/functions/routing";
import { randomTrips } from "@/scripts/bench/randomTrips";
import { openPack } from "@/services/offline/openPack";
import { planFromPack } from "@/services/offline/planFromPack";
import { cacheReports, clearReportCache } from "@/store/reportCacheStore";
import { useReportQueueStore } from "@/store/reportQueueStore";
import { setRiskZones } from "@/store/riskStore";
import { receiveZones } from "@/store/zoneStore";
import { signInAs } from "../support/accounts";
import { callerOf, driver, metro } from "../support/functions";
import { aReport } from "../support/reports";
import { circle, storeZones, zone } from "../support/zones";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const MONDAY_RUSH_HOUR = Date.UTC(2026, 5, 1, 5, 30);
const REQUESTS = randomTrips(3, 9).map((ends) => ({
  ...ends,
  departAt: MONDAY_RUSH_HOUR,
  stayOnFreeways: false,
  ignoredZoneIds: [],
}));
const [REQUEST] = REQUESTS;

const call = callerOf(routingFunctions(metro));
const riskZones = zonesFrom(metro.json("precincts"), PUBLISHED_FIGURES);
const pack = packOf(metro.bytes("roads"));

function packOf(roads) {
  const manifest = {
    version: "v1",
    dataBytes: { roads: roads.length },
    coverage: metro.manifest().coverage,
  };
  const read = async (wanted) => {
    const { offset } = piecesOf("roads", roads.length).find(({ path }) => wanted.endsWith(path));
    return roads.subarray(offset, offset + PIECE_BYTES);
  };
  return openPack(manifest, { read });
}

const topLine = async (request) => (await planFromPack(pack, request)).routes[0].line;
const partWay = (line, share) => line[Math.floor(line.length * share)];

/** Puts a zone and three reports on the line, both on the server and on the phone. */
async function obstruct(line, { uid }) {
  const zones = [zone({ userId: uid, shape: circle(partWay(line, 0.5), 300) })];
  const reports = ["closure", "incident", "pothole"].map((type, i) =>
    aReport({ type, at: partWay(line, 0.35 + 0.3 * i) }),
  );
  await storeZones(firestore, zones);
  await Promise.all(
    reports.map((report) => collection("reports").doc(report.id).set(toDocument(report))),
  );
  receiveZones(zones);
  cacheReports(reports);
}

beforeEach(async () => {
  await signInAs("premium");
  setRiskZones(riskZones);
  receiveZones([]);
  cacheReports([]);
  useReportQueueStore.setState({ queue: [] });
});

test.each(REQUESTS)(
  "the phone and the server make the same plan for random trip %#",
  async (request) => {
    const caller = await driver("premium");
    await obstruct(await topLine(request), caller);
    expect(await planFromPack(pack, request)).toEqual(await call(planRoute, request, caller));
  },
);

test("a closure that is still waiting to be sent steers the driver's own route", async () => {
  const line = await topLine(REQUEST);
  useReportQueueStore.setState({ queue: [aReport({ type: "closure", at: partWay(line, 0.5) })] });
  expect(await topLine(REQUEST)).not.toContainEqual(partWay(line, 0.5));
});

test("a saved closure that has since expired steers nothing", async () => {
  const line = await topLine(REQUEST);
  cacheReports([aReport({ type: "closure", at: partWay(line, 0.5), expiresAt: Date.now() - 1 })]);
  expect(await topLine(REQUEST)).toEqual(line);
});

test("after a lapse the pack gives no route", async () => {
  await signInAs("lapsed");
  await expect(topLine(REQUEST)).rejects.toThrow("need Ompad Premium");
});

test.each([
  ["risk zones", () => setRiskZones([])],
  ["reports", clearReportCache],
])("a phone that never saved the %s gives no route", async (_, forget) => {
  forget();
  await expect(topLine(REQUEST)).rejects.toThrow("Connect once");
});
