import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import { getButton, pressButton } from "./buttons";
import { expect } from "./fixtures";
import { waitForMailText } from "./mail-steps";

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@notinha.test`;
}

/** Pastes the whole message into the code field, which finds the code in it. */
export async function enterReceivedCode(
  page: Page,
  address: string,
): Promise<void> {
  const text = await waitForMailText(address);
  await page.getByRole("textbox", { name: "Code" }).fill(text);
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await pressButton(page, "Continue with e-mail");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await pressButton(page, "Send code");
  await enterReceivedCode(page, email);
}

export async function signInWithPassword(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await pressButton(page, "Continue with e-mail");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await pressButton(page, "Use a password");
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Sign in");
}

/** Returns the confirmation dialog. */
export async function requestSignOut(page: Page): Promise<Locator> {
  await page.getByRole("tab", { name: "Me" }).click();
  await pressButton(page, "Sign out");
  return page.getByRole("alertdialog");
}

export async function confirmSignOut(dialog: Locator): Promise<void> {
  await pressButton(dialog, "Sign out");
  await expect(getButton(dialog.page(), "Continue with e-mail")).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await confirmSignOut(await requestSignOut(page));
}

export function expectMapTab(page: Page): Promise<void> {
  return expect(
    page.getByRole("tab", { name: "Map", selected: true }),
  ).toBeVisible();
}
