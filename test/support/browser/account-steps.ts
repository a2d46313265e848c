import type { Page } from "@playwright/test";

import { pressButton } from "./buttons";
import { waitForMail } from "./fixtures";

/** Pastes the whole message into the code field, which finds the code in it. */
export async function enterReceivedCode(
  page: Page,
  address: string,
): Promise<void> {
  const { text } = await waitForMail(address);
  await page.getByRole("textbox", { name: "Code" }).fill(text);
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await pressButton(page, "Continue with e-mail");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await pressButton(page, "Send code");
  await enterReceivedCode(page, email);
}
