import { Linking } from "react-native";
import { useServices } from "@/providers/services";
import { setPermission, usePositionStore } from "@/store/positionStore";

/** Asks for location, or opens the phone's settings once the phone won't ask any more. */
export function useAllowLocation(): () => Promise<void> {
  const { location } = useServices();
  return async () => {
    if (usePositionStore.getState().permission === "blocked") await Linking.openSettings();
    else setPermission(await location.requestPermission());
  };
}
