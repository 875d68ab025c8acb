import {
  attemptsOn,
  databaseOf,
  entitlement,
  isAllowed,
  OWNERS,
  store,
  user,
  whoCan,
} from "./support";

const place = { lat: -33.92, lng: 18.42 };
const tripEnd = { ...place, label: "Long Street" };

const zones = attemptsOn("avoidZones", (userId) => ({
  userId,
  name: "School run",
  shape: '{"type":"Point","coordinates":[18.42,-33.92],"radiusM":300}',
  enabled: true,
  createdAt: new Date(0),
}));

const favourites = attemptsOn("favourites", (userId) => ({
  userId,
  name: "Home",
  ...place,
  address: "Gardens",
  position: 0,
}));

const trips = attemptsOn("trips", (userId) => ({
  userId,
  origin: tripEnd,
  destination: tripEnd,
  polyline: "_p~iF~ps|U",
  safetyLabel: "Clear",
  startedAt: new Date(0),
  endedAt: new Date(1000),
  distanceM: 1200,
  hazardsAvoided: 0,
}));

describe.each(Object.entries({ zones, favourites, trips }))("%s", (_, attempts) => {
  test("only the owner reads one, even after a lapse", async () => {
    expect(await whoCan(attempts.read)).toEqual(OWNERS);
  });

  test("only the owner lists theirs", async () => {
    expect(await whoCan(attempts.listOwn)).toEqual(OWNERS);
  });

  test("nobody lists everyone's", async () => {
    expect(await whoCan(attempts.listAll)).toEqual([]);
  });

  test("nobody hands one to another user", async () => {
    expect(await whoCan(attempts.update({ userId: "other user" }))).toEqual([]);
  });

  test("nobody adds an extra field", async () => {
    expect(await whoCan(attempts.update({ extra: 1 }))).toEqual([]);
  });
});

test.each([
  ["toggles a zone", zones.update({ enabled: false })],
  ["renames a zone", zones.update({ name: "x".repeat(40) })],
  ["deletes a zone", zones.remove],
  ["adds a favourite", favourites.create()],
  ["renames and moves a favourite", favourites.update({ name: "Work", position: 3 })],
  ["deletes a favourite", favourites.remove],
  ["saves a trip", trips.create()],
  ["sends a trip again unchanged", trips.update({ distanceM: 1200 })],
  ["deletes a trip", trips.remove],
])("only a premium owner %s", async (_, attempt) => {
  expect(await whoCan(attempt)).toEqual(["premium owner"]);
});

test.each([
  ["creates a zone directly", zones.create()],
  ["changes a zone's shape directly", zones.update({ shape: "{}" })],
  ["gives a zone a name of 41 characters", zones.update({ name: "x".repeat(41) })],
  ["gives a zone a blank name", zones.update({ name: "  " })],
  ["sets a zone's switch to text", zones.update({ enabled: "yes" })],
  ["adds a favourite with an extra field", favourites.create({ extra: 1 })],
  ["adds a favourite with a name of 41 characters", favourites.create({ name: "x".repeat(41) })],
  ["adds a favourite with an oversized address", favourites.create({ address: "x".repeat(201) })],
  ["adds a favourite whose latitude is text", favourites.create({ lat: "-33.9" })],
  ["adds a favourite off the globe", favourites.create({ lng: 181 })],
  ["saves a trip with an extra field", trips.create({ extra: 1 })],
  [
    "saves a trip with an extra field in an end",
    trips.create({ origin: { ...tripEnd, extra: 1 } }),
  ],
  ["saves a trip with an oversized line", trips.create({ polyline: "x".repeat(100_001) })],
  ["saves a trip with an unknown label", trips.create({ safetyLabel: "Safe" })],
  ["saves a trip whose time is a number", trips.create({ endedAt: 1000 })],
  ["saves a trip that ends before it starts", trips.create({ startedAt: new Date(2000) })],
  ["alters a saved trip", trips.update({ distanceM: 5 })],
])("nobody %s", async (_, attempt) => {
  expect(await whoCan(attempt)).toEqual([]);
});

describe("what counts as premium", () => {
  const canAddFavourite = (userId) => isAllowed(favourites.create()(databaseOf(userId), userId));

  test("an entitlement with no end does", async () => {
    await store("users/lifelong", user());
    await store("entitlements/lifelong", entitlement("lifelong"));
    expect(await canAddFavourite("lifelong")).toBe(true);
  });

  test("a refunded one doesn't", async () => {
    await store("users/refunded", user());
    await store("entitlements/refunded", entitlement("refunded", { premium: false }));
    expect(await canAddFavourite("refunded")).toBe(false);
  });

  test("one whose account is being deleted doesn't", async () => {
    await store("entitlements/leaving", entitlement("leaving"));
    expect(await canAddFavourite("leaving")).toBe(false);
  });
});
