import { renderHook } from "@testing-library/react-native";
import { PACK_FORMAT } from "@/core/pack/manifest";
import { ServicesContext } from "@/providers/services";
import { setManifest } from "@/store/metroStore";
import { recordPacks } from "@/store/packStore";
import { signInAs } from "@/tests/support/accounts";
import { useSpeedSharing } from "./useSpeedSharing";

const ROUTE = { stretches: [{ id: 7, fromM: 600, toM: 1000 }] };

afterEach(() => recordPacks({ installed: null }));

/** What is sent during two minutes at 72 km/h. */
function sentWhileDriving(routeAt = (_second) => ROUTE) {
  setManifest({ version: "v1" });
  const contribute = jest.fn().mockResolvedValue(undefined);
  const wrapper = (props) => <ServicesContext value={{ traffic: { contribute } }} {...props} />;
  const share = renderHook(useSpeedSharing, { wrapper }).result.current;
  for (let second = 0; second <= 120; second++) {
    share(routeAt(second), { alongM: second * 20, timeMs: second * 1000 });
  }
  return contribute.mock.calls.flat();
}

test("a signed-in driver's speeds are sent", async () => {
  await signInAs("free");
  expect(sentWhileDriving()).toEqual([{ metroVersion: "v1", speeds: [{ stretchId: 7, kmh: 72 }] }]);
});

test("a guest sends nothing", async () => {
  await signInAs("guest");
  expect(sentWhileDriving()).toEqual([]);
});

test("nothing is sent once the setting is off", async () => {
  await signInAs("free", { shareSpeeds: false });
  expect(sentWhileDriving()).toEqual([]);
});

test("nothing is sent while the offline pack has older roads", async () => {
  await signInAs("premium");
  await recordPacks({ installed: { manifest: { format: PACK_FORMAT, metroVersion: "v0" } } });
  expect(sentWhileDriving()).toEqual([]);
});

test("a reroute drops the old route's stretches", async () => {
  await signInAs("free");
  const detour = { ...ROUTE, stretches: [] };
  expect(sentWhileDriving((second) => (second < 40 ? ROUTE : detour))).toEqual([]);
});
