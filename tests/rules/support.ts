import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { DAY_MS } from "@/core/time";
import { LOOPBACK, PORTS } from "@/dev/addresses";

export const OWNERS = ["free owner", "premium owner", "lapsed owner"];
export const EVERYONE = ["guest", "other user", ...OWNERS, "moderator"];

// The other user and the moderator pay too, so that only ownership tells them apart.
const DAYS_OF_PREMIUM_LEFT = {
  "premium owner": 1,
  "lapsed owner": -1,
  "other user": 1,
  moderator: 1,
};

const roleOf = (userId) => (userId === "moderator" ? "moderator" : "driver");

let environment;
const databases = new Map();

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK,
      port: PORTS.firestore,
      rules: readFileSync("firestore.rules", "utf8"),
    },
  });
  for (const userId of EVERYONE.slice(1)) await addAccount(userId, DAYS_OF_PREMIUM_LEFT[userId]);
});

afterAll(() => environment.cleanup());

export function user(overrides = {}) {
  const settings = { alertRadiusKm: 3, voiceOn: false, units: "metric", shareSpeeds: true };
  return {
    email: "driver@ompad.test",
    role: "driver",
    createdAt: new Date(0),
    ...settings,
    ...overrides,
  };
}

export function entitlement(userId, overrides = {}) {
  return {
    userId,
    premium: true,
    productId: "monthly",
    expiresAt: null,
    source: "store",
    ...overrides,
  };
}

async function addAccount(userId, daysOfPremiumLeft?) {
  await store(`users/${userId}`, user({ role: roleOf(userId) }));
  if (daysOfPremiumLeft === undefined) return;
  const expiresAt = new Date(Date.now() + daysOfPremiumLeft * DAY_MS);
  await store(`entitlements/${userId}`, entitlement(userId, { expiresAt }));
}

/** Writes as the server does, past the rules. */
export function store(path, fields) {
  return environment.withSecurityRulesDisabled((server) =>
    server.firestore().doc(path).set(fields),
  );
}

export function databaseOf(caller) {
  if (!databases.has(caller)) {
    const context =
      caller === "guest"
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller, { role: roleOf(caller) });
    databases.set(caller, context.firestore());
  }
  return databases.get(caller);
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

/** Who gets through. An owner tries it on their own data, and the rest on the premium owner's. */
export async function whoCan(attempt) {
  const allowed = [];
  for (const caller of EVERYONE) {
    const ownerId = OWNERS.includes(caller) ? caller : "premium owner";
    if (await isAllowed(attempt(databaseOf(caller), ownerId))) allowed.push(caller);
  }
  return allowed;
}

/** Attempts on a collection of documents that `build(ownerId, overrides)` makes. */
export function attemptsOn(collection, build) {
  const newPath = () => `${collection}/${randomUUID()}`;
  const existing = async (db, ownerId) => {
    const path = newPath();
    await store(path, build(ownerId));
    return db.doc(path);
  };
  return {
    read: async (db, ownerId) => (await existing(db, ownerId)).get(),
    listOwn: (db, ownerId) => db.collection(collection).where("userId", "==", ownerId).get(),
    listAll: (db) => db.collection(collection).get(),
    create:
      (fields = {}) =>
      (db, ownerId) =>
        db.doc(newPath()).set({ ...build(ownerId), ...fields }),
    update: (fields) => async (db, ownerId) => (await existing(db, ownerId)).update(fields),
    remove: async (db, ownerId) => (await existing(db, ownerId)).delete(),
  };
}
