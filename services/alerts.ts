import { coarsen } from "@/core/alerts/alert";
import {
  clearActiveRoute,
  registerDevice,
  setActiveRoute,
  setAlertArea,
  unregisterDevice,
  type Device,
} from "@/core/api/alerts";
import type { Endpoint } from "@/core/api/endpoint";
import { encodeLine } from "@/core/geo/polyline";
import type { LngLat } from "@/core/geo/types";
import { createTurns } from "@/core/turns";
import type { Backend } from "./backend";

export interface AlertService {
  register(device: Device): Promise<void>;
  unregister(device: Device): Promise<void>;
  /** Only a coarse position leaves the phone. */
  setArea(position: LngLat): Promise<void>;
  setActiveRoute(line: LngLat[]): Promise<void>;
  clearActiveRoute(): Promise<void>;
}

export function createAlertService(backend: Backend): AlertService {
  const inTurn = createTurns();

  // Calls go one after another, so that a slow "set" can't land after the "clear" that follows it.
  function callInTurn<Request>(endpoint: Endpoint<Request, void>, request: Request): Promise<void> {
    return inTurn(() => backend.call(endpoint, request));
  }

  return {
    register: (device) => callInTurn(registerDevice, device),
    unregister: (device) => callInTurn(unregisterDevice, device),
    setArea: (position) => callInTurn(setAlertArea, { near: coarsen(position) }),
    setActiveRoute: (line) => callInTurn(setActiveRoute, { polyline: encodeLine(line) }),
    clearActiveRoute: () => callInTurn(clearActiveRoute, {}),
  };
}
