import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, type Profile } from "@/core/account/account";
import type { SignInTicket } from "@/core/api/account";
import { fromDocument, toDocument } from "@/core/documents";
import { auth, collection, firestore } from "../platform/firebase";
import { settleLogin } from "./logins";

/** Lets in the owner of an address that has just been proved, opening an account if need be. */
export async function admit(email: string): Promise<SignInTicket> {
  const fresh: Profile = {
    // The App Store ties a purchase to an account only by a UUID.
    id: randomUUID(),
    email,
    role: "driver",
    createdAt: Date.now(),
    ...DEFAULT_SETTINGS,
  };
  const profile = await firestore.runTransaction(async (transaction) => {
    const [known] = (await transaction.get(collection("users").where("email", "==", email))).docs;
    if (known) return fromDocument<Profile>(known);
    transaction.create(collection("users").doc(fresh.id), toDocument(fresh));
    return fresh;
  });
  await settleLogin(profile);
  return { customToken: await auth.createCustomToken(profile.id), isNewAccount: profile === fresh };
}
