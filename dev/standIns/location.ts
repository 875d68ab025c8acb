import type { Fix, LngLat } from "@/core/geo/types";
import { bearingAt, pointAt, trackOf, type Track } from "@/core/guidance/track";
import { SECOND_MS } from "@/core/time";
import type { LocationPermission, LocationService } from "@/services/location";
import { activeDrive, useDriveStore } from "@/store/driveStore";
import { createPersistedStore, whenStoresLoaded } from "@/store/persisted";
import { setPermission } from "@/store/positionStore";
import { pathMissingTurn, pathToEnd } from "./car";

interface Simulation {
  permission: LocationPermission;
  /** What the permission becomes when the app asks for it. */
  answer: LocationPermission;
  allowsBackground: boolean;
  hasSignal: boolean;
  at: LngLat;
  /** How fast the car drives a route. At 0 it stays where it is. */
  speedKmh: number;
}

export interface SimulatedLocation extends LocationService {
  set(changes: Partial<Simulation>): void;
  setSpeed(speedKmh: number): void;
  /** Parks the car there, until it is given a new route. */
  moveTo(at: LngLat): void;
  /** Follows a path in place of the route, until it is given a new route. */
  driveAlong(path: LngLat[]): void;
  followRoute(): void;
  missTurn(): void;
  /** Gives that many seconds of fixes at once. A parked car covers them at town speed. */
  skip(seconds: number): void;
}

export const RONDEBOSCH: LngLat = [18.465227, -33.981051];
const TOWN_KMH = 60;

export const useSimulation = createPersistedStore<Simulation>({
  name: "simulator",
  owner: "phone",
  version: 1,
  initial: {
    permission: "askable",
    answer: "granted",
    allowsBackground: true,
    hasSignal: true,
    at: RONDEBOSCH,
    speedKmh: TOWN_KMH,
  },
});

/** A phone in a car that drives whichever route is being navigated. */
export function createSimulatedLocation(): SimulatedLocation {
  const watchers = new Set<(fix: Fix) => void>();
  let journey: { track: Track; alongM: number } | null = null;
  let timeMs = 0;

  function report(motion: Pick<Fix, "speedMps" | "headingDeg">, afterMs: number): void {
    const { at, hasSignal } = useSimulation.getState();
    timeMs = Math.max(timeMs + afterMs, Date.now());
    if (hasSignal) watchers.forEach((onFix) => onFix({ ...motion, at, timeMs, accuracyM: 5 }));
  }

  const reportParked = (afterMs = 1): void => report({ speedMps: 0, headingDeg: null }, afterMs);

  function driveOneSecond(speedKmh: number): void {
    if (!journey || speedKmh === 0 || journey.alongM >= journey.track.lengthM) {
      return reportParked(SECOND_MS);
    }
    const speedMps = speedKmh / 3.6;
    journey.alongM += speedMps;
    useSimulation.setState({ at: pointAt(journey.track, journey.alongM) });
    report({ speedMps, headingDeg: bearingAt(journey.track, journey.alongM) }, SECOND_MS);
  }

  function driveAlong(path: LngLat[]): void {
    journey = { track: trackOf([useSimulation.getState().at, ...path]), alongM: 0 };
  }

  function steer(pathFor: typeof pathToEnd): void {
    const active = activeDrive();
    if (active) driveAlong(pathFor(active.guidance));
    else journey = null;
  }

  setInterval(() => driveOneSecond(useSimulation.getState().speedKmh), SECOND_MS);
  useDriveStore.subscribe((now, before) => {
    if (now.active?.guidance.track !== before.active?.guidance.track) steer(pathToEnd);
  });

  return {
    ...permissions,
    watch(onFix) {
      watchers.add(onFix);
      reportParked();
      return () => void watchers.delete(onFix);
    },
    keepWatching: () => () => {},
    set(changes) {
      useSimulation.setState(changes);
      // On a phone the app learns of this on coming back from Settings.
      if (changes.permission) setPermission(changes.permission);
    },
    setSpeed: (speedKmh) => void useSimulation.setState({ speedKmh }),
    moveTo(at) {
      journey = null;
      useSimulation.setState({ at });
      reportParked();
    },
    driveAlong,
    followRoute: () => steer(pathToEnd),
    missTurn: () => steer(pathMissingTurn),
    skip(seconds) {
      for (let second = 0; second < seconds; second++) {
        driveOneSecond(useSimulation.getState().speedKmh || TOWN_KMH);
      }
    },
  };
}

const permissions: Omit<LocationService, "watch" | "keepWatching"> = {
  async permission() {
    await whenStoresLoaded();
    return useSimulation.getState().permission;
  },
  async requestPermission() {
    const { permission, answer } = useSimulation.getState();
    if (permission === "askable") useSimulation.setState({ permission: answer });
    return useSimulation.getState().permission;
  },
  backgroundPermission: async () => useSimulation.getState().allowsBackground,
  requestBackgroundPermission: async () => useSimulation.getState().allowsBackground,
};
