import { alertSchema, type Alert } from "@/core/alerts/alert";
import type { Device } from "@/core/api/alerts";
import { once } from "@/core/once";
import type { Push } from "@/services/push";
import { randomUUID } from "expo-crypto";
import { initializeApp } from "firebase/app";
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot } from "firebase/firestore";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { PORTS, PROJECT_ID } from "../addresses";

export interface FakePush extends Push {
  usePermission: UseBoundStore<StoreApi<{ isRefused: boolean }>>;
  setRefused(isRefused: boolean): void;
  /** As if the alert had arrived while the app was open. */
  emit(alert: Alert): void;
  /** As if the driver had tapped the alert on the lock screen. */
  tap(alert: Alert): void;
}

/** Receives what the alert function sends in the emulator, and test alerts from the dev controls. */
export function createFakePush(address: string): FakePush {
  const usePermission = create(() => ({ isRefused: false }));
  const arrivals = createChannel();
  const taps = createChannel();
  const device = once(() => openEndpoint(address, arrivals.send));
  return {
    usePermission,
    setRefused: (isRefused) => usePermission.setState({ isRefused }),
    register: async () => (usePermission.getState().isRefused ? null : device()),
    onMessage: arrivals.listen,
    onTap: taps.listen,
    emit: arrivals.send,
    tap: taps.send,
  };
}

function createChannel(): { send: (alert: Alert) => void; listen: Push["onMessage"] } {
  const handlers = new Set<(alert: Alert) => void>();
  return {
    send: (alert) => handlers.forEach((handler) => handler(alert)),
    listen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

function openEndpoint(address: string, onAlert: (alert: Alert) => void): Device {
  const endpoint = randomUUID();
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, endpoint));
  // The app's rules know nothing of this collection, so it is read as the emulator's owner.
  connectFirestoreEmulator(firestore, address, PORTS.firestore, { mockUserToken: "owner" });
  onSnapshot(collection(firestore, `fakePushes/${endpoint}/alerts`), (snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === "added") onAlert(alertSchema.parse(doc.data()));
    }
  });
  return { platform: "android", endpoint };
}
