import { GridLayer, type Coords, type DoneCallback } from "leaflet";
import { STREET_ZOOM, TILE_PIXELS, tilePath, type Tile } from "@/core/pack/tiles";
import { fetchTile } from "./server";
import { tilePicture } from "./tilePicture";

const prefersDark = matchMedia("(prefers-color-scheme: dark)");

/** The offline pack's tiles. The browser may store none, so the page keeps those that it has seen. */
export class StreetLayer extends GridLayer {
  private readonly fetched = new Map<string, Promise<Blob | null>>();
  private hasGaps = false;

  constructor() {
    super({ maxNativeZoom: STREET_ZOOM });
    prefersDark.addEventListener("change", () => this.redraw());
  }

  /** Asks again for tiles that failed to load. */
  fillGaps(): void {
    if (this.hasGaps) this.redraw();
    this.hasGaps = false;
  }

  protected override createTile(place: Coords, done: DoneCallback): HTMLElement {
    const canvas = Object.assign(document.createElement("canvas"), {
      width: TILE_PIXELS,
      height: TILE_PIXELS,
    });
    tilePicture(place, (tile) => this.read(tile)).then(
      (picture) => {
        if (picture) canvas.getContext("2d")?.drawImage(picture, 0, 0, TILE_PIXELS, TILE_PIXELS);
        done(undefined, canvas);
      },
      (error) => done(error, canvas),
    );
    return canvas;
  }

  private async read(tile: Tile): Promise<Blob | null> {
    const scheme = prefersDark.matches ? "dark" : "light";
    const key = tilePath(scheme, tile);
    const fetching = this.fetched.get(key) ?? fetchTile(scheme, tile);
    this.fetched.set(key, fetching);
    try {
      return await fetching;
    } catch (error) {
      this.fetched.delete(key);
      this.hasGaps = true;
      throw error;
    }
  }
}
