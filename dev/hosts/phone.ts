import { builtInServices, sessionPersistence } from "@/phoneServices";
import Constants from "expo-constants";
import type { DevHost } from "./host";

export const host: DevHost = {
  address: new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
  persistence: sessionPersistence,
  services: builtInServices,
};
