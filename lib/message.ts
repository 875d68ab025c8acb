import type Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Action {
  label: string;
  onPress: () => void;
}

/** Something to tell the driver. Hooks decide on one, and a banner draws it. */
export interface Message {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  action?: Action;
  onDismiss?: () => void;
}
