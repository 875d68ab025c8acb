import { createHash } from "node:crypto";
import { zipSync } from "fflate";
import { PACK_FORMAT } from "@/core/pack/manifest";

const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

export const DARK_HEAD = [9, 9];

/** A pack of three parts, whose files are filled with `mark`. */
export function smallPack(version = "v1", mark = 1) {
  const file = Uint8Array.of(mark, mark, mark);
  const zips = ["roads/0", "places/0", "tiles/light/8/141/153"].map((path) =>
    zipSync({ [path]: file }),
  );
  const manifest = {
    format: PACK_FORMAT,
    region: "cape-town",
    version,
    parts: zips.map((zip) => ({ sha256: sha256(zip), bytes: 4_000_000, storedBytes: 10_000_000 })),
    dataBytes: { roads: file.length, places: file.length },
    darkTileHead: DARK_HEAD,
  };
  return { manifest, zips };
}

/** A phone's files in memory, and a server that offers `server.offered`. */
export function packServices(offered = smallPack()) {
  const disk = new Map();
  const server = { offered };
  const pathsIn = (folder) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));
  const serve = async ({ url }) => {
    const bytes = server.offered.zips.find((zip) => sha256(zip) === url);
    return { status: 200, bytes, sha256: url };
  };
  const files = {
    uriOf: (path) => `file:///documents/${path}`,
    freeBytes: async () => 1e9,
    download: jest.fn(serve),
    write: async (written) => written.forEach((bytes, path) => disk.set(path, bytes)),
    read: async (path) => disk.get(path),
    list: async (folder) => [...new Set(pathsIn(folder).map((path) => path.split("/")[1]))],
    removeFolder: async (folder) => pathsIn(folder).forEach((path) => disk.delete(path)),
  };
  const pack = {
    describe: async () => server.offered?.manifest ?? null,
    addressOf: async (part) => ({ url: part.sha256, headers: {} }),
  };
  /** Lets the next part through, and has the one after it go as `download` says. */
  const onSecondPart = (download) =>
    files.download.mockImplementationOnce(serve).mockImplementationOnce(download);
  return { pack, files, disk, server, onSecondPart };
}

export const cutOff = () => Promise.reject(new Error("The network went away."));

export const untilCancelled = ({ signal }) =>
  new Promise((_, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Cancelled."))),
  );
