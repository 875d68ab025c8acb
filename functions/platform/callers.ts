import type { DocumentSnapshot } from "firebase-admin/firestore";
import type { CallableRequest } from "firebase-functions/https";
import { isPremium, type Entitlement } from "@/core/account/entitlement";
import { fromDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { collection } from "./firebase";

// Each check gives the caller's user id, or refuses the call.

export async function anyone(call: CallableRequest): Promise<string | null> {
  return call.auth?.uid ?? null;
}

export async function signedIn(call: CallableRequest): Promise<string> {
  return (await userOf(call)).id;
}

export async function premiumDrivers(call: CallableRequest): Promise<string> {
  const userId = await signedIn(call);
  if (await hasPremium(userId)) return userId;
  throw new Refusal("premiumNeeded", "This needs Ompad Premium.");
}

export async function moderators(call: CallableRequest): Promise<string> {
  const user = await userOf(call);
  if (call.auth?.token.role === "moderator" && user.get("role") === "moderator") return user.id;
  throw new Refusal("forbidden", "Only moderators can do this.");
}

export async function hasPremium(userId: string): Promise<boolean> {
  const snapshot = await collection("entitlements").doc(userId).get();
  return snapshot.exists && isPremium(fromDocument<Entitlement>(snapshot), Date.now());
}

// A token outlives its account or its role by up to an hour, so the user's document is what counts.
async function userOf(call: CallableRequest): Promise<DocumentSnapshot> {
  const user = call.auth && (await collection("users").doc(call.auth.uid).get());
  if (!user?.exists) throw new Refusal("signInNeeded", "Please sign in first.");
  return user;
}
