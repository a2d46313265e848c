import { extractCode } from "@notinha/domain/accounts/sign-in-code";
import type { Page } from "@playwright/test";

import { getWebUrl } from "@/dev/stack/addresses";

import { getTestStackAddress } from "../stack-address";
import { waitForMailText } from "./mail-steps";

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

export async function openModeratorPage(page: Page): Promise<void> {
  await page.goto(`${getWebUrl(getTestStackAddress())}/admin`);
}

/** Signs in on the open moderator page with a code from the inbox, in either language. */
export async function signInWithCode(page: Page, email: string): Promise<void> {
  await page.getByLabel("E-mail").fill(email);
  await page.keyboard.press("Enter");
  const text = await waitForMailText(email);
  await page.getByLabel(/^(Code|Código)$/).fill(extractCode(text));
  await page.keyboard.press("Enter");
}
