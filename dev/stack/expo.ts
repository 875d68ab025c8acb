import { PORTS } from "../addresses";

/** Keeps Expo from asking the network for anything, and "localhost" on the emulators' address. */
export const EXPO_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  NODE_OPTIONS: "--dns-result-order=ipv4first",
};

export function expoArguments(isOpenToLan: boolean): string[] {
  return [
    "start",
    "dev",
    "--dev-client",
    "--port",
    String(PORTS.app),
    isOpenToLan ? "--lan" : "--localhost",
  ];
}
