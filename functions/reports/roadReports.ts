import type { DocumentSnapshot, QuerySnapshot, Timestamp } from "firebase-admin/firestore";
import { fromDocument } from "@/core/documents";
import { isLive, nextExpiry } from "@/core/reports/lifetime";
import { inIdOrder, steeringReports } from "@/core/reports/steering";
import type { Report, RoadReport } from "@/core/reports/types";
import { MINUTE_MS } from "@/core/time";
import { createTurns } from "@/core/turns";
import { collection } from "../platform/firebase";
import { changeMarker } from "./documents";

// A write is stamped as it arrives, and may then wait for locks before anyone can read it.
const LONGEST_COMMIT_MS = MINUTE_MS;

/** This instance's copy of the live reports, complete up to Firestore's `readTime`. */
interface Copy {
  reports: Report[];
  steering: readonly RoadReport[];
  readTime: Timestamp;
  nextExpiryAt: number;
}

let latestCopy: Copy | null = null;
// Requests take turns, so that a burst of them shares one query.
const inTurn = createTurns();

/**
 * Every report that steers routes now; the same array and objects while nothing changes.
 * It costs one read, and after a change a query for what changed. It throws rather than be stale.
 */
export async function readRoadReports(): Promise<readonly RoadReport[]> {
  const marker = await changeMarker().get();
  return inTurn(async () => {
    latestCopy = await bringUpToDate(latestCopy, marker);
    return latestCopy.steering;
  });
}

async function bringUpToDate(copy: Copy | null, marker: DocumentSnapshot): Promise<Copy> {
  // Deleting the marker makes every instance start afresh, as it must after an edit by hand.
  if (!copy || !hasSeen(copy, marker.createTime)) {
    return withChanges(null, await collection("reports").where("expiresAt", ">", new Date()).get());
  }
  if (!hasSeen(copy, marker.updateTime)) {
    const since = new Date(copy.readTime.toMillis() - LONGEST_COMMIT_MS);
    return withChanges(copy, await collection("reports").where("changedAt", ">", since).get());
  }
  if (Date.now() < copy.nextExpiryAt) return copy;
  return withChanges(copy, { docs: [], readTime: copy.readTime });
}

function hasSeen(copy: Copy, commitTime: Timestamp | undefined): boolean {
  return commitTime !== undefined && commitTime <= copy.readTime;
}

function withChanges(
  copy: Copy | null,
  { docs, readTime }: Pick<QuerySnapshot, "docs" | "readTime">,
): Copy {
  const oldThenNew = [...(copy?.reports ?? []), ...docs.map(fromDocument<Report>)];
  const byId = new Map(oldThenNew.map((report) => [report.id, report]));
  const now = Date.now();
  const reports = inIdOrder(byId.values()).filter((report) => isLive(report, now));
  const steering = steeringReports(reports, now, copy?.steering ?? []);
  return { reports, steering, readTime, nextExpiryAt: nextExpiry(reports) };
}
