import type { Page } from "@playwright/test";

/** Opens the gallery from Scan and picks the files, in order. */
export async function pickFromGallery(
  page: Page,
  photos: Buffer[],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page
    .getByRole("button", { name: /Choose from gallery|Escolher da galeria/ })
    .click();
  await (
    await fileChooser
  ).setFiles(
    photos.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: "image/jpeg",
      buffer,
    })),
  );
}
