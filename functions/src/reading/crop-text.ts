import { clamp } from "es-toolkit";

import type { ModelInput } from "./inference-pool";
import { type PageView, sampleView } from "./page-view";
import { getCenterY, type TextBox } from "./text-box";

export type CropStyle = {
  /** The crop's height, in mask thicknesses. */
  heightFactor: number;
  /** Widens the characters. Recognition time grows in proportion. */
  stretch: number;
  /** Restores faded and shadowed text, but also amplifies noise. */
  isContrastStretched: boolean;
};

const CROP_HEIGHT = 48;
/** The recogniser emits one character or blank per step of this many pixels. */
const STEP_WIDTH = 8;
const MAX_CROP_WIDTH = 2400;
const MIN_CONTRAST = 24;

/** Returns the grey levels of the ink and of the paper. */
function measureLevels(pixels: Float32Array): [number, number] {
  const sample = pixels.filter((_, index) => index % 7 === 0).sort();
  const ink = sample[Math.floor(sample.length * 0.02)] ?? 0;
  const paper = sample[Math.floor(sample.length * 0.9)] ?? 0;
  return [Math.min(ink, paper - MIN_CONTRAST), paper];
}

/** Unrolls `box` along its centre line into an input of the recogniser, with values from -1 to 1. */
export function cropText(
  view: PageView,
  box: TextBox,
  style: CropStyle,
): ModelInput {
  const left = box.left - box.thickness;
  const sourceWidth = box.right + box.thickness - left;
  const pixelHeight = (style.heightFactor * box.thickness) / CROP_HEIGHT;
  const stepCount = Math.ceil(
    (sourceWidth * style.stretch) / pixelHeight / STEP_WIDTH,
  );
  const width = clamp(stepCount * STEP_WIDTH, 2 * STEP_WIDTH, MAX_CROP_WIDTH);
  const pixels = new Float32Array(width * CROP_HEIGHT);
  for (let column = 0; column < width; column++) {
    const x = left + (column * sourceWidth) / width;
    const top = getCenterY(box, x) - ((CROP_HEIGHT - 1) / 2) * pixelHeight;
    for (let row = 0; row < CROP_HEIGHT; row++)
      pixels[row * width + column] = sampleView(
        view,
        x,
        top + row * pixelHeight,
      );
  }
  const [black, white] = style.isContrastStretched
    ? measureLevels(pixels)
    : [0, 255];
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.max(
      -1,
      Math.min(1, (2 * ((pixels[index] ?? 0) - black)) / (white - black) - 1),
    );
  }
  return { data: pixels, width, height: CROP_HEIGHT };
}

/** Returns the stretch that makes a character `pitch` pixels wide in the crop. `characterWidth` is in mask thicknesses. */
export function computeStretch(
  pitch: number,
  characterWidth: number,
  heightFactor: number,
): number {
  return (pitch * heightFactor) / (CROP_HEIGHT * characterWidth);
}
