import { act, fireEvent, screen } from "@testing-library/react-native";
import { Polyline } from "react-native-maps";
import MapScreen from "@/app/(tabs)/map";
import { Refusal } from "@/core/refusal";
import { setPreference, usePreferencesStore } from "@/store/preferencesStore";
import { setTripEnds } from "@/store/tripStore";
import { renderScreen, settle, showMap } from "@/tests/support/renderScreen";
import { quietReports } from "@/tests/support/reportServices";
import { at, box, plannerFor, reportAt, tripInput, way } from "@/tests/support/roads";

const plan = plannerFor({
  ways: [
    way("Main Road", [
      [0, 0],
      [200, 0],
      [3800, 0],
      [4000, 0],
    ]),
    way("Ring Road", [
      [200, 0],
      [200, 900],
      [3800, 900],
      [3800, 0],
    ]),
  ],
  precincts: [{ name: "Delft", level: 2, shape: box([1000, -200], [3000, 200]) }],
}).plan(tripInput([0, 0], [4000, 0]));

const place = (name, east) => ({ name, address: "", at: at(east, 0) });

async function openTrip(planRoute, reports = quietReports) {
  setPreference("stayOnFreeways", false);
  setTripEnds({ origin: place("Home", 0), destination: place("Work", 4000) });
  await renderScreen(MapScreen, { services: { routing: { plan: planRoute }, reports } });
  return showMap({ bounds: [...at(0, -2000), ...at(4000, 2000)] });
}

test("the top card says what its detour avoids", async () => {
  await openTrip(async () => plan);
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
    /min longer, avoids Delft/,
  );
});

test("tapping another route's line draws it on top", async () => {
  const map = await openTrip(async () => plan);
  const [longitude, latitude] = at(2000, 0);

  fireEvent(map, "press", { nativeEvent: { coordinate: { longitude, latitude } } });

  const { coordinates } = screen.UNSAFE_getAllByType(Polyline).at(-1).props;
  expect(coordinates.map((point) => [point.longitude, point.latitude])).toEqual(
    plan.routes[1].line,
  );
});

test("a plan that timed out can be tried again", async () => {
  const timeout = new Refusal("timedOut", "That took too long.");
  await openTrip(jest.fn().mockRejectedValueOnce(timeout).mockResolvedValue(plan));

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await settle(10);

  expect(screen.getAllByRole("radio")).toHaveLength(2);
});

test("the freeway switch is offered with its saving, and is remembered", async () => {
  await openTrip(async () => ({ ...plan, freewayOffer: { savedS: 720, highRiskM: 6100 } }));
  expect(screen.getByText("Saves 12 min, with 6.1 km of freeway in high-risk zones")).toBeVisible();

  fireEvent(screen.getByLabelText("Stay on freeways"), "valueChange", true);
  await settle(10);

  expect(usePreferencesStore.getState().stayOnFreeways).toBe(true);
});

test("a late reply never overwrites a newer one", async () => {
  let replyLate;
  const slowReply = new Promise((resolve) => (replyLate = resolve));
  const newerPlan = { ...plan, routes: plan.routes.slice(1) };
  await openTrip(jest.fn().mockReturnValueOnce(slowReply).mockResolvedValue(newerPlan));
  act(() => setPreference("stayOnFreeways", true));
  await settle(10);

  replyLate(plan);
  await settle(10);

  expect(screen.getAllByRole("radio")).toHaveLength(1);
});

test("a failed replan takes the old routes away", async () => {
  const failure = new Refusal("unavailable", "We couldn't check the latest zones and reports.");
  await openTrip(jest.fn().mockResolvedValueOnce(plan).mockRejectedValue(failure));

  act(() => setPreference("stayOnFreeways", true));
  await settle(10);

  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});

test.each([
  ["on the chosen route", [2000, 900], 2],
  ["on another road", [2000, 2500], 1],
])("after a closure %s, at %j, there have been %d plans", async (_, spot, count) => {
  const [planRoute, watchAlong] = [jest.fn(async () => plan), jest.fn(quietReports.watchAlong)];
  await openTrip(planRoute, { ...quietReports, watchAlong });
  const [, listener] = watchAlong.mock.lastCall;

  act(() =>
    listener.onReports([{ ...reportAt("closure", spot), status: "active", expiresAt: Infinity }]),
  );
  await settle(10);

  expect(planRoute).toHaveBeenCalledTimes(count);
});
