import type { BuiltInServices } from "@/phoneServices";
import type { Persistence } from "firebase/auth";

/** What differs between running the dev app on a phone and in a browser. */
export interface DevHost {
  /** Where `npm run dev` is running, as seen from here. */
  address: string;
  persistence: Persistence;
  services: BuiltInServices;
}
