import { z } from "zod";

import { readTable } from "../read-table";

const rowSchema = z.object({
  cityName: z.string().min(1),
  storeCount: z.string().regex(/^\d+$/, "Expected digits"),
});
const ROWS = [
  { cityName: "São José", storeCount: "3" },
  { cityName: "Maceió", storeCount: "12" },
];
const TSV = "cityName\tstoreCount\nSão José\t3\nMaceió\t12\n";

function readText(text: string) {
  return readTable(Buffer.from(text), rowSchema);
}

test.each([
  ["tabs", Buffer.from(TSV)],
  [
    "semicolons in Windows-1252",
    Buffer.from(TSV.replaceAll("\t", ";"), "latin1"),
  ],
  ["UTF-16 with a byte-order mark", Buffer.from(`\uFEFF${TSV}`, "utf16le")],
  ["decomposed accents", Buffer.from(TSV.normalize("NFD"))],
  [
    "a title, blank rows, quotes and other columns",
    Buffer.from(
      '\uFEFFCities, 2027\r\n\r\nStore count,note,CITY_NAME\r\n3,"a, b","São José"\r\n,,\r\n 12 ,,Maceió',
    ),
  ],
])("a file with %s gives the same rows", (_form, bytes) => {
  expect(readTable(bytes, rowSchema)).toEqual({ rows: ROWS, rowErrors: [] });
});

test("a bad row is named with its column and value, and the others are kept", () => {
  expect(readText(TSV.replace("Maceió", "Natal\tmany\nMaceió"))).toEqual({
    rows: ROWS,
    rowErrors: [
      { location: "Row 3", message: 'storeCount "many": Expected digits' },
    ],
  });
});

test("a quotation mark that is never closed does not swallow later rows", () => {
  expect(readText(TSV.replace("São", '"Natal\t1\nSão')).rows.slice(1)).toEqual(
    ROWS,
  );
});

test("a row whose cells are shifted by an unquoted delimiter is refused", () => {
  expect(readText("cityName,storeCount\nNatal,1,5").rowErrors).toEqual([
    { location: "Row 2", message: "More cells than columns" },
  ]);
});

test("a missing column is named", () => {
  expect(() => readText("cityName\nNatal")).toThrow("columns: storeCount.");
});
