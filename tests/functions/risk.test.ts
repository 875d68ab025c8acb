import { confirmCrimeImport, previewCrimeImport } from "@/core/api/crime";
import { refreshRiskZones } from "@/core/api/risk";
import { MAX_FILE_BYTES } from "@/core/crime/fileLimit";
import { publishedLevels } from "@/core/risk/levels";
import { collection } from "@/functions/platform/firebase";
import { riskFunctions } from "@/functions/risk";
import { readRiskLevels } from "@/functions/risk/currentLevels";
import { fileWithTotals } from "../support/crimeFiles";
import { callerOf, driver, metro } from "../support/functions";
import { equalPrecincts } from "../support/riskPrecincts";

const call = callerOf(riskFunctions(metro));
const PUBLISHED = publishedLevels(metro.json("precincts"));
const SWAPPED = { Langa: 1, Pinelands: 20_000 };

async function levelsOnMaps() {
  const { docs } = await collection("riskZones").get();
  return Object.fromEntries(docs.map((zone) => [zone.get("stationArea"), zone.get("level")]));
}

async function preview(totals) {
  return call(previewCrimeImport, { csv: fileWithTotals(totals) }, await driver("moderator"));
}

async function confirm({ confirmation }) {
  return call(confirmCrimeImport, confirmation, await driver("moderator"));
}

function deployNewOutlines() {
  const next = { manifest: () => ({ version: "next" }), json: equalPrecincts };
  return callerOf(riskFunctions(next))(refreshRiskZones, {});
}

describe("a deploy", () => {
  test("routes by the published levels with an empty database", async () => {
    expect(await readRiskLevels(metro)).toEqual(PUBLISHED);
  });

  test("gets its zones from the first guest's refresh", async () => {
    await call(refreshRiskZones, {});
    expect(await levelsOnMaps()).toEqual(PUBLISHED);
  });

  test("with new outlines leaves no old zone behind", async () => {
    await call(refreshRiskZones, {});
    await deployNewOutlines();
    expect(await levelsOnMaps()).toEqual(publishedLevels(equalPrecincts()));
  });

  test("keeps imported figures", async () => {
    await confirm(await preview(SWAPPED));
    await deployNewOutlines();
    expect((await levelsOnMaps()).Pinelands).toBe(3);
  });
});

test("unchanged figures give routing the same levels object", async () => {
  expect(await readRiskLevels(metro)).toBe(await readRiskLevels(metro));
});

describe("an import", () => {
  test("changes nothing while it is only previewed", async () => {
    await preview(SWAPPED);
    expect(await readRiskLevels(metro)).toEqual(PUBLISHED);
  });

  test("changes routes and maps alike once confirmed", async () => {
    await call(refreshRiskZones, {});
    await confirm(await preview(SWAPPED));
    const levels = await readRiskLevels(metro);
    expect([levels.Pinelands, levels.Langa]).toEqual([3, undefined]);
    expect(await levelsOnMaps()).toEqual(levels);
  });

  test("writes every zone at one instant", async () => {
    await confirm(await preview(SWAPPED));
    const { docs } = await collection("riskZones").get();
    expect(new Set(docs.map((zone) => zone.updateTime.valueOf())).size).toBe(1);
  });

  test("can be confirmed again after a lost reply", async () => {
    const pending = await preview(SWAPPED);
    await confirm(pending);
    await expect(confirm(pending)).resolves.toBeUndefined();
  });

  test("is refused when another was confirmed after its preview", async () => {
    const overtaken = await preview({ Delft: 9000 });
    await confirm(await preview(SWAPPED));
    await expect(confirm(overtaken)).rejects.toThrow("changed after this preview");
  });

  test("is refused when its confirmation lacks a precinct", async () => {
    const pending = await preview(SWAPPED);
    delete pending.confirmation.figures.crimes.Nyanga;
    await expect(confirm(pending)).rejects.toThrow("Nyanga");
  });

  test("is refused past 20 MB", async () => {
    const csv = "x".repeat(MAX_FILE_BYTES + 1);
    const reply = call(previewCrimeImport, { csv }, await driver("moderator"));
    await expect(reply).rejects.toThrow("larger than 20 MB");
  });

  test("can't be confirmed by a driver", async () => {
    const { confirmation } = await preview(SWAPPED);
    const reply = call(confirmCrimeImport, confirmation, await driver("premium"));
    await expect(reply).rejects.toThrow("Only moderators");
  });
});
