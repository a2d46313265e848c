import type { Locator, Page } from "@playwright/test";

/** A string must equal the button's accessible name. Use a pattern to match a part of it. */
export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return getButton(scope, name).click();
}

/** Covered screens stay in the page, so the last match belongs to the screen in front. */
export function pressLastButton(page: Page, name: RegExp): Promise<void> {
  return getButton(page, name).last().click();
}
