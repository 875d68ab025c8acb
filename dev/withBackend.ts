// tsx dev/withBackend.ts COMMAND...: runs a command against a fresh, empty backend of its own.
import execa from "execa";
import { runProgram, stopOnExit } from "./stack/program";

process.env.EXPO_PUBLIC_PORT_OFFSET ??= "20";
process.env.OMPAD_PACK ??= "small";

runProgram(async () => {
  // Loaded late, because they work out their ports as they load.
  const { LOOPBACK } = await import("./addresses");
  const { startBackend } = await import("./stack/backend");
  await startBackend({ host: LOOPBACK, watchesSource: false });

  const [command, ...args] = process.argv.slice(2);
  const child = execa(command, args, { stdio: "inherit", reject: false });
  stopOnExit(child);
  return (await child).failed ? 1 : 0;
});
