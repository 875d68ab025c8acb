import { randomUUID } from "node:crypto";
import {
  clearActiveRoute,
  registerDevice,
  setActiveRoute,
  setAlertArea,
  unregisterDevice,
} from "@/core/api/alerts";
import { travel } from "@/core/geo/measure";
import { encodeLine } from "@/core/geo/polyline";
import { alertFunctions } from "@/functions/alerts";
import { collection } from "@/functions/platform/firebase";
import { callerOf, driver } from "../support/functions";
import { file, stored } from "../support/reportFunctions";
import { SPOT } from "../support/reports";

const send = jest.fn();
const functions = alertFunctions({ senders: { ios: send, android: send }, secrets: [] });
const call = callerOf(functions);

beforeEach(() => send.mockReset().mockResolvedValue("sent"));

const trigger = ({ reportId }) =>
  functions.alertOnReport.run({ params: { reportId }, time: new Date().toISOString() });

/** A premium driver with alerts on and the default radius of 3 km. */
async function subscriber({ awayM = 2000 } = {}) {
  const user = await driver("premium");
  const device = { platform: "ios", endpoint: randomUUID() };
  await call(registerDevice, device, user);
  await call(setAlertArea, { near: travel(SPOT, awayM, 90) }, user);
  return { user, device };
}

/** A subscriber who is far off, on a route that passes the spot at some distance. */
async function driverPassing(awayM) {
  const { user } = await subscriber({ awayM: 15_000 });
  const nearest = travel(SPOT, awayM, 0);
  const line = [travel(nearest, 15_000, 90), travel(nearest, 1000, 270)];
  await call(setActiveRoute, { polyline: encodeLine(line) }, user);
  return user;
}

test("an incident within the radius alerts the driver's phone", async () => {
  const { device } = await subscriber();
  const { reportId } = await file();
  await trigger({ reportId });
  expect(send.mock.calls).toMatchObject([
    [device.endpoint, { reportId, title: "Incident about 2 km away" }],
  ]);
});

test("a report alerts once, even when the trigger fires twice at once and again later", async () => {
  await subscriber();
  const filing = await file({ type: "closure" });
  await Promise.all([trigger(filing), trigger(filing)]);
  await trigger(filing);
  expect(send).toHaveBeenCalledTimes(1);
});

test("the radius is each driver's own", async () => {
  await subscriber({ awayM: 8000 });
  const { user, device } = await subscriber({ awayM: 8000 });
  await collection("users").doc(user.uid).update({ alertRadiusKm: 10 });
  await trigger(await file());
  expect(send.mock.calls.map(([endpoint]) => endpoint)).toEqual([device.endpoint]);
});

test("a report never alerts its author", async () => {
  const { user } = await subscriber();
  await trigger(await file({}, user));
  expect(send).not.toHaveBeenCalled();
});

test("a pothole alerts nobody", async () => {
  await subscriber();
  await trigger(await file({ type: "pothole" }));
  expect(send).not.toHaveBeenCalled();
});

test.each([
  ["premium", "entitlements"],
  ["the last position", "alertAreas"],
])("alerts stop when %s has expired", async (_, name) => {
  const { user } = await subscriber();
  await collection(name)
    .doc(user.uid)
    .update({ expiresAt: new Date(0) });
  await trigger(await file());
  expect(send).not.toHaveBeenCalled();
});

test("only a route within 200 m of the report alerts its driver", async () => {
  await Promise.all([driverPassing(190), driverPassing(210)]);
  await trigger(await file({ type: "closure" }));
  expect(send.mock.calls.map(([, { title }]) => title)).toEqual(["Road closure along your route"]);
});

test("the server forgets the route when the drive ends", async () => {
  await call(clearActiveRoute, {}, await driverPassing(0));
  expect(await stored("activeRoutes")).toEqual([]);
});

test("text that is no route in the metro is refused", async () => {
  await expect(
    call(setActiveRoute, { polyline: "not a route" }, await driver("premium")),
  ).rejects.toThrow("route isn't valid");
});

test("only a coarse position is kept", async () => {
  await call(setAlertArea, { near: [18.46612, -33.98134] }, await driver("premium"));
  expect(await stored("alertAreas")).toMatchObject([{ lng: 18.465, lat: -33.98 }]);
});

test("a dead endpoint is dropped", async () => {
  await subscriber();
  send.mockResolvedValue("dead");
  await trigger(await file());
  expect(await stored("pushDevices")).toEqual([]);
});

test("the trigger's next try alerts only the driver whose alert failed", async () => {
  await Promise.all([subscriber(), subscriber()]);
  const filing = await file();
  send.mockRejectedValueOnce(new Error("APNs answered 503"));
  await expect(trigger(filing)).rejects.toThrow("503");
  await trigger(filing);
  expect(send.mock.calls.slice(2)).toEqual([send.mock.calls[0]]);
});

test("a phone belongs to whoever registered it last, and its earlier user can't unregister it", async () => {
  const { user: earlier, device } = await subscriber();
  const later = await driver("premium");
  await call(registerDevice, device, later);
  await call(unregisterDevice, device, earlier);
  expect(await stored("pushDevices")).toMatchObject([{ userId: later.uid }]);
});

test("turning alerts off on the last phone forgets the driver's position", async () => {
  const { user, device } = await subscriber();
  await call(unregisterDevice, device, user);
  expect([...(await stored("pushDevices")), ...(await stored("alertAreas"))]).toEqual([]);
});
