import { fileWithTotals } from "@/tests/support/crimeFiles";
import { equalPrecincts } from "@/tests/support/riskPrecincts";
import { PUBLISHED_FIGURES } from "../risk/publishedFigures";
import { levelChanges, previewImport } from "./preview";
import { readCrimeFile } from "./readCrimeFile";

function previewOf(totals, period = "2026/27") {
  const file = readCrimeFile(fileWithTotals(totals, period), Date.UTC(2027, 5));
  return previewImport(file, PUBLISHED_FIGURES, equalPrecincts());
}

test("newer figures with the same totals change no level and need no caution", () => {
  const preview = previewOf({});
  expect([levelChanges(preview), preview.cautions]).toEqual([[], []]);
});

test("a precinct that rises is listed with its old and new levels", () => {
  expect(levelChanges(previewOf({ Pinelands: 9000 }))[0]).toEqual({
    name: "Pinelands",
    crimes: 9000,
    currentLevel: null,
    level: 3,
  });
});

test("an older period is pointed out", () => {
  expect(previewOf({}, "2024/25").cautions).toEqual([
    "These figures are older than those in use, which cover July 2025 to June 2026.",
  ]);
});

test("a total that falls by more than half is pointed out", () => {
  expect(previewOf({ Nyanga: 394 }).cautions).toEqual([expect.stringContaining("Check Nyanga")]);
});
