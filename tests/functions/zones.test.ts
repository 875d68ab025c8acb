import { randomUUID } from "node:crypto";
import { saveZone } from "@/core/api/zones";
import { polygonOf } from "@/core/zones/geometry";
import { firestore } from "@/functions/platform/firebase";
import { zoneFunctions } from "@/functions/zones";
import { readZones } from "@/functions/zones/readZones";
import { callerOf, driver, metro } from "../support/functions";
import { at, BOW_TIE, circle, HOME, SQUARE, star, storeZones, zone } from "../support/zones";

const call = callerOf(zoneFunctions(metro));

function save(caller, fields = {}) {
  return call(
    saveZone,
    { id: randomUUID(), name: "School run", shape: circle(), ...fields },
    caller,
  );
}

async function ownerOf(count, fields = {}, kind = "premium") {
  const owner = await driver(kind);
  const zones = Array.from({ length: count }, () => zone({ userId: owner.uid, ...fields }));
  await storeZones(firestore, zones);
  return { owner, zones };
}

const refusal = (reason) => ({ details: { reason } });

test("a new zone is on, and belongs to its caller", async () => {
  const owner = await driver("premium");
  const saved = await save(owner, { name: "  School run " });
  expect(saved).toMatchObject({ userId: owner.uid, name: "School run", enabled: true });
  expect(await readZones(owner.uid)).toEqual([saved]);
});

test("an open ring is stored closed", async () => {
  const { shape } = await save(await driver("premium"), {
    shape: { type: "Polygon", coordinates: [SQUARE] },
  });
  expect(shape.coordinates[0].slice(4)).toEqual([shape.coordinates[0][0]]);
});

test("a save that is sent again makes one zone", async () => {
  const owner = await driver("premium");
  const saved = await save(owner);
  await save(owner, { id: saved.id });
  expect(await readZones(owner.uid)).toEqual([saved]);
});

test("a new shape leaves a zone's switch and age alone", async () => {
  const { owner, zones } = await ownerOf(1, { enabled: false });
  await save(owner, { id: zones[0].id, shape: circle(HOME, 900) });
  expect(await readZones(owner.uid)).toEqual([{ ...zones[0], shape: circle(HOME, 900) }]);
});

test("undoing a delete brings the zone back as it was", async () => {
  const owner = await driver("premium");
  const deleted = zone({ userId: owner.uid, enabled: false });
  await save(owner, { id: deleted.id, restore: { enabled: false, createdAt: deleted.createdAt } });
  expect(await readZones(owner.uid)).toEqual([deleted]);
});

test("another driver's zone can't be overwritten", async () => {
  const { owner, zones } = await ownerOf(1);
  const saving = save(await driver("premium"), { id: zones[0].id, name: "Mine now" });
  await expect(saving).rejects.toMatchObject(refusal("forbidden"));
  expect(await readZones(owner.uid)).toEqual(zones);
});

test("a guest can't save a zone", async () => {
  await expect(save(undefined)).rejects.toMatchObject(refusal("signInNeeded"));
});

test.each(["free", "lapsed"])("a %s driver can't save a zone", async (kind) => {
  await expect(save(await driver(kind))).rejects.toMatchObject(refusal("premiumNeeded"));
});

test("routing reads a lapsed driver's zones, and nobody else's", async () => {
  const [{ owner, zones }] = await Promise.all([ownerOf(1, {}, "lapsed"), ownerOf(1)]);
  expect(await readZones(owner.uid)).toEqual(zones);
});

test("a driver with fifty zones can change one but not add one", async () => {
  const { owner, zones } = await ownerOf(50);
  await expect(save(owner)).rejects.toMatchObject(refusal("limitReached"));
  await expect(save(owner, { id: zones[0].id })).resolves.toEqual(zones[0]);
});

test("saves that arrive at once stop at fifty zones", async () => {
  const { owner } = await ownerOf(49);
  await Promise.allSettled([save(owner), save(owner), save(owner)]);
  expect(await readZones(owner.uid)).toHaveLength(50);
});

test.each([
  ["crossed edges", { shape: polygonOf(BOW_TIE) }, "edges cross"],
  ["two corners", { shape: polygonOf(SQUARE.slice(2)) }, "three corners"],
  ["no area", { shape: polygonOf([HOME, at(100, 0), at(200, 0)]) }, "in a line"],
  ["101 corners", { shape: star(101) }, "up to 100 corners"],
  ["a place in Johannesburg", { shape: circle([28.04, -26.2]) }, "outside the Cape Town metro"],
  ["a radius of 99 m", { shape: circle(HOME, 99) }, "100 to 2000 m"],
  ["a blank name", { name: "  " }, "Give the zone a name"],
  ["a name of 41 characters", { name: "x".repeat(41) }, "40 characters"],
  ["an owner of its own choosing", { userId: "someone" }, "isn't valid"],
])("a zone with %s is refused in plain words", async (_, fields, words) => {
  await expect(save(await driver("premium"), fields)).rejects.toThrow(words);
});
