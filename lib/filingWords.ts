import type { FilingOutcome } from "@/core/reports/types";

export type SendOutcome = FilingOutcome | "queued";

/** What to tell a driver whose report has been sent, or saved to send later. */
export const FILING_WORDS: Record<SendOutcome, { title: string; detail: string }> = {
  filed: { title: "Report sent", detail: "Thank you. Other drivers can see it now." },
  confirmed: { title: "Already reported", detail: "Thank you. Yours counts as a confirmation." },
  alreadyYours: {
    title: "You've reported this",
    detail: "Your earlier report is still on the map.",
  },
  queued: { title: "Report saved", detail: "It will be sent when you're back online." },
};

export function filingToast(outcome: SendOutcome): string {
  const { title, detail } = FILING_WORDS[outcome];
  return `${title}. ${detail}`;
}
