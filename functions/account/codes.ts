import { createHmac, randomInt, timingSafeEqual } from "node:crypto";
import { CODE_LENGTH, CODE_LIFE_MINUTES } from "@/core/api/account";
import { fromDocument, toDocument } from "@/core/documents";
import { Refusal } from "@/core/refusal";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time";
import { collection, firestore } from "../platform/firebase";
import { checkRateLimit, type RateLimit } from "../platform/rateLimit";

const MOST_TRIES = 5;

const ADDRESS_LIMITS: RateLimit[] = [
  {
    name: "codesADay",
    most: 12,
    windowMs: DAY_MS,
    message: "That address has had too many codes today. Use your password, or try tomorrow.",
  },
  {
    name: "codesInARow",
    most: 5,
    windowMs: 15 * MINUTE_MS,
    message: "That address has had too many codes. Try again in 15 minutes.",
  },
];

// Generous, since a mobile network puts many phones behind one IP address.
const NETWORK_LIMIT: RateLimit = {
  name: "codesANetwork",
  most: 100,
  windowMs: HOUR_MS,
  message: "Too many codes were asked for from this network. Try again later.",
};

const REFUSALS = {
  wrong: "That code isn't right. Use the latest one that we sent.",
  spent: "That was too many wrong tries. Ask for a new code.",
  expired: "That code has expired. Ask for a new one.",
};

interface StoredCode {
  hash: Buffer;
  triesLeft: number;
  expiresAt: number;
}

function keyedHash(key: string, text: string): Buffer {
  return createHmac("sha256", key).update(text).digest();
}

/** Stands for an e-mail or IP address in the database, which so holds none that is unproved. */
export function aliasOf(key: string, address: string): string {
  return keyedHash(key, address).toString("hex");
}

/** Makes a code, which replaces any earlier one for the address. */
export async function issueCode(key: string, email: string, ip: string): Promise<string> {
  const now = Date.now();
  const alias = aliasOf(key, email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const stored: StoredCode = {
    hash: keyedHash(key, `${email} ${code}`),
    triesLeft: MOST_TRIES,
    expiresAt: now + CODE_LIFE_MINUTES * MINUTE_MS,
  };
  await firestore.runTransaction(async (transaction) => {
    const counts = await Promise.all([
      ...ADDRESS_LIMITS.map((limit) => checkRateLimit(transaction, limit, alias, now)),
      checkRateLimit(transaction, NETWORK_LIMIT, aliasOf(key, ip), now),
    ]);
    counts.forEach((count) => count());
    transaction.set(collection("signInCodes").doc(alias), toDocument(stored));
  });
  return code;
}

/** Uses the code up, or refuses it. */
export async function redeemCode(key: string, email: string, code: string): Promise<void> {
  const ref = collection("signInCodes").doc(aliasOf(key, email));
  // The verdict is returned, because throwing it would roll back the count of wrong tries.
  const verdict = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(ref);
    const { hash, triesLeft, expiresAt } = fromDocument<StoredCode>(snapshot);
    if (!snapshot.exists || expiresAt <= Date.now()) return "expired";
    if (triesLeft === 0) return "spent";
    if (timingSafeEqual(hash, keyedHash(key, `${email} ${code}`))) {
      transaction.delete(ref);
      return "right";
    }
    transaction.update(ref, { triesLeft: triesLeft - 1 });
    return triesLeft > 1 ? "wrong" : "spent";
  });
  if (verdict !== "right") throw new Refusal("invalid", REFUSALS[verdict]);
}
