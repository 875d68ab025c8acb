import {
  deleteDoc,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from "firebase/firestore";
import type { QueryConstraint, QueryDocumentSnapshot } from "firebase/firestore";
import { fromDocument, toDocument } from "@/core/documents";
import { TRIPS_A_PAGE, type Trip } from "@/core/history/trip";
import { refuse, type Backend } from "./backend";

export interface HistoryService {
  /** Newest first. A full page may have more after it. */
  readPage(userId: string, startedBefore?: number): Promise<Trip[]>;
  /** Saving the same trip again changes nothing. */
  save(trip: Trip): Promise<void>;
  remove(tripId: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
}

const DELETES_AT_ONCE = 100;

export function createHistoryService(backend: Backend): HistoryService {
  const trips = backend.collection("trips");

  async function read(
    userId: string,
    ...constraints: QueryConstraint[]
  ): Promise<QueryDocumentSnapshot[]> {
    const ownTrips = query(
      trips,
      where("userId", "==", userId),
      orderBy("startedAt", "desc"),
      ...constraints,
    );
    return (await getDocsFromServer(ownTrips).catch(refuse)).docs;
  }

  async function removeAll(userId: string): Promise<void> {
    const found = await read(userId, limit(DELETES_AT_ONCE));
    await Promise.all(found.map(({ ref }) => deleteDoc(ref))).catch(refuse);
    if (found.length === DELETES_AT_ONCE) await removeAll(userId);
  }

  return {
    async readPage(userId, startedBefore) {
      const older =
        startedBefore === undefined ? [] : [where("startedAt", "<", new Date(startedBefore))];
      return (await read(userId, ...older, limit(TRIPS_A_PAGE))).map(fromDocument<Trip>);
    },
    save: (trip) => setDoc(doc(trips, trip.id), toDocument(trip)).catch(refuse),
    remove: (tripId) => deleteDoc(doc(trips, tripId)).catch(refuse),
    removeAll,
  };
}
