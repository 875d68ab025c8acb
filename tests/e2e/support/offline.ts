import { whenPackIsBuilt } from "@/dev/builtPack";
import { button, expect, openTab } from "./app";

export async function openOfflineMaps(page) {
  await whenPackIsBuilt();
  await openTab(page, "Account");
  await page.getByRole("button", { name: "Offline maps" }).tap();
}

export function startDownload(page) {
  return page.getByRole("button", { name: /^Download \(\d+ MB\)/ }).tap();
}

export function whenDownloaded(page) {
  return expect(page.getByText("Ready to use offline")).toBeVisible({ timeout: 100_000 });
}

export async function backToMap(page) {
  await button(page, "Back").tap();
  await openTab(page, "Map");
}
