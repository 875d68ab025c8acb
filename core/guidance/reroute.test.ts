import { parkedAt } from "@/tests/support/driveFixes";
import { driving, hazardAt } from "@/tests/support/driveRoutes";
import { guide, isOffRoute } from "@/tests/support/drives";
import { at, circle, plannerFor, way, zoneToAvoid } from "@/tests/support/roads";
import { findDetour, isStillOpen } from "./detour";
import { reroute } from "./reroute";

const RUNGS_M = { "First Street": 500, "Second Street": 1000, "Third Street": 1500 };
const side = (east) => [0, ...Object.values(RUNGS_M)].map((north) => [east, north]);
const ladder = plannerFor({
  ways: [
    way("Main Road", side(0)),
    way("East Road", side(400)),
    ...Object.entries(RUNGS_M).map(([name, north]) =>
      way(name, [
        [-100, north],
        [0, north],
        [400, north],
      ]),
    ),
  ],
});

const planning = (world = {}) =>
  jest.fn(async (request) => ladder.plan({ avoidZones: [], reports: [], ...request, ...world }));
const tripTo = (east, north) => ({
  from: at(0, 0),
  to: at(east, north),
  departAt: 0,
  stayOnFreeways: true,
  ignoredZoneIds: ["school"],
});
const northboundAt = (north) => ({ ...parkedAt(at(0, north)), speedMps: 15, headingDeg: 0 });

describe("a reroute", () => {
  test("keeps the trip's choices", async () => {
    const plan = planning();
    await reroute(plan, tripTo(400, 100), northboundAt(100));
    expect(plan.mock.calls).toEqual([[{ ...tripTo(400, 100), from: at(0, 100), headingDeg: 0 }]]);
  });

  test("starts forwards, though the turn just missed is nearer", async () => {
    const { route } = await reroute(planning(), tripTo(400, 100), northboundAt(600));
    expect(route.steps[1].road).toBe("Second Street");
  });

  test("skips a first turn that comes too soon to take", async () => {
    const { route } = await reroute(planning(), tripTo(400, 100), northboundAt(470));
    expect(route.steps[1].road).toBe("Second Street");
  });

  test("that starts up the road doesn't count the way there as off route", async () => {
    const { route, from } = await reroute(planning(), tripTo(400, 100), northboundAt(420));
    expect(
      guide(
        route,
        driving(
          [
            [0, 420],
            [0, 900],
          ],
          15,
        ),
        from,
      ).some(isOffRoute),
    ).toBe(false);
  });

  test("keeps an early turn where the road ends", async () => {
    const { route } = await reroute(planning(), tripTo(400, 100), northboundAt(1470));
    expect(route.steps[1].road).toBe("Third Street");
  });

  test("keeps an early turn that is the last before the driver's zone", async () => {
    const avoidZones = [zoneToAvoid(circle([0, 750], 100))];
    const { route } = await reroute(planning({ avoidZones }), tripTo(400, 100), northboundAt(470));
    expect(route.steps[1]).toMatchObject({ road: "First Street", manoeuvre: "right" });
  });
});

describe("a detour", () => {
  const closure = hazardAt("closure", 750);
  const trip = tripTo(0, 1400);

  async function statesTowards(hazard) {
    const [route] = (await planning()(trip)).routes;
    return guide(
      route,
      driving([
        [0, 0],
        [0, 1400],
      ]),
    ).map((guidance) => ({ ...guidance, hazards: [hazard] }));
  }

  test("goes around a new closure, and says what that costs", async () => {
    const states = await statesTowards(closure);
    const detour = await findDetour(planning({ reports: [closure] }), trip, states[10], closure);
    expect(detour.directions.route.steps[1].road).toBe("First Street");
    expect(detour.extraS).toBeGreaterThan(45);
  });

  test("closes once its turn-off is passed", async () => {
    const states = await statesTowards(closure);
    const detour = await findDetour(planning({ reports: [closure] }), trip, states[10], closure);
    expect([states[49], states[56]].map((guidance) => isStillOpen(detour, guidance))).toEqual([
      true,
      false,
    ]);
  });

  test("isn't offered when every way passes the incident", async () => {
    const incident = hazardAt("incident", 1390);
    const states = await statesTowards(incident);
    expect(
      await findDetour(planning({ reports: [incident] }), trip, states[10], incident),
    ).toBeNull();
  });
});
