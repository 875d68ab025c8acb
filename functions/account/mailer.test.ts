import { once } from "node:events";
import { logger } from "firebase-functions";
import { SMTPServer } from "smtp-server";
import { mailCode } from "./mailer";

const EMAIL = "driver@ompad.test";
const logged = jest.spyOn(logger, "error").mockImplementation(() => {});

let server;
afterEach(() => new Promise((resolve) => server.close(resolve)));

/** A local mail server with no TLS, and the settings that reach it. */
async function mailServer(options = {}) {
  server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    ...options,
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    from: "codes@ompad.test",
    host: "127.0.0.1",
    port: listener.address().port,
    requireTLS: false,
  };
}

const refusingServer = () =>
  mailServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mail for ${address}`)),
  });

test("a mail that the server refuses asks the driver to try again", async () => {
  await expect(mailCode(await refusingServer(), EMAIL, "123456")).rejects.toMatchObject({
    reason: "unavailable",
  });
});

test("a refusal is logged without the address", async () => {
  await expect(mailCode(await refusingServer(), EMAIL, "123456")).rejects.toThrow();
  expect(logged.mock.lastCall[1]).toContain("No mail for the address");
});

test("a code isn't sent in the clear when TLS is required", async () => {
  const smtp = { ...(await mailServer()), requireTLS: true };
  await expect(mailCode(smtp, EMAIL, "123456")).rejects.toThrow("couldn't send");
});
