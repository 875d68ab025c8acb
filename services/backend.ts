import { FirebaseError, initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { collection, getFirestore } from "firebase/firestore";
import type { CollectionReference, Firestore } from "firebase/firestore";
import { FunctionsError, getFunctions, httpsCallableFromURL } from "firebase/functions";
import type { Endpoint } from "@/core/api/endpoint";
import type { CollectionName } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { SECOND_MS } from "@/core/time";

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

export type Unsubscribe = () => void;

export interface BackendSettings {
  firebase: FirebaseOptions;
  /** A function's address is this, a slash and its name. */
  functionsUrl: string;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  collection(name: CollectionName): CollectionReference;
  urlOf(functionName: string): string;
  /** Fails with a `Refusal`. */
  call<Request, Reply>(endpoint: Endpoint<Request, Reply>, request: Request): Promise<Reply>;
}

export function connectBackend(settings: BackendSettings, persistence: Persistence): Backend {
  const app = initializeApp(settings.firebase);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const urlOf = (functionName: string): string => `${settings.functionsUrl}/${functionName}`;

  async function call<Request, Reply>(
    { name, timeoutMs: timeout = DEFAULT_TIMEOUT_MS }: Endpoint<Request, Reply>,
    request: Request,
  ): Promise<Reply> {
    const send = httpsCallableFromURL<Request, Reply>(getFunctions(app), urlOf(name), { timeout });
    // If renewing the token fails, the SDK calls as a guest, and a route would ignore the driver's zones.
    await auth.authStateReady();
    await auth.currentUser?.getIdToken().catch(refuse);
    // The SDK would send an undefined field as null; JSON leaves it out.
    return (await send(JSON.parse(JSON.stringify(request))).catch(refuse)).data;
  }

  return { auth, firestore, urlOf, call, collection: (name) => collection(firestore, name) };
}

export function refuse(cause: unknown): never {
  throw toRefusal(cause);
}

/** Words a failure of a function or of Firestore for the driver. */
export function toRefusal(cause: unknown): Refusal {
  if (cause instanceof FunctionsError && cause.details) {
    const { reason, message } = cause.details as Pick<Refusal, "reason" | "message">;
    return new Refusal(reason, message);
  }
  const code = cause instanceof FirebaseError ? cause.code.replace("functions/", "") : "";
  switch (code) {
    case "deadline-exceeded":
      return new Refusal("timedOut", "That took too long. Please try again.", { cause });
    case "unauthenticated":
      return new Refusal("signInNeeded", "Please sign in again.", { cause });
    case "permission-denied":
      return new Refusal("forbidden", "Your account isn't allowed to do that.", { cause });
    default:
      return new Refusal("unavailable", "Can't reach Ompad. Check your connection.", { cause });
  }
}
