import { randomUUID } from "node:crypto";
import { writeDriver } from "@/dev/seed/driverDocuments";
import { firestore } from "@/functions/platform/firebase";
import { openMetroData } from "@/functions/platform/metroData";
import { METRO_FOLDER } from "@/scripts/paths";

export const metro = openMetroData(METRO_FOLDER);

afterAll(() => firestore.terminate());

/** A "free", "premium", "lapsed" or "moderator" account, as a callable sees its caller. */
export async function driver(kind = "free") {
  const uid = randomUUID();
  const email = `${uid}@ompad.test`;
  const { role } = await writeDriver(firestore, kind, { id: uid, email });
  return { uid, token: { email, email_verified: true, role } };
}

/** Gives `call(endpoint, data, caller)`, which runs one of the functions in this process. */
export function callerOf(functions) {
  const rawRequest = { ip: "127.0.0.1", headers: {} };
  return (endpoint, data, auth?) => functions[endpoint.name].run({ data, auth, rawRequest });
}
