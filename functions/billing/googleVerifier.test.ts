import { once } from "node:events";
import { createServer } from "node:http";
import { logger } from "firebase-functions";
import { DAY_MS } from "@/core/time";
import { createGoogleVerifier } from "./googleVerifier";

const PURCHASES = "/androidpublisher/v3/applications/test.ompad/purchases";
const TOKEN = "abcdef.AO-J1O_token";
const EXPIRY = Date.now() + 30 * DAY_MS;

const subscription = (fields = {}) => ({
  subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
  acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
  externalAccountIdentifiers: { obfuscatedExternalAccountId: "driver-1" },
  lineItems: [{ productId: "premium_monthly", expiryTime: new Date(EXPIRY).toISOString() }],
  ...fields,
});

let server;
afterEach(() => server.close());

/** A local server that answers as the Play Developer API would, and a verifier pointed at it. */
async function googlePlay(reply, status = 200) {
  const requests = [];
  server = createServer(({ method, url, headers }, response) => {
    requests.push(`${method} ${url}`);
    response.writeHead(headers.authorization === "Bearer ours" ? status : 401);
    response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const verify = createGoogleVerifier({
    packageName: "test.ompad",
    origin: `http://127.0.0.1:${server.address().port}`,
    authHeaders: async () => new Headers({ authorization: "Bearer ours" }),
  });
  return { verify, requests };
}

test("an active subscription names its plan, its buyer and its end", async () => {
  const { verify } = await googlePlay(subscription());
  expect(await verify(TOKEN)).toMatchObject({
    productId: "premium_monthly",
    buyerId: "driver-1",
    endsAt: EXPIRY,
    isTest: false,
  });
});

test("a token is looked up among this app's purchases", async () => {
  const { verify, requests } = await googlePlay(subscription());
  await verify(TOKEN);
  expect(requests).toEqual([`GET ${PURCHASES}/subscriptionsv2/tokens/${TOKEN}`]);
});

test.each(["CANCELED", "IN_GRACE_PERIOD"])(
  "a subscription that is %s runs to its expiry",
  async (state) => {
    const { verify } = await googlePlay(
      subscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }),
    );
    expect((await verify(TOKEN)).endsAt).toBe(EXPIRY);
  },
);

test.each(["EXPIRED", "ON_HOLD", "PAUSED"])(
  "a subscription that is %s has ended",
  async (state) => {
    const { verify } = await googlePlay(
      subscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }),
    );
    expect((await verify(TOKEN)).endsAt).toBeLessThanOrEqual(Date.now());
  },
);

test("a subscription that was never paid for is refused", async () => {
  const { verify } = await googlePlay(
    subscription({ lineItems: [{ productId: "premium_monthly" }] }),
  );
  await expect(verify(TOKEN)).rejects.toThrow("hasn't gone through");
});

test("a licence tester's purchase is marked as a test", async () => {
  const { verify } = await googlePlay(subscription({ testPurchase: {} }));
  expect((await verify(TOKEN)).isTest).toBe(true);
});

test("a new purchase can be acknowledged", async () => {
  const { verify, requests } = await googlePlay(
    subscription({ acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING" }),
  );
  await (await verify(TOKEN)).acknowledge();
  expect(requests[1]).toBe(
    `POST ${PURCHASES}/subscriptions/premium_monthly/tokens/${TOKEN}:acknowledge`,
  );
});

test("a purchase isn't acknowledged twice", async () => {
  const { verify, requests } = await googlePlay(subscription());
  await (await verify(TOKEN)).acknowledge();
  expect(requests).toHaveLength(1);
});

test("a token that Google doesn't know is refused", async () => {
  const { verify } = await googlePlay({}, 400);
  await expect(verify(TOKEN)).rejects.toMatchObject({ reason: "invalid" });
});

test("a token that would change the address is never sent", async () => {
  const { verify, requests } = await googlePlay(subscription());
  await expect(verify("../../other")).rejects.toMatchObject({ reason: "invalid" });
  expect(requests).toEqual([]);
});

test("a failure at Google asks for a retry", async () => {
  jest.spyOn(logger, "error").mockImplementationOnce(() => {});
  const { verify } = await googlePlay({}, 503);
  await expect(verify(TOKEN)).rejects.toMatchObject({ reason: "unavailable" });
});
