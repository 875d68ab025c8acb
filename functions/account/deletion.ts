import { COLLECTIONS, toDocument } from "@/core/documents";
import { collection, firestore } from "../platform/firebase";
import { aliasOf } from "./codes";
import { ERASERS } from "./erasers";
import { removeLogin } from "./logins";

/**
 * One write ends the account for rules and functions, removes what only the address could find,
 * and leaves the `deletions` document whose trigger sees the rest through.
 */
export async function startDeletion(codeKey: string, userId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(collection("users").doc(userId));
    if (!profile.exists) return;
    const alias = aliasOf(codeKey, profile.get("email"));
    const limits = await transaction.get(collection("rateLimits").where("subject", "==", alias));

    limits.forEach(({ ref }) => transaction.delete(ref));
    transaction.delete(collection("signInCodes").doc(alias));
    // Alerts and shares stop with premium.
    transaction.delete(collection("entitlements").doc(userId));
    transaction.delete(profile.ref);
    transaction.set(collection("deletions").doc(userId), toDocument({ startedAt: Date.now() }));
  });
}

export async function finishDeletion(userId: string): Promise<void> {
  const erasures = COLLECTIONS.map((name) => {
    const erase = ERASERS[name];
    return typeof erase === "function" && erase(userId, collection(name));
  });
  await Promise.all([removeLogin(userId), ...erasures]);
  await collection("deletions").doc(userId).delete();
}
