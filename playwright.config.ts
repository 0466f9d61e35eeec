import { defineConfig } from "@playwright/test";
import which from "which";

const PREVIEW_URL = "http://127.0.0.1:8790";
/** Where the development entry looks for the API. */
const API_URL = "http://127.0.0.1:8000";

export default defineConfig({
  testDir: "e2e",
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts" },
    { name: "timings", testMatch: "*.timings.ts" },
  ],
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? "chromium"),
      args: ["--disable-background-networking", "--disable-component-update"],
    },
  },
  webServer: [
    {
      command: `sirv apps/mobile/dev/dist --single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
      url: PREVIEW_URL,
    },
    {
      command: "poetry -C apps/api run python -m dev.serve",
      url: `${API_URL}/health`,
      env: { API_HOST: "127.0.0.1", USE_TEMPORARY_DATABASE: "true" },
      // `npm run dev` may be running.
      reuseExistingServer: !process.env.CI,
      // The server drops its temporary database on SIGINT.
      gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
    },
  ],
});
