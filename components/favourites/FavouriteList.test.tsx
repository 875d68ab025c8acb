import { act, fireEvent, screen } from "@testing-library/react-native";
import { Refusal } from "@/core/refusal";
import { useConnectionStore } from "@/store/connectionStore";
import { hideToast } from "@/store/toastStore";
import { closeTrip, useTripStore } from "@/store/tripStore";
import { signInAs } from "@/tests/support/accounts";
import { favouriteService, haveFavourites } from "@/tests/support/favourites";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { FavouriteList } from "./FavouriteList";

async function openList({
  as = "premium",
  names = ["Home", "Work"],
  isOnline = true,
  ...overrides
} = {}) {
  await signInAs(as);
  useConnectionStore.setState({ isOnline });
  hideToast();
  closeTrip();
  const saved = haveFavourites(...names);
  const favourites = favouriteService(overrides);
  await renderScreen(FavouriteList, { services: { favourites }, otherRoutes: { map: () => null } });
  return { saved, service: favourites };
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

async function rename(from, to) {
  await press(`Edit ${from}`);
  fireEvent.changeText(screen.getByLabelText("Name"), to);
  await press("Save");
}

const refusing = () => Promise.reject(new Refusal("forbidden", "Not allowed."));

test("a free driver is offered Premium in place of the list", async () => {
  await openList({ as: "free", names: [] });
  expect(screen.getByRole("button", { name: "Get Premium" })).toBeOnTheScreen();
});

test("a new name is saved without its outer spaces", async () => {
  const { service } = await openList();
  await rename("Work", " Office ");
  expect(service.rename).toHaveBeenCalledWith("work", "Office");
});

test("a blank name is not saved", async () => {
  const { service } = await openList();
  await rename("Work", "  ");
  expect(screen.getByText("Give this place a name.")).toBeOnTheScreen();
  expect(service.rename).not.toHaveBeenCalled();
});

test("a refused rename keeps the old name in the list and the new one in the field", async () => {
  await openList({ rename: refusing });
  await rename("Work", "Office");
  expect(screen.getByText("Work")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Office")).toBeOnTheScreen();
});

test("a name being typed outlasts a dropped connection", async () => {
  await openList();
  await press("Edit Work");
  fireEvent.changeText(screen.getByLabelText("Name"), "Office");
  act(() => useConnectionStore.setState({ isOnline: false }));
  expect(screen.getByDisplayValue("Office")).toBeOnTheScreen();
});

test("a refused deletion puts the favourite back and says why", async () => {
  await openList({ remove: refusing });
  await press("Edit Work");
  await press("Delete");
  expect(screen.getByText("Work")).toBeOnTheScreen();
  expect(screen.getByText("Not allowed.")).toBeOnTheScreen();
});

test("Undo restores a deleted favourite as it was", async () => {
  const { saved, service } = await openList();
  await press("Edit Home");
  await press("Delete");
  await press("Undo");
  expect(service.add).toHaveBeenCalledWith(saved[0]);
});

test("a screen reader reorders without dragging", async () => {
  const { service } = await openList();
  const moveDown = { nativeEvent: { actionName: "moveDown" } };
  fireEvent(screen.getByLabelText("Reorder Home"), "accessibilityAction", moveDown);
  await settle();
  expect(service.savePositions.mock.lastCall[0]).toMatchObject([{ id: "work" }, { id: "home" }]);
});

test.each([
  ["after a lapse", { as: "lapsed" }],
  ["offline", { isOnline: false }],
])("%s, favourites can be driven to but not changed", async (_, state) => {
  await openList(state);
  expect(screen.queryByLabelText(/Edit|Reorder|Add/)).toBeNull();
  await press("Work, Claremont");
  expect(useTripStore.getState().destination.name).toBe("Work");
});
