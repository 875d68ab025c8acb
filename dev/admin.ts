import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import { EMULATOR_ENV, PROJECT_ID } from "./addresses";

Object.assign(process.env, EMULATOR_ENV);
const app = initializeApp({ projectId: PROJECT_ID }, "dev");

/** The emulators' data, past the rules, for seeds, end-to-end tests and benchmarks. */
export const adminAuth: Auth = getAuth(app);
export const adminFirestore: Firestore = getFirestore(app);
