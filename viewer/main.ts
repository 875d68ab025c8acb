import type { LiveView } from "@/core/sharing/view";
import { SECOND_MS } from "@/core/time";
import { openDriveMap, type DriveMap } from "./driveMap";
import { element } from "./element";
import { fetchView } from "./server";
import { describeView } from "./wording";

// The driver sends every 10 s, so the page is never 15 s behind.
const POLL_EVERY_MS = 2 * SECOND_MS;

let latest: { view: LiveView; receivedAt: number; map: DriveMap } | undefined;

async function poll(): Promise<void> {
  const [reply] = await Promise.allSettled([fetchView()]);
  element("trouble").hidden = reply.status === "fulfilled";
  if (reply.status === "fulfilled") {
    if (reply.value.status === "ended") return showEnded();
    showLive(reply.value);
  }
  setTimeout(poll, POLL_EVERY_MS);
}

function showLive(view: LiveView): void {
  element("loading").hidden = true;
  element("live").hidden = false;
  latest = { view, receivedAt: Date.now(), map: latest?.map ?? openDriveMap(view.position.at) };
  writeCard();
  latest.map.show(view);
}

function writeCard(): void {
  if (!latest) return;
  const { isStale, ...lines } = describeView(latest.view, latest.receivedAt, Date.now());
  element("live").classList.toggle("is-stale", isStale);
  for (const [id, text] of Object.entries(lines)) element(id).textContent = text;
}

/** Nothing of the drive stays on the page. */
function showEnded(): void {
  latest?.map.remove();
  latest = undefined;
  element("live").remove();
  element("loading").hidden = true;
  element("ended").hidden = false;
}

// A browser opens a second link in the same tab without loading the page again.
addEventListener("hashchange", () => location.reload());
setInterval(writeCard, SECOND_MS);
void poll();
