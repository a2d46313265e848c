import type { QrFields } from "@notinha/domain/fiscal/qr-payload";
import type { LocalDate } from "@notinha/domain/primitives";
import {
  chooseReading,
  isFinalInterpretation,
} from "@notinha/domain/reading/choose-reading";
import { groupPhotos } from "@notinha/domain/reading/group-photos";
import { interpretPhotos } from "@notinha/domain/reading/interpret-photos";
import type { RecognizedPhoto } from "@notinha/domain/reading/photo-summary";
import type {
  ReadingResult,
  SeveralPurchases,
} from "@notinha/domain/reading/receipt-reading";
import type { TextRow } from "@notinha/domain/reading/text-row";

import {
  decodeGrayImage,
  type GrayImage,
  openGrayImage,
  renderGrayImage,
} from "./gray-image";
import { readEnlargedQrCode, readQrCode } from "./read-qr-code";
import { recognizePhoto, type PassSettings } from "./recognize-photo";
import type { RowStyle } from "./recognize-text";

type Photo = RecognizedPhoto & { image: GrayImage; imageIndex: number };

const LOOSE_CROP: RowStyle = { heightFactor: 2.65, pitch: 11 };
const TIGHT_CROP: RowStyle = { heightFactor: 2.3, pitch: 12.4 };

const FIRST_PASS: PassSettings = {
  coarsePixelCount: 300_000,
  detectionScale: 0.38,
  rowStyles: [LOOSE_CROP, TIGHT_CROP],
};
/** Finds smaller text, separates rows that touch and crops them differently, at twice the cost. */
const SECOND_PASS: PassSettings = {
  coarsePixelCount: 900_000,
  detectionScale: 0.54,
  rowStyles: [TIGHT_CROP, LOOSE_CROP],
};
/** On sharp's scale. A photo without text is of something else when it is this sharp, and otherwise blurred. */
const MIN_SHARPNESS = 1.5;
/** The mean grey level of a screenshot in dark mode is below this. */
const MAX_DARK_LEVEL = 80;

/** The QR code is near the end of the receipt, so only the last two photos are searched. */
async function findEnlargedQrCode(photos: Photo[]): Promise<QrFields | null> {
  for (const { image } of photos.slice(-2).reverse()) {
    const qrFields = await readEnlargedQrCode(image);
    if (qrFields) return qrFields;
  }
  return null;
}

/** The models read only dark text on a light background. */
async function negateIfDark(image: GrayImage): Promise<GrayImage> {
  const { channels } = await openGrayImage(image).stats();
  return channels.every(({ mean }) => mean < MAX_DARK_LEVEL)
    ? renderGrayImage(openGrayImage(image).negate())
    : image;
}

async function explainAbsentText(photos: Photo[]): Promise<ReadingResult> {
  const statistics = await Promise.all(
    photos.map(({ image }) => openGrayImage(image).stats()),
  );
  return {
    failReason: statistics.some(({ sharpness }) => sharpness >= MIN_SHARPNESS)
      ? "notReceipt"
      : "unreadable",
  };
}

/** Interprets the `photos` of one purchase, from top to bottom, and recognises them again if the result is doubtful. */
async function readPurchase(
  photos: Photo[],
  today: LocalDate,
): Promise<ReadingResult> {
  const firstRows = photos.map(({ rows }) => rows);
  let qrFields = photos.findLast((photo) => photo.qrFields)?.qrFields ?? null;
  let interpretation = interpretPhotos(firstRows, qrFields, today);
  if (!qrFields && interpretation.needsQrCode) {
    qrFields = await findEnlargedQrCode(photos);
    if (qrFields) interpretation = interpretPhotos(firstRows, qrFields, today);
  }
  if (isFinalInterpretation(interpretation)) return interpretation.result;

  const isRefused = "failReason" in interpretation.result;
  const secondRows: TextRow[][] = [];
  for (const { image, imageIndex } of photos) {
    const rows = await recognizePhoto(
      isRefused ? await negateIfDark(image) : image,
      imageIndex,
      SECOND_PASS,
    );
    if (!rows) return { failReason: "tooManyLines" };
    secondRows.push(rows);
  }
  if (!qrFields && [...firstRows, ...secondRows].flat().length === 0)
    return explainAbsentText(photos);
  return chooseReading([
    interpretation,
    interpretPhotos(secondRows, qrFields, today),
  ]);
}

/** Reads a receipt from its stored photos, in any order, or separates them when they show several. */
export async function readReceipt(
  images: Buffer[],
  today: LocalDate,
): Promise<ReadingResult | SeveralPurchases> {
  const photos: Photo[] = [];
  // One photo at a time, which bounds memory.
  for (const [imageIndex, bytes] of images.entries()) {
    const image = await decodeGrayImage(bytes);
    const [rows, qrFields] = await Promise.all([
      recognizePhoto(image, imageIndex, FIRST_PASS),
      readQrCode(image),
    ]);
    if (!rows) return { failReason: "tooManyLines" };
    photos.push({ image, imageIndex, rows, qrFields });
  }
  const groups = groupPhotos(photos, today);
  if (groups.length > 1)
    return {
      imageIndexesByPurchase: groups.map((group) => [
        ...group.orderedIndexes,
        ...group.redundantIndexes,
      ]),
    };
  const orderedIndexes = groups.flatMap((group) => group.orderedIndexes);
  return readPurchase(
    orderedIndexes.flatMap((index) => photos[index] ?? []),
    today,
  );
}
