import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/providers/services";
import { setFix, setPermission, usePositionStore } from "@/store/positionStore";
import { showError } from "@/store/toastStore";

export function usePositionWatch(): void {
  const { location } = useServices();
  const isAllowed = usePositionStore((state) => state.permission === "granted");

  useEffect(() => {
    // The driver may change the permission in the phone's settings and come back.
    const check = (): void => void location.permission().then(setPermission);
    check();
    const subscription = AppState.addEventListener("change", check);
    return () => subscription.remove();
  }, [location]);

  useEffect(
    () => (isAllowed ? location.watch(setFix, showError) : undefined),
    [isAllowed, location],
  );
}
