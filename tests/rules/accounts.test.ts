import { databaseOf, entitlement, isAllowed, OWNERS, user, whoCan } from "./support";

const updateUser = (fields) => (db, ownerId) => db.doc(`users/${ownerId}`).update(fields);

describe.each(["users", "entitlements"])("%s", (collection) => {
  test("only the owner reads one", async () => {
    expect(await whoCan((db, ownerId) => db.doc(`${collection}/${ownerId}`).get())).toEqual(OWNERS);
  });

  test("nobody lists them", async () => {
    expect(await whoCan((db) => db.collection(collection).get())).toEqual([]);
  });

  test("nobody deletes one", async () => {
    expect(await whoCan((db, ownerId) => db.doc(`${collection}/${ownerId}`).delete())).toEqual([]);
  });
});

test("only the owner changes their settings", async () => {
  expect(await whoCan(updateUser({ alertRadiusKm: 10, shareSpeeds: false }))).toEqual(OWNERS);
});

test.each([
  ["their role", { role: "moderator" }],
  ["their address", { email: "another@ompad.test" }],
  ["an extra field", { premium: true }],
  ["a radius as text", { alertRadiusKm: "5" }],
  ["a radius past 10 km", { alertRadiusKm: 11 }],
  ["a radius of nothing", { alertRadiusKm: 0 }],
  ["unknown units", { units: "imperial" }],
  ["a switch as a number", { voiceOn: 1 }],
])("nobody writes %s", async (_, fields) => {
  expect(await whoCan(updateUser(fields))).toEqual([]);
});

test("someone who never proved their address can't give themselves an account", async () => {
  expect(await isAllowed(databaseOf("newcomer").doc("users/newcomer").set(user()))).toBe(false);
});

test("nobody writes an entitlement", async () => {
  const grant = (db, ownerId) => db.doc(`entitlements/${ownerId}`).set(entitlement(ownerId));
  expect(await whoCan(grant)).toEqual([]);
});
