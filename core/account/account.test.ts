import { DEFAULT_SETTINGS, membershipOf } from "./account";

const NOW = 1_800_000_000_000;
const user = { id: "driver-1", email: "driver@ompad.test", role: "driver" };

const membershipWith = (entitlement) =>
  membershipOf({ user, settings: DEFAULT_SETTINGS, entitlement }, NOW);

test("a driver who never subscribed is free", () => {
  expect(membershipWith(null)).toBe("free");
});

test("premium holds until the last millisecond before it expires", () => {
  expect(membershipWith({ premium: true, expiresAt: NOW + 1 })).toBe("premium");
});

test("premium has lapsed at the moment that it expires", () => {
  expect(membershipWith({ premium: true, expiresAt: NOW })).toBe("lapsed");
});

test("premium with no expiry never lapses", () => {
  expect(membershipWith({ premium: true, expiresAt: null })).toBe("premium");
});

test("a withdrawn entitlement has lapsed whatever its date", () => {
  expect(membershipWith({ premium: false, expiresAt: NOW + 1 })).toBe("lapsed");
});
