import { fireEvent, screen } from "@testing-library/react-native";
import SearchScreen from "@/app/search";
import { Refusal } from "@/core/refusal";
import { useConnectionStore } from "@/store/connectionStore";
import { usePositionStore } from "@/store/positionStore";
import { useRecentPlaceStore } from "@/store/recentPlaceStore";
import { closeTrip, useTripStore } from "@/store/tripStore";
import { signInAs } from "@/tests/support/accounts";
import { favouriteService, haveFavourites } from "@/tests/support/favourites";
import { renderScreen, settle } from "@/tests/support/renderScreen";

const HERE = [18.421234, -33.925678];
const MALL = { name: "Canal Walk", address: "Century City", at: [18.51, -33.89] };

const findingTheMall = async () => [{ ...MALL, kind: "shop" }];
const failing = () => Promise.reject(new Refusal("unavailable", "Can't reach Ompad."));

async function openSearch({
  as = "guest",
  url = "/",
  answer = findingTheMall,
  recents = [],
  saved = [],
  isOnline = true,
} = {}) {
  await signInAs(as);
  closeTrip();
  haveFavourites(...saved);
  useRecentPlaceStore.setState({ places: recents });
  usePositionStore.setState({ fix: { at: HERE } });
  useConnectionStore.setState({ isOnline });
  const services = { places: { search: jest.fn(answer) }, favourites: favouriteService() };
  const otherRoutes = { map: () => null, paywall: () => null };
  await renderScreen(SearchScreen, { services, otherRoutes, url });
  return services;
}

async function type(text, field = "To") {
  fireEvent.changeText(screen.getByLabelText(field), text);
  await settle(200);
  await settle(10);
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle(10);
}

test("picking a result opens a trip to it from the driver's position", async () => {
  await openSearch();
  await type("canal");
  await press(/^Canal Walk/);
  const { origin, destination } = useTripStore.getState();
  expect({ origin, destination }).toEqual({ origin: null, destination: MALL });
});

test("quick typing asks the server once, with only a rough position", async () => {
  const { places } = await openSearch();
  fireEvent.changeText(screen.getByLabelText("To"), "ca");
  await type("canal");
  expect(places.search.mock.calls).toEqual([["canal", [18.421, -33.926]]]);
});

test("picking a start first waits for a destination", async () => {
  await openSearch({ url: "/?field=from" });
  await type("canal", "From");
  await press(/^Canal Walk/);
  expect(screen.getByLabelText("From")).toHaveDisplayValue("Canal Walk");
  expect(screen).toHavePathname("/");
});

test("swapping makes the driver's position the destination", async () => {
  await openSearch({ recents: [MALL] });
  await press("Swap start and destination");
  await press(/^Canal Walk/);
  expect(useTripStore.getState()).toMatchObject({ origin: MALL, destination: { at: HERE } });
});

test("a recent place that is found again is listed once", async () => {
  await openSearch({ recents: [MALL] });
  await type("canal");
  expect(screen.getAllByRole("button", { name: /^Canal Walk/ })).toHaveLength(1);
});

test("recent searches can be cleared", async () => {
  await openSearch({ recents: [MALL] });
  await press("Clear recent searches");
  expect(screen.queryByText("Canal Walk")).toBeNull();
});

test("a search that finds nothing says what to try", async () => {
  await openSearch({ answer: async () => [] });
  await type("xyzzy");
  expect(screen.getByText(/drop a pin/)).toBeOnTheScreen();
});

test("a failed search can be tried again", async () => {
  const { places } = await openSearch({ answer: failing });
  await type("canal");
  places.search.mockImplementation(findingTheMall);
  await press("Retry");
  expect(screen.getByText("Canal Walk")).toBeOnTheScreen();
});

test("with no connection a favourite is still found", async () => {
  await openSearch({ as: "premium", saved: ["Home", "Work"], isOnline: false, answer: failing });
  await type("wo");
  expect(screen.getByText("No connection")).toBeOnTheScreen();
  expect(screen.getByText("Work")).toBeOnTheScreen();
});

test("a premium driver's star saves the place", async () => {
  const { favourites } = await openSearch({ as: "premium", recents: [MALL] });
  await press("Add Canal Walk to favourites");
  expect(favourites.add.mock.lastCall).toMatchObject([{ userId: "driver-1", name: "Canal Walk" }]);
});

test("a free driver's star opens the paywall", async () => {
  await openSearch({ as: "free", recents: [MALL] });
  await press("Add Canal Walk to favourites");
  expect(screen).toHavePathname("/paywall");
});
