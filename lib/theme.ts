import type { TextStyle } from "react-native";
import type { RiskLevel } from "@/core/risk/types";

export type Tone = "accent" | "success" | "warning" | "danger" | "zone" | "muted";

/** Every tone reads as text on `page` and `card`, and carries `onTone` text. */
export interface Colors extends Record<Tone, string> {
  page: string;
  card: string;
  /** A card that lies on another card or on a sheet. */
  inset: string;
  fill: string;
  text: string;
  hairline: string;
  /** Outlines of controls, sheet handles and switch tracks. */
  outline: string;
  onTone: string;
  routeCasing: string;
  otherRoute: string;
  otherRouteCasing: string;
  risk: Record<RiskLevel, string>;
}

export const LIGHT: Colors = {
  page: "#F6F7F8",
  card: "#FFFFFF",
  inset: "#F6F7F8",
  fill: "#F2F2F7",
  text: "#1C1C1E",
  muted: "#6B7280",
  hairline: "#E5E7EB",
  outline: "#D1D5DB",
  accent: "#1366E2",
  success: "#137337",
  warning: "#A34F00",
  danger: "#C62828",
  zone: "#7435E0",
  onTone: "#FFFFFF",
  routeCasing: "#0B3F91",
  otherRoute: "#A9C3EC",
  otherRouteCasing: "#5F82B8",
  risk: { 1: "#EAB308", 2: "#F97316", 3: "#DC2626" },
};

export const DARK: Colors = {
  page: "#0F0F0F",
  card: "#1C1C1E",
  inset: "#2C2C2E",
  fill: "#2C2C2E",
  text: "#FFFFFF",
  muted: "#9CA3AF",
  hairline: "#2C2C2E",
  outline: "#48484A",
  accent: "#5AA2FF",
  success: "#4ADE80",
  warning: "#FBB040",
  danger: "#FF7B72",
  zone: "#B79CFF",
  onTone: "#0B1220",
  routeCasing: "#0A2A5C",
  otherRoute: "#5B6F8F",
  otherRouteCasing: "#1F2A3C",
  risk: { 1: "#FACC15", 2: "#FB923C", 3: "#F85149" },
};

/** The ring round a map pin, which stands out on either base map. */
export const PIN_RING = "#FFFFFF";

export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}

/** The wash behind an icon or a label of the same colour. */
export function tint(hexColor: string): string {
  // Amber dark enough to read as text would wash out to beige.
  if (hexColor === LIGHT.warning) return withOpacity(DARK.warning, 0.18);
  return withOpacity(hexColor, 0.1);
}

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  heavy: "Inter_800ExtraBold",
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export const RADIUS = { list: 14, control: 16, card: 18, sheet: 28, pill: 999 } as const;

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.45;
// The pale ring is what lifts a dark card off a dark map.
export const FLOATING_SHADOW =
  "0 3px 12px rgba(0, 0, 0, 0.16), 0 0 0 1px rgba(255, 255, 255, 0.14)";
