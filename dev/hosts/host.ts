import type { Persistence } from "firebase/auth";
import type { BuiltInServices } from "@/phoneServices";

/** What differs between running the dev app on a phone and in a browser. */
export interface DevHost {
  /** Where `npm run dev` is running, as seen from here. */
  address: string;
  persistence: Persistence;
  services: BuiltInServices;
}
