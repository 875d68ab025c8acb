import { setTimeout as sleep } from "node:timers/promises";
import { logger } from "firebase-functions";
import { onDocumentCreated } from "firebase-functions/firestore";
import type { CallableOptions, CallableRequest } from "firebase-functions/https";
import { checkSignInCode, deleteAccount, sendSignInCode } from "@/core/api/account";
import { callable, type FunctionSet } from "../platform/callable";
import { anyone, signedIn } from "../platform/callers";
import { DEFAULT_OPTIONS } from "../platform/options";
import { admit } from "./admit";
import { issueCode, redeemCode } from "./codes";
import { finishDeletion, startDeletion } from "./deletion";
import { mailCode, type SmtpSettings } from "./mailer";

export interface AccountSetup {
  /** A function, because secrets can be read only while a call runs. */
  settings(): { codeKey: string; smtp: SmtpSettings };
  secrets: CallableOptions["secrets"];
  /** The longest that a call which began before a deletion may go on writing. */
  lateWritesMs: number;
}

export function accountFunctions({ settings, secrets, lateWritesMs }: AccountSetup): FunctionSet {
  return {
    ...callable(sendSignInCode, {
      allow: anyone,
      options: { secrets },
      handle: async ({ email }, _userId, call) => {
        const { codeKey, smtp } = settings();
        await mailCode(smtp, email, await issueCode(codeKey, email, ipOf(call)));
      },
    }),

    ...callable(checkSignInCode, {
      allow: anyone,
      options: { secrets },
      handle: async ({ email, code }) => {
        await redeemCode(settings().codeKey, email, code);
        return admit(email);
      },
    }),

    ...callable(deleteAccount, {
      allow: signedIn,
      options: { secrets },
      handle: async (_request, userId) => {
        await startDeletion(settings().codeKey, userId);
        await finishDeletion(userId).catch((error) =>
          logger.warn("A deletion was left for its trigger to finish.", error),
        );
      },
    }),

    sweepDeletedAccount: onDocumentCreated(
      { ...DEFAULT_OPTIONS, document: "deletions/{userId}", retry: true, timeoutSeconds: 540 },
      async ({ params }) => {
        await sleep(lateWritesMs);
        await finishDeletion(params.userId);
      },
    ),
  };
}

/** A caller can put anything at the start of this header; Google's front end adds the end. */
function ipOf({ rawRequest }: CallableRequest): string {
  const hops = String(rawRequest.headers["x-forwarded-for"] ?? rawRequest.ip).split(",");
  return hops[hops.length - 1].trim();
}
