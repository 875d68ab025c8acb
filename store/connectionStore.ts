import { create } from "zustand";

export const useConnectionStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
}
