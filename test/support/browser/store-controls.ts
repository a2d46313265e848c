import type { Page } from "@playwright/test";

import type { StoreBehavior } from "@/test/services/store-billing-fake";

import { pressButton } from "./buttons";

async function pressPanelControl(
  page: Page,
  role: "radio" | "button",
  name: string,
): Promise<void> {
  await pressButton(page, "Dev panel");
  await page.getByRole(role, { name, exact: true }).click();
  await pressButton(page, "Close panel");
}

export function setStoreBehavior(
  page: Page,
  behavior: StoreBehavior,
): Promise<void> {
  return pressPanelControl(page, "radio", behavior);
}

export function triggerStoreEvent(
  page: Page,
  label: "Complete payment" | "Cancel renewal" | "Lapse" | "Refund",
): Promise<void> {
  return pressPanelControl(page, "button", label);
}
