import { z } from "zod";
import { FUNCTIONS_REGION } from "@/core/api/endpoint";
import type { BackendSettings } from "./backend";

const required = z.string("Set it in .env; see .env.example.").min(1, "Set it in .env.");
const firebaseSchema = z.object({ apiKey: required, projectId: required, appId: required });

export function readBackendSettings(): BackendSettings {
  // Expo fills these in when it bundles, so each has to be spelled out.
  const firebase = firebaseSchema.parse({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const functionsUrl = `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`;
  return { firebase, functionsUrl };
}
