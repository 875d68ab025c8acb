import { randomUUID } from "expo-crypto";
import {
  deleteDoc,
  doc,
  onSnapshot,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from "firebase/firestore";
import { fromDocument, toDocument } from "@/core/documents";
import type { Favourite } from "@/core/places/favourites";
import type { Refusal } from "@/core/refusal";
import { toRefusal, type Backend, type Unsubscribe } from "./backend";

/** Each write settles only once the server has taken or refused it. */
export interface FavouriteService {
  watch(
    userId: string,
    onFavourites: (favourites: Favourite[]) => void,
    onError: (refusal: Refusal) => void,
  ): Unsubscribe;
  newId(): string;
  add(favourite: Favourite): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  savePositions(favourites: Favourite[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createFavouriteService(backend: Backend): FavouriteService {
  const collection = backend.collection("favourites");
  const refuse = (error: unknown): Promise<never> => Promise.reject(toRefusal(error));
  return {
    watch: (userId, onFavourites, onError) =>
      onSnapshot(
        query(collection, where("userId", "==", userId)),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          // Started offline, Firestore's cache is empty, and would wipe the phone's own copy.
          if (!metadata.fromCache) onFavourites(docs.map(fromDocument<Favourite>));
        },
        (error) => onError(toRefusal(error)),
      ),
    newId: randomUUID,
    add: (favourite) => setDoc(doc(collection, favourite.id), toDocument(favourite)).catch(refuse),
    rename: (id, name) => updateDoc(doc(collection, id), { name }).catch(refuse),
    savePositions: (favourites) => {
      const batch = writeBatch(backend.firestore);
      for (const { id, position } of favourites) batch.update(doc(collection, id), { position });
      return batch.commit().catch(refuse);
    },
    remove: (id) => deleteDoc(doc(collection, id)).catch(refuse),
  };
}
