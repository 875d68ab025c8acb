import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's back button while the caller is mounted on the screen in front. */
export function useBackButton(onBack: () => void): void {
  // The newest listener wins, so subscribing again on each render would jump the queue.
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        latest.current();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );
}
