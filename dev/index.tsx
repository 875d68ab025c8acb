import "@expo/metro-runtime";
import { App } from "@/App";
import type { Services } from "@/providers/services";
import { createServerServices } from "@/services/server";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { connectEmulators } from "./connectEmulators";
import { DevFrame } from "./controls/DevFrame";
import type { DevHost } from "./hosts/host";
import { createStandIns } from "./standIns";

/* eslint-disable @typescript-eslint/no-require-imports -- each host's libraries crash on the other */
const { host }: { host: DevHost } =
  Platform.OS === "web" ? require("./hosts/browser") : require("./hosts/phone");
/* eslint-enable @typescript-eslint/no-require-imports */

const backend = connectEmulators(host.address, host.persistence);
const standIns = createStandIns(backend, host);

const services: Services = {
  ...createServerServices(standIns.connection.guard(backend)),
  ...host.services,
  ...standIns,
};

// End-to-end tests work the stand-ins through this.
Object.assign(globalThis, { ompad: services });

registerRootComponent(() => (
  <DevFrame standIns={standIns} address={host.address}>
    <App services={services} />
  </DevFrame>
));
