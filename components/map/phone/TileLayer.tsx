import type { ReactElement } from "react";
import { UrlTile } from "react-native-maps";
import { TILE_PIXELS } from "@/core/pack/tiles";
import type { OfflineTiles } from "@/providers/map";

/** In offline mode the map reads only its cache folder, and enlarges a wider tile for a missing one. */
export function TileLayer({ folder, maxZoom }: OfflineTiles): ReactElement {
  return (
    <UrlTile
      // Never fetched, but iOS makes no layer without it.
      urlTemplate={`${folder}/{z}/{x}/{y}`}
      tileCachePath={folder}
      // Both platforms cut an enlarged tile out by this, so it has to be the size in pixels.
      tileSize={TILE_PIXELS}
      maximumNativeZ={maxZoom}
      offlineMode
      shouldReplaceMapContent
      // Android ignores a polygon's zIndex, and leaves it at 0.
      zIndex={-1}
    />
  );
}
