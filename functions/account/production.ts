import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { z } from "zod";
import { once } from "@/core/once";
import { MINUTE_MS } from "@/core/time";
import type { AccountSetup } from ".";

const SMTP_HOST = defineString("SMTP_HOST");
const SMTP_PORT = defineInt("SMTP_PORT", { default: 587 });
const SMTP_USER = defineString("SMTP_USER");
const SMTP_PASSWORD = defineSecret("SMTP_PASSWORD");
const MAIL_FROM = defineString("MAIL_FROM");
const SIGN_IN_CODE_KEY = defineSecret("SIGN_IN_CODE_KEY");

function read(param: { name: string; value(): string }, minLength = 1): string {
  const message = `Set ${param.name}, to ${minLength} or more characters.`;
  return z.string().min(minLength, message).parse(param.value());
}

export const productionAccount: AccountSetup = {
  secrets: [SMTP_PASSWORD, SIGN_IN_CODE_KEY],
  lateWritesMs: 2 * MINUTE_MS,
  settings: once(() => ({
    codeKey: read(SIGN_IN_CODE_KEY, 32),
    smtp: {
      from: read(MAIL_FROM),
      host: read(SMTP_HOST),
      port: SMTP_PORT.value(),
      requireTLS: true,
      auth: { user: read(SMTP_USER), pass: read(SMTP_PASSWORD) },
    },
  })),
};
