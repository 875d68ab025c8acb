/** Ends a failed script with the error's message and those of its causes, in place of a stack. */
export function exitWithReason(error: unknown): never {
  for (let reason = error; reason instanceof Error; reason = reason.cause) {
    console.error(reason.message);
  }
  process.exit(1);
}
