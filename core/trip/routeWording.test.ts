import { describeCrossings, describeTradeOff, describeZoneEffect } from "./routeWording";

const routeAvoiding = (avoids) => ({
  avoids: { ownZones: [], precincts: [], hazardIds: [], shareOfExposure: 0, extraS: 0, ...avoids },
});

test.each([
  [
    { precincts: ["Nyanga", "Philippi East"], extraS: 480 },
    "8 min longer, avoids Nyanga and Philippi East",
  ],
  [
    { precincts: ["Langa", "Delft", "Belhar"], extraS: 60 },
    "1 min longer, avoids Langa, Delft and 1 more",
  ],
  [
    { precincts: ["Langa"], hazardIds: ["a", "b"], extraS: 10 },
    "No slower, avoids Langa, plus 2 reported hazards",
  ],
  [{ ownZones: ["School run"], extraS: 240 }, "4 min longer, avoids School run"],
  [{ shareOfExposure: 0.24, extraS: 360 }, "6 min longer, 24% less exposure to risk zones"],
  [{ extraS: 180 }, "3 min longer, avoids nothing extra"],
  [{}, "No detour, avoids nothing extra"],
])("a route that avoids %j says so", (avoids, sentence) => {
  expect(describeTradeOff(routeAvoiding(avoids))).toBe(sentence);
});

test("a zone that is entered twice counts once", () => {
  const crossings = [{ stationArea: "Athlone" }, { stationArea: "Athlone" }];
  expect(describeCrossings({ label: "Reduced risk", crossings, hazards: [] })).toBe(
    "1 zone · 0 hazards",
  );
});

test("a clear route claims only that nothing is mapped on it", () => {
  expect(describeCrossings({ label: "Clear" })).toBe("No mapped zones or reports");
});

test("the driver's zones are named with what they cost", () => {
  expect(describeZoneEffect({ zones: [{ name: "School run" }], extraS: 250 })).toBe(
    "Avoids School run · +4 min",
  );
});
