import { windowed } from "es-toolkit";

import type { Point } from "./gray-image";
import type { TextBox } from "./text-box";

type SlopeSample = Point & { slope: number };

/** The local slope of the rows, sampled wherever a text box is long enough to show it. */
export type SlopeField = SlopeSample[];

/** The reach of a sample, in pixels of the page. */
const HORIZONTAL_REACH = 120;
const VERTICAL_REACH = 70;
const TRACE_STEP = 60;

export function createSlopeField(boxes: TextBox[]): SlopeField {
  return boxes.flatMap(({ centerLine }) =>
    windowed(centerLine, 2).flatMap(([start, end]) =>
      start && end
        ? [
            {
              x: (start.x + end.x) / 2,
              y: (start.y + end.y) / 2,
              slope: (end.y - start.y) / (end.x - start.x),
            },
          ]
        : [],
    ),
  );
}

/** The weights have a heavy tail, so that a blank area takes the slope of the nearest text. */
function estimateSlope(field: SlopeField, x: number, y: number): number {
  let weightedSum = 0;
  let weightSum = Number.EPSILON;
  for (const sample of field) {
    const squaredDistance =
      ((sample.x - x) / HORIZONTAL_REACH) ** 2 +
      ((sample.y - y) / VERTICAL_REACH) ** 2;
    const weight = 1 / (1 + squaredDistance * squaredDistance);
    weightedSum += weight * sample.slope;
    weightSum += weight;
  }
  return weightedSum / weightSum;
}

/** Follows the row through `start`, and returns its y at `targetX`. */
export function traceRow(
  field: SlopeField,
  start: Point,
  targetX: number,
): number {
  const stepCount = Math.ceil(Math.abs(targetX - start.x) / TRACE_STEP);
  const step = (targetX - start.x) / stepCount;
  let y = start.y;
  for (let index = 0; index < stepCount; index++)
    y += step * estimateSlope(field, start.x + (index + 0.5) * step, y);
  return y;
}
