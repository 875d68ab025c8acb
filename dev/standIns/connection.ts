import { toRefusal, type Backend } from "@/services/backend";
import type { ConnectionService } from "@/services/connection";
import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import { create, type StoreApi, type UseBoundStore } from "zustand";

export interface SwitchableConnection extends ConnectionService {
  useStatus: UseBoundStore<StoreApi<{ isConnected: boolean; isCut: boolean }>>;
  setCut(isCut: boolean): Promise<void>;
  /** The backend, with its functions failing while the connection is cut. */
  guard(backend: Backend): Backend;
}

/** The real connection, with a switch that takes the app offline but leaves the bundler reachable. */
export function createSwitchableConnection(
  real: ConnectionService,
  firestore: Firestore,
): SwitchableConnection {
  const useStatus = create(() => ({ isConnected: true, isCut: false }));
  real.watch((isConnected) => useStatus.setState({ isConnected }));

  return {
    useStatus,
    watch(onChange) {
      const report = (): void => {
        const { isConnected, isCut } = useStatus.getState();
        onChange(isConnected && !isCut);
      };
      report();
      return useStatus.subscribe(report);
    },
    async setCut(isCut) {
      useStatus.setState({ isCut });
      await (isCut ? disableNetwork(firestore) : enableNetwork(firestore));
    },
    guard: (backend) => ({
      ...backend,
      async call(endpoint, request) {
        if (useStatus.getState().isCut) throw toRefusal(new Error("The connection is cut."));
        return backend.call(endpoint, request);
      },
    }),
  };
}
