import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { fromDocument } from "@/core/documents";
import { TOKEN_LENGTH } from "@/core/sharing/view";
import { hasPremium } from "../platform/callers";
import { collection, firestore } from "../platform/firebase";

export interface StoredTrip {
  destination: { lat: number; lng: number; label: string } | null;
  etaAt: number | null;
  hasArrived: boolean;
}

export interface ShareSession extends StoredTrip {
  id: string;
  userId: string;
  token: string;
  status: "active" | "ended" | "expired";
  expiresAt: number;
}

/** A share keeps only its latest position, under its own id. */
export interface SharePosition {
  sessionId: string;
  userId: string;
  lat: number;
  lng: number;
  heading: number | null;
  at: number;
  expiresAt: number;
}

export const NO_TRIP: StoredTrip = { destination: null, etaAt: null, hasArrived: false };

export const sessionRef = (id: string): DocumentReference => collection("shareSessions").doc(id);
export const positionRef = (id: string): DocumentReference => collection("sharePositions").doc(id);

export async function readSession(
  transaction: Transaction,
  id: string,
): Promise<ShareSession | null> {
  const snapshot = await transaction.get(sessionRef(id));
  return snapshot.exists ? fromDocument<ShareSession>(snapshot) : null;
}

export async function isLive({ status, expiresAt, userId }: ShareSession): Promise<boolean> {
  return status === "active" && expiresAt > Date.now() && hasPremium(userId);
}

/** Leaves no trace of where the driver was or was going. */
export function endSession(
  transaction: Transaction,
  { id, status, expiresAt }: ShareSession,
): void {
  if (status !== "active") return;
  transaction.update(sessionRef(id), {
    ...NO_TRIP,
    status: expiresAt > Date.now() ? "ended" : "expired",
  });
  transaction.delete(positionRef(id));
}

/** The token's share while it lasts. The first to find it over ends it. */
export async function findLiveSession(token: string): Promise<ShareSession | null> {
  if (token.length !== TOKEN_LENGTH) return null;
  const active = collection("shareSessions")
    .where("token", "==", token)
    .where("status", "==", "active");
  const [session] = (await active.get()).docs.map(fromDocument<ShareSession>);
  if (!session) return null;
  if (await isLive(session)) return session;

  await firestore.runTransaction(async (transaction) => {
    const latest = await readSession(transaction, session.id);
    if (latest) endSession(transaction, latest);
  });
  return null;
}
