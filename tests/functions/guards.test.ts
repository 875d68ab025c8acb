import { readdirSync } from "node:fs";
import { devAccount } from "@/dev/functions/account";
import { devAlerts } from "@/dev/functions/alerts";
import { devBilling } from "@/dev/functions/billing";
import { createFunctions } from "@/functions/createFunctions";
import { packFunctions } from "@/functions/pack/packFunctions";
import { PACK_FOLDER } from "@/scripts/paths";
import { callerOf, driver, metro } from "../support/functions";

const OVERSIZED_TEXT = "a".repeat(30_000_000);

const functions = {
  ...createFunctions({ metro, account: devAccount, alerts: devAlerts, billing: devBilling }),
  ...packFunctions(PACK_FOLDER),
};
const call = callerOf(functions);

const endpoints = readdirSync("core/api")
  .filter((file) => !file.includes(".test."))
  .flatMap((file) => Object.values(jest.requireActual(`@/core/api/${file}`)))
  .filter((value) => value.request);

// A new callable fails the first test until it is entered here.
const OPEN_TO = {
  guest:
    "checkSignInCode sendSignInCode describeMetro namePlace searchPlaces refreshRiskZones planRoute viewShare",
  free: "deleteAccount clearActiveRoute unregisterDevice submitReceipt deleteReport editReportNote fileReport voteOnReport stopShare updateShare contributeSpeeds",
  premium: "registerDevice setActiveRoute setAlertArea describePack startShare saveZone",
  moderator:
    "confirmCrimeImport previewCrimeImport listFlaggedReports moderateReport readFlaggedPhoto",
};

const guarded = Object.entries(OPEN_TO).flatMap(([kind, names]) =>
  names
    .split(" ")
    .map((name) => ({ name, kind, endpoint: endpoints.find((each) => each.name === name) })),
);
const needing = (...kinds) => guarded.filter(({ kind }) => kinds.includes(kind));

const refusedAs = (reason) => ({
  details: { reason, message: expect.stringMatching(/^[A-Z].{8,200}$/) },
});

test("every deployed callable is checked here", () => {
  const deployed = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );
  expect(guarded.map(({ name }) => name).sort()).toEqual(deployed.sort());
});

test.each(needing("free", "premium", "moderator"))(
  "$name refuses a guest",
  async ({ endpoint }) => {
    await expect(call(endpoint, {})).rejects.toMatchObject(refusedAs("signInNeeded"));
  },
);

test.each(needing("free", "premium", "moderator"))(
  "$name refuses a token whose account is gone",
  async ({ endpoint }) => {
    const ghost = { uid: "deleted", token: { role: "moderator" } };
    await expect(call(endpoint, {}, ghost)).rejects.toMatchObject(refusedAs("signInNeeded"));
  },
);

describe.each(["free", "lapsed"])("a %s driver", (kind) => {
  test.each(needing("premium"))("is refused by $name", async ({ endpoint }) => {
    await expect(call(endpoint, {}, await driver(kind))).rejects.toMatchObject(
      refusedAs("premiumNeeded"),
    );
  });
});

test.each(needing("moderator"))("$name refuses a driver", async ({ endpoint }) => {
  await expect(call(endpoint, {}, await driver("premium"))).rejects.toMatchObject(
    refusedAs("forbidden"),
  );
});

test.each(needing("moderator"))(
  "$name refuses a token whose role was revoked",
  async ({ endpoint }) => {
    const demoted = { ...(await driver()), token: { role: "moderator" } };
    await expect(call(endpoint, {}, demoted)).rejects.toMatchObject(refusedAs("forbidden"));
  },
);

describe.each(guarded)("$name", ({ kind, endpoint }) => {
  const fields = Object.entries(endpoint.request.shape);
  const filledWith = (value) =>
    Object.fromEntries([...fields, ["extra"]].map(([name]) => [name, value]));

  test.each([
    ["missing", null],
    ["mistyped", filledWith({ not: "this" })],
  ])("refuses %s input", async (_, data) => {
    const caller = kind === "guest" ? undefined : await driver(kind);
    await expect(call(endpoint, data, caller)).rejects.toMatchObject(refusedAs("invalid"));
  });

  test("has no field that takes text of any length", () => {
    const unbounded = fields.filter(([, schema]) => schema.safeParse(OVERSIZED_TEXT).success);
    expect(unbounded.map(([name]) => name)).toEqual([]);
  });
});
