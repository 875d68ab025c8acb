import type { DocumentSnapshot, Query, Timestamp } from "firebase-admin/firestore";
import { fromDocument } from "@/core/documents";
import { isLive } from "@/core/reports/lifetime";
import { inIdOrder, steeringReports } from "@/core/reports/steering";
import type { Report, RoadReport } from "@/core/reports/types";
import { MINUTE_MS } from "@/core/time";
import { collection } from "../platform/firebase";
import { changeMarker } from "./documents";

// A write is stamped as it arrives, and may then wait for locks before anyone can read it.
const LONGEST_COMMIT_MS = MINUTE_MS;

/** This instance's copy of the live reports, complete up to Firestore's `readTime`. */
interface Copy {
  reports: Report[];
  readTime: Timestamp;
}

let latestCopy: Promise<Copy | null> = Promise.resolve(null);
let steering: readonly RoadReport[] = [];

/**
 * Every report that steers routes now; the same array and objects while nothing changes.
 * It costs one read, and after a change a query for what changed. It never gives a stale answer.
 */
export async function readRoadReports(): Promise<readonly RoadReport[]> {
  const marker = await changeMarker().get();
  // Requests take turns, so that a burst of them shares one query.
  const updating = latestCopy.then((copy) => bringUpToDate(copy, marker));
  // A failure is this request's to throw. The next one starts afresh.
  latestCopy = updating.catch(() => null);

  const { reports } = await updating;
  steering = steeringReports(reports, Date.now(), steering);
  return steering;
}

async function bringUpToDate(copy: Copy | null, marker: DocumentSnapshot): Promise<Copy> {
  // Deleting the marker makes every instance start afresh, as it must after an edit by hand.
  if (!copy || !hasSeen(copy, marker.createTime)) {
    return readInto([], collection("reports").where("expiresAt", ">", new Date()));
  }
  if (hasSeen(copy, marker.updateTime)) return copy;

  const since = new Date(copy.readTime.toMillis() - LONGEST_COMMIT_MS);
  return readInto(copy.reports, collection("reports").where("changedAt", ">", since));
}

function hasSeen(copy: Copy, commitTime: Timestamp | undefined): boolean {
  return commitTime !== undefined && commitTime <= copy.readTime;
}

async function readInto(known: Report[], query: Query): Promise<Copy> {
  const { docs, readTime } = await query.get();
  const byId = new Map(
    [...known, ...docs.map(fromDocument<Report>)].map((report) => [report.id, report]),
  );
  const now = Date.now();
  return { reports: inIdOrder(byId.values()).filter((report) => isLive(report, now)), readTime };
}
