import { equalPrecincts, riskZone } from "@/tests/support/riskPrecincts";
import { publishedLevels } from "./levels";
import { PUBLISHED_FIGURES } from "./publishedFigures";
import { fromStoredZone, toStoredZone } from "./storedZone";
import { zonesFrom } from "./zones";

test("the map's zones have the levels that routing uses", () => {
  const zones = zonesFrom(equalPrecincts(), PUBLISHED_FIGURES);
  const levels = Object.fromEntries(zones.map((zone) => [zone.stationArea, zone.level]));
  expect(levels).toEqual(publishedLevels(equalPrecincts()));
});

test("a zone is valid from the day after its period", () => {
  expect(zonesFrom(equalPrecincts(), PUBLISHED_FIGURES)[0]).toMatchObject({
    period: "July 2025 to June 2026",
    validFrom: "2026-07-01",
  });
});

test("a stored zone comes back with its corners rounded to about a metre", () => {
  const zone = riskZone({ polygon: { type: "Polygon", coordinates: [[[18.123456789, -34]]] } });
  expect(fromStoredZone(toStoredZone(zone)).polygon.coordinates).toEqual([[[18.12346, -34]]]);
});
