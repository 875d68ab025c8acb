import { setPackDownload, usePackDownloadStore, usePackStore } from "@/store/packStore";
import { whenStoresLoaded } from "@/store/persisted";
import { cutOff, DARK_HEAD, packServices, smallPack, untilCancelled } from "@/tests/support/pack";
import { downloadPack } from "./downloadPack";
import { openPack } from "./openPack";
import { deletePack, tidyPacks } from "./packFolders";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const installedVersion = () => usePackStore.getState().installed?.manifest.version;
const failure = () => usePackDownloadStore.getState().error?.message;

async function phoneWithPack() {
  const phone = packServices();
  await downloadPack(phone);
  return phone;
}

beforeEach(async () => {
  await whenStoresLoaded();
  usePackStore.setState({ installed: null, unfinished: null });
  setPackDownload({ state: "idle" });
});

test("a downloaded tile is stored in both light and dark", async () => {
  const { disk } = await phoneWithPack();
  expect([...disk.get("packs/v1/tiles/light/8/141/153")]).toEqual([1, 1, 1]);
  expect([...disk.get("packs/v1/tiles/dark/8/141/153")]).toEqual([...DARK_HEAD, 1]);
});

test("a full phone is told how much to free before anything is fetched", async () => {
  const phone = packServices();
  phone.files.freeBytes = async () => 60_000_000;
  await downloadPack(phone);
  expect(failure()).toMatch("Free up 20 MB");
  expect(phone.files.download).not.toHaveBeenCalled();
});

test("a part that arrives damaged is not unpacked", async () => {
  const phone = packServices();
  phone.onSecondPart(async () => ({ status: 200, bytes: smallPack().zips[1], sha256: "other" }));
  await downloadPack(phone);
  expect(failure()).toMatch("didn't arrive intact");
  expect([...phone.disk.keys()]).toEqual(["packs/v1/roads/0"]);
});

test("a resumed download fetches only the parts that it lacks", async () => {
  const phone = packServices();
  phone.onSecondPart(cutOff);
  await downloadPack(phone);
  phone.files.download.mockClear();

  await downloadPack(phone);
  expect(phone.files.download).toHaveBeenCalledTimes(2);
  expect(installedVersion()).toBe("v1");
});

test("cancelling keeps the finished parts and is no failure", async () => {
  const phone = packServices();
  phone.onSecondPart((download) => {
    setTimeout(usePackDownloadStore.getState().cancel);
    return untilCancelled(download);
  });
  await downloadPack(phone);
  expect(usePackDownloadStore.getState()).toEqual({ state: "idle" });
  expect(usePackStore.getState().unfinished.partsDone).toBe(1);
});

test("a half-downloaded pack is dropped when a newer one comes out", async () => {
  const phone = packServices();
  phone.onSecondPart(cutOff);
  await downloadPack(phone);
  phone.server.offered = smallPack("v2", 2);

  await downloadPack(phone);
  expect(await phone.files.list("packs")).toEqual(["v2"]);
  expect(phone.disk.has("packs/v2/roads/0")).toBe(true);
});

test("a failed update leaves the pack in use as it was", async () => {
  const phone = await phoneWithPack();
  const before = [...phone.disk];
  phone.server.offered = smallPack("v2", 2);
  phone.onSecondPart(cutOff);

  await downloadPack(phone);
  await tidyPacks(phone.files);
  expect(installedVersion()).toBe("v1");
  expect([...phone.disk]).toEqual(expect.arrayContaining(before));
});

test("a finished update removes the old pack", async () => {
  const phone = await phoneWithPack();
  phone.server.offered = smallPack("v2", 2);
  await downloadPack(phone);
  expect(installedVersion()).toBe("v2");
  expect(await phone.files.list("packs")).toEqual(["v2"]);
});

test("a second tap starts no second download", async () => {
  const phone = packServices();
  await Promise.all([downloadPack(phone), downloadPack(phone)]);
  expect(phone.files.download).toHaveBeenCalledTimes(3);
});

test("a pack of another format asks for an update of the app", async () => {
  const phone = packServices();
  phone.server.offered.manifest.format = "99";
  await downloadPack(phone);
  expect(failure()).toMatch("Update Ompad");
});

test("deleting the pack leaves no file", async () => {
  const phone = await phoneWithPack();
  await deletePack(phone.files);
  expect(phone.disk.size).toBe(0);
});

test("a record that was restored without its files is forgotten", async () => {
  const phone = await phoneWithPack();
  phone.disk.clear();
  await tidyPacks(phone.files);
  expect(installedVersion()).toBeUndefined();
});

test("a pack with a file cut short says to download it again", async () => {
  const phone = await phoneWithPack();
  phone.disk.set("packs/v1/places/0", Uint8Array.of(1));
  const pack = openPack(phone.server.offered.manifest, phone.files);
  await expect(pack.places()).rejects.toThrow("download it again");
});
