import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { UrlTile } from "react-native-maps";
import OfflineMapsScreen from "@/app/(account)/offline-maps";
import { MetroMap } from "@/components/map/MetroMap";
import { Banner } from "@/components/ui/Banner";
import { METRO } from "@/core/metro/metro";
import { HOUR_MS } from "@/core/time";
import { useConnectionMessage } from "@/hooks/offline/useConnectionMessage";
import { formatDate } from "@/lib/format";
import { downloadPack } from "@/services/offline/downloadPack";
import { setOnline } from "@/store/connectionStore";
import { setPackDownload, usePackStore } from "@/store/packStore";
import { useReportCacheStore } from "@/store/reportCacheStore";
import { signInAs } from "@/tests/support/accounts";
import { packServices, smallPack, untilCancelled } from "@/tests/support/pack";
import { renderScreen, settle, showMap } from "@/tests/support/renderScreen";

const CAMERA = { kind: "fit", bounds: METRO.bounds };

function MapWithBanner() {
  const message = useConnectionMessage();
  return (
    <>
      <MetroMap camera={CAMERA} />
      {message && <Banner {...message} />}
    </>
  );
}

async function phoneWithPack() {
  const services = packServices();
  await downloadPack(services);
  return services;
}

async function showOfflineMap(services) {
  setOnline(false);
  await renderScreen(MapWithBanner, { services });
  return showMap();
}

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

beforeEach(async () => {
  await signInAs("premium");
  setOnline(true);
  setPackDownload({ state: "idle" });
  usePackStore.setState({ installed: null, unfinished: null });
});

test("offline, the phone's map reads the folder that the tiles were downloaded to", async () => {
  const services = await phoneWithPack();
  await showOfflineMap(services);
  const { props } = screen.UNSAFE_getByType(UrlTile);
  expect(props).toMatchObject({ offlineMode: true, maximumNativeZ: 16, tileSize: 512 });
  expect([...services.disk.keys()].map(services.files.uriOf)).toContain(
    `${props.tileCachePath}/8/141/153`,
  );
});

test("the downloaded tiles replace the platform's own map", async () => {
  const map = await showOfflineMap(await phoneWithPack());
  expect(map.props.mapType).toBe(Platform.select({ ios: "standard", android: "none" }));
  expect(screen.UNSAFE_getByType(UrlTile).props.shouldReplaceMapContent).toBe(true);
});

test("the platform's own map comes back with the connection", async () => {
  await showOfflineMap(await phoneWithPack());
  act(() => setOnline(true));
  expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
});

test("without a pack the banner says that there is no connection", async () => {
  await showOfflineMap(packServices());
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});

test("with a pack the banner gives the age of the saved zones and reports", async () => {
  useReportCacheStore.setState({ freshAt: Date.now() - 2.5 * HOUR_MS });
  await showOfflineMap(await phoneWithPack());
  expect(screen.getByText(/2 hours ago/)).toBeOnTheScreen();
});

test("a lapsed driver keeps the map and is told that routes have stopped", async () => {
  const services = await phoneWithPack();
  await signInAs("lapsed");
  await showOfflineMap(services);
  expect(screen.UNSAFE_queryByType(UrlTile)).not.toBeNull();
  expect(screen.getByText("Offline routes need Premium")).toBeOnTheScreen();
});

test("a cancelled download shows how far it got, and resumes to the end", async () => {
  const services = packServices();
  services.onSecondPart(untilCancelled);
  await renderScreen(OfflineMapsScreen, { services });
  await press("Download (12 MB)");
  await press("Cancel");
  expect(screen.getByText("Stopped at 33%")).toBeOnTheScreen();

  await press("Resume");
  expect(screen.getByText(formatDate(Date.now()))).toBeOnTheScreen();
});

test("a newer pack on the server is offered as an update", async () => {
  const services = await phoneWithPack();
  services.server.offered = smallPack("v2");
  await renderScreen(OfflineMapsScreen, { services });
  expect(await screen.findByRole("button", { name: "Update (12 MB)" })).toBeEnabled();
});

test("a pack that is still being built is offered once it is ready", async () => {
  const services = packServices(null);
  await renderScreen(OfflineMapsScreen, { services });
  expect(await screen.findByText(/Still being prepared/)).toBeOnTheScreen();

  services.server.offered = smallPack();
  await settle(5000);
  expect(await screen.findByRole("button", { name: "Download (12 MB)" })).toBeEnabled();
});
