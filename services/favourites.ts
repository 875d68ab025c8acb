import { randomUUID } from "expo-crypto";
import { deleteDoc, doc, setDoc, updateDoc, writeBatch } from "firebase/firestore";
import { fromDocument, toDocument } from "@/core/documents";
import type { Favourite } from "@/core/places/favourites";
import { refuse, type Backend } from "./backend";
import { watchOwned, type WatchOwned } from "./watchOwned";

/** Each write settles only once the server has taken or refused it. */
export interface FavouriteService {
  watch: WatchOwned<Favourite>;
  newId(): string;
  add(favourite: Favourite): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  savePositions(favourites: Favourite[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createFavouriteService(backend: Backend): FavouriteService {
  const collection = backend.collection("favourites");
  return {
    watch: watchOwned(collection, fromDocument<Favourite>),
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
