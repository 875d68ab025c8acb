import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import PaywallScreen from "@/app/(account)/paywall";
import SignInScreen from "@/app/(auth)/sign-in";
import { Button } from "@/components/ui/Button";
import { Refusal } from "@/core/refusal";
import { setAccount } from "@/store/accountStore";
import { accountOf, signInAs } from "@/tests/support/accounts";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { useGate } from "./useGate";

const RECEIPT = { store: "apple", proof: "signed" };
const UNREACHABLE = new Refusal("unavailable", "Can't reach Ompad.");

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle(10);
}

/** Has that kind of driver tap a premium button, with a store and a server that say yes. */
async function meetGateAs(kind, { signsInAs = "free" } = {}) {
  const action = jest.fn();
  const auth = {
    sendCode: jest.fn(async () => {}),
    signInWithCode: jest.fn(async () => {
      setAccount(accountOf(signsInAs));
      return { isNewAccount: false };
    }),
  };
  const billing = {
    store: { name: "the App Store" },
    getProducts: async () => [{ id: "premium_monthly", price: 50, displayPrice: "R50" }],
    purchase: jest.fn(async () => ({ outcome: "bought", receipt: RECEIPT })),
    restore: async () => null,
    currentEntitlement: jest.fn(async () => null),
  };
  const account = { submitReceipt: jest.fn(async () => accountOf("premium").entitlement) };
  function Feature() {
    const { requirePremium } = useGate();
    return <Button label="Voice" onPress={() => requirePremium("voice", action)} />;
  }

  await signInAs(kind);
  const otherRoutes = { "sign-in": SignInScreen, paywall: PaywallScreen };
  await renderScreen(Feature, { services: { auth, billing, account }, otherRoutes });
  await press("Voice");
  return { action, auth, billing, account };
}

async function signInByCode() {
  fireEvent.changeText(screen.getByLabelText("E-mail address"), "driver@ompad.test");
  await press("Send code");
  fireEvent.changeText(screen.getByLabelText("Code"), "123456");
  await settle(10);
  await settle(10);
}

describe("a guest at a gate", () => {
  test("sees the paywall for that feature after signing in", async () => {
    await meetGateAs("guest");
    await signInByCode();
    expect(screen.getByText("Eyes on the road")).toBeOnTheScreen();
  });

  test("carries straight on if their account is premium", async () => {
    const { action } = await meetGateAs("guest", { signsInAs: "premium" });
    await signInByCode();
    expect(action).toHaveBeenCalledTimes(1);
  });

  test("is told of a mistyped address, and no code is sent", async () => {
    const { auth } = await meetGateAs("guest");
    fireEvent.changeText(screen.getByLabelText("E-mail address"), "driver@ompad");
    await press("Send code");
    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(auth.sendCode).not.toHaveBeenCalled();
  });

  test("can retry a code that didn't reach the server without typing it again", async () => {
    const { auth } = await meetGateAs("guest", { signsInAs: "premium" });
    auth.signInWithCode.mockRejectedValueOnce(UNREACHABLE);
    await signInByCode();
    await press("Retry");
    expect(auth.signInWithCode).toHaveBeenNthCalledWith(2, "driver@ompad.test", "123456");
  });
});

describe("a free driver at a gate", () => {
  test("carries on where they were after subscribing", async () => {
    const { action } = await meetGateAs("free");
    await press("Subscribe");
    expect(action).toHaveBeenCalledTimes(1);
    expect(router.canGoBack()).toBe(false);
  });

  test("stays on the paywall, with no error, after closing the store's sheet", async () => {
    const { billing } = await meetGateAs("free");
    billing.purchase.mockResolvedValue({ outcome: "cancelled" });
    await press("Subscribe");
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("isn't charged again for a purchase that the server missed", async () => {
    const { billing, action } = await meetGateAs("free");
    billing.currentEntitlement.mockResolvedValue(RECEIPT);
    await press("Subscribe");
    expect(billing.purchase).not.toHaveBeenCalled();
    expect(action).toHaveBeenCalled();
  });

  test("is told what to do if they paid and the server can't be reached", async () => {
    const { account } = await meetGateAs("free");
    account.submitReceipt.mockRejectedValue(UNREACHABLE);
    await press("Subscribe");
    expect(screen.getByText(/You've paid/)).toBeOnTheScreen();
  });

  test("is told when there is nothing to restore", async () => {
    await meetGateAs("free");
    await press("Restore purchases");
    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });

  test("doesn't set off an action that they walked away from by subscribing later", async () => {
    const { action } = await meetGateAs("free");
    await press("Back");
    act(() => router.push("/paywall"));
    await settle(10);
    await press("Subscribe");
    expect(action).not.toHaveBeenCalled();
  });
});
