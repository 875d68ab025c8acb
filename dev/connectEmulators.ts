import { connectBackend, type Backend } from "@/services/backend";
import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { functionsUrl, PORTS, PROJECT_ID } from "./addresses";

export function connectEmulators(address: string, persistence: Persistence): Backend {
  const firebase = { projectId: PROJECT_ID, apiKey: "emulator" };
  const backend = connectBackend({ firebase, functionsUrl: functionsUrl(address) }, persistence);
  connectAuthEmulator(backend.auth, `http://${address}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, address, PORTS.firestore);
  return backend;
}
