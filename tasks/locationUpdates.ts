import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import { LOCATION_TASK, receiveTaskLocations } from "@/services/location";

const TIMERS_TURN_MS = 250;

/** Call it as the app loads: the phone may run the task before any screen exists. */
export function defineLocationTask(): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
    // An error means that there is no fix for now, which guidance shows as lost GPS.
    await receiveTaskLocations(error ? [] : data.locations);
    // In the background Android runs timers only during a task, and every request relies on them.
    await new Promise((resolve) => setTimeout(resolve, TIMERS_TURN_MS));
  });
}
