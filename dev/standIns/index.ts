import type { Backend } from "@/services/backend";
import type { DevHost } from "../hosts/host";
import { createFakeBilling, type FakeBilling } from "./billing";
import { createSwitchableConnection, type SwitchableConnection } from "./connection";
import { createSimulatedLocation, type SimulatedLocation } from "./location";
import { createFakePush, type FakePush } from "./push";

/** The services that the dev controls can work, on a phone as in a browser. */
export interface StandIns {
  billing: FakeBilling;
  connection: SwitchableConnection;
  location: SimulatedLocation;
  push: FakePush;
}

export function createStandIns(backend: Backend, host: DevHost): StandIns {
  return {
    billing: createFakeBilling(backend),
    connection: createSwitchableConnection(host.services.connection, backend.firestore),
    location: createSimulatedLocation(),
    push: createFakePush(host.address),
  };
}
