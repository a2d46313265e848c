import { percentile, range } from "es-toolkit";

import type { BoxRow } from "./group-rows";
import type { Page } from "./locate-rows";
import { type PageView, sampleView } from "./page-view";
import { getCenterY, type TextBox } from "./text-box";

/** In pixels of the page. */
const COLUMN_STEP = 2;
/** In mask thicknesses. They stay clear of the rows above and below. */
const BAND_OFFSETS = [-0.4, -0.2, 0, 0.2, 0.4];
/** In characters. A comma lies below the band, and so leaves a blank of up to two. */
const MIN_BLANK_WIDTH = 3;
/** In columns. The paper's brightness is local because of shadows. */
const PAPER_REACH = 12;
/** Relative to the contrast of the row's darkest strokes. */
const MIN_INK_CONTRAST = 0.5;
const DARKEST_STROKE_PERCENTILE = 97;

/** Returns the x of each column in which ink crosses the middle of `box`. */
function listInkPositions(view: PageView, box: TextBox): number[] {
  const positions = range(box.left, box.right, COLUMN_STEP);
  const columns = positions.map((x) => {
    const y = getCenterY(box, x);
    return BAND_OFFSETS.map((offset) =>
      sampleView(view, x, y + offset * box.thickness),
    );
  });
  const lightestLevels = columns.map((column) => Math.max(...column));
  const contrasts = columns.map((column, index) => {
    const nearbyLevels = lightestLevels.slice(
      Math.max(0, index - PAPER_REACH),
      index + PAPER_REACH,
    );
    return Math.max(...nearbyLevels) - Math.min(...column);
  });
  const minContrast =
    MIN_INK_CONTRAST * percentile(contrasts, DARKEST_STROKE_PERCENTILE);
  return positions.filter((_, index) => (contrasts[index] ?? 0) > minContrast);
}

/** Returns the parts of `box` that have ink. The recogniser drops characters beside a long blank. */
export function splitAtBlanks(
  { view, characterWidth }: Page,
  box: TextBox,
): BoxRow {
  const minBlankWidth = MIN_BLANK_WIDTH * characterWidth * box.thickness;
  const parts: TextBox[] = [];
  for (const x of listInkPositions(view, box)) {
    const lastPart = parts.at(-1);
    if (lastPart && x - lastPart.right < minBlankWidth) lastPart.right = x;
    else parts.push({ ...box, left: x, right: x });
  }
  return parts.filter(({ left, right }) => right - left > box.thickness / 2);
}
