import { useColorScheme } from "react-native";
import { DARK, LIGHT, type Colors } from "@/lib/theme";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}
