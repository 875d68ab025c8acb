import { FirebaseError } from "firebase/app";
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";
import { checkSignInCode, sendSignInCode } from "@/core/api/account";
import { Refusal } from "@/core/refusal";
import { toRefusal, type Backend, type Unsubscribe } from "./backend";

// One message for every cause, so that it doesn't tell whether the address has an account.
const NO_MATCH = "That e-mail and password don't match. Try again, or sign in with a code.";

export interface AuthService {
  watch(onChange: (userId: string | null) => void): Unsubscribe;
  sendCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<{ isNewAccount: boolean }>;
  signInWithPassword(email: string, password: string): Promise<void>;
  /** Firebase allows this only in the minutes after signing in. */
  setPassword(password: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createAuthService({ auth, call }: Backend): AuthService {
  return {
    watch: (onChange) =>
      onAuthStateChanged(auth, (user) => onChange(user?.emailVerified ? user.uid : null)),

    sendCode: (email) => call(sendSignInCode, { email }),

    async signInWithCode(email, code) {
      const { customToken, isNewAccount } = await call(checkSignInCode, { email, code });
      await signInWithCustomToken(auth, customToken).catch(refuse);
      return { isNewAccount };
    },

    async signInWithPassword(email, password) {
      const { user } = await signInWithEmailAndPassword(auth, email, password).catch(refuse);
      if (user.emailVerified) return;
      // Anyone can register any address straight with Firebase. That is no Ompad account.
      await signOut(auth);
      throw new Refusal("invalid", NO_MATCH);
    },

    async setPassword(password) {
      if (!auth.currentUser) throw new Refusal("signInNeeded", "Please sign in again.");
      await updatePassword(auth.currentUser, password).catch(refuse);
    },

    signOut: () => signOut(auth),
  };
}

function refuse(cause: unknown): never {
  switch (cause instanceof FirebaseError && cause.code) {
    case "auth/invalid-credential":
    case "auth/user-not-found":
    case "auth/wrong-password":
      throw new Refusal("invalid", NO_MATCH, { cause });
    case "auth/too-many-requests":
      throw new Refusal("limitReached", "Too many tries. Wait a while, or use a code.", { cause });
    case "auth/user-disabled":
      throw new Refusal("forbidden", "This account has been suspended.", { cause });
    case "auth/weak-password":
    case "auth/password-does-not-meet-requirements":
      throw new Refusal("invalid", "Choose a password that is harder to guess.", { cause });
    case "auth/requires-recent-login":
      throw new Refusal("signInNeeded", "That took too long. Start again in Settings.", { cause });
    default:
      throw toRefusal(cause);
  }
}
