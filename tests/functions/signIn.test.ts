import { randomUUID } from "node:crypto";
import { decodeJwt } from "jose";
import { checkSignInCode, sendSignInCode } from "@/core/api/account";
import { MINUTE_MS } from "@/core/time";
import { devAccount } from "@/dev/functions/account";
import { accountFunctions } from "@/functions/account";
import { auth, collection, firestore } from "@/functions/platform/firebase";
import { anyCodeBut, documentsMentioning, mailedCode } from "../support/accountTraces";
import { callerOf, driver } from "../support/functions";

const call = callerOf(accountFunctions(devAccount));

let email;
beforeEach(() => (email = `${randomUUID()}@ompad.test`));

async function askForCode(address = email) {
  await call(sendSignInCode, { email: address });
  return mailedCode(address);
}

const enter = (code, address = email) => call(checkSignInCode, { email: address, code });
const atOnce = (count, attempt) => Promise.allSettled(Array.from({ length: count }, attempt));

async function signIn(address = email) {
  const { customToken, isNewAccount } = await enter(await askForCode(address), address);
  return { uid: decodeJwt(customToken).uid, isNewAccount };
}

async function guessWrongly(code, times) {
  for (let i = 0; i < times; i++) await expect(enter(anyCodeBut(code))).rejects.toThrow();
}

async function ageCode(minutes) {
  const [stored] = (await collection("signInCodes").get()).docs;
  const expiresAt = new Date(stored.get("expiresAt").toMillis() - minutes * MINUTE_MS);
  await stored.ref.update({ expiresAt });
}

describe("a code", () => {
  test("opens a driver's account for a new address", async () => {
    const { uid, isNewAccount } = await signIn();
    const profile = await collection("users").doc(uid).get();
    expect(isNewAccount).toBe(true);
    expect(profile.data()).toMatchObject({ email, role: "driver", alertRadiusKm: 3 });
  });

  test("returns a known address to its own account", async () => {
    const { uid } = await signIn();
    expect(await signIn()).toEqual({ uid, isNewAccount: false });
  });

  test("takes no notice of case or stray spaces in the address", async () => {
    await call(sendSignInCode, { email: ` ${email.toUpperCase()}` });
    await expect(enter(await mailedCode(email), `${email} `)).resolves.toHaveProperty(
      "customToken",
    );
  });

  test("is stored without itself or its address", async () => {
    const code = await askForCode();
    expect(await documentsMentioning(firestore, [`"${code}"`, email])).toEqual([]);
  });

  test("works once, also when it is sent twice at once", async () => {
    const code = await askForCode();
    const results = await atOnce(2, () => enter(code));
    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("still works after nine minutes and four wrong tries", async () => {
    const code = await askForCode();
    await guessWrongly(code, 4);
    await ageCode(9);
    await expect(enter(code)).resolves.toHaveProperty("customToken");
  });

  test("has expired after ten minutes", async () => {
    const code = await askForCode();
    await ageCode(10);
    await expect(enter(code)).rejects.toThrow("expired");
  });

  test("dies after five wrong tries", async () => {
    const code = await askForCode();
    await guessWrongly(code, 5);
    await expect(enter(code)).rejects.toThrow("too many wrong tries");
  });

  test("dies after five wrong tries that arrive at once", async () => {
    const code = await askForCode();
    await atOnce(5, () => enter(anyCodeBut(code)));
    await expect(enter(code)).rejects.toThrow("too many wrong tries");
  });

  test("doesn't work for another address", async () => {
    await expect(enter(await askForCode(), `other-${email}`)).rejects.toThrow("expired");
  });
});

describe("asking for a code", () => {
  test("gets the same reply whether or not the address has an account", async () => {
    const { token } = await driver();
    expect(await call(sendSignInCode, { email: token.email })).toEqual(
      await call(sendSignInCode, { email }),
    );
  });

  test("is refused a sixth time in a row", async () => {
    for (let i = 0; i < 5; i++) await askForCode();
    await expect(askForCode()).rejects.toThrow("Try again in 15 minutes");
  });

  test.each(["", "no-at-sign", "a@ompad.test, b@ompad.test", "a@ompad.test\r\nBcc: b@ompad.test"])(
    "is refused for %j",
    (address) => expect(askForCode(address)).rejects.toThrow("Enter an e-mail address"),
  );
});

describe("a login made or changed straight with Firebase", () => {
  test("loses its password when the address's owner signs in", async () => {
    await auth.createUser({ email, password: "a stranger's password" });
    await signIn();
    expect((await auth.getUserByEmail(email)).passwordHash).toBeUndefined();
  });

  test("doesn't share its id, and so its tokens, with the address's owner", async () => {
    const squatter = await auth.createUser({ email, emailVerified: true });
    expect((await signIn()).uid).not.toBe(squatter.uid);
  });

  test("can't draw the owner of an address into another driver's account", async () => {
    const other = await signIn(`other-${email}`);
    await auth.updateUser(other.uid, { email });
    expect((await signIn()).uid).not.toBe(other.uid);
  });

  test("comes back with its role if it was deleted", async () => {
    const { uid, token } = await driver("moderator");
    await signIn(token.email);
    expect((await auth.getUser(uid)).customClaims).toEqual({ role: "moderator" });
  });
});
