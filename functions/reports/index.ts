import { deleteReport, editReportNote, fileReport, voteOnReport } from "@/core/api/reports";
import { callable, type FunctionSet } from "../platform/callable";
import { signedIn } from "../platform/callers";
import type { MetroData } from "../platform/metroData";
import { takeReport } from "./filing";
import { changeOwnNote, eraseOwnReport } from "./ownReports";
import { reportPhoto } from "./photos";
import { takeVote } from "./votes";

export function reportFunctions(metro: MetroData): FunctionSet {
  return {
    ...callable(fileReport, {
      allow: signedIn,
      handle: (report, userId) => takeReport(report, userId, metro.manifest().coverage),
    }),
    ...callable(voteOnReport, {
      allow: signedIn,
      handle: ({ reportId, vote }, userId) => takeVote(reportId, userId, vote),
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
