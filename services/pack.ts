import { describePack, PACK_PART_FUNCTION } from "@/core/api/pack";
import type { PackManifest, PackPart } from "@/core/pack/manifest";
import type { Backend } from "./backend";
import type { Download } from "./files";

export interface PackService {
  /** Null while the server has no pack. */
  describe(): Promise<PackManifest | null>;
  addressOf(part: PackPart): Promise<Pick<Download, "url" | "headers">>;
}

export function createPackService(backend: Backend): PackService {
  return {
    describe: () => backend.call(describePack, {}),
    addressOf: async ({ sha256 }) => ({
      url: `${backend.urlOf(PACK_PART_FUNCTION)}/${sha256}`,
      headers: { Authorization: `Bearer ${await backend.auth.currentUser?.getIdToken()}` },
    }),
  };
}
