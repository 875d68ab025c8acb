import { fireEvent, screen } from "@testing-library/react-native";
import { tripOf, TRIPS_A_PAGE } from "@/core/history/trip";
import { Refusal } from "@/core/refusal";
import { DAY_MS } from "@/core/time";
import { useTripUpload } from "@/hooks/history/useTripUpload";
import { clearUserStores } from "@/store/persisted";
import { addUnsentTrip, useUnsentTripStore } from "@/store/unsentTripStore";
import { signInAs } from "@/tests/support/accounts";
import { ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { driveOn } from "@/tests/support/drives";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { HistoryList } from "./HistoryList";

const NO_CONNECTION = new Refusal("unavailable", "Check your connection.");

const tripAgo = (ms) => tripOf(driveOn(routeThrough(ONE_TURN), Date.now() - ms), "driver-1");
const rows = () => screen.queryAllByText("The station");

function serverWith(trips) {
  return {
    readPage: jest.fn(async (_, before = Infinity) =>
      trips.filter(({ startedAt }) => startedAt < before).slice(0, TRIPS_A_PAGE),
    ),
    save: jest.fn(async (trip) => void trips.unshift(trip)),
    removeAll: jest.fn(async () => void trips.splice(0)),
  };
}

function History() {
  useTripUpload();
  return <HistoryList />;
}

async function openAs(kind, history) {
  await signInAs(kind);
  await renderScreen(History, { services: { history } });
  await settle(10);
}

beforeEach(clearUserStores);

test("a free driver is offered premium", async () => {
  await openAs("free", serverWith([]));
  expect(screen.getByRole("button", { name: "Get Premium" })).toBeOnTheScreen();
});

test("trips are listed under their days, newest first", async () => {
  await openAs("premium", serverWith([0, DAY_MS].map(tripAgo)));
  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
    "Today",
    "Yesterday",
  ]);
});

test("reaching the end of the list loads the next page", async () => {
  await openAs(
    "premium",
    serverWith(Array.from({ length: TRIPS_A_PAGE + 3 }, (_, i) => tripAgo(i * 1000))),
  );
  expect(rows()).toHaveLength(TRIPS_A_PAGE);

  fireEvent(screen.getByTestId("trips"), "endReached");
  await settle(10);

  expect(rows()).toHaveLength(TRIPS_A_PAGE + 3);
});

test("deleting all asks first, then empties the list", async () => {
  const history = serverWith([0, 1000].map(tripAgo));
  await openAs("premium", history);

  fireEvent.press(screen.getByRole("button", { name: "Delete all" }));
  expect(history.removeAll).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));
  await settle(10);

  expect(screen.getByText("No trips yet")).toBeOnTheScreen();
});

test("after a lapse trips are kept but can't be deleted", async () => {
  await openAs("lapsed", serverWith([tripAgo(0)]));
  expect(rows()).toHaveLength(1);
  expect(screen.queryByRole("button", { name: "Delete all" })).toBeNull();
});

test("a finished trip is sent once and listed once", async () => {
  const history = serverWith([]);
  addUnsentTrip(tripAgo(0));

  await openAs("premium", history);

  expect(history.save).toHaveBeenCalledTimes(1);
  expect(useUnsentTripStore.getState().trips).toEqual([]);
  expect(rows()).toHaveLength(1);
});

test("a trip that can't be sent stays on the phone and in the list", async () => {
  const fail = () => Promise.reject(NO_CONNECTION);
  addUnsentTrip(tripAgo(0));

  await openAs("premium", { readPage: fail, save: fail });

  expect(rows()).toHaveLength(1);
  expect(screen.getByText(NO_CONNECTION.message)).toBeOnTheScreen();
});
