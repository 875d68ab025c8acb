import { onSnapshot, query, where } from "firebase/firestore";
import type { CollectionReference, QueryDocumentSnapshot } from "firebase/firestore";
import type { Refusal } from "@/core/refusal";
import { toRefusal, type Unsubscribe } from "./backend";

/** Follows one user's documents in a collection. */
export type WatchOwned<Value> = (
  userId: string,
  onValues: (values: Value[]) => void,
  onError: (refusal: Refusal) => void,
) => Unsubscribe;

export function watchOwned<Value>(
  collection: CollectionReference,
  read: (snapshot: QueryDocumentSnapshot) => Value,
): WatchOwned<Value> {
  return (userId, onValues, onError) =>
    onSnapshot(
      query(collection, where("userId", "==", userId)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        // Started offline, Firestore's cache is empty, and would wipe the phone's own copy.
        if (!metadata.fromCache) onValues(docs.map(read));
      },
      (error) => onError(toRefusal(error)),
    );
}
