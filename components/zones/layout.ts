import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TRIP_BANNER_HEIGHT } from "./TripBanner";
import { ZONE_ACTIONS_HEIGHT } from "./ZoneActions";

const LIST_SHARE = 0.38;
const EMPTY_STATE_HEIGHT = 316;

interface ZonesLayout {
  safeTop: number;
  sheetHeight: number;
  insets: { top: number; bottom: number };
}

type Showing = Record<"hasZones" | "hasTrip" | "hasSelection", boolean>;

export function useZonesLayout({ hasZones, hasTrip, hasSelection }: Showing): ZonesLayout {
  const safeTop = useSafeAreaInsets().top;
  const listHeight = Math.round(useWindowDimensions().height * LIST_SHARE);
  const sheetHeight = hasZones ? listHeight : EMPTY_STATE_HEIGHT;
  const top = safeTop + (hasTrip ? TRIP_BANNER_HEIGHT : 0);
  const bottom = sheetHeight + (hasSelection ? ZONE_ACTIONS_HEIGHT : 0);
  return { safeTop, sheetHeight, insets: { top, bottom } };
}
