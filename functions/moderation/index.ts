import { listFlaggedReports, moderateReport, readFlaggedPhoto } from "@/core/api/moderation";
import { callable, type FunctionSet } from "../platform/callable";
import { moderators } from "../platform/callers";
import { applyRuling, listQueue, photoInQueue } from "./queue";

export function moderationFunctions(): FunctionSet {
  return {
    ...callable(listFlaggedReports, { allow: moderators, handle: listQueue }),
    ...callable(readFlaggedPhoto, { allow: moderators, handle: photoInQueue }),
    ...callable(moderateReport, { allow: moderators, handle: applyRuling }),
  };
}
