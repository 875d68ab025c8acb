import { create } from "zustand";

/** Whether the server has stopped answering a phone that has a pack and seems to be online. */
export const useReachStore = create(() => ({ isOutOfReach: false }));

export function setOutOfReach(isOutOfReach: boolean): void {
  useReachStore.setState({ isOutOfReach });
}
