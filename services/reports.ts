import {
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from "firebase/firestore";
import type { DocumentSnapshot, QueryConstraint } from "firebase/firestore";
import { ROUTE_ALERT_RADIUS_M } from "@/core/alerts/alert";
import { deleteReport, editReportNote, fileReport, voteOnReport } from "@/core/api/reports";
import type { Filing, NewReport } from "@/core/api/reports";
import { fromDocument } from "@/core/documents";
import type { Bounds, LngLat } from "@/core/geo/types";
import { Refusal } from "@/core/refusal";
import { cellsAlong, cellsIn, MOST_CELLS_A_QUERY } from "@/core/reports/cells";
import type { Report, Vote } from "@/core/reports/types";
import { stopAll } from "@/lib/stopAll";
import { toRefusal, type Backend, type Unsubscribe } from "./backend";

export interface ReportListener {
  /** Reports come by whole map cells, so some lie further off, and stay listed past their expiry. */
  onReports(reports: Report[]): void;
  /** The server is out of reach, so the last list may fall behind until the next one comes. */
  onStale?(): void;
  onError(refusal: Refusal): void;
}

/** What one user has had to do with a report. */
export interface Involvement {
  isAuthor: boolean;
  vote: Vote | null;
}

export interface ReportService {
  watchIn(bounds: Bounds, listener: ReportListener): Unsubscribe;
  watchAlong(line: LngLat[], listener: ReportListener): Unsubscribe;
  /** Past `most`, it keeps those that end soonest, which puts incidents and closures before potholes. */
  watchCells(cells: string[], most: number, listener: ReportListener): Unsubscribe;
  /** Gives null once the report is off the map. */
  watchOne(
    reportId: string,
    onReport: (report: Report | null) => void,
    onError: (refusal: Refusal) => void,
  ): Unsubscribe;
  readInvolvement(reportId: string, userId: string): Promise<Involvement>;
  photoAddress(photoUrl: string): string;
  file(report: NewReport, authorId: string): Promise<Filing>;
  vote(reportId: string, vote: Vote): Promise<void>;
  editNote(reportId: string, note: string): Promise<void>;
  remove(reportId: string): Promise<void>;
}

// Without this, a list that the server confirms unchanged would never be reported as current.
const WITH_METADATA = { includeMetadataChanges: true };

export function createReportService(backend: Backend): ReportService {
  return {
    watchIn: (bounds, listener) => watchCells(backend, cellsIn(bounds), listener),
    watchAlong: (line, listener) =>
      watchCells(backend, cellsAlong(line, ROUTE_ALERT_RADIUS_M), listener),
    watchCells: (cells, most, listener) => watchCells(backend, cells, listener, limit(most)),
    watchOne: (reportId, onReport, onError) =>
      onSnapshot(doc(backend.collection("reports"), reportId), WITH_METADATA, {
        next(snapshot) {
          if (snapshot.exists()) onReport(toReport(snapshot));
          else if (snapshot.metadata.fromCache) {
            onError(toRefusal(new Error("Firestore is offline.")));
          } else onReport(null);
        },
        // The rules let nobody read a report that is no longer active.
        error: (error) =>
          error.code === "permission-denied" ? onReport(null) : onError(toRefusal(error)),
      }),
    readInvolvement: (reportId, userId) => readInvolvement(backend, reportId, userId),
    photoAddress: backend.urlOf,
    async file(report, authorId) {
      await backend.auth.authStateReady();
      if (backend.auth.currentUser?.uid !== authorId) {
        throw new Refusal("signInNeeded", "Please sign in again.");
      }
      return backend.call(fileReport, report);
    },
    vote: (reportId, vote) => backend.call(voteOnReport, { reportId, vote }),
    editNote: (reportId, note) => backend.call(editReportNote, { reportId, note }),
    remove: (reportId) => backend.call(deleteReport, { reportId }),
  };
}

function watchCells(
  backend: Backend,
  cells: string[],
  listener: ReportListener,
  ...limits: QueryConstraint[]
): Unsubscribe {
  // One list for each query, null while the server hasn't confirmed it.
  const lists = new Array<Report[] | null>(Math.ceil(cells.length / MOST_CELLS_A_QUERY)).fill(null);
  const stops = lists.map((_, i) => {
    const live = query(
      backend.collection("reports"),
      where(
        "cells",
        "array-contains-any",
        cells.slice(i * MOST_CELLS_A_QUERY, (i + 1) * MOST_CELLS_A_QUERY),
      ),
      where("status", "==", "active"),
      where("expiresAt", ">", new Date()),
      orderBy("expiresAt"),
      ...limits,
    );
    return onSnapshot(live, WITH_METADATA, {
      next({ docs, metadata }) {
        lists[i] = metadata.fromCache ? null : docs.map(toReport);
        if (lists.every((list) => list !== null)) listener.onReports(lists.flat());
        else listener.onStale?.();
      },
      error: (error) => listener.onError(toRefusal(error)),
    });
  });
  return () => stopAll(stops);
}

async function readInvolvement(
  backend: Backend,
  reportId: string,
  userId: string,
): Promise<Involvement> {
  const onReport = where("reportId", "==", reportId);
  try {
    const [filings, votes] = await Promise.all([
      getDocsFromServer(
        query(backend.collection("reportAuthors"), onReport, where("authorId", "==", userId)),
      ),
      getDocsFromServer(
        query(backend.collection("reportVotes"), onReport, where("userId", "==", userId)),
      ),
    ]);
    return {
      isAuthor: filings.docs.some(({ id }) => id === reportId),
      vote: votes.empty ? null : votes.docs[0].get("vote"),
    };
  } catch (error) {
    throw toRefusal(error);
  }
}

function toReport(snapshot: DocumentSnapshot): Report {
  type Stored = Report & { cells: string[]; changedAt: number };
  const { cells: _cells, changedAt: _changedAt, ...report } = fromDocument<Stored>(snapshot);
  return report;
}
