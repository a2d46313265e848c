import type { Page } from "@playwright/test";

import type { StoreBehavior } from "@/test/services/store-billing-fake";

async function pressPanelControl(
  page: Page,
  role: "radio" | "button",
  name: string,
): Promise<void> {
  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole(role, { name, exact: true }).click();
  await page.getByRole("button", { name: "Close panel" }).click();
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
