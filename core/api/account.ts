import { z } from "zod";
import { MINUTE_MS } from "../time";
import type { Endpoint } from "./endpoint";

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const DELETION_WORD = "DELETE";

const BAD_ADDRESS = "Enter an e-mail address, like name@example.com.";

export const emailSchema = z
  .string(BAD_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, BAD_ADDRESS)
  .pipe(z.email(BAD_ADDRESS));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(128, "Use at most 128 characters.");

const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `A code has ${CODE_LENGTH} digits.`);

export const sendSignInCode: Endpoint<{ email: string }, void> = {
  name: "sendSignInCode",
  request: z.strictObject({ email: emailSchema }),
};

export interface SignInTicket {
  customToken: string;
  isNewAccount: boolean;
}

export const checkSignInCode: Endpoint<{ email: string; code: string }, SignInTicket> = {
  name: "checkSignInCode",
  request: z.strictObject({ email: emailSchema, code: codeSchema }),
};

export const deleteAccount: Endpoint<{ confirmation: string }, void> = {
  name: "deleteAccount",
  request: z.strictObject({
    confirmation: z.literal(DELETION_WORD, `Type ${DELETION_WORD} to confirm.`),
  }),
  timeoutMs: MINUTE_MS,
};
