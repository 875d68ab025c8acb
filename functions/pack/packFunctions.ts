import { onRequest, type HttpsOptions } from "firebase-functions/https";
import { describePack, PACK_PART_FUNCTION } from "@/core/api/pack";
import { SHARE_FUNCTIONS } from "@/core/sharing/view";
import { callable, type FunctionSet } from "../platform/callable";
import { premiumDrivers } from "../platform/callers";
import { DEFAULT_OPTIONS } from "../platform/options";
import { openBuiltPack } from "./builtPack";
import { partSender } from "./sendPart";
import { tileSender } from "./sendTile";

const HTTP_OPTIONS: HttpsOptions = { ...DEFAULT_OPTIONS, invoker: "public" };
// Enough for a part over a weak mobile signal.
const PART_TIMEOUT_S = 600;

export function packFunctions(folder: string): FunctionSet {
  const pack = openBuiltPack(folder);
  return {
    ...callable(describePack, { allow: premiumDrivers, handle: pack.manifest }),
    [PACK_PART_FUNCTION]: onRequest(
      { ...HTTP_OPTIONS, cors: true, timeoutSeconds: PART_TIMEOUT_S },
      partSender(pack),
    ),
    // It keeps every tile in memory.
    [SHARE_FUNCTIONS.tile]: onRequest({ ...HTTP_OPTIONS, memory: "512MiB" }, tileSender(pack)),
  };
}
