import { defineConfig } from "@playwright/test";
import { launchOptions } from "../dev/browser/Launch";

export default defineConfig({
  globalSetup: "./support/setUp.ts",
  outputDir: "../.local/journeys",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
