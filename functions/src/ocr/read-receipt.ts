import type { QrFields } from "@notinha/domain/fiscal/qr-payload";
import type { LocalDate } from "@notinha/domain/primitives";
import {
  chooseReading,
  isSatisfactory,
} from "@notinha/domain/reading/choose-reading";
import { interpretPhotos } from "@notinha/domain/reading/interpret-photos";
import type { Interpretation } from "@notinha/domain/reading/interpret-rows";
import type { ReadingResult } from "@notinha/domain/reading/receipt-reading";

import { decodeGrayImage, type GrayImage, openGrayImage } from "./gray-image";
import { locateRows } from "./locate-rows";
import { readEnlargedQrCode, readQrCode } from "./read-qr-code";
import {
  type RecognizedPage,
  recognizePage,
  RETRY_STYLES,
  retryRows,
} from "./recognize-page";
import { straightenPage } from "./straighten-page";

/** Relative to the straightened page. The second separates touching rows, at more than twice the cost. */
const FIRST_DETECTION_SCALE = 0.56;
const SECOND_DETECTION_SCALE = 0.85;
/** On sharp's scale. A photo without text is of something else when it is this sharp, and otherwise blurred. */
const MIN_SHARPNESS = 1.5;

/** The QR code is near the end of the receipt, so the search starts at the last photo. */
async function findQrFields(
  photos: GrayImage[],
  readFields: (photo: GrayImage) => Promise<QrFields | null>,
): Promise<QrFields | null> {
  for (const photo of photos.slice(-2).reverse()) {
    const qrFields = await readFields(photo);
    if (qrFields) return qrFields;
  }
  return null;
}

async function recognizePages(
  images: GrayImage[],
  detectionScale: number,
  qrFields: QrFields | null,
): Promise<RecognizedPage[]> {
  const pages: RecognizedPage[] = [];
  for (const image of images) {
    const page = await locateRows(image, detectionScale);
    if (page) pages.push(await recognizePage(page, qrFields));
  }
  return pages;
}

/** Interprets the pages, recognising doubtful rows again until none is left or the styles run out. */
async function interpretWithRetries(
  pages: RecognizedPage[],
  qrFields: QrFields | null,
  today: LocalDate,
): Promise<Interpretation> {
  const photoRows = pages.map(({ rows }) => rows);
  let interpretation = interpretPhotos(photoRows, qrFields, today);
  for (const style of RETRY_STYLES) {
    const { doubtfulRows } = interpretation;
    if (doubtfulRows.length === 0) break;
    await Promise.all(
      pages.map((page) => retryRows(page, doubtfulRows, style)),
    );
    interpretation = interpretPhotos(photoRows, qrFields, today);
  }
  return interpretation;
}

async function explainAbsentText(photos: GrayImage[]): Promise<ReadingResult> {
  const statistics = await Promise.all(
    photos.map((photo) => openGrayImage(photo).stats()),
  );
  return {
    failReason: statistics.some(({ sharpness }) => sharpness >= MIN_SHARPNESS)
      ? "notReceipt"
      : "unreadable",
  };
}

/** Reads one receipt from its stored photos, which overlap and are ordered from top to bottom. */
export async function readReceipt(
  images: Buffer[],
  today: LocalDate,
): Promise<ReadingResult> {
  const photos = await Promise.all(images.map(decodeGrayImage));
  const [straightenedPages, quickQrFields] = await Promise.all([
    Promise.all(photos.map(straightenPage)),
    findQrFields(photos, readQrCode),
  ]);
  const pageImages = straightenedPages.filter((image) => image !== null);
  if (pageImages.length === 0) return explainAbsentText(photos);

  const pages = await recognizePages(
    pageImages,
    FIRST_DETECTION_SCALE,
    quickQrFields,
  );
  let interpretation = await interpretWithRetries(pages, quickQrFields, today);
  const qrFields =
    quickQrFields ??
    (interpretation.needsQrCode
      ? await findQrFields(photos, readEnlargedQrCode)
      : null);
  if (qrFields !== quickQrFields)
    interpretation = await interpretWithRetries(pages, qrFields, today);
  if (isSatisfactory(interpretation)) return interpretation.result;

  const secondPages = await recognizePages(
    pageImages,
    SECOND_DETECTION_SCALE,
    qrFields,
  );
  return chooseReading(
    interpretation,
    await interpretWithRetries(secondPages, qrFields, today),
  );
}
