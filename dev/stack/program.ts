import { exitWithReason } from "@/scripts/data/exitWithReason";
import type { ExecaChildProcess } from "execa";

export type Stop = () => unknown;

const stops: Stop[] = [];

/** Has something stopped when the program ends, however it ends. */
export function onExit(stop: Stop): void {
  stops.push(stop);
}

export function stopOnExit(child: ExecaChildProcess): void {
  onExit(async () => {
    child.kill("SIGINT");
    await Promise.allSettled([child]);
  });
}

let stopping: Promise<unknown> | undefined;

function stopEverything(): Promise<unknown> {
  return (stopping ??= Promise.allSettled(stops.map(async (stop) => stop())));
}

/** Runs a program that starts servers. Its end, a failure and Ctrl-C all stop them. */
export function runProgram(main: () => Promise<number>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void stopEverything().then(() => process.exit(130)));
  }
  main().finally(stopEverything).then(process.exit, exitWithReason);
}
