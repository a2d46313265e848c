import { getMeanConfidence } from "@notinha/domain/reading/text-row";
import { meanBy, sortBy, sumBy } from "es-toolkit";

import { type CropStyle } from "./crop-text";
import { detectTextRegions } from "./detect-text";
import type { GrayImage } from "./gray-image";
import { type BoxRow, groupRows } from "./group-rows";
import { recognizeBox } from "./recognize-text";
import { straightenPage } from "./straighten-page";
import { fitTextBox, flipBox, type TextBox } from "./text-box";

/** An upright image of a receipt's text, with the position of each row. */
export type Page = { image: GrayImage; rows: BoxRow[]; characterWidth: number };

const DETECTION_SCALE = 0.5;
const PROBE_COUNT = 4;
/** In mask thicknesses. */
const PROBE_LENGTH = 14;
const PROBE_STYLE: CropStyle = { heightFactor: 2.4, stretch: 1 };

/** Picks short pieces of long boxes, spread over the page. */
function selectProbes(boxes: TextBox[]): TextBox[] {
  const longBoxes = sortBy(boxes, [({ left, right }) => left - right]).slice(
    0,
    3 * PROBE_COUNT,
  );
  return longBoxes
    .filter((_, index) => index % 3 === 0)
    .map((box) => ({
      ...box,
      right: Math.min(box.right, box.left + PROBE_LENGTH * box.thickness),
    }));
}

async function probeText(
  image: GrayImage,
  probes: TextBox[],
): Promise<{ confidence: number; characterCount: number }> {
  const texts = await Promise.all(
    probes.map((probe) => recognizeBox(image, probe, PROBE_STYLE)),
  );
  return {
    confidence: meanBy(texts, getMeanConfidence),
    characterCount: sumBy(texts, ({ text }) => text.length),
  };
}

export async function locateRows(photo: GrayImage): Promise<Page | null> {
  const image = await straightenPage(photo);
  if (!image) return null;
  const boxes = (await detectTextRegions(image, DETECTION_SCALE)).map(
    fitTextBox,
  );
  if (boxes.length === 0) return null;
  const probes = selectProbes(boxes);
  const flippedImage = {
    ...image,
    data: Uint8Array.from(image.data).reverse(),
  };
  const upright = await probeText(image, probes);
  const flipped = await probeText(
    flippedImage,
    probes.map((probe) => flipBox(probe, image)),
  );
  const length = sumBy(probes, (p) => (p.right - p.left) / p.thickness + 1);
  if (flipped.confidence > upright.confidence)
    return {
      image: flippedImage,
      rows: groupRows(boxes.map((box) => flipBox(box, image))),
      characterWidth: length / flipped.characterCount,
    };
  return {
    image,
    rows: groupRows(boxes),
    characterWidth: length / upright.characterCount,
  };
}
