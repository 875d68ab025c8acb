import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import type { RouteRequest } from "@/core/api/routing";
import { distanceM } from "@/core/geo/measure";
import type { LngLat } from "@/core/geo/types";
import { newDrive } from "@/core/guidance/drive";
import { startGuidance } from "@/core/guidance/guidance";
import type { Place } from "@/core/places/types";
import type { Route } from "@/core/routing/types";
import { usePlaceFinder } from "@/hooks/search/usePlaceFinder";
import { useAllowLocation } from "@/hooks/useAllowLocation";
import type { Message } from "@/lib/message";
import type { PlaceService } from "@/services/places";
import { currentAccount } from "@/store/accountStore";
import { activeDrive, changeDrive, openDrive } from "@/store/driveStore";
import { usePositionStore } from "@/store/positionStore";
import { setTripEnds, useTripStore } from "@/store/tripStore";
import { recordDrive } from "@/tasks/drive/ending";

const NEAR_ORIGIN_M = 500;

const NO_POSITION_YET: Message = {
  icon: "locate",
  tone: "warning",
  title: "Still looking for your position",
  detail: "Check that location is on, then try Start again. Until then, here are the steps.",
};

/** Starts navigating the open trip, or gives the reason it can't, which is shown over the steps. */
export function useStartDrive(): (route: Route, request: RouteRequest) => Message | null {
  const allowLocation = useAllowLocation();
  const finder = usePlaceFinder();
  return (route, request) => {
    const { permission, fix } = usePositionStore.getState();
    const { origin, destination } = useTripStore.getState();
    if (!destination) return null;
    if (permission !== "granted") return locationNeeded(allowLocation);
    if (!fix) return NO_POSITION_YET;
    if (origin && distanceM(origin.at, fix.at) > NEAR_ORIGIN_M) return farFrom(origin);

    // An earlier drive that was never resumed.
    recordDrive();
    const [id, originName] = [randomUUID(), origin?.name ?? "where you were"];
    openDrive(
      newDrive({ id, originName, destination, request, route, startedAt: Date.now() }, fix.at),
      startGuidance({ route, from: request.from, to: request.to }, fix),
    );
    if (!origin && currentAccount().membership === "premium") void nameOrigin(finder, id, fix.at);
    router.navigate("/drive");
    return null;
  };
}

/** For the history, which does without the suburb's name if it can't be had. */
async function nameOrigin(finder: PlaceService, driveId: string, at: LngLat): Promise<void> {
  const [reply] = await Promise.allSettled([finder.nameOf(at)]);
  const drive = activeDrive()?.drive;
  if (reply.status === "rejected" || drive?.id !== driveId) return;
  changeDrive({ drive: { ...drive, originName: reply.value.address || reply.value.name } });
}

function locationNeeded(allowLocation: () => void): Message {
  return {
    icon: "location",
    tone: "warning",
    title: "Guidance needs your location",
    detail: "Without it Ompad can't follow you, so here are the steps.",
    action: { label: "Allow", onPress: allowLocation },
  };
}

function farFrom(origin: Place): Message {
  return {
    icon: "location",
    tone: "warning",
    title: `You're not at ${origin.name}`,
    detail: "Guidance starts from where you are, so here are the steps.",
    action: { label: "From here", onPress: () => setTripEnds({ origin: null }) },
  };
}
