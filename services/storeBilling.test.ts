import { createStoreBilling } from "./storeBilling";

const offer = (fields = {}) => ({
  productId: "premium_monthly",
  price: 50,
  displayPrice: "R50",
  offerToken: "base",
  ...fields,
});
const bought = (fields = {}) => ({ proof: "token", boughtAt: 1, isPending: false, ...fields });

function phoneWith({ offers = [offer()], answer = "ok", purchases = [bought()] } = {}) {
  const native = {
    offers: jest.fn(async () => offers),
    buy: jest.fn(async () => ({ answer, purchases })),
    purchases: jest.fn(async () => purchases),
  };
  return {
    native,
    billing: createStoreBilling({ native, store: "google", userId: () => "driver-1" }),
  };
}

test("plans come in the paywall's order, whatever the store's", async () => {
  const { billing } = phoneWith({ offers: [offer(), offer({ productId: "premium_yearly" })] });
  expect((await billing.getProducts()).map(({ id }) => id)).toEqual([
    "premium_yearly",
    "premium_monthly",
  ]);
});

test("a store that sells none of the plans says so", async () => {
  await expect(phoneWith({ offers: [] }).billing.getProducts()).rejects.toThrow("isn't on sale");
});

test("a store that can't be reached is explained in the driver's words", async () => {
  const { billing, native } = phoneWith();
  native.offers.mockRejectedValue(new Error("SERVICE_DISCONNECTED"));
  await expect(billing.getProducts()).rejects.toThrow("Can't reach the store");
});

test("a purchase is of the base plan, for the signed-in account", async () => {
  const { billing, native } = phoneWith({
    offers: [offer({ offerId: "trial", offerToken: "trial" }), offer()],
  });
  await billing.purchase("premium_monthly");
  expect(native.buy).toHaveBeenCalledWith("premium_monthly", "driver-1", "base");
});

test("a completed purchase gives its receipt", async () => {
  expect(await phoneWith().billing.purchase("premium_monthly")).toEqual({
    outcome: "bought",
    receipt: { store: "google", proof: "token" },
  });
});

test("a purchase that still waits for payment gives no receipt", async () => {
  const { billing } = phoneWith({ purchases: [bought({ isPending: true })] });
  expect(await billing.purchase("premium_monthly")).toEqual({ outcome: "pending" });
});

test("closing the store's sheet is no error", async () => {
  const { billing } = phoneWith({ answer: "cancelled" });
  expect(await billing.purchase("premium_monthly")).toEqual({ outcome: "cancelled" });
});

test("buying what is already owned points to restoring", async () => {
  const { billing } = phoneWith({ answer: "alreadyOwned" });
  await expect(billing.purchase("premium_monthly")).rejects.toThrow("Restore purchases");
});

test("the current entitlement is the latest renewal", async () => {
  const { billing } = phoneWith({
    purchases: [bought(), bought({ proof: "renewal", boughtAt: 2 })],
  });
  expect((await billing.currentEntitlement()).proof).toBe("renewal");
});

test("only a restore has the store check afresh", async () => {
  const { billing, native } = phoneWith();
  await billing.currentEntitlement();
  await billing.restore();
  expect(native.purchases.mock.calls).toEqual([[false], [true]]);
});
