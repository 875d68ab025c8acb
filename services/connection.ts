import NetInfo from "@react-native-community/netinfo";
import type { Unsubscribe } from "./backend";

export interface ConnectionService {
  watch(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export const phoneConnection: ConnectionService = {
  // Each is null until the phone knows, which counts as online.
  watch: (onChange) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    ),
};
