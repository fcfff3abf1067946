import { defineConfig } from "@playwright/test";
import { ensureChromium, launchOptions, PHONE } from "./test/support/chromium";

ensureChromium();

export default defineConfig({
  outputDir: "build/test-results",
  reporter: [["dot"], ["json", { outputFile: "build/reports/playwright.json" }]],
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    {
      name: "browser",
      testDir: "test/browser",
      use: {
        ...PHONE,
        launchOptions: launchOptions(),
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
      },
    },
    { name: "release", testDir: "test/release", timeout: 900_000, fullyParallel: false },
  ],
});
