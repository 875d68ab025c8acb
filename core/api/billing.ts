import { z } from "zod";
import type { Entitlement } from "../account/entitlement";
import type { Endpoint } from "./endpoint";

const receiptSchema = z.strictObject({
  store: z.string().min(1).max(20),
  /** Apple's signed transaction, or Google's purchase token. */
  proof: z.string().min(1).max(20_000),
});

export type Receipt = z.infer<typeof receiptSchema>;

const receiptRequestSchema = z.strictObject({
  receipt: receiptSchema,
  /** Only a restore, which the driver asks for, takes over a deleted account's purchase. */
  isRestore: z.boolean(),
});

export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

export const submitReceipt: Endpoint<ReceiptRequest, Entitlement> = {
  name: "submitReceipt",
  request: receiptRequestSchema,
};
