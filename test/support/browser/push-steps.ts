import type { Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";

import { pressButton } from "./buttons";

/** Runs `action`, and waits until the backend has stored the push token that it makes the app register. */
export async function waitForPushRegistration(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  await Promise.all([
    page.waitForResponse(
      (response) =>
        Boolean(response.request().postData()?.includes("registerPushToken")),
      // The test's timeout applies, since `action` can have several steps.
      { timeout: 0 },
    ),
    action(),
  ]);
}

/** Taps the push whose title starts with `title`. The dev panel keeps it, whereas its banner expires. */
export async function tapPush(page: Page, title: string): Promise<void> {
  await pressButton(page, "Dev panel");
  await pressButton(page, new RegExp(`^Tap "${escapeRegExp(title)}`));
}
