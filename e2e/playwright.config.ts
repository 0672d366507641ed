import { defineConfig } from "@playwright/test";
import { launchOptions } from "../dev/browser/Launch";

export default defineConfig({
  globalSetup: "./support/setUp.ts",
  outputDir: "../.local/journeys",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  // A journey often waits, so it takes three to fill two cores.
  workers: 3,
  forbidOnly: true,
  // A journey that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
