import { COLLECTIONS } from "@/core/documents";
import { attemptsOn, EVERYONE, OWNERS, whoCan } from "./support";

const OWNED = ["users", "entitlements", "avoidZones", "favourites", "trips"];
const OWNER_FIELDS = { reportAuthors: "authorId", reportVotes: "userId", sharePositions: "userId" };
const PUBLIC = ["riskZones", "reports"];
const SERVER_WRITTEN = [...COLLECTIONS.filter((name) => !OWNED.includes(name)), "unknown"];
const PRIVATE = SERVER_WRITTEN.filter((name) => !PUBLIC.includes(name) && !(name in OWNER_FIELDS));

const documentsIn = (collection, status = "active") =>
  attemptsOn(collection, (userId) => ({ userId, authorId: userId, status }));

const listReports = (status) => (db) =>
  db.collection("reports").where("status", "==", status).get();

describe.each(SERVER_WRITTEN)("only the server writes %s", (collection) => {
  const { create, update, remove } = documentsIn(collection);
  test.each([
    ["creates", create()],
    ["changes", update({ level: 1 })],
    ["deletes", remove],
  ])("nobody %s one", async (_, attempt) => {
    expect(await whoCan(attempt)).toEqual([]);
  });
});

describe.each(PRIVATE)("only the server reads %s", (collection) => {
  const { read, listOwn } = documentsIn(collection);
  test.each([
    ["reads one", read],
    ["lists their own", listOwn],
  ])("nobody %s", async (_, attempt) => {
    expect(await whoCan(attempt)).toEqual([]);
  });
});

describe.each(Object.entries(OWNER_FIELDS))("%s", (collection, ownerField) => {
  test("only the owner reads one", async () => {
    expect(await whoCan(documentsIn(collection).read)).toEqual(OWNERS);
  });

  test("only the owner lists theirs", async () => {
    const listOwn = (db, ownerId) =>
      db.collection(collection).where(ownerField, "==", ownerId).get();
    expect(await whoCan(listOwn)).toEqual(OWNERS);
  });

  test("nobody lists everyone's", async () => {
    expect(await whoCan(documentsIn(collection).listAll)).toEqual([]);
  });
});

test.each([
  ["reads a risk zone", documentsIn("riskZones").read],
  ["lists risk zones", documentsIn("riskZones").listAll],
  ["reads an active report", documentsIn("reports").read],
  ["lists active reports", listReports("active")],
])("everyone %s", async (_, attempt) => {
  expect(await whoCan(attempt)).toEqual(EVERYONE);
});

test.each([
  ["reads a hidden report", documentsIn("reports", "hidden").read],
  ["lists hidden reports", listReports("hidden")],
  ["lists reports of every status", documentsIn("reports").listAll],
])("only a moderator %s", async (_, attempt) => {
  expect(await whoCan(attempt)).toEqual(["moderator"]);
});
