import { equalPrecincts, squareAt } from "@/tests/support/riskPrecincts";
import { buildPrecincts, requireEveryPrecinct } from "./precincts";

function outlinesOf(...names) {
  const features = names.map((name, position) => ({
    type: "Feature",
    properties: { COMPNT_NM: name },
    geometry: squareAt(position),
  }));
  return { type: "FeatureCollection", features };
}

test("only the metro's precincts are kept, under their proper names", () => {
  const precincts = buildPrecincts(outlinesOf("PAARL", "SIMON'S TOWN", "LINGELETHU-WEST"));
  expect(precincts.map(({ name }) => name)).toEqual(["Lingelethu-West", "Simon's Town"]);
});

test("a precinct's area is measured in square kilometres", () => {
  expect(buildPrecincts(outlinesOf("LANGA"))[0].areaKm2).toBeCloseTo(1.025, 2);
});

test("an outline for Makhaza joins Harare's, as its crimes do", () => {
  expect(buildPrecincts(outlinesOf("HARARE", "MAKHAZA"))).toMatchObject([
    { name: "Harare", areaKm2: expect.closeTo(2.05, 2) },
  ]);
});

test("a precinct with no outline is named", () => {
  const precincts = equalPrecincts().filter(({ name }) => name !== "Delft");
  expect(() => requireEveryPrecinct(precincts)).toThrow("lack Delft");
});
