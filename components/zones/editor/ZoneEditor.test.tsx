import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { fromLatLng } from "@/components/map/phone/coordinates";
import { distanceM } from "@/core/geo/measure";
import { Refusal } from "@/core/refusal";
import { polygonOf } from "@/core/zones/geometry";
import { settle, showMap } from "@/tests/support/renderScreen";
import { at, BOW_TIE, circle, HOME, SQUARE, VIEWPORT, zone } from "@/tests/support/zones";
import { drawnAreas, goOffline, press, renderZones, tapMap } from "@/tests/support/zoneScreens";

async function openEditor({ shape = undefined, hasTrip = false } = {}) {
  const zones = shape ? [zone({ shape })] : [];
  const server = await renderZones({ zones, hasTrip, showsTab: false });
  act(() => router.push(shape ? `/zone?id=${zones[0].id}` : "/zone"));
  await showMap(VIEWPORT);
  return { ...server, id: zones[0]?.id };
}

const editSquare = () => openEditor({ shape: polygonOf(SQUARE) });
const handle = (name) => screen.getByLabelText(`Move ${name}`);
const corners = () => drawnAreas()[0].coordinates.slice(0, -1).map(fromLatLng);

/** Presses the middle of a handle, moves by so many points, and lets go. */
function dragHandle(name, { x = 0, y = 0, fingers = 1 } = {}) {
  const target = handle(name);
  const down = { pageX: 0, pageY: 0, locationX: 22, locationY: 22 };
  fireEvent(target, "responderGrant", { nativeEvent: down });
  fireEvent(target, "responderMove", {
    nativeEvent: { pageX: x, pageY: y, touches: Array(fingers) },
  });
  fireEvent(target, "responderRelease");
}

async function saveAs(name) {
  await press("Save zone");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await press("Save");
}

test("a circle that is tapped, sized and named is saved, and the editor closes", async () => {
  const { save } = await openEditor();
  tapMap(HOME);
  fireEvent(screen.getByLabelText("Radius"), "slidingComplete", 800);
  await saveAs("School run");
  expect(save.mock.lastCall[0]).toMatchObject({ name: "School run", shape: circle(HOME, 800) });
  expect(screen).toHavePathname("/");
});

test("a search places the circle", async () => {
  const { save } = await openEditor();
  await press("Search for a place");
  fireEvent.changeText(screen.getByLabelText("Place, suburb or street"), "common");
  await settle(500);
  await settle(10);
  await press(/The Common/);
  await saveAs("");
  expect(save.mock.lastCall[0]).toMatchObject({ name: "Zone 1", shape: circle(at(300, 0)) });
});

test("the edge handle sizes a circle", async () => {
  await openEditor({ shape: circle() });
  dragHandle("edge", { x: 40 });
  expect(screen.getByText(/^700 m radius/)).toBeOnTheScreen();
});

test("a corner follows a finger with no long press", async () => {
  await editSquare();
  dragHandle("corner 2", { x: 20, y: -40 });
  expect(distanceM(corners()[1], at(500, 600))).toBeLessThan(2);
});

test("a corner's target is 44 points wide and lies over it", async () => {
  await editSquare();
  const [size, { left, top }] = handle("corner 1").props.style;
  expect(size).toMatchObject({ width: 44, height: 44 });
  expect([left + 22, top + 22].map(Math.round)).toEqual([120, 120]);
});

test("a screen reader's action moves a corner", async () => {
  await editSquare();
  fireEvent(handle("corner 2"), "accessibilityAction", {
    nativeEvent: { actionName: "Move east" },
  });
  expect(distanceM(corners()[1], at(510, 400))).toBeLessThan(2);
});

test("a reshaped zone is saved under its own id and name", async () => {
  const { save, id } = await openEditor({ shape: circle() });
  tapMap(at(200, 0));
  await press("Save zone");
  expect(save).toHaveBeenCalledWith({ id, name: "School run", shape: circle(at(200, 0)) });
});

test("a tap over a drawn area adds exactly one corner", async () => {
  await editSquare();
  tapMap(at(300, 0));
  expect(drawnAreas()).toMatchObject([{ tappable: false }]);
  expect(corners()).toHaveLength(5);
});

test("a second finger calls off the drag", async () => {
  await editSquare();
  dragHandle("corner 2", { x: 40, fingers: 2 });
  expect(corners()).toEqual(SQUARE);
});

test("handles take no touch while the map moves", async () => {
  await editSquare();
  fireEvent(screen.getByTestId("map"), "regionChangeStart", { nativeEvent: {} });
  expect(handle("corner 1").parent.parent).toHaveStyle({ pointerEvents: "none" });
});

test("a tapped corner can be removed, and undo brings it back", async () => {
  await editSquare();
  dragHandle("corner 1", { x: 2 });
  await press("Remove corner");
  expect(corners()).toEqual(SQUARE.slice(1));
  await press("Undo");
  expect(corners()).toEqual(SQUARE);
});

test("crossed edges are explained, kept and can't be saved", async () => {
  await openEditor();
  await press("Polygon", "tab");
  tapMap(...BOW_TIE);
  expect(screen.getByText(/^Two edges cross/)).toBeOnTheScreen();
  expect(corners()).toEqual(BOW_TIE);
  expect(screen.getByRole("button", { name: "Save zone" })).toBeDisabled();
});

test("the detour is priced once the drawing pauses, without the zone's saved shape", async () => {
  const { plan, id } = await openEditor({ shape: circle(), hasTrip: true });
  plan.mockClear();
  tapMap(at(0, 50), at(0, 100));
  await settle(300);
  await settle(10);
  expect(plan.mock.calls).toMatchObject([
    [{ draftZone: circle(at(0, 100)), ignoredZoneIds: [id] }],
  ]);
  expect(screen.getByText("The detour adds 4 min to your trip.")).toBeOnTheScreen();
});

test("a failed save says why, and trying again sends the same zone", async () => {
  const { save } = await openEditor();
  save.mockRejectedValueOnce(new Refusal("unavailable", "Can't reach Ompad."));
  tapMap(HOME);
  await saveAs("School run");
  expect(screen.getByText("Can't reach Ompad.")).toBeOnTheScreen();
  await press("Save");
  expect(save.mock.calls[1]).toEqual(save.mock.calls[0]);
});

test("offline, saving waits and says why", async () => {
  await editSquare();
  goOffline();
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save zone" })).toBeDisabled();
});

test("leaving with changes asks first", async () => {
  await editSquare();
  dragHandle("midpoint after corner 1", { y: -30 });
  act(() => router.back());
  await press("Keep drawing");
  expect(corners()).toHaveLength(5);
  await press("Back");
  await press("Discard");
  expect(screen).toHavePathname("/");
});

test("leaving without changes asks nothing", async () => {
  await editSquare();
  await press("Back");
  expect(screen).toHavePathname("/");
});

test("going back from the search returns to the drawing", async () => {
  await editSquare();
  await press("Search for a place");
  await press("Back");
  expect(screen.getByRole("button", { name: "Save zone" })).toBeOnTheScreen();
});
