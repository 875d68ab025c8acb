import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/providers/services";

type Farewell = () => Promise<unknown>;

const farewells = new Set<Farewell>();

/** While the caller is mounted, has signing out first undo something on the server as the user. */
export function useBeforeSignOut(farewell: Farewell): void {
  useEffect(() => {
    farewells.add(farewell);
    return () => void farewells.delete(farewell);
  }, [farewell]);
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
      if (tellsServer) await Promise.all([...farewells].map((farewell) => farewell()));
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
