import * as fc from "fast-check";
import { aReport } from "@/tests/support/reports";
import { HOUR_MS } from "../time";
import { hideReport, restoreReport } from "./removal";
import { VOTES } from "./types";
import { castVote } from "./voting";

/** An incident made at time 0, on which named drivers vote. */
function poll() {
  const ballots = new Map();
  return {
    report: aReport({ createdAt: 0 }),
    cast(vote, ...drivers) {
      for (const driver of drivers) {
        const { report, ballot } = castVote(this.report, ballots.get(driver) ?? null, vote);
        ballots.set(driver, ballot);
        this.report = report;
      }
      return this;
    },
    restore(now = 0) {
      this.report = restoreReport(this.report, now);
      return this;
    },
  };
}

const flagged = () => poll().cast("flag", "a", "b", "c");

test("a confirmation extends a report by its base life", () => {
  expect(poll().cast("still", "a").report.expiresAt).toBe(8 * HOUR_MS);
});

test("extension stops at three lives from creation", () => {
  expect(poll().cast("still", "a", "b", "c", "d").report.expiresAt).toBe(12 * HOUR_MS);
});

test("changing a vote back and forth extends nothing twice", () => {
  expect(poll().cast("still", "a").cast("gone", "a").cast("still", "a").report.expiresAt).toBe(
    8 * HOUR_MS,
  );
});

test("the third dismissal ends a report", () => {
  const votes = poll().cast("gone", "a", "b");
  expect(votes.report.status).toBe("active");
  expect(votes.cast("gone", "c").report.status).toBe("expired");
});

test("dismissals must outnumber confirmations", () => {
  expect(poll().cast("still", "a", "b", "c").cast("gone", "d", "e", "f").report.status).toBe(
    "active",
  );
});

test("the third flag hides a report", () => {
  expect(poll().cast("flag", "a", "b", "b").report.status).toBe("active");
  expect(flagged().report.status).toBe("hidden");
});

test("overruled flags don't count again, even when cast anew", () => {
  const { report } = flagged().restore().cast("still", "a").cast("flag", "a", "b", "c", "d");
  expect(report).toMatchObject({ status: "active", flags: 1 });
});

test("three other drivers can hide a restored report", () => {
  expect(flagged().restore().cast("flag", "d", "e", "f").report.status).toBe("hidden");
});

test("a report that ran out while it waited doesn't come back", () => {
  expect(flagged().restore(5 * HOUR_MS).report.status).toBe("expired");
});

test("a report that one moderator has hidden can't be restored by another", () => {
  expect(() => restoreReport(hideReport(flagged().report), 0)).toThrow("already been dealt with");
});

test("the counts always equal each driver's latest vote", () => {
  const anyVotes = fc.array(
    fc.tuple(fc.constantFrom("a", "b", "c", "d"), fc.constantFrom(...VOTES)),
  );
  const property = fc.property(anyVotes, (votes) => {
    const { report } = votes.reduce((sofar, [driver, vote]) => sofar.cast(vote, driver), poll());
    const latest = [...new Map(votes).values()];
    const counts = VOTES.map((kind) => latest.filter((vote) => vote === kind).length);
    expect([report.confirmations, report.dismissals, report.flags]).toEqual(counts);
  });
  fc.assert(property, { seed: 1 });
});
