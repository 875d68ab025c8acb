import * as Location from "expo-location";
import type { Fix } from "@/core/geo/types";
import { Refusal } from "@/core/refusal";
import { SECOND_MS } from "@/core/time";
import { LIGHT } from "@/lib/theme";
import type { Unsubscribe } from "./backend";

/** Once "blocked", only the phone's settings can allow it. */
export type LocationPermission = "granted" | "askable" | "blocked";

export interface LocationService {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  backgroundPermission(): Promise<boolean>;
  /** Only sharing asks for this. */
  requestBackgroundPermission(): Promise<boolean>;
  /** About one fix a second, while the app is in front. */
  watch(onFix: (fix: Fix) => void, onError: (error: Refusal) => void): Unsubscribe;
  /**
   * Keeps fixes coming with the phone locked or another app in front, until every caller has let
   * go. It needs no background permission, but has to begin while the app is in front.
   */
  keepWatching(onError: (error: Refusal) => void): Unsubscribe;
}

export const LOCATION_TASK = "location-updates";

const NO_POSITION = "Can't find your position. Check that location is on.";
const NO_BACKGROUND = "Keep Ompad open: it can't follow you in the background.";

const EVERY_SECOND = { timeInterval: SECOND_MS, distanceInterval: 0 };

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...EVERY_SECOND,
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // iOS would pause in a traffic jam, and not resume until the app is opened.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Ompad is using your location",
    notificationBody: "This stops when your drive and any sharing have ended.",
    notificationColor: LIGHT.accent,
    killServiceOnDestroy: true,
  },
};

const watchers = new Set<(fix: Fix) => void>();
const keepers = new Set<symbol>();
// Android restores a killed app's task without its foreground service, so that one doesn't count.
let hasStartedTask = false;
let lastTaskChange: Promise<unknown> = Promise.resolve();

export const phoneLocation: LocationService = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  backgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,
  requestBackgroundPermission: async () =>
    (await Location.requestBackgroundPermissionsAsync()).granted,

  watch(onFix, onError) {
    watchers.add(onFix);
    const start = (mayShowUserSettingsDialog: boolean): Promise<Location.LocationSubscription> =>
      Location.watchPositionAsync(
        { ...EVERY_SECOND, accuracy: Location.Accuracy.High, mayShowUserSettingsDialog },
        (location) => onFix(toFix(location)),
      );
    // Android offers to turn location on. If that is declined, the watch waits until it is on.
    const watching = start(true)
      .catch(() => start(false))
      .catch((cause) => onError(new Refusal("unavailable", NO_POSITION, { cause })));
    return () => {
      watchers.delete(onFix);
      void watching.then((subscription) => subscription?.remove());
    };
  },

  keepWatching(onError) {
    const keeper = Symbol();
    const fail = (cause: unknown): void =>
      onError(new Refusal("unavailable", NO_BACKGROUND, { cause }));
    keepers.add(keeper);
    syncLocationTask().catch(fail);
    return () => {
      keepers.delete(keeper);
      syncLocationTask().catch(fail);
    };
  },
};

/** Hands what the location task receives to the watchers. */
export async function receiveTaskLocations(locations: Location.LocationObject[]): Promise<void> {
  for (const fix of locations.map(toFix)) watchers.forEach((onFix) => onFix(fix));
  // The task outlives an app that was killed, and would otherwise run for good.
  if (keepers.size === 0) await syncLocationTask();
}

/** Starts and stops take turns, so that a quick stop can't overtake its start. */
function syncLocationTask(): Promise<unknown> {
  lastTaskChange = Promise.allSettled([lastTaskChange]).then(async () => {
    const isWanted = keepers.size > 0;
    if (isWanted && !hasStartedTask) {
      await Location.startLocationUpdatesAsync(LOCATION_TASK, TASK_OPTIONS);
    }
    if (!isWanted && (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
    hasStartedTask = isWanted;
  });
  return lastTaskChange;
}

function toPermission(response: Location.PermissionResponse): LocationPermission {
  if (response.granted) return "granted";
  return response.canAskAgain ? "askable" : "blocked";
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    at: [coords.longitude, coords.latitude],
    timeMs: Math.round(timestamp),
    accuracyM: coords.accuracy ?? 0,
    speedMps: ifKnown(coords.speed),
    headingDeg: ifKnown(coords.heading),
  };
}

/** iOS gives -1 for a speed or a heading that it doesn't know. */
function ifKnown(reading: number | null): number | null {
  return reading !== null && reading >= 0 ? reading : null;
}
