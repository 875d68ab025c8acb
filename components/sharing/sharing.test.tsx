import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { travel } from "@/core/geo/measure";
import { METRO } from "@/core/metro/metro";
import { Refusal } from "@/core/refusal";
import { MINUTE_MS, SECOND_MS } from "@/core/time";
import { useShareSync } from "@/hooks/sharing/useShareSync";
import { setOnline } from "@/store/connectionStore";
import { closeDrive, openDrive } from "@/store/driveStore";
import { usePositionStore } from "@/store/positionStore";
import { useShareStore } from "@/store/shareStore";
import { signInAs } from "@/tests/support/accounts";
import { driving, ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { driveOn, guidanceFor } from "@/tests/support/drives";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { ShareButton } from "./ShareButton";
import { ShareFrame } from "./ShareFrame";

const LINK = "https://functions.test/share#token";
const UNREACHABLE = new Refusal("unavailable", "Can't reach Ompad.");

function SharingApp() {
  useShareSync();
  return (
    <ShareFrame>
      <ShareButton />
    </ShareFrame>
  );
}

async function openApp({ allowsBackground = true } = {}) {
  const sharing = {
    start: jest.fn(async () => ({ id: "share-1", link: LINK })),
    update: jest.fn(async () => ({ isLive: true })),
    stop: jest.fn(async () => {}),
    watch: jest.fn(() => () => {}),
  };
  const letGo = jest.fn();
  const location = {
    backgroundPermission: async () => allowsBackground,
    requestBackgroundPermission: jest.fn(async () => allowsBackground),
    keepWatching: () => letGo,
  };
  const systemShare = { send: jest.fn(async () => {}) };
  await renderScreen(SharingApp, { services: { sharing, location, systemShare } });
  await press("Share your drive");
  return { sharing, location, systemShare, letGo };
}

async function startSharing(options = {}) {
  const app = await openApp(options);
  fireEvent.press(screen.getByText("30 minutes"));
  await press("Start sharing");
  return app;
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

/** A fix a second with no timer firing, as on a locked phone. */
async function driveFor(seconds, speedMps = 15) {
  for (let second = 0; second < seconds; second++) {
    jest.setSystemTime(Date.now() + SECOND_MS);
    const { fix } = usePositionStore.getState();
    await act(async () =>
      usePositionStore.setState({ fix: { ...fix, at: travel(fix.at, speedMps, 90) } }),
    );
  }
}

const shareBar = () => screen.queryByText(/^Sharing location until/);

beforeEach(async () => {
  await signInAs("premium");
  closeDrive();
  setOnline(true);
  AppState.currentState = "active";
  useShareStore.setState({ share: null, unsentStops: [] });
  usePositionStore.setState({ fix: { at: METRO.centre, headingDeg: 90 } });
});

test("starting a share hands its link to the system share sheet", async () => {
  const { systemShare } = await startSharing();
  expect(systemShare.send).toHaveBeenCalledWith(expect.stringContaining(LINK));
});

test("background permission is asked for only when sharing starts", async () => {
  const { location } = await openApp();
  expect(location.requestBackgroundPermission).not.toHaveBeenCalled();
  await press("Start sharing");
  expect(location.requestBackgroundPermission).toHaveBeenCalled();
});

test("a share that can't start says why", async () => {
  const { sharing } = await openApp();
  sharing.start.mockRejectedValue(UNREACHABLE);
  await press("Start sharing");
  expect(await screen.findByText(UNREACHABLE.message)).toBeOnTheScreen();
});

test("a locked phone sends a position every ten seconds while moving", async () => {
  const { sharing } = await startSharing();
  AppState.currentState = "background";
  await driveFor(40);
  expect(sharing.update).toHaveBeenCalledTimes(4);
});

test("a parked phone sends its position only once", async () => {
  const { sharing } = await startSharing();
  await driveFor(40, 0);
  expect(sharing.update).toHaveBeenCalledTimes(1);
});

test("a position that failed to go is sent again, though the car has stopped", async () => {
  const { sharing } = await startSharing();
  sharing.update.mockRejectedValueOnce(UNREACHABLE);
  await driveFor(40, 0);
  expect(sharing.update).toHaveBeenCalledTimes(2);
});

test("without background permission sharing pauses there, and the sheet says so", async () => {
  const { sharing } = await startSharing({ allowsBackground: false });
  AppState.currentState = "background";
  await driveFor(20);
  expect(sharing.update).not.toHaveBeenCalled();
  expect(screen.getByText("Sharing pauses in the background")).toBeOnTheScreen();
});

test("an arrival reaches the server even while sharing is paused", async () => {
  const { sharing } = await startSharing({ allowsBackground: false });
  AppState.currentState = "background";
  const route = routeThrough(ONE_TURN);
  const arrived = { ...guidanceFor(route, driving(ONE_TURN)[0]), phase: { kind: "arrived" } };

  await act(async () => openDrive(driveOn(route, Date.now()), arrived));

  expect(sharing.update.mock.lastCall[1].trip.hasArrived).toBe(true);
});

test("a Stop without a connection stops sending at once and reaches the server later", async () => {
  const { sharing } = await startSharing();
  act(() => setOnline(false));
  await press("Stop sharing");
  await driveFor(20);
  expect(sharing.update).not.toHaveBeenCalled();

  await act(async () => setOnline(true));
  expect(sharing.stop.mock.calls).toEqual([["share-1"]]);
});

test("a Stop that the server missed is repeated until it is heard", async () => {
  const { sharing } = await startSharing();
  sharing.stop.mockRejectedValueOnce(UNREACHABLE);
  await press("Stop sharing");
  await settle(MINUTE_MS);
  expect(sharing.stop).toHaveBeenCalledTimes(2);
});

test("a share that expires on a locked phone ends and lets go of location", async () => {
  const { sharing, letGo } = await startSharing();
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await driveFor(1);
  expect(sharing.stop).toHaveBeenCalledWith("share-1");
  expect(letGo).toHaveBeenCalled();
});

test("a lapse ends the share", async () => {
  await startSharing();
  expect(shareBar()).toBeOnTheScreen();
  await act(() => signInAs("lapsed"));
  expect(shareBar()).toBeNull();
});

test("a share that the server has ended disappears from the app", async () => {
  const { sharing } = await startSharing();
  const [, , listener] = sharing.watch.mock.lastCall;
  await act(async () => listener.onEnded());
  expect(shareBar()).toBeNull();
});
