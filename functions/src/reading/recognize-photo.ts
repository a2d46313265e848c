import type { TextRow } from "@notinha/domain/reading/text-row";
import { mapAsync, sumBy } from "es-toolkit";

import type { GrayImage } from "./gray-image";
import { detectBoxes, locateRows } from "./locate-rows";
import { measureText } from "./measure-text";
import { type RowStyles, recognizeRow } from "./recognize-text";
import { getRowRegion } from "./row-region";
import { WORKER_COUNT } from "./run-model";
import { straightenPage } from "./straighten-page";
import { getBoxWidth } from "./text-box";

/** The settings of one pass over a photo. */
export type PassSettings = {
  /** The size at which the text's direction and size are measured. */
  coarsePixelCount: number;
  /** The size at which rows are detected, relative to the straightened page. */
  detectionScale: number;
  rowStyles: RowStyles;
};

/**
 * The work budget of one photo: the length of its text, in mask thicknesses, of which a character
 * takes 1 to 1.5. A receipt of 150 two-row items has about 13,000.
 */
const MAX_TEXT_LENGTH = 24_000;
/** More than the workers, so that none is idle while this thread crops and decodes. */
const MAX_PENDING_ROW_COUNT = 2 * WORKER_COUNT;

/** Returns the rows of the photo at `imageIndex` from top to bottom, or null when it exceeds the work budget. */
export async function recognizePhoto(
  photo: GrayImage,
  imageIndex: number,
  settings: PassSettings,
): Promise<TextRow[] | null> {
  const geometry = await measureText(photo, settings.coarsePixelCount);
  if (!geometry) return [];
  const view = await straightenPage(photo, geometry);
  const boxes = await detectBoxes(view, settings.detectionScale);
  if (boxes.length === 0) return [];
  const textLength = sumBy(boxes, (box) => getBoxWidth(box) / box.thickness);
  if (textLength > MAX_TEXT_LENGTH) return null;

  const page = await locateRows(view, boxes);
  return mapAsync(
    page.rows,
    async (boxRow) => ({
      ...(await recognizeRow(page, boxRow, settings.rowStyles)),
      region: getRowRegion(page.view, boxRow, imageIndex),
    }),
    { concurrency: MAX_PENDING_ROW_COUNT },
  );
}
