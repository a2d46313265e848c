import { minBy } from "es-toolkit";

import {
  hasRoomFor,
  type LevelledBox,
  type LevelledRow,
  type TextBox,
} from "./text-box";

/** The cheapest assignment of the amounts so far with a given last row. */
type Path = {
  rows: (LevelledRow | null)[];
  lastBox: TextBox | null;
  /** Of the last assigned amount from its row, in mask thicknesses. */
  offset: number;
  cost: number;
};

/** A little more than one row, in mask thicknesses. */
const MAX_OFFSET = 3;
/** Relative to the weight of a change in the offset from one amount to the next. */
const OFFSET_WEIGHT = 0.12;
const UNASSIGNED_COST = 1.5;

function extendPath(
  path: Path,
  { box, level }: LevelledBox,
  row: LevelledRow | null,
  thickness: number,
): Path {
  const offset = row ? (level - row.level) / thickness : path.offset;
  const isOccupied =
    row !== null &&
    row === path.rows.at(-1) &&
    path.lastBox !== null &&
    !hasRoomFor([path.lastBox], box);
  const stepCost = row
    ? (offset - path.offset) ** 2 + OFFSET_WEIGHT * offset ** 2
    : UNASSIGNED_COST;
  return {
    rows: [...path.rows, row],
    lastBox: box,
    offset,
    cost: isOccupied ? Infinity : path.cost + stepCost,
  };
}

/**
 * Returns the row of each amount, or null for one that is alone on its row. `amounts` are from top
 * to bottom. The paper can curl in the blank space before the amounts, where no text shows it, so
 * the nearest row is often the wrong one. A curl changes gradually, so this finds the assignment
 * with the smoothest offsets, by the Viterbi algorithm.
 */
export function alignAmounts(
  amounts: LevelledBox[],
  rows: LevelledRow[],
  thickness: number,
): (LevelledRow | null)[] {
  let paths: Path[] = [{ rows: [], lastBox: null, offset: 0, cost: 0 }];
  for (const amount of amounts) {
    const previousPaths = paths;
    const candidateRows = rows.filter(
      (row) =>
        Math.abs(row.level - amount.level) < MAX_OFFSET * thickness &&
        hasRoomFor(row.boxes, amount.box),
    );
    paths = [...candidateRows, null].flatMap(
      (row) =>
        minBy(
          previousPaths.map((path) => extendPath(path, amount, row, thickness)),
          ({ cost }) => cost,
        ) ?? [],
    );
  }
  return minBy(paths, ({ cost }) => cost)?.rows ?? [];
}
