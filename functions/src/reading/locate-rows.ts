import { clamp, median, sortBy, sumBy } from "es-toolkit";

import { type CropStyle, STEP_WIDTH } from "./crop-text";
import { rateLegibility } from "./decode-text";
import { detectTextRegions } from "./detect-text";
import { type BoxRow, groupRows } from "./group-rows";
import { flipView, type PageView } from "./page-view";
import { recognizeBox } from "./recognize-text";
import { fitTextBox, flipBox, getBoxWidth, type TextBox } from "./text-box";

/** An upright view of a receipt's text, with the position of each row. */
export type Page = {
  view: PageView;
  rows: BoxRow[];
  /** That of the usual font, in pixels of the page. */
  characterWidth: number;
};

/** A view in one of its two orientations, and how well its text reads. */
type Probe = {
  view: PageView;
  boxes: TextBox[];
  legibility: number;
  characterWidth: number;
};

const PROBE_COUNT = 5;
/** In mask thicknesses. */
const PROBE_LENGTH = 16;
const PROBE_STYLE: CropStyle = { heightFactor: 2.6, scale: 0.75 };
/** In pixels of the page. */
const MIN_CHARACTER_WIDTH = 8;
const MAX_CHARACTER_WIDTH = 36;
/** The mask is too thin where the detector is unsure. Relative to the neighbours' median. */
const MIN_RELATIVE_THICKNESS = 0.85;
const MAX_RELATIVE_THICKNESS = 2;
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
  const pitch = median(texts.map((text) => text.pitch).filter(Number.isFinite));
  return {
    view,
    boxes,
    legibility: sumBy(texts, rateLegibility),
    characterWidth: clamp(
      (pitch * STEP_WIDTH) / PROBE_STYLE.scale || 0,
      MIN_CHARACTER_WIDTH,
      MAX_CHARACTER_WIDTH,
    ),
  };
}

/** Returns the runs of text of a straightened view, which the detector sees resized by `detectionScale`. */
export async function detectBoxes(
  view: PageView,
  detectionScale: number,
): Promise<TextBox[]> {
  const regions = await detectTextRegions(view, detectionScale);
  return smoothThicknesses(regions.map(fitTextBox));
}

/** Groups `boxes` into rows, and turns the view over if it is upside down. */
export async function locateRows(
  view: PageView,
  boxes: TextBox[],
): Promise<Page> {
  const [probe, flippedProbe] = await Promise.all([
    probeText(view, boxes),
    probeText(
      flipView(view),
      boxes.map((box) => flipBox(box, view)),
    ),
  ]);
  const upright =
    probe.legibility >= flippedProbe.legibility ? probe : flippedProbe;
  return {
    view: upright.view,
    rows: groupRows(upright.boxes),
    characterWidth: upright.characterWidth,
  };
}
