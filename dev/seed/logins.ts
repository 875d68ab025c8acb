import { DRIVER_KINDS } from "../testLogins";
import { createLogin } from "./drivers";

/** Creates and prints the test logins. */
export async function seedLogins(): Promise<void> {
  const logins = await Promise.all(DRIVER_KINDS.map((kind) => createLogin(kind, kind)));
  console.log(`\nTest logins, all with the password ${logins[0].password}:`);
  logins.forEach(({ email }) => console.log(`  ${email}`));
  console.log("Any other address works too: its code is printed here and in the dev controls.");
}
