import { FUNCTIONS_REGION } from "@/core/api/endpoint";

/** The "demo-" prefix keeps the emulators from ever reaching a real project. */
export const PROJECT_ID = "demo-ompad";
export const LOOPBACK = "127.0.0.1";

// Tests move every port, so that they can run beside `npm run dev`.
const OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const PORTS = {
  app: 8081 + OFFSET,
  auth: 9099 + OFFSET,
  firestore: 8080 + OFFSET,
  firestoreWebsocket: 9150 + OFFSET,
  functions: 5001 + OFFSET,
  eventarc: 9299 + OFFSET,
  tasks: 9499 + OFFSET,
  hub: 4400 + OFFSET,
  logging: 4500 + OFFSET,
  baseMap: 8090 + OFFSET,
  smtp: 2525 + OFFSET,
  inbox: 8025 + OFFSET,
};

export function functionsUrl(host: string = LOOPBACK): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
};
