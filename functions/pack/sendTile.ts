import type { Scheme } from "@/core/pack/tiles";
import { TOKEN_HEADER } from "@/core/sharing/view";
import { findLiveSession } from "../sharing/sessions";
import type { BuiltPack } from "./builtPack";
import type { HttpHandler } from "./sendPart";

const TILE_PATH = /^\/(light|dark)\/(\d+)\/(\d+)\/(\d+)$/;

/** The share viewer's map. It is no public tile server: only a live share's token opens it. */
export function tileSender(pack: BuiltPack): HttpHandler {
  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    const [, scheme, ...place] = request.path.match(TILE_PATH) ?? [];
    const session = scheme && (await findLiveSession(request.get(TOKEN_HEADER) ?? ""));
    if (!session) return void response.sendStatus(404);

    const [z, x, y] = place.map(Number);
    const png = pack.tile(scheme as Scheme, { z, x, y });
    if (png) response.type("png").send(Buffer.from(png));
    else response.sendStatus(204);
  };
}
