import { tileName, type Scheme, type Tile } from "@/core/pack/tiles";
import { SHARE_FUNCTIONS, TOKEN_HEADER, TOKEN_LENGTH, type ShareView } from "@/core/sharing/view";
import { SECOND_MS } from "@/core/time";

const TIMEOUT_MS = 10 * SECOND_MS;

// A chat app may have taken the full stop after the link for a part of it.
const token = location.hash.slice(1, 1 + TOKEN_LENGTH);

export async function fetchView(): Promise<ShareView> {
  const reply = await fetch(SHARE_FUNCTIONS.view, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ data: { token } }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return (await reply.json()).result;
}

export async function fetchTile(scheme: Scheme, tile: Tile): Promise<Blob | null> {
  const url = `${SHARE_FUNCTIONS.tile}/${scheme}/${tileName(tile)}`;
  const reply = await fetch(url, { headers: { [TOKEN_HEADER]: token } });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return reply.status === 204 ? null : reply.blob();
}
