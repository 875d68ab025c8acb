import { act } from "@testing-library/react-native";
import DriveScreen from "@/app/drive";
import { useGuidance } from "@/hooks/drive/useGuidance";
import { closeDrive, openDrive } from "@/store/driveStore";
import { clearUserStores } from "@/store/persisted";
import { setFix, usePositionStore } from "@/store/positionStore";
import { driving, ONE_TURN, routeThrough } from "./driveRoutes";
import { driveOn, guidanceFor } from "./drives";
import { renderScreen, settle } from "./renderScreen";
import { quietReports } from "./reportServices";

function Guidance() {
  useGuidance();
  return null;
}

function GuidedScreen() {
  return (
    <>
      <Guidance />
      <DriveScreen />
    </>
  );
}

/** Opens Navigation on a route. `driveTo(s)` then feeds it the path's fixes up to that second. */
export async function navigate({ route = routeThrough(ONE_TURN), path = ONE_TURN } = {}) {
  const letGo = jest.fn();
  const services = {
    alerts: { setActiveRoute: jest.fn(async () => {}), clearActiveRoute: jest.fn(async () => {}) },
    location: { keepWatching: jest.fn(() => letGo), letGo },
    reports: { ...quietReports, watchAlong: jest.fn(quietReports.watchAlong) },
    routing: { plan: jest.fn() },
    speech: { say: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
  };
  const fixes = driving(path);
  openDrive(driveOn(route, Date.now()), guidanceFor(route, fixes.shift()));
  await renderScreen(GuidedScreen, { services, otherRoutes: { map: () => null } });

  async function driveTo(second) {
    act(() => {
      while (fixes[0]?.timeMs <= second * 1000) setFix(fixes.shift());
    });
    await settle();
  }
  return { ...services, driveTo };
}

export async function resetDriving() {
  closeDrive();
  usePositionStore.setState({ fix: null });
  await clearUserStores();
}
