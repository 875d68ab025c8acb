import { defineConfig } from "@playwright/test";
import { LOOPBACK, PORTS } from "./dev/addresses";
import { EXPO_ENV, expoArguments } from "./dev/stack/expo";
import { findChromium } from "./dev/stack/prerequisites";

const APP_URL = `http://${LOOPBACK}:${PORTS.app}`;

export default defineConfig({
  testDir: "tests/e2e",
  // A *.screens.ts file only walks to states worth a picture.
  testMatch:
    process.env.npm_lifecycle_event === "screenshots" ? /\.(test|screens)\.ts$/ : /\.test\.ts$/,
  outputDir: "build/e2e",
  globalSetup: "./tests/e2e/support/warmUp.ts",
  // Reports and risk levels are shared by every driver, so tests take turns.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-ZA",
    timezoneId: "Africa/Johannesburg",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL in software; the rest of the page is much quicker without it.
      args: ["--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
    },
  },
  webServer: {
    command: `npx expo ${expoArguments(false).join(" ")}`,
    port: PORTS.app,
    env: EXPO_ENV,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
