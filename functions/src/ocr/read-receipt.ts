import type { LocalDate } from "@notinha/domain/primitives";
import { interpretPhotos } from "@notinha/domain/reading/interpret-photos";
import type { ReadingResult } from "@notinha/domain/reading/receipt-reading";
import type { TextRow } from "@notinha/domain/reading/text-row";

import { decodeGrayImage } from "./gray-image";
import { locateRows } from "./locate-rows";
import { readQrCode } from "./read-qr-code";
import { recognizeRow } from "./recognize-text";

/** Reads one receipt from its stored photos, given from top to bottom. */
export async function readReceipt(
  images: Buffer[],
  today: LocalDate,
): Promise<ReadingResult> {
  const photos: TextRow[][] = [];
  let qrFields = null;
  for (const image of images) {
    const photo = await decodeGrayImage(image);
    qrFields ??= await readQrCode(photo);
    const page = await locateRows(photo);
    if (!page) continue;
    photos.push(
      await Promise.all(
        page.rows.map(async (row): Promise<TextRow> => ({
          attempts: [
            await recognizeRow(page.image, row, {
              heightFactor: 2.4,
              stretch: 1,
            }),
          ],
        })),
      ),
    );
  }
  return interpretPhotos(photos, qrFields, today).result;
}
