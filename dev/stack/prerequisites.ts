import which from "which";

const NEEDED = {
  java: "Java 17 or later is needed for the Firestore emulator, and `java` isn't on your PATH.",
  firebase: "The Firebase CLI is needed for the emulators, and `firebase` isn't on your PATH.",
};

export function checkPrerequisites(): void {
  for (const [command, problem] of Object.entries(NEEDED)) {
    if (!which.sync(command, { nothrow: true })) throw new Error(`${problem} See the README.`);
  }
}

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((command) => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!found) throw new Error("Chromium is needed. Put it on your PATH, or set CHROMIUM_PATH.");
  return found;
}
