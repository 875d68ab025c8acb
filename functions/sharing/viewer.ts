import { fromDocument } from "@/core/documents";
import type { SharedTrip, ShareView } from "@/core/sharing/view";
import { findLiveSession, positionRef, type SharePosition, type StoredTrip } from "./sessions";

/** An unknown token gets the same answer as an ended share. */
export async function readView({ token }: { token: string }): Promise<ShareView> {
  const session = await findLiveSession(token);
  const snapshot = session && (await positionRef(session.id).get());
  if (!session || !snapshot?.exists) return { status: "ended" };

  const { lat, lng, heading, at } = fromDocument<SharePosition>(snapshot);
  return {
    status: "active",
    position: { at: [lng, lat], headingDeg: heading, ageMs: Date.now() - at },
    trip: toSharedTrip(session),
  };
}

function toSharedTrip({ destination, etaAt, hasArrived }: StoredTrip): SharedTrip | null {
  if (!destination || etaAt === null) return null;
  const { label, lat, lng } = destination;
  return {
    destination: { name: label, at: [lng, lat] },
    arrivalInMs: etaAt - Date.now(),
    hasArrived,
  };
}
