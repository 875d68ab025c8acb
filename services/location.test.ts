import * as Location from "expo-location";
import { phoneLocation, receiveTaskLocations } from "./location";

let mockIsTaskRunning = false;

jest.mock("expo-location", () => ({
  Accuracy: {},
  ActivityType: {},
  watchPositionAsync: async () => ({ remove() {} }),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => mockIsTaskRunning,
  startLocationUpdatesAsync: jest.fn(async () => void (mockIsTaskRunning = true)),
  stopLocationUpdatesAsync: async () => void (mockIsTaskRunning = false),
}));

const settled = () => new Promise(setImmediate);
const reading = (coords) => ({
  timestamp: 1000.4,
  coords: { longitude: 18.5, latitude: -34, accuracy: 5, ...coords },
});

test("the task runs until both a drive and a share have let go", async () => {
  const [endDrive, endShare] = [
    phoneLocation.keepWatching(jest.fn()),
    phoneLocation.keepWatching(jest.fn()),
  ];

  endDrive();
  await settled();
  expect(mockIsTaskRunning).toBe(true);

  endShare();
  await settled();
  expect(mockIsTaskRunning).toBe(false);
});

test("a drive uses a foreground service, and never asks for background permission", async () => {
  const endDrive = phoneLocation.keepWatching(jest.fn());
  await settled();
  endDrive();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toHaveProperty("foregroundService");
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a task left behind by a killed app stops itself", async () => {
  mockIsTaskRunning = true;
  await receiveTaskLocations([reading({})]);
  expect(mockIsTaskRunning).toBe(false);
});

test("the driver is told when the task can't start", async () => {
  const onError = jest.fn();
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("Not in front"));

  const endDrive = phoneLocation.keepWatching(onError);
  await settled();
  endDrive();

  expect(onError.mock.lastCall[0].message).toMatch("Keep Ompad open");
});

test("the task's readings reach watchers, with iOS's -1 as unknown", async () => {
  const onFix = jest.fn();
  const stop = phoneLocation.watch(onFix, jest.fn());

  await receiveTaskLocations([reading({ speed: -1, heading: -1 })]);
  stop();

  expect(onFix).toHaveBeenCalledWith({
    at: [18.5, -34],
    timeMs: 1000,
    accuracyM: 5,
    speedMps: null,
    headingDeg: null,
  });
});
