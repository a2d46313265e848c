import { type GrayImage, samplePixel } from "./gray-image";
import type { ModelInput } from "./inference-pool";
import { getCenterY, type TextBox } from "./text-box";

export type CropStyle = {
  /** The crop's height, in mask thicknesses. */
  heightFactor: number;
  /** Widens the characters. Recognition time grows in proportion. */
  stretch: number;
};

const CROP_HEIGHT = 48;
/** The recogniser emits one character or blank per step of this many pixels. */
export const STEP_WIDTH = 8;
const MAX_CROP_WIDTH = 2400;
/** In mask thicknesses. */
const SIDE_MARGIN = 1;
const MIN_CONTRAST = 24;
const PAPER_VALUE = 0.8;

/** Maps the paper to `PAPER_VALUE` and the ink to its negative, which restores faded and shadowed text. */
function stretchContrast(pixels: Float32Array): Float32Array {
  const sample = pixels.filter((_, index) => index % 7 === 0).sort();
  const ink = sample[Math.floor(sample.length * 0.02)] ?? 0;
  const paper = sample[Math.floor(sample.length * 0.9)] ?? 0;
  const contrast = Math.max(MIN_CONTRAST, paper - ink);
  return pixels.map((value) =>
    Math.max(
      -1,
      Math.min(1, PAPER_VALUE * (1 - (2 * (paper - value)) / contrast)),
    ),
  );
}

/** Unrolls `box` along its centre line into an input of the recogniser. */
export function cropText(
  page: GrayImage,
  box: TextBox,
  { heightFactor, stretch }: CropStyle,
): ModelInput {
  const left = box.left - SIDE_MARGIN * box.thickness;
  const sourceWidth = box.right + SIDE_MARGIN * box.thickness - left;
  const pixelHeight = (heightFactor * box.thickness) / CROP_HEIGHT;
  const stepCount = Math.ceil(
    (sourceWidth * stretch) / pixelHeight / STEP_WIDTH,
  );
  const width = Math.min(MAX_CROP_WIDTH, Math.max(2, stepCount) * STEP_WIDTH);
  const pixels = new Float32Array(width * CROP_HEIGHT);
  for (let column = 0; column < width; column++) {
    const x = left + (column * sourceWidth) / width;
    const top = getCenterY(box, x) - ((CROP_HEIGHT - 1) / 2) * pixelHeight;
    for (let row = 0; row < CROP_HEIGHT; row++)
      pixels[row * width + column] = samplePixel(
        page,
        x,
        top + row * pixelHeight,
      );
  }
  return { data: stretchContrast(pixels), width, height: CROP_HEIGHT };
}
