import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { timeOut } from "@/core/refusal";
import { SECOND_MS } from "@/core/time";
import { withinTime } from "@/lib/withinTime";
import { useServices } from "@/providers/services";

const PATIENCE_MS = 10 * SECOND_MS;

type Farewell = () => Promise<unknown>;

const farewells = new Set<Farewell>();

/** While the caller is mounted, has signing out first undo something on the server as the user. */
export function useBeforeSignOut(farewell: Farewell): void {
  useEffect(() => {
    farewells.add(farewell);
    return () => void farewells.delete(farewell);
  }, [farewell]);
}

function sayFarewells(): Promise<unknown> {
  const saying = Promise.all([...farewells].map((farewell) => farewell()));
  // On a dead connection, a Firestore write waits for ever.
  return withinTime(saying, PATIENCE_MS, timeOut);
}

interface SignOut {
  signOut: () => void;
  isBusy: boolean;
  /** The server couldn't be told. Signing out again goes ahead without it. */
  hasFailed: boolean;
}

export function useSignOut(onSignedOut: () => void): SignOut {
  const { auth } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async ({ tellsServer }: { tellsServer: boolean }) => {
      if (tellsServer) await sayFarewells();
      await auth.signOut();
    },
    onSuccess: onSignedOut,
  });
  return {
    signOut: () => mutate({ tellsServer: !isError }),
    isBusy: isPending,
    hasFailed: isError,
  };
}
