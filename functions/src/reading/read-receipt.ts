import type { QrFields } from "@notinha/domain/fiscal/qr-payload";
import type { LocalDate } from "@notinha/domain/primitives";
import {
  chooseReading,
  isFinalInterpretation,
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
import { traceRows } from "./trace-rows";

/** `detectionScale` is relative to the straightened page. */
type Resolution = { surveyPixelCount: number; detectionScale: number };

const FIRST_RESOLUTION: Resolution = {
  surveyPixelCount: 300_000,
  detectionScale: 0.56,
};
/** Finds smaller text, at three times the cost. */
const SECOND_RESOLUTION: Resolution = {
  surveyPixelCount: 1_000_000,
  detectionScale: 0.72,
};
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

/** One photo at a time, which bounds memory. */
async function recognizePages(
  photos: GrayImage[],
  resolution: Resolution,
  pendingQrFields: Promise<QrFields | null>,
): Promise<RecognizedPage[]> {
  const pages: RecognizedPage[] = [];
  for (const photo of photos) {
    const view = await straightenPage(photo, resolution.surveyPixelCount);
    const page = view && (await locateRows(view, resolution.detectionScale));
    if (page) pages.push(await recognizePage(page, await pendingQrFields));
  }
  return pages;
}

async function recognizeTracedPages(
  pages: RecognizedPage[],
  qrFields: QrFields | null,
): Promise<RecognizedPage[]> {
  const tracedPages: RecognizedPage[] = [];
  for (const { page } of pages)
    tracedPages.push(
      await recognizePage({ ...page, rows: traceRows(page) }, qrFields),
    );
  return tracedPages;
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
  // The QR code is decoded on this thread while the workers detect text.
  const pendingQrFields = findQrFields(photos, readQrCode);
  const [quickQrFields, pages] = await Promise.all([
    pendingQrFields,
    recognizePages(photos, FIRST_RESOLUTION, pendingQrFields),
  ]);
  let interpretation = await interpretWithRetries(pages, quickQrFields, today);
  const qrFields =
    quickQrFields ??
    (interpretation.needsQrCode
      ? await findQrFields(photos, readEnlargedQrCode)
      : null);
  if (qrFields !== quickQrFields)
    interpretation = interpretPhotos(
      pages.map(({ rows }) => rows),
      qrFields,
      today,
    );
  const interpretations = [interpretation];
  const isFinished = () => interpretations.some(isFinalInterpretation);

  if (!isFinished()) {
    const tracedPages = await recognizeTracedPages(pages, qrFields);
    interpretations.push(
      await interpretWithRetries(tracedPages, qrFields, today),
    );
  }
  if (!isFinished()) {
    const secondPages = await recognizePages(
      photos,
      SECOND_RESOLUTION,
      Promise.resolve(qrFields),
    );
    if (pages.length + secondPages.length === 0)
      return explainAbsentText(photos);
    interpretations.push(
      await interpretWithRetries(secondPages, qrFields, today),
    );
  }
  return chooseReading(interpretations);
}
