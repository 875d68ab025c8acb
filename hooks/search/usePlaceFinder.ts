import { useMemo } from "react";
import { useServices } from "@/providers/services";
import { askServerOrPack } from "@/services/offline/takeover";
import type { PlaceService } from "@/services/places";

/** Searches on the server, or in the pack when the server is out of reach. */
export function usePlaceFinder(): PlaceService {
  const { places, files } = useServices();
  return useMemo(
    () => ({
      search: (query, near) =>
        askServerOrPack(files, {
          server: () => places.search(query, near),
          pack: async (pack) => (await pack.places()).search(query, near),
        }),
      nameOf: (at) =>
        askServerOrPack(files, {
          server: () => places.nameOf(at),
          pack: async (pack) => (await pack.places()).nameOf(at),
        }),
    }),
    [places, files],
  );
}
