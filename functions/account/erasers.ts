import type { CollectionReference } from "firebase-admin/firestore";
import type { CollectionName } from "@/core/documents";
import { firestore } from "../platform/firebase";
import { removeUserReports } from "../reports/removeUserReports";

const PAGE_SIZE = 400;

/** Must be safe to run again, whether it finished or was cut off. */
type Eraser = (userId: string, from: CollectionReference) => Promise<unknown>;

type NothingToDo =
  "holds nothing of a user's" | "goes with the reports" | "goes as deletion starts or ends";

const byId: Eraser = (userId, from) => from.doc(userId).delete();

function byField(field: string): Eraser {
  return async (userId, from) => {
    const page = from.where(field, "==", userId).select().limit(PAGE_SIZE);
    for (let found = await page.get(); !found.empty; found = await page.get()) {
      const batch = firestore.batch();
      found.forEach(({ ref }) => batch.delete(ref));
      await batch.commit();
    }
  };
}

const byOwner = byField("userId");

/** What deleting an account does to each collection. A new one doesn't compile until it is here. */
export const ERASERS: Record<CollectionName, Eraser | NothingToDo> = {
  users: "goes as deletion starts or ends",
  signInCodes: "goes as deletion starts or ends",
  deletions: "goes as deletion starts or ends",

  entitlements: byId,
  purchases: byOwner,
  rateLimits: byField("subject"),
  avoidZones: byOwner,
  favourites: byOwner,
  trips: byOwner,
  pushDevices: byOwner,
  alertAreas: byOwner,
  activeRoutes: byOwner,
  sentAlerts: byOwner,
  shareSessions: byOwner,
  sharePositions: byOwner,

  reports: removeUserReports,
  reportAuthors: "goes with the reports",
  reportVotes: "goes with the reports",
  reportPhotos: "goes with the reports",

  reportChanges: "holds nothing of a user's",
  riskZones: "holds nothing of a user's",
  crimeStatistics: "holds nothing of a user's",
  speedSamples: "holds nothing of a user's",
};
