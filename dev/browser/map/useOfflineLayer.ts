import { TILE_POINTS, tileName } from "@/core/pack/tiles";
import type { OfflineTiles } from "@/providers/map";
import { tilePicture } from "@/viewer/tilePicture";
import { addProtocol, type Map as LibreMap } from "maplibre-gl";
import { useEffect } from "react";
import { findFile } from "../files";
import { LOWEST_OVERLAY } from "./overlays";

const PACK = "pack";

addProtocol(PACK, async ({ url }) => {
  const [folder, place] = url.replace(`${PACK}://`, "").split("?");
  const [z, x, y] = place.split("/").map(Number);
  const picture = await tilePicture({ z, x, y }, async (tile) => {
    const bytes = await findFile(`${folder}/${tileName(tile)}`);
    return bytes ? new Blob([bytes]) : null;
  });
  return { data: picture ?? (await createImageBitmap(new ImageData(1, 1))) };
});

/** Draws the downloaded tiles over the preview's base map. */
export function useOfflineLayer(map: LibreMap | null, tiles?: OfflineTiles | null): void {
  useEffect(() => {
    // A change of colour scheme brings new tiles just as the old map is taken down.
    if (!map?.getCanvas().isConnected) return;
    if (map.getLayer(PACK)) map.removeLayer(PACK).removeSource(PACK);
    if (!tiles) return;
    map.addSource(PACK, {
      type: "raster",
      tiles: [`${PACK}://${tiles.folder}?{z}/{x}/{y}`],
      tileSize: TILE_POINTS,
      maxzoom: tiles.maxZoom,
    });
    map.addLayer(
      { id: PACK, type: "raster", source: PACK, paint: { "raster-fade-duration": 0 } },
      LOWEST_OVERLAY,
    );
  }, [map, tiles]);
}
