import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";
import { useLatest } from "./useLatest";

/** Takes over Android's back button while the caller is mounted on the screen in front. */
export function useBackButton(onBack: () => void): void {
  // The newest listener wins, so subscribing again on each render would jump the queue.
  const latest = useLatest(onBack);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        latest.current();
        return true;
      });
      return () => subscription.remove();
    }, [latest]),
  );
}
