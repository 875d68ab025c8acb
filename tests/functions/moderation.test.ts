import { sync as run } from "execa";
import { listFlaggedReports, moderateReport, readFlaggedPhoto } from "@/core/api/moderation";
import { voteOnReport } from "@/core/api/reports";
import { moderationFunctions } from "@/functions/moderation";
import { auth, collection } from "@/functions/platform/firebase";
import { reportFunctions } from "@/functions/reports";
import { inTransaction, writeReport } from "@/functions/reports/documents";
import { writePhoto } from "@/functions/reports/photos";
import { readRoadReports } from "@/functions/reports/roadReports";
import { callerOf, driver, metro } from "../support/functions";
import { aReport } from "../support/reports";

const call = callerOf({ ...moderationFunctions(), ...reportFunctions(metro) });
const asModerator = async (endpoint, data) => call(endpoint, data, await driver("moderator"));
const rule = (reportId, action) => asModerator(moderateReport, { reportId, action });

const idsOf = (reports) => reports.map(({ id }) => id);
const queuedIds = async () => idsOf(await asModerator(listFlaggedReports, {}));
const steeringIds = async () => idsOf(await readRoadReports());

async function store(fields) {
  const report = aReport(fields);
  await inTransaction(async (transaction) => {
    const photoUrl = writePhoto(transaction, report, Buffer.from("photo"));
    writeReport(transaction, { ...report, photoUrl });
  });
  return report.id;
}

const storeFlagged = (fields) => store({ status: "hidden", flags: 3, ...fields });

describe("the queue", () => {
  test("puts an incident ahead of a pothole", async () => {
    const pothole = await storeFlagged({ type: "pothole" });
    const incident = await storeFlagged({ type: "incident" });
    expect(await queuedIds()).toEqual([incident, pothole]);
  });

  test("leaves out reports with fewer flags, and expired ones", async () => {
    await store({ flags: 2 });
    await storeFlagged({ expiresAt: Date.now() - 1 });
    expect(await queuedIds()).toEqual([]);
  });

  test("shows a flagged report's photo", async () => {
    const uri = await asModerator(readFlaggedPhoto, { reportId: await storeFlagged() });
    expect(uri).toBe(`data:image/jpeg;base64,${btoa("photo")}`);
  });

  test("shows no photo of a removed report", async () => {
    const reportId = await store({ status: "removed" });
    await expect(asModerator(readFlaggedPhoto, { reportId })).rejects.toThrow("no longer");
  });
});

describe("a ruling", () => {
  test("to hide keeps the report out of both the queue and routes", async () => {
    await rule(await storeFlagged(), "hide");
    expect([await queuedIds(), await steeringIds()]).toEqual([[], []]);
  });

  test("to restore lets the report steer routes again", async () => {
    const reportId = await storeFlagged();
    await rule(reportId, "restore");
    expect(await steeringIds()).toEqual([reportId]);
  });

  test("to restore isn't undone by the same three drivers", async () => {
    const reportId = await store({});
    const flaggers = await Promise.all([driver(), driver(), driver()]);
    const everyoneVotes = async (vote) => {
      for (const flagger of flaggers) await call(voteOnReport, { reportId, vote }, flagger);
    };
    await everyoneVotes("flag");
    await rule(reportId, "restore");
    await everyoneVotes("still");
    await everyoneVotes("flag");
    expect(await queuedIds()).toEqual([]);
  });

  test("doesn't overturn another moderator's", async () => {
    const reportId = await storeFlagged();
    await rule(reportId, "hide");
    await expect(rule(reportId, "restore")).rejects.toThrow("already been dealt with");
  });

  test("by a driver is refused", async () => {
    const ruling = { reportId: await storeFlagged(), action: "restore" };
    await expect(call(moderateReport, ruling, await driver())).rejects.toThrow("Only moderators");
  });
});

describe("the role script", () => {
  async function grantModerator({ emailVerified }) {
    const { uid, token } = await driver();
    await auth.createUser({ uid, email: token.email, emailVerified });
    run("npm", ["run", "-s", "role:grant", "--", token.email, "moderator"], { reject: false });
    return {
      claim: (await auth.getUser(uid)).customClaims?.role,
      stored: (await collection("users").doc(uid).get()).get("role"),
    };
  }

  test("makes a driver a moderator", async () => {
    expect(await grantModerator({ emailVerified: true })).toEqual({
      claim: "moderator",
      stored: "moderator",
    });
  });

  test("grants nothing to an address that was never proved", async () => {
    expect(await grantModerator({ emailVerified: false })).toEqual({ stored: "driver" });
  });
});
