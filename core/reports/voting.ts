import { latestExpiry, LIFETIME_MS } from "./lifetime";
import type { Ballot, Report, Vote } from "./types";

const DISMISSALS_TO_EXPIRE = 3;
const FLAGS_TO_HIDE = 3;

/** Counts a user's vote on a live report, in place of their earlier one. */
export function castVote(
  report: Report,
  earlier: Ballot | null,
  vote: Vote,
): { report: Report; ballot: Ballot } {
  const hadExtended = earlier?.hasExtended ?? false;
  const ballot: Ballot = {
    vote,
    hasExtended: hadExtended || vote === "still",
    flagRound: earlier?.flagRound ?? (vote === "flag" ? report.timesRestored : null),
  };
  const counted = count(earlier ? count(report, earlier, -1) : report, ballot, 1);
  const expiresAt = vote === "still" && !hadExtended ? extendedExpiry(report) : report.expiresAt;
  return { report: { ...counted, expiresAt, status: statusOf(counted) }, ballot };
}

function count(report: Report, { vote, flagRound }: Ballot, step: 1 | -1): Report {
  if (vote === "still") return { ...report, confirmations: report.confirmations + step };
  if (vote === "gone") return { ...report, dismissals: report.dismissals + step };
  // A flag that a moderator has overruled stays overruled, even if its owner casts it again.
  return flagRound === report.timesRestored ? { ...report, flags: report.flags + step } : report;
}

function extendedExpiry(report: Report): number {
  return Math.min(report.expiresAt + LIFETIME_MS[report.type], latestExpiry(report));
}

function statusOf({ confirmations, dismissals, flags }: Report): Report["status"] {
  if (dismissals >= DISMISSALS_TO_EXPIRE && dismissals > confirmations) return "expired";
  return flags >= FLAGS_TO_HIDE ? "hidden" : "active";
}
