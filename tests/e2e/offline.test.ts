import sharp from "sharp";
import { distanceToLineM } from "@/core/geo/measure";
import { METRO } from "@/core/metro/metro";
import { functionsUrl } from "@/dev/addresses";
import { whenPackIsBuilt } from "@/dev/builtPack";
import { idTokenOf } from "@/dev/callOverHttp";
import { createLogin } from "@/dev/seed/drivers";
import { FLAVORS } from "@/scripts/pack/flavors";
import { button, expect, test } from "./support/app";
import { car, startDrive } from "./support/drive";
import { drawn } from "./support/map";
import { backToMap, openOfflineMaps, startDownload, whenDownloaded } from "./support/offline";
import { capture } from "./support/screenshots";
import { planTrip } from "./support/trip";

/** Tests have no base map, so land on screen can only have come from the pack's tiles. */
async function shareOfScreenThatIsLand(page) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const colours = pixels.toString("hex").toUpperCase().match(/.{6}/g);
  return colours.filter((hex) => `#${hex}` === FLAVORS.light.earth).length / colours.length;
}

test("Acceptance check 9: offline with pack", async ({ openApp }) => {
  test.slow();
  const { page } = await openApp({ as: "premium" });
  await openOfflineMaps(page);
  await startDownload(page);
  await whenDownloaded(page);
  await backToMap(page);
  await page.reload();
  await expect(button(page, "Where to?")).toBeVisible();
  await page.context().setOffline(true);

  await test.step("after a restart the map is drawn from the pack", async () => {
    await expect(page.getByText("Using your offline map")).toBeVisible();
    await expect.poll(() => shareOfScreenThatIsLand(page)).toBeGreaterThan(0.05);
    await capture(page, "offline-map");
  });

  const line = await test.step("a place is found and a route is planned", () =>
    planTrip(page, { from: METRO.centre, to: "Canal Walk" }));
  await capture(page, "offline-route");

  await test.step("a missed turn gets a new route", async () => {
    await car(page, "moveTo", line[0]);
    await startDrive(page);
    await capture(page, "offline-drive");
    const driveOnAndMeasureDetourM = async () => {
      await car(page, "skip", 10);
      const points = (await drawn(page)).lines.flatMap((each) => each.points);
      return Math.max(...points.map((at) => distanceToLineM(at, line)));
    };
    expect(await driveOnAndMeasureDetourM()).toBeLessThan(1);
    await car(page, "missTurn");
    await expect.poll(driveOnAndMeasureDetourM, { intervals: [250] }).toBeGreaterThan(30);
  });
});

test("a part of the pack goes only to a premium driver", async () => {
  const { parts } = await whenPackIsBuilt();
  const statusFor = async (kind) => {
    const headers =
      kind === "guest"
        ? {}
        : { Authorization: `Bearer ${await idTokenOf(await createLogin(kind))}` };
    const reply = await fetch(`${functionsUrl()}/packPart/${parts.at(-1).sha256}`, { headers });
    await reply.arrayBuffer();
    return reply.status;
  };
  expect([await statusFor("guest"), await statusFor("lapsed"), await statusFor("premium")]).toEqual(
    [401, 403, 200],
  );
});
