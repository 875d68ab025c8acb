import { act, fireEvent, screen } from "@testing-library/react-native";
import { Polygon } from "react-native-maps";
import { MetroMap } from "@/components/map/MetroMap";
import { Banner } from "@/components/ui/Banner";
import { METRO } from "@/core/metro/metro";
import { Refusal } from "@/core/refusal";
import { useRiskZonesMessage } from "@/hooks/risk/useRiskZonesMessage";
import { useRiskZoneSync } from "@/hooks/risk/useRiskZoneSync";
import { LIGHT } from "@/lib/theme";
import { setRiskZones } from "@/store/riskStore";
import { renderScreen, showMap } from "@/tests/support/renderScreen";
import { riskZone, squareAt } from "@/tests/support/riskPrecincts";

const CAMERA = { kind: "fit", bounds: METRO.bounds };
const UNREACHABLE = new Refusal("unavailable", "Can't reach Ompad.");

function SyncedMap() {
  useRiskZoneSync();
  const message = useRiskZonesMessage();
  return (
    <>
      <MetroMap camera={CAMERA} />
      {message && <Banner {...message} />}
    </>
  );
}

async function openMap({ saved = [] } = {}) {
  setRiskZones(saved);
  const watchZones = jest.fn(() => () => {});
  await renderScreen(SyncedMap, {
    services: { risk: { refreshZones: async () => {}, watchZones } },
  });
  await showMap();
  return {
    watchZones,
    send: (zones) => act(async () => watchZones.mock.lastCall[0](zones)),
    fail: (error) => act(async () => watchZones.mock.lastCall[1](error)),
  };
}

const drawnColours = () =>
  screen.UNSAFE_queryAllByType(Polygon).map(({ props }) => props.fillColor.slice(0, 7));

test("zones take their level's colour, with the highest drawn last", async () => {
  const { send } = await openMap();
  await send([riskZone({ level: 3 }), riskZone({ id: "athlone", level: 1 })]);
  expect(drawnColours()).toEqual([LIGHT.risk[1], LIGHT.risk[3]]);
});

test("every part of a precinct is drawn", async () => {
  const coordinates = [squareAt(0).coordinates, squareAt(2).coordinates];
  await openMap({ saved: [riskZone({ polygon: { type: "MultiPolygon", coordinates } })] });
  expect(drawnColours()).toHaveLength(2);
});

test("saved zones stay, without fuss, while the server is out of reach", async () => {
  const { fail } = await openMap({ saved: [riskZone()] });
  await fail(UNREACHABLE);
  expect(drawnColours()).toHaveLength(1);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a map with no zones says that they didn't load", async () => {
  const { fail } = await openMap();
  await fail(UNREACHABLE);
  expect(screen.getByText("Risk zones didn't load")).toBeVisible();
});

test("Retry listens afresh", async () => {
  const { fail, watchZones } = await openMap();
  await fail(UNREACHABLE);
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(watchZones).toHaveBeenCalledTimes(2);
});
