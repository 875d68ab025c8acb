import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TOP_GAP = 8;
const SEARCH_CARD_HEIGHT = 52;
const TRIP_CARD_HEIGHT = 88;
const ROUTE_SHEET_SHARE = 0.36;

interface HomeLayout {
  cardTop: number;
  /** How much of the map the card above and the sheet below cover. */
  insets: { top: number; bottom: number };
}

export function useHomeLayout(isTripOpen: boolean): HomeLayout {
  const cardTop = useSafeAreaInsets().top + TOP_GAP;
  const sheetHeight = Math.round(useWindowDimensions().height * ROUTE_SHEET_SHARE);
  const insets = isTripOpen
    ? { top: cardTop + TRIP_CARD_HEIGHT, bottom: sheetHeight }
    : { top: cardTop + SEARCH_CARD_HEIGHT, bottom: 0 };
  return { cardTop, insets };
}
