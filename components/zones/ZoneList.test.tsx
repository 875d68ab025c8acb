import { act, fireEvent, screen } from "@testing-library/react-native";
import { Refusal } from "@/core/refusal";
import { signInAs } from "@/tests/support/accounts";
import { settle, showMap } from "@/tests/support/renderScreen";
import { VIEWPORT, zone } from "@/tests/support/zones";
import { drawnAreas, goOffline, planOf, press, renderZones } from "@/tests/support/zoneScreens";

const zoneSwitch = () => screen.getByLabelText("School run");

async function turn(isOn) {
  fireEvent(zoneSwitch(), "valueChange", isOn);
  await settle(10);
}

/** Makes the spy's next call wait, and gives the function that answers it. */
function holdNextCall(spy) {
  let answer;
  spy.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return async (reply = undefined) => {
    await act(async () => answer(reply));
    await settle(10);
  };
}

test("a switch moves at once, and the trip is replanned only when the server has it", async () => {
  const { change, plan } = await renderZones({ zones: [zone()], hasTrip: true });
  const acknowledge = holdNextCall(change);
  plan.mockClear();
  await turn(false);
  expect(screen.getByText("0 of 1 on")).toBeOnTheScreen();
  expect(plan).not.toHaveBeenCalled();
  await acknowledge();
  expect(plan).toHaveBeenCalledTimes(1);
});

test("after off and on again, the late plan for off is not shown", async () => {
  const { plan } = await renderZones({ zones: [zone()], hasTrip: true });
  const replyLate = holdNextCall(plan);
  await turn(false);
  await turn(true);
  await replyLate(planOf({ durationS: 300 }));
  expect(screen.getByText("Your trip · 10 min")).toBeOnTheScreen();
});

test("a change from another device replans the trip, and a repeat of it doesn't", async () => {
  const saved = zone();
  const { watch, plan } = await renderZones({ zones: [saved], hasTrip: true });
  const [, sendZones] = watch.mock.lastCall;
  plan.mockClear();
  act(() => sendZones([{ ...saved, enabled: false }]));
  act(() => sendZones([{ ...saved, enabled: false }]));
  await settle(10);
  expect(plan).toHaveBeenCalledTimes(1);
});

test("a refused change is reported", async () => {
  const { change } = await renderZones({ zones: [zone()] });
  change.mockRejectedValueOnce(new Refusal("forbidden", "Not allowed."));
  await turn(false);
  expect(screen.getByText("Not allowed.")).toBeOnTheScreen();
});

test("a zone that is off is drawn as an outline", async () => {
  await renderZones({ zones: [zone({ enabled: false })] });
  await showMap(VIEWPORT);
  expect(drawnAreas()).toMatchObject([{ fillColor: expect.stringMatching(/^#.{6}00$/) }]);
});

test("undo waits for the delete to land, then restores the zone as it was", async () => {
  const deleted = zone({ enabled: false });
  const { remove, save } = await renderZones({ zones: [deleted] });
  const acknowledge = holdNextCall(remove);
  await press(/School run/);
  await press("Delete");
  await press("Undo");
  expect(save).not.toHaveBeenCalled();
  await acknowledge();
  const restore = { enabled: false, createdAt: deleted.createdAt };
  expect(save.mock.lastCall[0]).toMatchObject({ id: deleted.id, restore });
});

test("a zone that is saved after its owner signs out is not kept on the phone", async () => {
  const { save } = await renderZones({ zones: [zone()] });
  const reply = holdNextCall(save);
  await press(/School run/);
  await press("Delete");
  await press("Undo");
  await act(() => signInAs("guest"));
  await reply(zone());
  expect(screen.queryByText("School run")).toBeNull();
});

test("offline, zones still show but can't be changed", async () => {
  await renderZones({ zones: [zone()] });
  goOffline();
  await press(/School run/);
  expect(screen.getByText("No connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

test("with fifty zones, a new one is refused before it is drawn", async () => {
  await renderZones({ zones: Array.from({ length: 50 }, () => zone()) });
  fireEvent.press(screen.getByLabelText("New zone"));
  expect(screen.getByText(/^You can keep 50 zones/)).toBeOnTheScreen();
});

test("zones that failed to load can be asked for again", async () => {
  const { watch } = await renderZones();
  const [, , fail] = watch.mock.lastCall;
  act(() => fail(new Refusal("unavailable", "Can't reach Ompad.")));
  await press("Try again");
  expect(screen.getByText("No avoid zones yet")).toBeOnTheScreen();
});
