import { deleteReport, editReportNote, fileReport, voteOnReport } from "@/core/api/reports";
import { createTurns } from "@/core/turns";
import { callable, type FunctionSet } from "../platform/callable";
import { signedIn } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { takeReport } from "./filing";
import { changeOwnNote, eraseOwnReport } from "./ownReports";
import { reportPhoto } from "./photos";
import { takeVote } from "./votes";

export function reportFunctions(metro: MetroData): FunctionSet {
  // Everyone who passes a crash reports it at once. Queueing is far quicker than fighting for locks.
  const inTurn = createTurns();
  return {
    ...callable(fileReport, {
      allow: signedIn,
      handle: (report, userId) =>
        inTurn(() => takeReport(report, userId, metro.manifest().coverage)),
    }),
    ...callable(voteOnReport, {
      allow: signedIn,
      handle: ({ reportId, vote }, userId) => inTurn(() => takeVote(reportId, userId, vote)),
    }),
    ...callable(editReportNote, {
      allow: signedIn,
      handle: ({ reportId, note }, userId) => changeOwnNote(reportId, userId, note),
    }),
    ...callable(deleteReport, {
      allow: signedIn,
      handle: ({ reportId }, userId) => eraseOwnReport(reportId, userId),
    }),
    reportPhoto,
  };
}
