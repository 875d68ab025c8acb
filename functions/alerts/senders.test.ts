import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import http2 from "node:http2";
import { json } from "node:stream/consumers";
import { jwtVerify } from "jose";
import { createApnsSender } from "./apns";
import { createFcmSender } from "./fcm";

const ALERT = {
  reportId: "report-1",
  type: "incident",
  title: "Incident near you",
  detail: "Just now",
};

const closers = [];
afterEach(() => closers.splice(0).forEach((close) => close()));

/** A local stand-in for a push service. With no status, it drops the connection instead of answering. */
async function mockService(protocol, reply) {
  const service = { requests: [], reply };
  const sockets = [];
  const hangUp = () => sockets.forEach((socket) => socket.destroy());
  const server = protocol.createServer(async (request, response) => {
    service.requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    const { status, body } = service.reply;
    if (status) response.writeHead(status).end(JSON.stringify(body));
    else hangUp();
  });
  server.on("connection", (socket) => sockets.push(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  closers.push(hangUp, () => server.close());
  return Object.assign(service, { origin: `http://127.0.0.1:${server.address().port}` });
}

describe("APNs", () => {
  const keys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const privateKey = keys.privateKey.export({ type: "pkcs8", format: "pem" });

  async function apns(status, reason) {
    const service = await mockService(http2, { status, body: reason && { reason } });
    const sender = createApnsSender({
      origin: service.origin,
      bundleId: "app.id",
      teamId: "TEAM",
      keyId: "KEY",
      privateKey,
    });
    return { service, send: () => sender("abc123", ALERT) };
  }

  test("an alert is posted to the device's path with the app's topic", async () => {
    const { service, send } = await apns(200);
    expect(await send()).toBe("sent");
    expect(service.requests).toMatchObject([
      {
        url: "/3/device/abc123",
        headers: {
          "apns-topic": "app.id",
          "apns-push-type": "alert",
          "apns-collapse-id": "report-1",
        },
        body: { aps: { alert: { title: ALERT.title, body: ALERT.detail } }, body: ALERT },
      },
    ]);
  });

  test("alerts share one token, signed with the team's key", async () => {
    const { service, send } = await apns(200);
    await Promise.all([send(), send()]);
    const [first, second] = service.requests.map(({ headers }) =>
      headers.authorization.replace("bearer ", ""),
    );
    expect(second).toBe(first);
    expect(await jwtVerify(first, keys.publicKey, { maxTokenAge: "1h" })).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "KEY" },
      payload: { iss: "TEAM" },
    });
  });

  test.each([
    [410, "Unregistered"],
    [400, "BadDeviceToken"],
  ])("%i %s means that the endpoint is dead", async (status, reason) => {
    expect(await (await apns(status, reason)).send()).toBe("dead");
  });

  test.each([
    [400, "BadTopic"],
    [403, "InvalidProviderToken"],
    [503, "ServiceUnavailable"],
  ])("%i %s is a failure, not a dead endpoint", async (status, reason) => {
    await expect((await apns(status, reason)).send()).rejects.toThrow(reason);
  });

  test("a dropped connection fails one alert, and the next connects again", async () => {
    const { service, send } = await apns();
    await expect(send()).rejects.toBeDefined();
    service.reply = { status: 200 };
    expect(await send()).toBe("sent");
  });
});

describe("FCM", () => {
  async function fcm(status, ...details) {
    const service = await mockService(http, { status, body: { error: { code: status, details } } });
    const sender = createFcmSender({
      origin: service.origin,
      projectId: "demo",
      accessToken: async () => "access",
    });
    return { service, send: () => sender("abc:123", ALERT) };
  }

  const invalid = (field) => [{ errorCode: "INVALID_ARGUMENT" }, { fieldViolations: [{ field }] }];

  test("an alert is posted to the project, for the app's channel", async () => {
    const { service, send } = await fcm(200);
    expect(await send()).toBe("sent");
    expect(service.requests).toMatchObject([
      {
        url: "/v1/projects/demo/messages:send",
        headers: { authorization: "Bearer access" },
        body: {
          message: {
            token: "abc:123",
            data: ALERT,
            android: { notification: { channel_id: "alerts" } },
          },
        },
      },
    ]);
  });

  test.each([
    ["unregistered", 404, [{ errorCode: "UNREGISTERED" }]],
    ["invalid", 400, invalid("message.token")],
  ])("an %s token means that the endpoint is dead", async (_, status, details) => {
    expect(await (await fcm(status, ...details)).send()).toBe("dead");
  });

  test.each([
    ["a fault in the message", 400, invalid("message.android.ttl")],
    ["an outage", 503, [{ errorCode: "UNAVAILABLE" }]],
  ])("%s is a failure, not a dead endpoint", async (_, status, details) => {
    await expect((await fcm(status, ...details)).send()).rejects.toThrow(String(status));
  });
});
