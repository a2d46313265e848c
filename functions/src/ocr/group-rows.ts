import { meanBy, median, minBy, sortBy } from "es-toolkit";

import { createSlopeField, type SlopeField, traceRow } from "./slope-field";
import { getBoxWidth, getCenterY, mergeBoxes, type TextBox } from "./text-box";

/** The boxes of one printed row, from left to right. */
export type BoxRow = TextBox[];

/** `level` is the y at which the row crosses the middle of the page. */
type LevelledRow = { boxes: TextBox[]; level: number };

/** All three are in mask thicknesses. */
const MAX_LEVEL_DIFFERENCE = 1.15;
const MAX_HORIZONTAL_OVERLAP = 1.5;
const MAX_MERGED_GAP = 3;

function computeLevel(
  box: TextBox,
  field: SlopeField,
  middleX: number,
): number {
  const x = Math.max(box.left, Math.min(box.right, middleX));
  return traceRow(field, { x, y: getCenterY(box, x) }, middleX);
}

function getHorizontalOverlap(first: TextBox, second: TextBox): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

/** Neighbouring words are recognised better together than apart. */
function mergeNeighbors(boxes: TextBox[], thickness: number): BoxRow {
  const mergedBoxes: TextBox[] = [];
  for (const box of sortBy(boxes, ["left"])) {
    const previousBox = mergedBoxes.at(-1);
    if (
      previousBox &&
      box.left - previousBox.right < MAX_MERGED_GAP * thickness
    )
      mergedBoxes.splice(-1, 1, mergeBoxes(previousBox, box));
    else mergedBoxes.push(box);
  }
  return mergedBoxes;
}

/** Returns the rows from top to bottom. */
export function groupRows(boxes: TextBox[]): BoxRow[] {
  const field = createSlopeField(boxes);
  const thickness = median(boxes.map((box) => box.thickness));
  const middleX = meanBy(
    boxes.flatMap((box) => box.centerLine),
    ({ x }) => x,
  );
  const rows: LevelledRow[] = [];
  // The longest boxes have the most reliable levels, so they start the rows.
  for (const box of sortBy(boxes, [(other) => -getBoxWidth(other)])) {
    const level = computeLevel(box, field, middleX);
    const candidateRows = rows.filter(
      (row) =>
        Math.abs(row.level - level) < MAX_LEVEL_DIFFERENCE * thickness &&
        row.boxes.every(
          (other) =>
            getHorizontalOverlap(box, other) <
            MAX_HORIZONTAL_OVERLAP * thickness,
        ),
    );
    const nearestRow = minBy(candidateRows, (row) =>
      Math.abs(row.level - level),
    );
    if (nearestRow) nearestRow.boxes.push(box);
    else rows.push({ boxes: [box], level });
  }
  return sortBy(rows, ["level"]).map((row) =>
    mergeNeighbors(row.boxes, thickness),
  );
}
