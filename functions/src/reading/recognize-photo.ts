import type { TextRow } from "@notinha/domain/reading/text-row";
import { sumBy } from "es-toolkit";

import type { GrayImage } from "./gray-image";
import { detectBoxes, locateRows } from "./locate-rows";
import { measureText } from "./measure-text";
import { recognizePage } from "./recognize-page";
import { straightenPage } from "./straighten-page";
import { getBoxWidth } from "./text-box";

/** How closely a photo is searched for text. */
export type Resolution = {
  /** The size at which the text's direction and size are measured. */
  coarsePixelCount: number;
  /** The size at which rows are detected, relative to the straightened page. */
  detectionScale: number;
};

/**
 * The work budget of one photo: the length of its text, in mask thicknesses, of which a character
 * takes 1 to 1.5. A receipt of 150 two-row items has about 13,000.
 */
const MAX_TEXT_LENGTH = 24_000;

/** Returns the rows of the photo at `imageIndex` from top to bottom, or null when it exceeds the work budget. */
export async function recognizePhoto(
  photo: GrayImage,
  imageIndex: number,
  { coarsePixelCount, detectionScale }: Resolution,
): Promise<TextRow[] | null> {
  const geometry = await measureText(photo, coarsePixelCount);
  if (!geometry) return [];
  const view = await straightenPage(photo, geometry);
  const boxes = await detectBoxes(view, detectionScale);
  if (boxes.length === 0) return [];
  const textLength = sumBy(boxes, (box) => getBoxWidth(box) / box.thickness);
  if (textLength > MAX_TEXT_LENGTH) return null;
  return recognizePage(await locateRows(view, boxes), imageIndex);
}
