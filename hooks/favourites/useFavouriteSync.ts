import { useEffect } from "react";
import { useAccount } from "@/hooks/account/useAccount";
import { useServices } from "@/providers/services";
import {
  failFavouriteSync,
  retryFavouriteSync,
  setFavourites,
  useFavouriteSyncStore,
} from "@/store/favouriteStore";

/** Keeps the phone's copy of the driver's favourites in step with the server. */
export function useFavouriteSync(): void {
  const { favourites } = useServices();
  const userId = useAccount().user?.id;
  const hasFailed = useFavouriteSyncStore(({ error }) => error !== null);

  useEffect(() => retryFavouriteSync(), [userId]);
  useEffect(() => {
    if (userId && !hasFailed) return favourites.watch(userId, setFavourites, failFavouriteSync);
  }, [favourites, userId, hasFailed]);
}
