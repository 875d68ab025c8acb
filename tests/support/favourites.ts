import { setFavourites } from "@/store/favouriteStore";

/** Puts favourites of those names on the phone, in that order. */
export function haveFavourites(...names) {
  const favourites = names.map((name, position) => ({
    id: name.toLowerCase(),
    userId: "driver-1",
    name,
    address: "Claremont",
    lng: 18.46 + position / 100,
    lat: -33.98,
    position,
  }));
  setFavourites(favourites);
  return favourites;
}

export function favouriteService(overrides = {}) {
  const accepting = () => jest.fn(async () => {});
  return {
    newId: () => "new",
    add: accepting(),
    rename: accepting(),
    savePositions: accepting(),
    remove: accepting(),
    ...overrides,
  };
}
