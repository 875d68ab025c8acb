import { deleteReport, editReportNote, fileReport, voteOnReport } from "@/core/api/reports";
import { travel } from "@/core/geo/measure";
import { removeUserReports } from "@/functions/reports/removeUserReports";
import { driver } from "../support/functions";
import { cameraJpeg } from "../support/photos";
import { call, file, newInstance, stored, voteTimes } from "../support/reportFunctions";
import { newReport, SPOT } from "../support/reports";

const east = (metres) => travel(SPOT, metres, 90);
const twenty = (make) => Array.from({ length: 20 }, (_, i) => make(i));

describe("filing", () => {
  test("the public report names neither its author nor a voter", async () => {
    const { author } = await file();
    const { author: confirmer } = await file();
    const text = JSON.stringify(await stored("reports"));
    expect(text).not.toMatch(new RegExp(`${author.uid}|${confirmer.uid}`));
  });

  test("a report sent twice is filed once and counted once", async () => {
    const [report, author] = [newReport(), await driver()];
    const first = await call(fileReport, report, author);
    expect(await call(fileReport, report, author)).toEqual(first);
    expect(await stored("reports")).toHaveLength(1);
    expect((await stored("rateLimits"))[0].timesMs).toHaveLength(1);
  });

  test("another driver can't take over a report by reusing its id", async () => {
    const { reportId } = await file();
    await expect(file({ id: reportId, at: east(500) })).rejects.toThrow("already in use");
  });

  test("another driver's duplicate becomes a confirmation", async () => {
    const { reportId } = await file();
    expect(await file({ at: east(49) })).toMatchObject({ outcome: "confirmed", reportId });
    expect(await stored("reports")).toMatchObject([{ confirmations: 1 }]);
  });

  test("an author's own duplicate is no confirmation", async () => {
    const { author } = await file();
    expect(await file({ at: east(10) }, author)).toMatchObject({ outcome: "alreadyYours" });
    expect(await stored("reports")).toMatchObject([{ confirmations: 0 }]);
  });

  test("a report outside the metro is refused", async () => {
    await expect(file({ at: [28.04, -26.2] })).rejects.toThrow("Only Cape Town metro");
  });

  test("twenty simultaneous duplicates leave one pin and 19 confirmations", async () => {
    const drivers = await Promise.all(twenty(() => driver()));
    await Promise.all(twenty((i) => file({ at: east(i) }, drivers[i])));
    expect(await stored("reports")).toMatchObject([{ confirmations: 19 }]);
  });

  test("simultaneous duplicates on separate instances still leave one pin", async () => {
    const drivers = await Promise.all([driver(), driver(), driver()]);
    await Promise.all(drivers.map((each) => newInstance()(fileReport, newReport(), each)));
    expect(await stored("reports")).toMatchObject([{ confirmations: 2 }]);
  });

  test("twenty simultaneous reports by one user leave ten", async () => {
    const author = await driver();
    const results = await Promise.allSettled(twenty((i) => file({ at: east(200 * i) }, author)));
    expect(await stored("reports")).toHaveLength(10);
    expect(results.filter(({ reason }) => reason?.details?.reason === "limitReached")).toHaveLength(
      10,
    );
  });
});

describe("voting", () => {
  test("an author can't vote on their own report", async () => {
    const { reportId, author } = await file();
    await expect(call(voteOnReport, { reportId, vote: "still" }, author)).rejects.toThrow(
      "your own report",
    );
  });

  test("a driver has one vote, whether by a duplicate or a button", async () => {
    const { reportId } = await file();
    const { author: voter } = await file();
    await call(voteOnReport, { reportId, vote: "gone" }, voter);
    expect(await stored("reports")).toMatchObject([{ confirmations: 0, dismissals: 1 }]);
  });

  test("a report that has ended takes no more votes", async () => {
    const { reportId } = await file();
    await voteTimes(3, "gone", reportId);
    await expect(voteTimes(1, "still", reportId)).rejects.toThrow("no longer on the map");
  });
});

describe("an author", () => {
  test("can edit the note", async () => {
    const { reportId, author } = await file({ note: "Left lane" });
    await call(editReportNote, { reportId, note: " Both lanes " }, author);
    expect(await stored("reports")).toMatchObject([{ note: "Both lanes" }]);
  });

  test("can delete the report, which takes its note and photo with it", async () => {
    const { reportId, author } = await file({
      note: "Left lane",
      photo: (await cameraJpeg()).toString("base64"),
    });
    await call(deleteReport, { reportId }, author);
    expect(await stored("reports")).toMatchObject([{ status: "removed", note: "" }]);
    expect(await stored("reportPhotos")).toEqual([]);
  });

  test.each([
    ["edit", editReportNote, { note: "Mine now" }],
    ["delete", deleteReport, {}],
  ])("is the only one who can %s it", async (_, endpoint, fields) => {
    const { reportId } = await file();
    const { author: confirmer } = await file();
    await expect(call(endpoint, { reportId, ...fields }, confirmer)).rejects.toThrow(
      "Only the driver who sent",
    );
  });
});

describe("removing a user's reports", () => {
  test("erases one that nobody confirmed", async () => {
    const { author } = await file();
    await removeUserReports(author.uid);
    expect(await stored("reports")).toMatchObject([{ status: "removed", lat: 0, lng: 0 }]);
  });

  test("keeps a confirmed one without its note or photo", async () => {
    const { reportId, author } = await file({
      note: "Outside my gate",
      photo: (await cameraJpeg()).toString("base64"),
    });
    await voteTimes(1, "still", reportId);
    await removeUserReports(author.uid);
    expect(await stored("reports")).toMatchObject([{ status: "active", note: "", photoUrl: null }]);
    expect(await stored("reportPhotos")).toEqual([]);
  });

  test("leaves no filing or vote of theirs, and can be run again", async () => {
    await file();
    const { author } = await file();
    await file({ at: east(500) }, author);
    await removeUserReports(author.uid);
    await removeUserReports(author.uid);
    expect(
      JSON.stringify([await stored("reportAuthors"), await stored("reportVotes")]),
    ).not.toContain(author.uid);
  });
});
