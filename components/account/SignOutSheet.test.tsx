import { fireEvent, screen } from "@testing-library/react-native";
import { useBeforeSignOut } from "@/hooks/account/useSignOut";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { SignOutSheet } from "./SignOutSheet";

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle(10);
}

async function signOutAfter(farewell) {
  const auth = { signOut: jest.fn() };
  function Settings() {
    useBeforeSignOut(farewell);
    return <SignOutSheet onClose={() => {}} />;
  }
  await renderScreen(Settings, { services: { auth } });
  await press("Sign out");
  return auth;
}

test("signing out waits until the server has been told", async () => {
  const auth = await signOutAfter(() => new Promise(() => {}));
  expect(auth.signOut).not.toHaveBeenCalled();
});

test("a driver can sign out anyway when the server can't be told", async () => {
  const auth = await signOutAfter(() => Promise.reject(new Error("offline")));
  await press("Sign out anyway");
  expect(auth.signOut).toHaveBeenCalledTimes(1);
});

test("a server that never answers doesn't keep the driver signed in", async () => {
  await signOutAfter(() => new Promise(() => {}));
  await settle(10_000);
  expect(screen.getByRole("button", { name: "Sign out anyway" })).toBeEnabled();
});
