import { doc, onSnapshot, updateDoc } from "firebase/firestore";
import type { Account, Profile, Role, Settings } from "@/core/account/account";
import type { Entitlement } from "@/core/account/entitlement";
import { deleteAccount } from "@/core/api/account";
import { submitReceipt, type ReceiptRequest } from "@/core/api/billing";
import { fromDocument, type CollectionName } from "@/core/documents";
import type { Refusal } from "@/core/refusal";
import { stopAll } from "@/lib/stopAll";
import { refuse, toRefusal, type Backend, type Unsubscribe } from "./backend";

interface AccountListener {
  onAccount(account: Account): void;
  onDeleted(): void;
  onError(refusal: Refusal): void;
}

export interface AccountService {
  /** Reports only what the server has confirmed, and so nothing while offline. */
  watch(userId: string, listener: AccountListener): Unsubscribe;
  /** Offline, this waits for the connection. */
  saveSettings(userId: string, changes: Partial<Settings>): Promise<void>;
  submitReceipt(request: ReceiptRequest): Promise<Entitlement>;
  delete(confirmation: string): Promise<void>;
}

export function createAccountService(backend: Backend): AccountService {
  return {
    watch: (userId, listener) => watchAccount(backend, userId, listener),
    saveSettings: (userId, changes) =>
      updateDoc(doc(backend.collection("users"), userId), changes).catch(refuse),
    submitReceipt: (request) => backend.call(submitReceipt, request),
    delete: (confirmation) => backend.call(deleteAccount, { confirmation }),
  };
}

function watchAccount(backend: Backend, userId: string, listener: AccountListener): Unsubscribe {
  const fail = (error: unknown): void => listener.onError(toRefusal(error));
  // Each is undefined until the server has answered, and null if there is no such document.
  let profile: Profile | null | undefined;
  let entitlement: Entitlement | null | undefined;

  async function report(): Promise<void> {
    const token = await backend.auth.currentUser?.getIdTokenResult();
    if (backend.auth.currentUser?.uid !== userId) return;
    if (!profile || entitlement === undefined) return;
    const role = token?.claims.role === "moderator" ? "moderator" : "driver";
    listener.onAccount(toAccount(profile, role, entitlement));
  }

  function follow<Value>(name: CollectionName, keep: (value: Value | null) => void): Unsubscribe {
    const ref = doc(backend.collection(name), userId);
    return onSnapshot(
      ref,
      { includeMetadataChanges: true },
      {
        error: fail,
        next(snapshot) {
          // Offline, Firestore's empty cache would say that the document doesn't exist.
          if (snapshot.metadata.fromCache) return;
          keep(snapshot.exists() ? fromDocument<Value>(snapshot) : null);
          if (profile === null) listener.onDeleted();
          else report().catch(fail);
        },
      },
    );
  }

  const stops = [
    follow<Profile>("users", (value) => (profile = value)),
    follow<Entitlement>("entitlements", (value) => (entitlement = value)),
  ];
  return () => stopAll(stops);
}

function toAccount(profile: Profile, role: Role, entitlement: Entitlement | null): Account {
  const { id, email, alertRadiusKm, voiceOn, units, shareSpeeds } = profile;
  const settings = { alertRadiusKm, voiceOn, units, shareSpeeds };
  return { user: { id, email, role }, settings, entitlement };
}
