import Constants from "expo-constants";
import { builtInServices, sessionPersistence } from "@/phoneServices";
import type { DevHost } from "./host";

export const host: DevHost = {
  address: new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
  persistence: sessionPersistence,
  services: builtInServices,
};
