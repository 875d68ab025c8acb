import { randomUUID } from "node:crypto";
import { adminAuth, adminFirestore } from "../admin";
import { loginOf, type DriverKind, type Login } from "../testLogins";
import { writeDriver } from "./driverDocuments";

export type { Login };

/** An account in the emulators that can sign in by password. */
export async function createLogin(
  kind: DriverKind,
  id = `driver-${randomUUID().slice(0, 8)}`,
): Promise<Login> {
  const login = loginOf(id);
  const { email, password } = login;
  await adminAuth.createUser({ uid: id, email, password, emailVerified: true });
  await adminAuth.setCustomUserClaims(id, await writeDriver(adminFirestore, kind, login));
  return login;
}
