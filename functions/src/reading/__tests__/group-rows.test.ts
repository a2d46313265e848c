import { range } from "es-toolkit";

import { groupRows } from "../group-rows";
import type { TextBox } from "../text-box";

const ROW_PITCH = 36;

function buildBox(
  left: number,
  right: number,
  getY: (x: number) => number,
): TextBox {
  return {
    left,
    right,
    thickness: 16,
    centerLine: range(left + 20, right, 80).map((x) => ({ x, y: getY(x) })),
  };
}

function listSpans(boxes: TextBox[]): number[][][] {
  return groupRows(boxes).map((row) =>
    row.map(({ left, right }) => [left, right]),
  );
}

it("keeps an amount on its row where the paper curls by more than a row", () => {
  const onRow = (index: number) => (x: number) =>
    index * ROW_PITCH + 0.00006 * x ** 2;
  const boxes = [
    buildBox(820, 900, onRow(1)),
    buildBox(0, 900, onRow(0)),
    buildBox(0, 300, onRow(1)),
    buildBox(0, 900, onRow(2)),
  ];
  expect(listSpans(boxes)).toEqual([
    [[0, 900]],
    [
      [0, 300],
      [820, 900],
    ],
    [[0, 900]],
  ]);
});

it("merges the neighbouring words of a row", () => {
  expect(
    listSpans([buildBox(0, 200, () => 50), buildBox(220, 400, () => 52)]),
  ).toEqual([[[0, 400]]]);
});

it("follows a column of amounts that drifts by more than half a row", () => {
  const descriptions = range(12).map((index) =>
    buildBox(0, 400, () => index * ROW_PITCH),
  );
  const amounts = range(12).map((index) =>
    buildBox(820, 900, () => index * ROW_PITCH - 2.4 * index),
  );
  expect(listSpans([...descriptions, ...amounts])).toEqual(
    Array(12).fill([
      [0, 400],
      [820, 900],
    ]),
  );
});
