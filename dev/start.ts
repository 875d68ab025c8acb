// npm run dev [-- --lan]: the whole product on this machine, with no account, key or network.
import { parseArgs } from "node:util";
import { ROOT } from "@/scripts/paths";
import execa from "execa";
import { LOOPBACK, PORTS } from "./addresses";
import { seedLogins } from "./seed/logins";
import { seedReports } from "./seed/reports";
import { startBackend } from "./stack/backend";
import { EXPO_ENV, expoArguments } from "./stack/expo";
import { runProgram, stopOnExit } from "./stack/program";

runProgram(async () => {
  const { lan = false } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  await startBackend({ host: lan ? "0.0.0.0" : LOOPBACK, watchesSource: true });
  await seedLogins();
  await seedReports();

  console.log(`\nOpen Ompad at http://localhost:${PORTS.app} (Ctrl-C stops everything).\n`);
  const expo = execa("expo", expoArguments(lan), {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV },
    stdio: "inherit",
    reject: false,
  });
  stopOnExit(expo);
  return (await expo).exitCode;
});
