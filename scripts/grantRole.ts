// npm run role:grant -- EMAIL ROLE: acts on the project that GOOGLE_CLOUD_PROJECT names.
import { z } from "zod";
import { auth, collection } from "@/functions/platform/firebase";
import { exitWithReason } from "./data/exitWithReason";

const argumentsSchema = z.tuple([z.email(), z.enum(["moderator", "driver"])]);

async function main(args: string[]): Promise<void> {
  const parsed = argumentsSchema.safeParse(args);
  if (!parsed.success) throw new Error("Usage: npm run role:grant -- EMAIL moderator|driver");
  const [email, role] = parsed.data;

  const { uid, customClaims, emailVerified } = await auth.getUserByEmail(email);
  // Anyone can sign up with a password under someone else's address.
  if (role === "moderator" && !emailVerified) {
    throw new Error(`${email} must first sign in with an e-mailed code, to prove the address.`);
  }
  await auth.setCustomUserClaims(uid, { ...customClaims, role });
  await collection("users").doc(uid).update({ role });
  console.log(`${email} is a ${role} from their next sign-in, or within an hour.`);
}

main(process.argv.slice(2)).catch(exitWithReason);
