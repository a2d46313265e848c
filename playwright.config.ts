import { defineConfig } from "@playwright/test";
import { milliseconds } from "date-fns";

import { findChromium } from "./dev/stack/prerequisites";
import { getTestStackAddress } from "./test/support/stack-address";

const { host, port } = getTestStackAddress();

export default defineConfig({
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  // Tests share the backend's clock.
  workers: 1,
  timeout: milliseconds({ minutes: 2 }),
  expect: { timeout: milliseconds({ seconds: 30 }) },
  use: {
    baseURL: `http://${host}:${port}`,
    actionTimeout: milliseconds({ seconds: 30 }),
    viewport: { width: 390, height: 844 },
    timezoneId: "America/Sao_Paulo",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-software-rasterizer",
        "--disable-sync",
        "--no-first-run",
        "--disable-quic",
      ],
    },
  },
  projects: [
    {
      name: "acceptance",
      testDir: "test/acceptance",
      use: { locale: "en-US" },
    },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      timeout: milliseconds({ minutes: 5 }),
      use: { locale: "pt-BR", deviceScaleFactor: 2 },
    },
    {
      name: "screenshots-narrow",
      testDir: "test/screenshots",
      timeout: milliseconds({ minutes: 5 }),
      use: {
        locale: "en-US",
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 640 },
      },
    },
  ],
});
