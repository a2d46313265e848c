import { maxBy, meanBy, median, percentile, range, zip } from "es-toolkit";

import type { Point } from "./gray-image";
import type { BoxRow } from "./group-rows";
import type { Page } from "./locate-rows";
import { type PageView, sampleView } from "./page-view";
import { createSlopeField, type SlopeField, traceRow } from "./slope-field";
import { splitAtBlanks } from "./split-at-blanks";
import { getBoxWidth, getCenterY, type TextBox } from "./text-box";

type BoxPair = [upperBox: TextBox, lowerBox: TextBox];

/** In mask thicknesses. A shorter box can be a fragment that lies between two rows. */
const MIN_RELIABLE_WIDTH = 7;
/** Both are in mask thicknesses. Rows without any space between them are about 2 apart. */
const MIN_ROW_PITCH = 1.5;
const MAX_ROW_PITCH = 3.6;
/** A missed row costs more than a blank one, so a gap of 1.35 pitches counts as two. */
const ROUNDING_OFFSET = 0.65;
const MAX_PITCH_ERROR = 0.15;
/** In pixels of the page. */
const BRIGHTNESS_STEP = 5;
/** Most gaps can span two rows, so the pitch is a low percentile of them. */
const PITCH_PERCENTILE = 20;
const CENTER_LINE_POINT_COUNT = 13;
const NEIGHBOR_COUNT = 12;

function isReliable(box: TextBox): boolean {
  return getBoxWidth(box) >= MIN_RELIABLE_WIDTH * box.thickness;
}

/** Returns the y at `x` of the row through `points`, which are from left to right. */
function findRowY(points: Point[], field: SlopeField, x: number): number {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (firstPoint && x < firstPoint.x) return traceRow(field, firstPoint, x);
  if (lastPoint && x > lastPoint.x) return traceRow(field, lastPoint, x);
  return getCenterY({ centerLine: points }, x);
}

/** Returns a box along `row` that spans all of `neighborRows`, whose extent follows the paper's edges. */
function extendRow(
  row: BoxRow,
  neighborRows: BoxRow[],
  field: SlopeField,
): TextBox {
  const neighbors = neighborRows.flat();
  const left = Math.min(...neighbors.map((box) => box.left));
  const right = Math.max(...neighbors.map((box) => box.right));
  const points = row
    .filter((box, index) => isReliable(box) || index === 0)
    .flatMap((box) => box.centerLine);
  return {
    left,
    right,
    thickness: median(neighbors.filter(isReliable).map((box) => box.thickness)),
    centerLine: range(CENTER_LINE_POINT_COUNT).map((index) => {
      const x = left + ((right - left) * index) / (CENTER_LINE_POINT_COUNT - 1);
      return { x, y: findRowY(points, field, x) };
    }),
  };
}

/** In mask thicknesses. */
function measureGap([upperBox, lowerBox]: BoxPair): number {
  const gaps = upperBox.centerLine.map(
    ({ x, y }) => getCenterY(lowerBox, x) - y,
  );
  return median(gaps) / upperBox.thickness;
}

/** `share` is 0 at `upperBox` and 1 at `lowerBox`. */
function interpolateBox([upperBox, lowerBox]: BoxPair, share: number): TextBox {
  return {
    ...upperBox,
    centerLine: upperBox.centerLine.map(({ x, y }) => ({
      x,
      y: y + (getCenterY(lowerBox, x) - y) * share,
    })),
  };
}

function measureBrightness(view: PageView, box: TextBox): number {
  return meanBy(range(box.left, box.right, BRIGHTNESS_STEP), (x) =>
    sampleView(view, x, getCenterY(box, x)),
  );
}

/** The pitch is too inexact for a wide gap, where the right count puts paper between all the rows. */
function countRows(view: PageView, pair: BoxPair, pitch: number): number {
  const estimate = Math.floor(measureGap(pair) / pitch + ROUNDING_OFFSET);
  const maxError = Math.round(estimate * MAX_PITCH_ERROR);
  const measureBoundaries = (rowCount: number) =>
    meanBy(range(rowCount), (index) =>
      measureBrightness(view, interpolateBox(pair, (index + 0.5) / rowCount)),
    );
  return (
    maxBy(
      range(estimate - maxError, estimate + maxError + 1),
      measureBoundaries,
    ) ?? estimate
  );
}

/**
 * Returns every row from margin to margin, including those that fit between the detected ones.
 * The detector misses text where the rows touch, as on printers that are set to save paper, but a
 * printer's rows are parallel and evenly spaced.
 */
export function traceRows(page: Page): BoxRow[] {
  const { view, rows } = page;
  const reliableRows = rows.filter((row) => row.some(isReliable));
  const field = createSlopeField(rows.flat().filter(isReliable));
  const boxes = reliableRows.map((row, index) =>
    extendRow(
      row,
      reliableRows.slice(
        Math.max(0, index - NEIGHBOR_COUNT),
        index + NEIGHBOR_COUNT,
      ),
      field,
    ),
  );
  const pairs = zip(boxes.slice(0, -1), boxes.slice(1));
  if (pairs.length === 0) return rows;
  const usualGap = Math.max(
    MIN_ROW_PITCH,
    percentile(pairs.map(measureGap), PITCH_PERCENTILE),
  );
  const pitch = usualGap / Math.ceil(usualGap / MAX_ROW_PITCH);
  const filledBoxes = pairs.flatMap((pair) => {
    const rowCount = countRows(view, pair, pitch);
    return range(rowCount).map((index) =>
      interpolateBox(pair, index / rowCount),
    );
  });
  return [...filledBoxes, ...boxes.slice(-1)]
    .map((box) => splitAtBlanks(page, box))
    .filter((row) => row.length > 0);
}
