import { getMeanConfidence } from "@notinha/domain/reading/text-row";
import { clamp, meanBy, median, sortBy, sumBy } from "es-toolkit";

import type { CropStyle } from "./crop-text";
import { detectTextRegions } from "./detect-text";
import { type BoxRow, groupRows } from "./group-rows";
import { flipView, type PageView } from "./page-view";
import { recognizeBox } from "./recognize-text";
import { fitTextBox, flipBox, getBoxWidth, type TextBox } from "./text-box";

/** An upright view of a receipt's text, with the position of each row. */
export type Page = {
  view: PageView;
  rows: BoxRow[];
  /** In mask thicknesses. */
  characterWidth: number;
};

type Probe = { confidence: number; characterWidth: number };

const PROBE_COUNT = 4;
/** In mask thicknesses. */
const PROBE_LENGTH = 14;
const PROBE_STYLE: CropStyle = {
  heightFactor: 2.6,
  stretch: 1,
  isContrastStretched: false,
};
/** Upright probes score 0.83 to 0.99 on real photos, and upside-down ones at most 0.60. */
const MIN_UPRIGHT_CONFIDENCE = 0.8;
const MIN_CHARACTER_WIDTH = 0.8;
const MAX_CHARACTER_WIDTH = 1.7;
/** The mask is too thin where the detector is unsure, and too thick where rows touch. Relative to the neighbours' median. */
const MIN_RELATIVE_THICKNESS = 0.85;
const MAX_RELATIVE_THICKNESS = 1.5;
const NEIGHBOR_COUNT = 12;

/** `boxes` are from top to bottom. The comparison is local because perspective changes the text's size. */
function smoothThicknesses(boxes: TextBox[]): TextBox[] {
  return boxes.map((box, index) => {
    const neighbors = boxes.slice(
      Math.max(0, index - NEIGHBOR_COUNT),
      index + NEIGHBOR_COUNT,
    );
    const usualThickness = median(
      neighbors.flatMap(({ centerLine, thickness }) =>
        centerLine.map(() => thickness),
      ),
    );
    return {
      ...box,
      thickness: clamp(
        box.thickness,
        MIN_RELATIVE_THICKNESS * usualThickness,
        MAX_RELATIVE_THICKNESS * usualThickness,
      ),
    };
  });
}

/** Recognises the beginnings of a few long boxes. */
async function probeText(view: PageView, boxes: TextBox[]): Promise<Probe> {
  const samples = sortBy(boxes, [(box) => -getBoxWidth(box)])
    .filter((_, index) => index % 3 === 0)
    .slice(0, PROBE_COUNT)
    .map((box) => ({
      ...box,
      right: Math.min(box.right, box.left + PROBE_LENGTH * box.thickness),
    }));
  const texts = await Promise.all(
    samples.map((box) => recognizeBox(view, box, PROBE_STYLE)),
  );
  const characterWidth =
    sumBy(samples, (box) => getBoxWidth(box) / box.thickness + 1) /
    sumBy(texts, ({ text }) => text.length);
  return {
    confidence: meanBy(texts, getMeanConfidence),
    characterWidth: clamp(
      characterWidth,
      MIN_CHARACTER_WIDTH,
      MAX_CHARACTER_WIDTH,
    ),
  };
}

/** Finds the rows of a straightened view, and turns it over if it is upside down. Returns null when it has no text. */
export async function locateRows(
  view: PageView,
  detectionScale: number,
): Promise<Page | null> {
  const boxes = smoothThicknesses(
    (await detectTextRegions(view, detectionScale)).map(fitTextBox),
  );
  if (boxes.length === 0) return null;
  const probe = await probeText(view, boxes);
  if (probe.confidence < MIN_UPRIGHT_CONFIDENCE) {
    const flippedView = flipView(view);
    const flippedBoxes = boxes.map((box) => flipBox(box, view));
    const { confidence, characterWidth } = await probeText(
      flippedView,
      flippedBoxes,
    );
    if (confidence > probe.confidence)
      return {
        view: flippedView,
        rows: groupRows(flippedBoxes),
        characterWidth,
      };
  }
  return {
    view,
    rows: groupRows(boxes),
    characterWidth: probe.characterWidth,
  };
}
