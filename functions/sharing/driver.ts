import { randomBytes, randomUUID } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import type { ShareStart, ShareUpdate } from "@/core/api/sharing";
import { fromDocument, toDocument } from "@/core/documents";
import { endOfShare, LONGEST_LIFE_MS } from "@/core/sharing/rules";
import { TOKEN_LENGTH, type SharedTrip } from "@/core/sharing/view";
import { HOUR_MS } from "@/core/time";
import { collection, firestore } from "../platform/firebase";
import { checkRateLimit, type RateLimit } from "../platform/rateLimit";
import { endSession, isLive, NO_TRIP, positionRef, readSession, sessionRef } from "./sessions";
import type { SharePosition, ShareSession, StoredTrip } from "./sessions";

const START_LIMIT: RateLimit = {
  name: "shares",
  most: 20,
  windowMs: HOUR_MS,
  message: "You've started a lot of shares. Please try again later.",
};

export function beginShare(
  request: ShareStart,
  userId: string,
): Promise<{ id: string; token: string }> {
  const id = randomUUID();
  // Hex, because chat apps cut a link short at a final dash or underscore.
  const token = randomBytes(TOKEN_LENGTH / 2).toString("hex");
  const earlier = collection("shareSessions")
    .where("userId", "==", userId)
    .where("status", "==", "active");

  return firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const countStart = await checkRateLimit(transaction, START_LIMIT, userId, now);
    const { docs } = await transaction.get(earlier);
    countStart();
    docs.forEach((snapshot) => endSession(transaction, fromDocument(snapshot)));

    const expiresAt = now + LONGEST_LIFE_MS[request.duration];
    const session: ShareSession = { ...NO_TRIP, id, userId, token, status: "active", expiresAt };
    save(transaction, withTrip(session, request.trip), request);
    return { id, token };
  });
}

export function recordUpdate(
  request: ShareUpdate & { id: string },
  userId: string,
): Promise<{ isLive: boolean }> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await readSession(transaction, request.id);
    if (stored?.userId !== userId) return { isLive: false };

    const session = withTrip(stored, request.trip);
    const goesOn = await isLive(session);
    if (goesOn) save(transaction, session, request);
    else endSession(transaction, session);
    return { isLive: goesOn };
  });
}

/** A share that is already over is no error, since a phone repeats a Stop until it is heard. */
export function finishShare({ id }: { id: string }, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const session = await readSession(transaction, id);
    if (session?.userId === userId) endSession(transaction, session);
  });
}

/** An arrival is final: whatever the driver does next, the share is about to end. */
function withTrip(session: ShareSession, trip: SharedTrip | null): ShareSession {
  if (session.hasArrived) return session;
  const stored = trip ? toStoredTrip(trip) : NO_TRIP;
  const arrivedAt = stored.hasArrived ? stored.etaAt : null;
  return { ...session, ...stored, expiresAt: endOfShare(session.expiresAt, arrivedAt) };
}

function toStoredTrip({ destination, arrivalInMs, hasArrived }: SharedTrip): StoredTrip {
  const [lng, lat] = destination.at;
  return {
    destination: { lat, lng, label: destination.name },
    etaAt: Date.now() + arrivalInMs,
    hasArrived,
  };
}

function save(transaction: Transaction, session: ShareSession, update: ShareUpdate): void {
  const { id, userId, expiresAt } = session;
  const [lng, lat] = update.at;
  const position: SharePosition = {
    sessionId: id,
    userId,
    lat,
    lng,
    heading: update.headingDeg,
    at: Date.now(),
    expiresAt,
  };
  transaction.set(sessionRef(id), toDocument(session));
  transaction.set(positionRef(id), toDocument(position));
}
