import {
  buildRecognizedText,
  buildRows,
  HEADER_ROWS,
  HEADING_ROW,
  READING_DATE,
  requireReading,
} from "@/test/support/reading-factories";

import { interpretRows } from "../interpret-rows";

/** Each of `itemRows` has its distance from the top of the table, in row heights. */
function readDescriptions(itemRows: [offset: number, text: string][]) {
  const rows = itemRows.map(([offset, text]) => ({
    ...buildRecognizedText(text),
    region: {
      imageIndex: 0,
      left: 0,
      top: offset / 100,
      width: 1,
      height: 0.01,
    },
  }));
  const { result } = interpretRows(
    [...buildRows([...HEADER_ROWS, HEADING_ROW]), ...rows],
    null,
    READING_DATE,
  );
  return requireReading(result).lines.map((line) => line.rawText);
}

test("a description that is centred on its amounts belongs to them", () => {
  expect(
    readDescriptions([
      [0, "LEITE UHT"],
      [1, "1 40211 DESNATADO 2,0000 CX X 3,00  6,00"],
      [2, "SERRANO 1L"],
      [6, "PAO INTEGRAL"],
      [6.5, "2 40212  2,0000 UN X 7,59  15,18"],
      [7, "PRIMOR 400G"],
      [11, "3 40213 CEBOLA 1,0000 KG X 4,00  4,00"],
    ]),
  ).toEqual([
    "LEITE UHT DESNATADO SERRANO 1L",
    "PAO INTEGRAL PRIMOR 400G",
    "CEBOLA",
  ]);
});

test("evenly spaced rows continue the description above them", () => {
  expect(
    readDescriptions([
      [0, "1 40211 LEITE UHT 2,0000 CX X 3,00  6,00"],
      [1, "SERRANO 1L"],
      [2, "2 40212 PAO INTEGRAL 2,0000 UN X 7,59  15,18"],
      [3, "PRIMOR 400G"],
    ]),
  ).toEqual(["LEITE UHT SERRANO 1L", "PAO INTEGRAL PRIMOR 400G"]);
});
