import { SECOND_MS } from "@/core/time";
import type { AccountSetup } from "@/functions/account";
import { LOOPBACK, PORTS } from "../addresses";

export const devAccount: AccountSetup = {
  secrets: [],
  lateWritesMs: SECOND_MS,
  settings: () => ({
    codeKey: "a key that only the emulators use",
    smtp: { from: "Ompad <codes@ompad.test>", host: LOOPBACK, port: PORTS.smtp, requireTLS: false },
  }),
};
