/** Every Firestore collection. firestore.rules says who may read and write each. */
export const COLLECTIONS = [
  "users",
  "entitlements",
  "purchases",
  "signInCodes",
  "rateLimits",
  "deletions",
  "riskZones",
  "crimeStatistics",
  "avoidZones",
  "reports",
  "reportAuthors",
  "reportVotes",
  "reportPhotos",
  "reportChanges",
  "pushDevices",
  "alertAreas",
  "activeRoutes",
  "sentAlerts",
  "speedSamples",
  "favourites",
  "trips",
  "shareSessions",
  "sharePositions",
] as const;

export type CollectionName = (typeof COLLECTIONS)[number];

type Fields = Record<string, unknown>;

/** A snapshot from either Firestore SDK. */
interface Snapshot {
  id: string;
  data(): Fields | undefined;
}

// Code holds times as epoch milliseconds. Rules and expiry policies need them as timestamps.
function convertTimes<Time>(fields: object, convert: (time: Time) => unknown): Fields {
  const isTime = (name: string): boolean => name === "at" || name.endsWith("At");
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      isTime(name) && value !== null ? convert(value) : value,
    ]),
  );
}

/** The fields to write: times become timestamps, and `id` is left to the document's path. */
export function toDocument(value: object): Fields {
  const { id: _id, ...fields } = convertTimes(value, (ms: number) => new Date(ms));
  return fields;
}

export function fromDocument<Value>(snapshot: Snapshot): Value {
  const toMs = (timestamp: { toMillis(): number }): number => timestamp.toMillis();
  return { ...convertTimes(snapshot.data() ?? {}, toMs), id: snapshot.id } as Value;
}
