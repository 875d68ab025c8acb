import { toDocument } from "@/core/documents";
import { tripOf } from "@/core/history/trip";
import { HOUR_MS, MINUTE_MS } from "@/core/time";
import { adminFirestore } from "@/dev/admin";
import { createLogin } from "@/dev/seed/drivers";
import { ONE_TURN, routeThrough } from "@/tests/support/driveRoutes";
import { driveOn } from "@/tests/support/drives";
import { openTab } from "./app";

/** A login with a past trip to each of the places, newest first. */
export async function driverWithTrips(kind, places) {
  const login = await createLogin(kind);
  const trips = places.map((name, i) => {
    const drive = driveOn(routeThrough(ONE_TURN), Date.now() - (1 + 12 * i) * HOUR_MS);
    const lastSeenAt = drive.startedAt + (9 + 21 * i) * MINUTE_MS;
    const trip = tripOf(
      { ...drive, lastSeenAt, destination: { ...drive.destination, name } },
      login.id,
    );
    return { ...trip, distanceM: 6400 * (1 + 2 * i) };
  });
  await Promise.all(trips.map((trip) => adminFirestore.collection("trips").add(toDocument(trip))));
  return login;
}

export async function openHistory(page) {
  await openTab(page, "Saved");
  await openTab(page, "History");
}
