import { startShare, stopShare } from "@/core/api/sharing";
import { METRO } from "@/core/metro/metro";
import { TOKEN_HEADER } from "@/core/sharing/view";
import { functionsUrl } from "@/dev/addresses";
import { whenPackIsBuilt } from "@/dev/builtPack";
import { callOverHttp, idTokenOf } from "@/dev/callOverHttp";
import { createLogin } from "@/dev/seed/drivers";
import { signOut } from "./support/account";
import { button, expect, test } from "./support/app";
import { car } from "./support/drive";
import { capture } from "./support/screenshots";
import { openShareSheet, startSharing } from "./support/sharing";

const ended = (viewer) => viewer.getByRole("heading", { name: "Sharing ended" });

async function shareWithoutApp(name = "Home") {
  const idToken = await idTokenOf(await createLogin("premium"));
  const trip = {
    destination: { name, at: [18.5, -33.9] },
    arrivalInMs: 600_000,
    hasArrived: false,
  };
  const request = { duration: "1h", at: METRO.centre, headingDeg: 0, trip };
  const { id, token } = await callOverHttp(startShare, request, idToken);
  return {
    token,
    link: `${functionsUrl()}/share#${token}`,
    stop: () => callOverHttp(stopShare, { id }, idToken),
  };
}

test("Acceptance check 7: sharing", async ({ openApp }) => {
  const { page } = await openApp({ as: "premium" });
  await openShareSheet(page, "Canal Walk");
  await capture(page, "share-setup");
  const { page: viewer } = await openApp({ path: await startSharing(page, "30 minutes") });
  await expect(viewer.getByText(/min to Canal Walk/)).toBeVisible();

  const marker = viewer.getByRole("img", { name: "Driver" }).locator("..");
  const whereItStood = await marker.getAttribute("style");
  await car(page, "skip", 10);
  await expect(marker).not.toHaveAttribute("style", whereItStood, { timeout: 15_000 });
  await capture(viewer, "viewer-live");
  await capture(page, "share-active");

  await button(page, "Stop sharing").tap();
  await expect(ended(viewer)).toBeVisible();
  await capture(viewer, "viewer-ended");
});

test("a share shows the arrival, outlasts a restart and ends with signing out", async ({
  openApp,
}) => {
  const { page } = await openApp({ as: "premium" });
  await openShareSheet(page, "Newlands Cricket Ground");
  const { page: viewer } = await openApp({ path: await startSharing(page, "Until I arrive") });

  await car(page, "skip", 300);
  await expect(viewer.getByText(/^Arrived at/)).toBeVisible();
  await capture(viewer, "viewer-arrived");

  await page.goto("/");
  await expect(page.getByText(/^Sharing location until \d\d:\d\d/)).toBeVisible();
  await capture(page, "share-bar-map");

  await signOut(page);
  await expect(ended(viewer)).toBeVisible();
});

test("the viewer page is not cached or indexed, sends no referrer and may reach no other host", async () => {
  const { headers } = await fetch(`${functionsUrl()}/share`);
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "x-robots-tag": "noindex, nofollow",
    "referrer-policy": "no-referrer",
    "content-security-policy": expect.stringMatching(/^default-src 'none';.* connect-src 'self';/),
  });
});

test("a destination's name stays text on the viewer page", async ({ openApp }) => {
  const { link } = await shareWithoutApp("<b>Gran's</b>");
  const { page } = await openApp({ path: link });
  await expect(page.getByText("<b>Gran's</b>")).toBeVisible();
});

test("a token opens the viewer's map only while its share lasts", async () => {
  await whenPackIsBuilt();
  const { token, stop } = await shareWithoutApp();
  const fetchTile = () =>
    fetch(`${functionsUrl()}/shareTile/dark/8/141/153`, { headers: { [TOKEN_HEADER]: token } });
  expect((await fetchTile()).headers.get("Content-Type")).toBe("image/png");
  await stop();
  expect((await fetchTile()).status).toBe(404);
});
