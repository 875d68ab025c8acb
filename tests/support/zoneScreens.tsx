import { act, fireEvent, screen } from "@testing-library/react-native";
import { Polygon } from "react-native-maps";
import ZonesScreen from "@/app/(tabs)/zones";
import ZoneScreen from "@/app/zone";
import { toLatLng } from "@/components/map/phone/coordinates";
import { useZoneSync } from "@/hooks/zones/useZoneSync";
import { setOnline } from "@/store/connectionStore";
import { hideToast } from "@/store/toastStore";
import { closeTrip, setTripEnds } from "@/store/tripStore";
import { useZoneStore, useZoneSyncStore } from "@/store/zoneStore";
import { signInAs } from "./accounts";
import { renderScreen, settle } from "./renderScreen";
import { at, routeOf, zone } from "./zones";

export const planOf = (fields = {}) => ({ routes: [routeOf(fields)], zoneEffect: null });

/** A server that holds these zones and takes every write. A drafted zone costs four minutes. */
function serverWith(zones) {
  return {
    zones: {
      watch: jest.fn((_userId, onZones) => void onZones(zones)),
      save: jest.fn(async ({ restore, ...fields }) => zone({ ...fields, ...restore })),
      change: jest.fn(async () => {}),
      remove: jest.fn(async () => {}),
    },
    routing: {
      plan: jest.fn(async ({ draftZone }) =>
        planOf(draftZone && { durationS: 840, distanceM: 8000 }),
      ),
    },
    places: {
      search: async () => [{ name: "The Common", address: "", kind: "outdoors", at: at(300, 0) }],
    },
  };
}

/** Opens the Zones tab, or with `showsTab: false` a blank screen, and gives the server's spies. */
export async function renderZones({
  as = "premium",
  zones = [],
  hasTrip = false,
  showsTab = true,
} = {}) {
  await signInAs(as);
  useZoneStore.setState({ zones: [], isLoaded: false });
  useZoneSyncStore.setState(useZoneSyncStore.getInitialState());
  setOnline(true);
  hideToast();
  closeTrip();
  if (hasTrip) setTripEnds({ origin: { at: at(-900, 0) }, destination: { at: at(900, 0) } });

  const Home = () => {
    useZoneSync();
    return showsTab && <ZonesScreen />;
  };
  const services = serverWith(zones);
  await renderScreen(Home, { services, otherRoutes: { zone: ZoneScreen } });
  await settle(10);
  return { ...services.zones, ...services.routing };
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(10);
}

export function tapMap(...points) {
  for (const point of points) {
    fireEvent(screen.getByTestId("map"), "press", { nativeEvent: { coordinate: toLatLng(point) } });
  }
}

export const drawnAreas = () => screen.UNSAFE_queryAllByType(Polygon).map(({ props }) => props);

export const goOffline = () => act(() => setOnline(false));
