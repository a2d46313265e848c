import type { Page } from "@playwright/test";

/** Shows `barcode` to the open scanner's stand-in camera. */
export async function scanBarcode(page: Page, barcode: string): Promise<void> {
  const input = page.getByLabel("Barcode in front of the camera");
  await input.fill(barcode);
  await input.press("Enter");
}
