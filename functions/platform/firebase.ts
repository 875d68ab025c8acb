import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type CollectionReference, type Firestore } from "firebase-admin/firestore";
import type { CollectionName } from "@/core/documents";

const app = initializeApp();

export const auth: Auth = getAuth(app);
export const firestore: Firestore = getFirestore(app);

export function collection(name: CollectionName): CollectionReference {
  return firestore.collection(name);
}
