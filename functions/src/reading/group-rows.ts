import { meanBy, median, minBy, partition, sortBy } from "es-toolkit";

import { alignAmounts } from "./align-amounts";
import { createSlopeField, type SlopeField, traceRow } from "./slope-field";
import {
  getBoxWidth,
  getCenterY,
  hasRoomFor,
  type LevelledBox,
  type LevelledRow,
  mergeBoxes,
  type TextBox,
} from "./text-box";

/** The boxes of one printed row, from left to right. */
export type BoxRow = TextBox[];

/** All three are in mask thicknesses. */
const MAX_LEVEL_DIFFERENCE = 1.15;
const MAX_MERGED_GAP = 6;
const NEIGHBORHOOD_HEIGHT = 20;
/** The column of amounts begins after this share of the text's width. */
const AMOUNT_COLUMN_START = 0.75;

function computeLevel(
  box: TextBox,
  field: SlopeField,
  middleX: number,
): number {
  const x = Math.max(box.left, Math.min(box.right, middleX));
  return traceRow(field, { x, y: getCenterY(box, x) }, middleX);
}

/** The margins are local because perspective narrows the receipt. */
function isInAmountColumn(
  { box, level }: LevelledBox,
  levelledBoxes: LevelledBox[],
): boolean {
  const neighbors = levelledBoxes.filter(
    (other) =>
      Math.abs(other.level - level) < NEIGHBORHOOD_HEIGHT * box.thickness,
  );
  const left = Math.min(...neighbors.map((other) => other.box.left));
  const right = Math.max(...neighbors.map((other) => other.box.right));
  return box.left > left + AMOUNT_COLUMN_START * (right - left);
}

/** The longest boxes have the most reliable levels, so they start the rows. */
function clusterBoxes(
  levelledBoxes: LevelledBox[],
  thickness: number,
): LevelledRow[] {
  const rows: LevelledRow[] = [];
  for (const { box, level } of sortBy(levelledBoxes, [
    (other) => -getBoxWidth(other.box),
  ])) {
    const candidateRows = rows.filter(
      (row) =>
        Math.abs(row.level - level) < MAX_LEVEL_DIFFERENCE * thickness &&
        hasRoomFor(row.boxes, box),
    );
    const nearestRow = minBy(candidateRows, (row) =>
      Math.abs(row.level - level),
    );
    if (nearestRow) nearestRow.boxes.push(box);
    else rows.push({ boxes: [box], level });
  }
  return rows;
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
  const levelledBoxes = sortBy(
    boxes.map((box) => ({ box, level: computeLevel(box, field, middleX) })),
    ["level"],
  );
  const [amounts, otherBoxes] = partition(levelledBoxes, (levelledBox) =>
    isInAmountColumn(levelledBox, levelledBoxes),
  );
  const rows = clusterBoxes(otherBoxes, thickness);
  const amountRows = alignAmounts(amounts, rows, thickness);
  for (const [index, { box, level }] of amounts.entries()) {
    const row = amountRows[index];
    if (row) row.boxes.push(box);
    else rows.push({ boxes: [box], level });
  }
  return sortBy(rows, ["level"]).map((row) =>
    mergeNeighbors(row.boxes, thickness),
  );
}
