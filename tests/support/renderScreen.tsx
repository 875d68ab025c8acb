import { act, fireEvent, screen } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import MapView from "react-native-maps";
import { PhoneMap } from "@/components/map/phone/PhoneMap";
import { AppFrame } from "@/components/shell/AppFrame";
import { METRO } from "@/core/metro/metro";
import { ServicesContext } from "@/providers/services";
import { whenStoresLoaded } from "@/store/persisted";
import { quietReports } from "./reportServices";

/** Renders a screen as the app would, with the real map and only the services that it is given. */
export async function renderScreen(Screen, { services = {}, otherRoutes = {}, url = "/" } = {}) {
  const handedIn = { MapView: PhoneMap, reports: quietReports, ...services };
  const Layout = () => (
    <ServicesContext value={handedIn}>
      <AppFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </AppFrame>
    </ServicesContext>
  );
  await whenStoresLoaded();
  renderRouter({ _layout: Layout, index: () => <Screen />, ...otherRoutes }, { initialUrl: url });
  await settle();
}

/** Lets promises and timers that are due run. The router's test library makes timers fake. */
export function settle(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Does what the native map does once it is on screen, after which it draws its children. */
export async function showMap({ width = 360, height = 480, bounds = METRO.bounds } = {}) {
  const [west, south, east, north] = bounds;
  jest.spyOn(MapView.prototype, "coordinateForPoint").mockImplementation(async ({ x, y }) => ({
    longitude: west + ((east - west) * x) / width,
    latitude: north - ((north - south) * y) / height,
  }));
  const map = screen.getByTestId("map");
  fireEvent(map, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  fireEvent(map, "mapReady");
  await settle();
  return map;
}
