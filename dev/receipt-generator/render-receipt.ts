import { range } from "es-toolkit";

import {
  type Drawing,
  drawPaper,
  type PrintOptions,
  ROW_HEIGHT,
} from "./draw-paper";
import {
  type FormatOptions,
  formatPaymentSlip,
  formatReceipt,
  LOOKUP_URL,
} from "./format-receipt";
import { photographPaper, type PhotoOptions } from "./photograph-paper";
import type { SampleReceipt } from "./sample-receipt";

export type RenderOptions = FormatOptions & PhotoOptions & PrintOptions;

/** A hand-held photo of a receipt on a table. */
export const TABLE_PHOTO: RenderOptions = {
  hasTable: true,
  skewDegrees: 2.5,
  shadowOpacity: 0.18,
  blurSigma: 0.5,
};

/** A photo too blurry to read. */
export const BLURRY_PHOTO: RenderOptions = { ...TABLE_PHOTO, blurSigma: 9 };

const SECTION_OVERLAP = 8 * ROW_HEIGHT;

function drawReceipt(receipt: SampleReceipt, options: RenderOptions): Drawing {
  const qrPayload =
    receipt.accessKey && `${LOOKUP_URL}?p=${receipt.accessKey}|3|1`;
  return drawPaper(formatReceipt(receipt, options), qrPayload, options);
}

/** Returns a JPEG of the whole receipt. */
export function renderReceipt(
  receipt: SampleReceipt,
  options: RenderOptions = {},
): Promise<Buffer> {
  return photographPaper(drawReceipt(receipt, options), options);
}

/** Returns `sectionCount` JPEGs from top to bottom, each overlapping the next. */
export function renderReceiptSections(
  receipt: SampleReceipt,
  sectionCount: number,
  options: RenderOptions = {},
): Promise<Buffer[]> {
  const paper = drawReceipt(receipt, options);
  const stride = (paper.height - SECTION_OVERLAP) / sectionCount;
  return Promise.all(
    range(sectionCount).map((index) =>
      photographPaper(paper, options, {
        top: index * stride,
        height: stride + SECTION_OVERLAP,
      }),
    ),
  );
}

/** Returns a JPEG of the card terminal's slip for the purchase, which is not a receipt. */
export function renderPaymentSlip(
  receipt: SampleReceipt,
  options: RenderOptions = {},
): Promise<Buffer> {
  return photographPaper(
    drawPaper(formatPaymentSlip(receipt), null, options),
    options,
  );
}
