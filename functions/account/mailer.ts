import { logger } from "firebase-functions";
import { createTransport } from "nodemailer";
import { CODE_LIFE_MINUTES } from "@/core/api/account";
import { Refusal } from "@/core/refusal";
import { SECOND_MS } from "@/core/time";

const PATIENCE_MS = 8 * SECOND_MS;

export interface SmtpSettings {
  from: string;
  host: string;
  port: number;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

export async function mailCode(smtp: SmtpSettings, email: string, code: string): Promise<void> {
  const { from, ...server } = smtp;
  const transport = createTransport({
    ...server,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  const paragraphs = [
    `Enter this code in the Ompad app: ${code}`,
    `It works once, for ${CODE_LIFE_MINUTES} minutes. Nobody from Ompad will ever ask you for it.`,
    "If you didn't ask for a code, you can ignore this e-mail.",
  ];
  try {
    const subject = `${code} is your Ompad code`;
    await transport.sendMail({ from, to: email, subject, text: paragraphs.join("\n\n") });
  } catch (error) {
    logger.error("A sign-in code wasn't sent.", String(error).replaceAll(email, "the address"));
    throw new Refusal("unavailable", "We couldn't send the code. Please try again.");
  }
}
