import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface Stored<State> {
  name: string;
  /** A user's stores are emptied when they sign out; the phone's are kept. */
  owner: "phone" | "user";
  version: number;
  initial: State;
}

const loads: Promise<void>[] = [];
const userStoreResets: (() => void)[] = [];

const keyPrefix = (owner: Stored<unknown>["owner"]): string => `ompad.${owner}.`;

export function createPersistedStore<State extends object>({
  name,
  owner,
  version,
  initial,
}: Stored<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: keyPrefix(owner) + name,
      version,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  loads.push(Promise.resolve(store.persist.rehydrate()));
  if (owner === "user") userStoreResets.push(() => store.setState(initial, true));
  return store;
}

export async function whenStoresLoaded(): Promise<void> {
  await Promise.all(loads);
}

export async function clearUserStores(): Promise<void> {
  userStoreResets.forEach((reset) => reset());
  // A store whose screen wasn't opened since the app started is only on disk.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix("user"))));
}
