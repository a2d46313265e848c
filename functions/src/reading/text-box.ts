import { meanBy, median, range } from "es-toolkit";

import type { TextRegion } from "./detect-text";
import type { Point } from "./gray-image";
import type { PageView } from "./page-view";

/** A run of text on a straightened page. It follows the paper's curl. */
export type TextBox = {
  left: number;
  right: number;
  /** The thickness of the detector's mask, which is 0.55 of the capitals' height. */
  thickness: number;
  /** From left to right, with at least one point. */
  centerLine: Point[];
};

/** `level` is the y at which the box's row crosses the middle of the page. */
export type LevelledBox = { box: TextBox; level: number };
export type LevelledRow = { boxes: TextBox[]; level: number };

/** In mask thicknesses. */
const MAX_HORIZONTAL_OVERLAP = 1.5;
/** The length of one segment of a centre line, in pixels of the page. */
const SEGMENT_LENGTH = 80;

export function fitTextBox({ columns, columnWidth }: TextRegion): TextBox {
  const width = columns.length * columnWidth;
  const center = meanBy(columns, ({ x }) => x);
  const segmentCount = Math.ceil(width / SEGMENT_LENGTH);
  const getSegment = (index: number) =>
    columns.slice(
      (index * columns.length) / segmentCount,
      ((index + 1) * columns.length) / segmentCount,
    );
  return {
    left: center - width / 2,
    right: center + width / 2,
    thickness: median(columns.map(({ height }) => height)),
    centerLine: range(segmentCount)
      .map(getSegment)
      .map((segment) => ({
        x: meanBy(segment, ({ x }) => x),
        y: meanBy(segment, ({ y }) => y),
      })),
  };
}

/** Interpolates the centre line, and extends its first and last segments. */
export function getCenterY(
  { centerLine }: Pick<TextBox, "centerLine">,
  x: number,
): number {
  const nextIndex = centerLine.findIndex((point) => point.x > x);
  const endIndex =
    nextIndex === -1 ? centerLine.length - 1 : Math.max(1, nextIndex);
  const start = centerLine[endIndex - 1];
  const end = centerLine[endIndex];
  if (!start || !end) return centerLine[0]?.y ?? 0;
  return start.y + ((x - start.x) * (end.y - start.y)) / (end.x - start.x);
}

export function mergeBoxes(leftBox: TextBox, rightBox: TextBox): TextBox {
  const longerBox =
    getBoxWidth(leftBox) > getBoxWidth(rightBox) ? leftBox : rightBox;
  return {
    left: leftBox.left,
    right: Math.max(leftBox.right, rightBox.right),
    thickness: longerBox.thickness,
    centerLine: [
      ...leftBox.centerLine,
      ...rightBox.centerLine.filter(({ x }) => x > leftBox.right),
    ],
  };
}

/** Returns where `box` is after its view is rotated by 180°. */
export function flipBox(box: TextBox, { width, height }: PageView): TextBox {
  return {
    left: width - 1 - box.right,
    right: width - 1 - box.left,
    thickness: box.thickness,
    centerLine: box.centerLine
      .map(({ x, y }) => ({ x: width - 1 - x, y: height - 1 - y }))
      .reverse(),
  };
}

export function getBoxWidth({ left, right }: TextBox): number {
  return right - left;
}

/** True when `box` is beside all of `rowBoxes`, and above or below none. */
export function hasRoomFor(rowBoxes: TextBox[], box: TextBox): boolean {
  return rowBoxes.every(
    (other) =>
      Math.min(box.right, other.right) - Math.max(box.left, other.left) <
      MAX_HORIZONTAL_OVERLAP * box.thickness,
  );
}
