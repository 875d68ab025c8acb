import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { Marker, Polygon } from "react-native-maps";
import { Refusal } from "@/core/refusal";
import { HOUR_MS } from "@/core/time";
import { useAlertStore } from "@/store/alertStore";
import { setOnline } from "@/store/connectionStore";
import { activeDrive, currentJourney, useSavedDriveStore } from "@/store/driveStore";
import { clearUserStores } from "@/store/persisted";
import { useReportQueueStore } from "@/store/reportQueueStore";
import { useUnsentTripStore } from "@/store/unsentTripStore";
import { receiveZones, useZoneStore } from "@/store/zoneStore";
import { recordAbandonedDrive } from "@/tasks/drive/ending";
import { signInAs } from "@/tests/support/accounts";
import { hazardAt, highRisk, ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { driveOn } from "@/tests/support/drives";
import { navigate, resetDriving } from "@/tests/support/driveScreen";
import { settle, showMap } from "@/tests/support/renderScreen";
import { at, circle } from "@/tests/support/roads";
import { zone } from "@/tests/support/zones";

const PAST_THE_TURN = [
  [0, 0],
  [0, 4000],
];
const THE_NEXT_WAY = {
  routes: [
    routeThrough([
      [0, 3100],
      [0, 3900, "right", "Next Street"],
      [1000, 3900],
    ]),
  ],
};
const NO_REPLY = new Refusal("timedOut", "That took too long.");

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const savedTrips = () => useUnsentTripStore.getState().trips;

async function hearOf(reports, ...hazards) {
  const [, listener] = reports.watchAlong.mock.lastCall;
  act(() =>
    listener.onReports(
      hazards.map((hazard) => ({ status: "active", expiresAt: Infinity, ...hazard })),
    ),
  );
  await settle();
}

beforeEach(resetDriving);

test("the screen shows the next turn, the one after, what lies ahead, what is left and the speed", async () => {
  const route = routeThrough(ONE_TURN, {
    hazards: [hazardAt("pothole", 2400)],
    crossings: [highRisk(1800, 2000)],
  });
  const { driveTo } = await navigate({ route });

  await driveTo(100);

  expect(screen.getByLabelText("2.0 km: Turn right onto Station Road")).toBeOnTheScreen();
  expect(screen.getByLabelText("Then: Arrive at your destination")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pothole ahead: 1.4 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("High-risk zone ahead: 800 m")).toBeOnTheScreen();
  expect(screen.getByText("5 min · 3.0 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Speed 36 km/h")).toBeOnTheScreen();
});

test("a fix re-renders no zones or pins", async () => {
  await signInAs("premium");
  useZoneStore.setState({ zones: [zone()] });
  const { driveTo } = await navigate();
  await showMap();
  const propsOnMap = () => [Polygon, Marker].map((type) => screen.UNSAFE_getByType(type).props);
  const [zoneBefore, pinBefore] = propsOnMap();

  await driveTo(10);

  const [zoneAfter, pinAfter] = propsOnMap();
  expect(screen.getByText("2.9 km")).toBeOnTheScreen();
  expect(zoneAfter).toBe(zoneBefore);
  expect(pinAfter).toBe(pinBefore);
});

test("lost GPS is shown until the next fix", async () => {
  const { driveTo } = await navigate();

  await settle(8000);
  expect(screen.getByText("GPS signal lost")).toBeOnTheScreen();

  await driveTo(9);
  expect(screen.queryByText("GPS signal lost")).toBeNull();
});

test("a failed reroute keeps the old guidance and is tried again", async () => {
  const { driveTo, routing } = await navigate({ path: PAST_THE_TURN });
  routing.plan.mockRejectedValueOnce(NO_REPLY).mockResolvedValue(THE_NEXT_WAY);

  await driveTo(312);
  expect(screen.getByText("Station Road")).toBeOnTheScreen();
  expect(screen.getByText(NO_REPLY.message)).toBeOnTheScreen();

  await driveTo(317);
  expect(screen.getByText("Next Street")).toBeOnTheScreen();
});

test("a reroute that can't stay out of the driver's zone says so, and aloud", async () => {
  await signInAs("premium", { voiceOn: true });
  const { driveTo, routing, speech } = await navigate({ path: PAST_THE_TURN });
  const notices = [{ kind: "ownZone", text: "This trip can't stay out of your zone School run." }];
  routing.plan.mockResolvedValue({ routes: [{ ...THE_NEXT_WAY.routes[0], notices }] });

  await driveTo(312);
  await driveTo(330);

  expect(screen.getByText(notices[0].text)).toBeOnTheScreen();
  expect(speech.say).toHaveBeenCalledWith(notices[0].text);
});

test.each([
  ["across the road ahead", [0, 2000], 1],
  ["behind the car", [0, 100], 0],
  ["beside the route", [500, 2000], 0],
])("a zone drawn %s, at %j, asks for %d new route", async (_, centre, count) => {
  await signInAs("premium");
  const { driveTo, routing } = await navigate();
  routing.plan.mockReturnValue(new Promise(() => {}));
  await driveTo(50);

  act(() => receiveZones([zone({ shape: circle(centre, 100) })]));
  await driveTo(51);

  expect(routing.plan).toHaveBeenCalledTimes(count);
});

test("a report filed during the drive shows until it expires", async () => {
  const { driveTo, reports } = await navigate();

  await hearOf(reports, { ...hazardAt("pothole", 900), expiresAt: Date.now() + 2000 });
  expect(screen.getByLabelText("Pothole ahead: 900 m")).toBeOnTheScreen();

  await settle(2000);
  await driveTo(2);
  expect(screen.queryByText("Pothole")).toBeNull();
});

test("a way around that was turned down isn't offered again", async () => {
  const { driveTo, reports, routing } = await navigate();
  routing.plan.mockResolvedValue({
    routes: [
      routeThrough([
        [0, 0],
        [0, 500, "right", "Side Street"],
        [1000, 500],
      ]),
    ],
  });
  await hearOf(reports, hazardAt("incident", 900));

  press("Keep route");
  await driveTo(20);

  expect(screen.queryByText("Go around")).toBeNull();
  expect(screen.getByLabelText("Incident ahead: 700 m")).toBeOnTheScreen();
});

test("a two-tap report is placed where the first tap was", async () => {
  await signInAs("free");
  const { driveTo } = await navigate();
  await driveTo(10);

  press("Report");
  await driveTo(15);
  fireEvent.press(screen.getByText("Pothole"));
  await settle();

  const [, lat] = at(0, 100);
  expect(useReportQueueStore.getState().queue).toMatchObject([
    { type: "pothole", lat: expect.closeTo(lat, 5) },
  ]);
});

test("the back button asks before ending the drive", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await navigate();

  act(() => void listen.mock.lastCall[1]());
  expect(activeDrive()).not.toBeNull();

  press("End drive");
  expect(activeDrive()).toBeNull();
});

describe("the voice", () => {
  test.each(["free", "lapsed"])("is silent for a %s driver who had it on", async (kind) => {
    await signInAs(kind, { voiceOn: true });
    const { driveTo, speech } = await navigate();
    await driveTo(400);
    expect(speech.say).not.toHaveBeenCalled();
  });

  test("stops in mid-sentence when it is turned off", async () => {
    await signInAs("premium", { voiceOn: true });
    const { speech } = await navigate();
    press("Turn voice off");
    expect(speech.stop).toHaveBeenCalledTimes(1);
  });
});

describe("at the end", () => {
  test.each([
    ["premium", 1],
    ["free", 0],
    ["lapsed", 0],
  ])("a %s driver's arrival saves %d trip", async (kind, count) => {
    await signInAs(kind);
    const { driveTo } = await navigate();

    await driveTo(400);
    expect(savedTrips()).toHaveLength(count);

    press("Done");
    expect(savedTrips()).toHaveLength(count);
  });

  test.each([
    [1, 0],
    [4, 1],
  ])("a drive cut off %d hours ago becomes %d trip", async (hours, count) => {
    await signInAs("premium");
    useSavedDriveStore.setState({
      drive: driveOn(routeThrough(ONE_TURN), Date.now() - hours * HOUR_MS),
    });
    recordAbandonedDrive();
    expect(savedTrips()).toHaveLength(count);
  });

  test("signing out leaves no drive behind", async () => {
    await signInAs("premium");
    const { driveTo } = await navigate();

    await act(clearUserStores);
    await driveTo(5);

    expect([activeDrive(), useSavedDriveStore.getState().drive]).toEqual([null, null]);
  });

  test("arriving lets go of background location without waiting for a tap", async () => {
    const { driveTo, location } = await navigate();
    await driveTo(400);
    expect(currentJourney().arrivedAt).not.toBeNull();
    expect(location.letGo).toHaveBeenCalledTimes(1);
  });

  test("the server is told to forget the route once there is a connection", async () => {
    await signInAs("premium");
    useAlertStore.setState({ device: { platform: "ios", endpoint: "phone" } });
    const { driveTo, alerts } = await navigate();
    await driveTo(1);
    expect(alerts.setActiveRoute).toHaveBeenCalledTimes(1);

    act(() => setOnline(false));
    await driveTo(400);
    act(() => setOnline(true));

    expect(alerts.clearActiveRoute).toHaveBeenCalledTimes(1);
  });
});
