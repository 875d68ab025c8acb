import { FirebaseAuthError } from "firebase-admin/auth";
import type { User } from "@/core/account/account";
import { auth } from "../platform/firebase";

/**
 * Makes Firebase Authentication agree with the user's document. Anyone can register, change or
 * delete a login straight with Firebase, so another login that holds the address never proved it.
 * Removing that one leaves its password useless, and its tokens naming a user who doesn't exist.
 */
export async function settleLogin({ id: uid, email, role }: User): Promise<void> {
  const { users } = await auth.getUsers([{ uid }, { email }]);
  const squatter = users.find((login) => login.uid !== uid);
  if (squatter) await removeLogin(squatter.uid);

  const own = users.find((login) => login.uid === uid);
  if (!own) await auth.createUser({ uid, email, emailVerified: true });
  else if (own.email !== email || !own.emailVerified) {
    await auth.updateUser(uid, { email, emailVerified: true });
  }
  if (!own?.customClaims?.role) await auth.setCustomUserClaims(uid, { role });
}

export async function removeLogin(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    const isGone = error instanceof FirebaseAuthError && error.code === "auth/user-not-found";
    if (!isGone) throw error;
  }
}
