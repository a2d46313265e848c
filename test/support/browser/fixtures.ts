import { join } from "node:path";

import { test as base, expect, type Page } from "@playwright/test";

import { PANEL_BUTTON_ID } from "@/dev/preview/test-hooks";

import { callControl } from "../control";
import { AppDriver } from "./app-driver";

type Fixtures = {
  app: AppDriver;
  /** Another phone, for a second account. */
  secondApp: AppDriver;
  /** Sets the backend's clock until the test ends. The app reads it at launch. */
  setClock: (isoTime: string) => Promise<void>;
  /** Saves the page in light and dark mode. */
  capture: (name: string, page?: Page) => Promise<void>;
};

/** Longer than the app's transitions, which run outside CSS. */
const TRANSITION_DURATION_MS = 400;

/** Runs the test with a driver for `page`, and fails it if the app threw an uncaught error. */
async function provideApp(
  page: Page,
  runTest: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  await runTest(new AppDriver(page));
  expect(errors, "uncaught errors in the app").toEqual([]);
}

export const test = base.extend<Fixtures>({
  app: ({ page }, runTest) => provideApp(page, runTest),

  async secondApp({ browser }, runTest) {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), runTest);
    await context.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async setClock({}, runTest) {
    await runTest((isoTime) =>
      callControl("setClock", { time: Date.parse(isoTime) }),
    );
    await callControl("setClock", { time: null });
  },

  async capture({ page: defaultPage }, runTest, { outputDir }) {
    const directory = process.env.NOTINHA_SCREENSHOT_DIRECTORY ?? outputDir;
    await runTest(async (name, page = defaultPage) => {
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({
          path: join(directory, `${name}-${colorScheme}.png`),
          animations: "disabled",
          style: `#${PANEL_BUTTON_ID}, #error-toast { display: none }`,
        });
      }
    });
  },
});

export { expect };
