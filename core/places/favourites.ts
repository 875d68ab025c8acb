import type { Place } from "./types";

export const MAX_FAVOURITES = 100;
export const MAX_FAVOURITE_NAME_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 200;

export interface Favourite {
  id: string;
  userId: string;
  name: string;
  lat: number;
  lng: number;
  address: string;
  position: number;
}

export function toPlace({ name, address, lng, lat }: Favourite): Place {
  return { name, address, at: [lng, lat] };
}

/** By position, since a favourite may have been renamed. */
export function findFavourite(favourites: Favourite[], { at }: Place): Favourite | undefined {
  return favourites.find(({ lng, lat }) => lng === at[0] && lat === at[1]);
}

/** The place as a favourite that follows the others. */
export function nextFavourite(others: Favourite[], place: Place): Omit<Favourite, "id" | "userId"> {
  return {
    name: shortened(place.name, MAX_FAVOURITE_NAME_LENGTH),
    address: shortened(place.address, MAX_ADDRESS_LENGTH),
    lng: place.at[0],
    lat: place.at[1],
    position: Math.max(-1, ...others.map(({ position }) => position)) + 1,
  };
}

export function inOrder(favourites: Favourite[]): Favourite[] {
  return [...favourites].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
}

/** The list with one favourite moved to the given index, and every position numbered afresh. */
export function withMoved(favourites: Favourite[], id: string, index: number): Favourite[] {
  const moved = favourites.filter((favourite) => favourite.id !== id);
  moved.splice(index, 0, ...favourites.filter((favourite) => favourite.id === id));
  return moved.map((favourite, position) => ({ ...favourite, position }));
}

/** Cut at the end of a word. */
function shortened(text: string, longest: number): string {
  return text.length <= longest ? text : `${text.slice(0, longest - 1).replace(/ \S*$/, "")}…`;
}
