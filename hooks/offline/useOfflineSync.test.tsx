import { act } from "@testing-library/react-native";
import { usePackStore } from "@/store/packStore";
import { clearUserStores } from "@/store/persisted";
import { signInAs } from "@/tests/support/accounts";
import { smallPack } from "@/tests/support/pack";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { useOfflineSync } from "./useOfflineSync";

function Sync() {
  useOfflineSync();
  return null;
}

async function phoneWithPack() {
  const { manifest } = smallPack();
  const files = { list: async () => [manifest.version], removeFolder: jest.fn() };
  await signInAs("premium");
  usePackStore.setState({ installed: { manifest, downloadedAt: 0 } });
  await renderScreen(Sync, { services: { files } });
  return files;
}

test("the pack stays after a lapse", async () => {
  const files = await phoneWithPack();
  await act(() => signInAs("lapsed"));
  await settle();
  expect(files.removeFolder).not.toHaveBeenCalled();
});

test("the pack leaves the phone with its account", async () => {
  const files = await phoneWithPack();
  await act(clearUserStores);
  await settle();
  expect(files.removeFolder).toHaveBeenCalled();
});
