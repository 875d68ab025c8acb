import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SECOND_MS } from "@/core/time";
import { changeSettings, currentAccount, setEntitlement } from "@/store/accountStore";
import { createPersistedStore } from "@/store/persisted";
import { accountOf, entitlementUntil, signInAs } from "@/tests/support/accounts";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { useAccount } from "./useAccount";
import { useAccountSync } from "./useAccountSync";

const RECEIPT = { store: "google", proof: "token" };
const useSearches = createPersistedStore({
  name: "test",
  owner: "user",
  version: 1,
  initial: { latest: null },
});

function Membership() {
  useAccountSync();
  return <Text>{useAccount().membership}</Text>;
}

/** Starts the app on a phone that last knew that kind of driver. The server hasn't answered yet. */
async function startAs(kind) {
  const auth = { watch: jest.fn(() => () => {}) };
  const account = {
    watch: jest.fn(() => () => {}),
    saveSettings: () => new Promise(() => {}),
    submitReceipt: jest.fn(async () => null),
  };
  const billing = { currentEntitlement: async () => RECEIPT };
  await signInAs(kind);
  useSearches.setState({ latest: "Claremont" });
  await renderScreen(Membership, { services: { auth, account, billing } });
  return {
    account,
    sessionBecomes: (userId) => act(async () => auth.watch.mock.lastCall[0](userId)),
    serverSends: (fresh) => act(async () => account.watch.mock.lastCall[1].onAccount(fresh)),
  };
}

async function lapseIn(ms) {
  act(() => setEntitlement(entitlementUntil(Date.now() + ms)));
  await settle(ms);
  await settle();
}

test("a premium driver stays premium while the server can't be reached", async () => {
  const { sessionBecomes } = await startAs("premium");
  await sessionBecomes("driver-1");
  expect(screen.getByText("premium")).toBeOnTheScreen();
});

test("premium lapses at its expiry with no word from the server", async () => {
  await startAs("premium");
  await lapseIn(5 * SECOND_MS);
  expect(screen.getByText("lapsed")).toBeOnTheScreen();
});

test("the store's receipt is sent on start", async () => {
  const { account } = await startAs("free");
  expect(account.submitReceipt).toHaveBeenCalledWith({ receipt: RECEIPT, isRestore: false });
});

test("the store's receipt is sent again at a lapse, in case it has renewed", async () => {
  const { account } = await startAs("premium");
  await lapseIn(5 * SECOND_MS);
  expect(account.submitReceipt).toHaveBeenCalledTimes(2);
});

test.each([
  ["ends", null],
  ["becomes someone else's", "driver-2"],
])("a driver's data leaves the phone when the session %s", async (_, userId) => {
  const { sessionBecomes } = await startAs("premium");
  await sessionBecomes(userId);
  expect(useSearches.getState().latest).toBeNull();
});

test("what a guest was doing is kept when they sign in", async () => {
  const { sessionBecomes } = await startAs("guest");
  await sessionBecomes("driver-1");
  expect(useSearches.getState().latest).toBe("Claremont");
});

test("the server's older settings don't undo a change that it hasn't had yet", async () => {
  const { sessionBecomes, serverSends } = await startAs("free");
  await sessionBecomes("driver-1");
  act(() => changeSettings({ shareSpeeds: false }));
  await serverSends(accountOf("free"));
  expect(currentAccount().settings.shareSpeeds).toBe(false);
});
