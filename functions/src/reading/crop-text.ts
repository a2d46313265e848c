import { clamp, range } from "es-toolkit";

import type { GrayImage } from "./gray-image";
import { type PageView, sampleColumns } from "./page-view";
import { getCenterY, type TextBox } from "./text-box";

export type CropStyle = {
  /** The crop's height, in mask thicknesses. */
  heightFactor: number;
  /** Pixels of the crop per pixel of the page, horizontally. */
  scale: number;
};

const CROP_HEIGHT = 32;
/** The recogniser emits one character or blank per step of this many pixels. */
export const STEP_WIDTH = 4;
const MAX_STEP_COUNT = 600;
/** In mask thicknesses. */
const MARGIN = 0.7;

/** Unrolls `box` along its centre line into an input of the recogniser. */
export function cropText(
  view: PageView,
  box: TextBox,
  { heightFactor, scale }: CropStyle,
): GrayImage {
  const left = box.left - MARGIN * box.thickness;
  const sourceWidth = box.right + MARGIN * box.thickness - left;
  const pixelHeight = (heightFactor * box.thickness) / CROP_HEIGHT;
  const width =
    STEP_WIDTH *
    clamp(Math.round((sourceWidth * scale) / STEP_WIDTH), 2, MAX_STEP_COUNT);
  const columnTops = range(width).map((column) => {
    const x = left + (column * sourceWidth) / width;
    return { x, y: getCenterY(box, x) - ((CROP_HEIGHT - 1) / 2) * pixelHeight };
  });
  return sampleColumns(view, columnTops, pixelHeight, CROP_HEIGHT);
}
