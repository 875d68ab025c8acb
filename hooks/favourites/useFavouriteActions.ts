import { Keyboard } from "react-native";
import {
  findFavourite,
  MAX_FAVOURITES,
  nextFavourite,
  withMoved,
  type Favourite,
} from "@/core/places/favourites";
import type { Place } from "@/core/places/types";
import { useServices } from "@/providers/services";
import { currentAccount } from "@/store/accountStore";
import { useConnectionStore } from "@/store/connectionStore";
import { currentFavourites, setFavourites } from "@/store/favouriteStore";
import { showError, showToast } from "@/store/toastStore";

/** None of these rejects: a failure is shown to the driver, and the list is put back. */
interface FavouriteActions {
  add(place: Place): Promise<void>;
  /** Resolves to whether it was saved. */
  rename(id: string, name: string): Promise<boolean>;
  move(id: string, index: number): Promise<void>;
  remove(favourite: Favourite): Promise<void>;
}

export function useFavouriteActions(): FavouriteActions {
  const service = useServices().favourites;
  const insert = (favourite: Favourite): Promise<boolean> =>
    save([...currentFavourites(), favourite], () => service.add(favourite));

  return {
    async add(place) {
      const { user } = currentAccount();
      const others = currentFavourites();
      if (!user || findFavourite(others, place)) return;
      if (others.length >= MAX_FAVOURITES) {
        return showToast(`You can keep ${MAX_FAVOURITES} favourites. Delete one to add another.`);
      }
      await insert({ ...nextFavourite(others, place), id: service.newId(), userId: user.id });
    },
    rename(id, name) {
      const renamed = currentFavourites().map((each) =>
        each.id === id ? { ...each, name } : each,
      );
      return save(renamed, () => service.rename(id, name));
    },
    async move(id, index) {
      const moved = withMoved(currentFavourites(), id, index);
      await save(moved, () => service.savePositions(moved));
    },
    async remove(favourite) {
      const others = currentFavourites().filter(({ id }) => id !== favourite.id);
      if (await save(others, () => service.remove(favourite.id))) {
        showToast(`Removed ${favourite.name}`, { label: "Undo", onPress: () => insert(favourite) });
      }
    },
  };
}

/** Shows the change at once, and takes it back if the server refuses it. */
async function save(changed: Favourite[], write: () => Promise<void>): Promise<boolean> {
  // It would hide the toast that reports a failure or offers Undo.
  Keyboard.dismiss();
  // Firestore would hold the write in memory, and lose it if the app were closed.
  if (!useConnectionStore.getState().isOnline) {
    showToast("You need a connection to change your favourites.");
    return false;
  }
  const before = currentFavourites();
  setFavourites(changed);
  const shown = currentFavourites();
  try {
    await write();
    return true;
  } catch (error) {
    if (currentFavourites() === shown) setFavourites(before);
    showError(error);
    return false;
  }
}
