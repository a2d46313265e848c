import { READING_DATE } from "@/test/support/reading-factories";

import { normalizeImage } from "../normalize-image";
import { readReceipt } from "../read-receipt";

/** Stores and reads `photos` as an upload does. */
export async function readPhotos(
  ...photos: Buffer[]
): ReturnType<typeof readReceipt> {
  const storedImages = await Promise.all(photos.map(normalizeImage));
  return readReceipt(
    storedImages.map(({ image }) => image),
    READING_DATE,
  );
}
