import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { RouteOptions } from "@/hooks/route/useRouteOptions";

const TOP_GAP = 8;
const SEARCH_CARD_HEIGHT = 52;
const TRIP_CARD_HEIGHT = 88;
const BANNER_HEIGHT = 68;
const START_AND_TAB_BARS_HEIGHT = 124;
const SHORT_SHEET_HEIGHT = 220;
/** Of the room between the trip card and the bars. */
const TALL_SHEET_SHARE = 0.56;

interface HomeLayout {
  cardTop: number;
  /** How much of the map the card above and the sheet below cover. */
  insets: { top: number; bottom: number };
}

export function useHomeLayout(options: RouteOptions, hasBanner: boolean): HomeLayout {
  const safeArea = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const cardTop = safeArea.top + TOP_GAP;
  if (options.status === "closed") {
    return { cardTop, insets: { top: cardTop + SEARCH_CARD_HEIGHT, bottom: 0 } };
  }

  const top = cardTop + TRIP_CARD_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0);
  const room = height - top - START_AND_TAB_BARS_HEIGHT - safeArea.bottom;
  const bottom = hasSeveralCards(options)
    ? Math.round(room * TALL_SHEET_SHARE)
    : SHORT_SHEET_HEIGHT;
  return { cardTop, insets: { top, bottom } };
}

function hasSeveralCards(options: RouteOptions): boolean {
  if (options.status !== "planned") return false;
  const { routes, zoneEffect, freewayOffer } = options.plan;
  return routes.length > 1 || Boolean(zoneEffect ?? freewayOffer) || options.request.stayOnFreeways;
}
