import { DAY_MS } from "@/core/time";
import { appStore } from "@/tests/support/appStore";
import { createAppleVerifier } from "./appleVerifier";

const NOW = Date.now();
const BUYER = "0b9f6c1e-5a47-4c1d-9e58-3f2a7d6b8c90";
const REFUSED = { reason: "invalid" };
const apple = appStore();

const transaction = (fields = {}) => ({
  bundleId: "test.ompad",
  productId: "premium_monthly",
  originalTransactionId: "2000000001",
  appAccountToken: BUYER,
  environment: "Production",
  expiresDate: NOW + 30 * DAY_MS,
  signedDate: NOW,
  ...fields,
});

async function verify(proof, { rootFingerprint } = apple) {
  return createAppleVerifier({ bundleId: "test.ompad", rootFingerprint })(await proof);
}

test("a signed transaction names its plan, its buyer and its end", async () => {
  expect(await verify(apple.sign(transaction()))).toMatchObject({
    productId: "premium_monthly",
    buyerId: BUYER,
    endsAt: NOW + 30 * DAY_MS,
    isTest: false,
  });
});

test("a refunded transaction ended when it was refunded", async () => {
  const { endsAt } = await verify(apple.sign(transaction({ revocationDate: NOW - DAY_MS })));
  expect(endsAt).toBe(NOW - DAY_MS);
});

test("a sandbox transaction is marked as a test", async () => {
  const { isTest } = await verify(apple.sign(transaction({ environment: "Sandbox" })));
  expect(isTest).toBe(true);
});

test("subscribing again for another account is another purchase", async () => {
  const first = await verify(apple.sign(transaction()));
  const appAccountToken = BUYER.replace("0b", "1c");
  const second = await verify(apple.sign(transaction({ appAccountToken })));
  expect(second.id).not.toBe(first.id);
});

test("a transaction outlives the certificate that signed it", async () => {
  const store = appStore({ signer: { validUntil: NOW - DAY_MS } });
  const proof = store.sign(transaction({ signedDate: NOW - 2 * DAY_MS }));
  expect(await verify(proof, store)).toMatchObject({ buyerId: BUYER });
});

test("another app's transaction is refused", async () => {
  const proof = apple.sign(transaction({ bundleId: "test.other" }));
  await expect(verify(proof)).rejects.toMatchObject(REFUSED);
});

test("a transaction that was changed after signing is refused", async () => {
  const [header, , signature] = (await apple.sign(transaction())).split(".");
  const [, longer] = (await apple.sign(transaction({ expiresDate: 2 * NOW }))).split(".");
  await expect(verify(`${header}.${longer}.${signature}`)).rejects.toMatchObject(REFUSED);
});

test.each([0, 1, 2, 3])(
  "a stranger's signature is refused when %i certificates are theirs",
  async (own) => {
    const stranger = appStore();
    const chain = [...stranger.chain.slice(0, own), ...apple.chain.slice(own)];
    await expect(verify(stranger.sign(transaction(), chain))).rejects.toMatchObject(REFUSED);
  },
);

test.each([
  ["signer lacks the App Store's mark", { signer: { marks: [] } }],
  ["signer had expired", { signer: { validUntil: NOW - DAY_MS } }],
  ["intermediate lacks Apple's mark", { intermediate: { marks: [] } }],
  ["intermediate may not issue certificates", { intermediate: { isCa: false } }],
])("a chain whose %s is refused", async (_, flaw) => {
  const store = appStore(flaw);
  await expect(verify(store.sign(transaction()), store)).rejects.toMatchObject(REFUSED);
});

test("a transaction with no certificates is refused", async () => {
  await expect(verify(apple.sign(transaction(), []))).rejects.toMatchObject(REFUSED);
});

test("text that is no transaction is refused", async () => {
  await expect(verify(JSON.stringify(transaction()))).rejects.toMatchObject(REFUSED);
});
