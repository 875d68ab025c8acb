/** The most serious first. */
export const REPORT_TYPES = ["incident", "closure", "pothole", "hazard"] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const VOTES = ["still", "gone", "flag"] as const;
export type Vote = (typeof VOTES)[number];

/** Anyone can read this while it is active, so it names neither its author nor its voters. */
export interface Report {
  id: string;
  type: ReportType;
  lat: number;
  lng: number;
  note: string;
  /** Relative to the functions' address. */
  photoUrl: string | null;
  /** "hidden" waits for a moderator. A report past `expiresAt` is over, whatever this says. */
  status: "active" | "expired" | "hidden" | "removed";
  confirmations: number;
  dismissals: number;
  /** Counted since a moderator last restored it. */
  flags: number;
  timesRestored: number;
  createdAt: number;
  expiresAt: number;
}

/** As much of a report as routing and guidance need. */
export type RoadReport = Pick<Report, "id" | "type" | "lat" | "lng">;

/** One user's vote on one report, with what their earlier votes have used up. */
export interface Ballot {
  vote: Vote;
  hasExtended: boolean;
  /** The report's `timesRestored` when this user first flagged it. */
  flagRound: number | null;
}

/** A new pin, a confirmation of another driver's, or a repeat of the sender's own. */
export type FilingOutcome = "filed" | "confirmed" | "alreadyYours";
