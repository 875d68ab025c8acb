import { submitReceipt } from "@/core/api/billing";
import { DAY_MS } from "@/core/time";
import { FAKE_STORE, fakeReceipt } from "@/dev/fakeReceipt";
import { devBilling } from "@/dev/functions/billing";
import { billingFunctions } from "@/functions/billing";
import { productionBilling } from "@/functions/billing/production";
import { hasPremium } from "@/functions/platform/callers";
import { callerOf, driver } from "../support/functions";

const NOW = Date.now();
const NEXT_MONTH = NOW + 30 * DAY_MS;
const REFUND = { endsAt: NOW - 1, statedAt: NOW + 1 };
const DELETED = { uid: "a-deleted-account" };

const boughtBy = ({ uid }, fields = {}) => ({
  id: "order-1",
  productId: "premium_monthly",
  buyerId: uid,
  endsAt: NEXT_MONTH,
  statedAt: NOW,
  ...fields,
});

function submit(purchase, caller, { isRestore = false, setup = devBilling } = {}) {
  const call = callerOf(billingFunctions(setup));
  return call(submitReceipt, { receipt: fakeReceipt(purchase), isRestore }, caller);
}

const restore = (purchase, caller) => submit(purchase, caller, { isRestore: true });

let buyer;
beforeEach(async () => (buyer = await driver()));

test("a purchase makes its buyer premium", async () => {
  await submit(boughtBy(buyer), buyer);
  expect(await hasPremium(buyer.uid)).toBe(true);
});

test("a renewal moves the expiry on", async () => {
  await submit(boughtBy(buyer), buyer);
  const renewal = boughtBy(buyer, { endsAt: NEXT_MONTH + DAY_MS, statedAt: NOW + 1 });
  expect(await submit(renewal, buyer)).toMatchObject({ expiresAt: NEXT_MONTH + DAY_MS });
});

test("a refund ends premium", async () => {
  await submit(boughtBy(buyer), buyer);
  await submit(boughtBy(buyer, REFUND), buyer);
  expect(await hasPremium(buyer.uid)).toBe(false);
});

test("a receipt from before a refund doesn't bring premium back", async () => {
  await submit(boughtBy(buyer, REFUND), buyer);
  await submit(boughtBy(buyer), buyer);
  expect(await hasPremium(buyer.uid)).toBe(false);
});

test("an ended purchase on an old phone doesn't end a newer one", async () => {
  await submit(boughtBy(buyer), buyer);
  await submit(boughtBy(buyer, { id: "order-0", ...REFUND }), buyer);
  expect(await hasPremium(buyer.uid)).toBe(true);
});

test("another account can't restore a purchase while its buyer has an account", async () => {
  await expect(restore(boughtBy(buyer), await driver())).rejects.toThrow("another Ompad account");
});

test("a deleted account's purchase can be restored to a new one", async () => {
  await restore(boughtBy(DELETED), buyer);
  expect(await hasPremium(buyer.uid)).toBe(true);
});

test("a deleted account's purchase doesn't pass by itself to whoever signs in next", async () => {
  await expect(submit(boughtBy(DELETED), buyer)).rejects.toThrow("Restore purchases");
});

test("a restored purchase renews by itself from then on", async () => {
  await restore(boughtBy(DELETED), buyer);
  await expect(submit(boughtBy(DELETED), buyer)).resolves.toMatchObject({ premium: true });
});

test("of two accounts that restore one purchase at once, one gets it", async () => {
  const rivals = [buyer, await driver()];
  await Promise.allSettled(rivals.map((rival) => restore(boughtBy(DELETED), rival)));
  const arePremium = await Promise.all(rivals.map(({ uid }) => hasPremium(uid)));
  expect(arePremium.sort()).toEqual([false, true]);
});

test("a product that isn't one of the plans is refused", async () => {
  await expect(submit(boughtBy(buyer, { productId: "coins" }), buyer)).rejects.toThrow(
    "didn't confirm",
  );
});

test("a sandbox purchase is refused unless the deployment accepts them", async () => {
  const setup = { ...devBilling, acceptsTestPurchases: () => false };
  await expect(submit(boughtBy(buyer), buyer, { setup })).rejects.toThrow("Test purchases");
});

test("a store is told of delivery only once the driver has premium", async () => {
  let wasPremium;
  const acknowledge = async () => (wasPremium = await hasPremium(buyer.uid));
  const verifiers = new Map([[FAKE_STORE, async () => boughtBy(buyer, { acknowledge })]]);
  await submit(boughtBy(buyer), buyer, { setup: { ...devBilling, verifiers } });
  expect(wasPremium).toBe(true);
});

test("a receipt from a store that has no verifier is refused", async () => {
  const setup = { ...devBilling, verifiers: new Map() };
  await expect(submit(boughtBy(buyer), buyer, { setup })).rejects.toThrow("didn't confirm");
});

test("production has verifiers for the two real stores only", () => {
  expect([...productionBilling.verifiers.keys()]).toEqual(["apple", "google"]);
});
