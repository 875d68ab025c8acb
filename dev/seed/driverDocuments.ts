import { DEFAULT_SETTINGS, type Profile, type Role } from "@/core/account/account";
import type { Entitlement } from "@/core/account/entitlement";
import { toDocument } from "@/core/documents";
import { DAY_MS } from "@/core/time";
import type { Firestore } from "firebase-admin/firestore";
import type { DriverKind } from "../testLogins";

/** Writes what signing up, and for some kinds subscribing, would have written. */
export async function writeDriver(
  firestore: Firestore,
  kind: DriverKind,
  { id, email }: { id: string; email: string },
): Promise<{ role: Role }> {
  const now = Date.now();
  const role = kind === "moderator" ? "moderator" : "driver";
  const profile: Profile = { id, email, role, createdAt: now, ...DEFAULT_SETTINGS };
  await firestore.doc(`users/${id}`).set(toDocument(profile));

  if (kind === "premium" || kind === "lapsed") {
    const entitlement: Entitlement = {
      userId: id,
      premium: true,
      productId: "premium_monthly",
      expiresAt: now + (kind === "premium" ? 30 : -1) * DAY_MS,
      source: "store",
      updatedAt: now,
    };
    await firestore.doc(`entitlements/${id}`).set(toDocument(entitlement));
  }
  return { role };
}
