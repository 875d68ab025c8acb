import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { whenStoresLoaded } from "@/store/persisted";

/** True once fonts and stored data are loaded, which is when the splash screen goes. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
    ...Ionicons.font,
  });
  const [areStoresLoaded, setStoresLoaded] = useState(false);
  useEffect(() => void whenStoresLoaded().then(() => setStoresLoaded(true)), []);

  // Without its fonts the app still works, in the system's.
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  return isReady;
}
