import { randomUUID } from "node:crypto";
import { EMULATOR_ENV } from "@/dev/addresses";

// Each test file gets an empty project in the emulators, where no trigger fires.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
Object.assign(process.env, EMULATOR_ENV, { GCLOUD_PROJECT: projectId });

afterEach(async () => {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${EMULATOR_ENV.FIRESTORE_EMULATOR_HOST}/emulator/v1/${database}/documents`;
  await fetch(url, { method: "DELETE" });
});
