import { isUtf8 } from "node:buffer";

import { normalizeText } from "@notinha/domain/text";
import { decodeBuffer } from "encoding-sniffer";
import { isEqual, maxBy } from "es-toolkit";
import Papa from "papaparse";
import { z } from "zod";

import type { RowError } from "./import-report";

const DELIMITERS = ["\t", ";", ",", "|"];
/** The header must be among this many rows, below any title. */
const MAX_HEADER_ROW_COUNT = 20;

type Table<Row> = { rows: Row[]; rowErrors: RowError[] };
type Header = { delimiter: string; rowIndex: number; keys: string[] };

/** A byte-order mark decides. Without one, Excel writes Windows-1252. */
export function decodeFile(bytes: Buffer): string {
  return decodeBuffer(bytes, {
    defaultEncoding: isUtf8(bytes) ? "utf-8" : "windows-1252",
  });
}

/** Makes `ibgeCode`, `IBGE code` and `ibge_code` one column. */
function getColumnKey(name: string): string {
  return normalizeText(name).replaceAll(" ", "");
}

/** A stray quotation mark would join all later rows into one cell, so a file that has one is parsed line by line. */
function splitRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length === 0) return data;
  return text.split("\n").map((line) => {
    const row = Papa.parse<string[]>(line, { delimiter });
    return row.errors.length > 0 ? line.split(delimiter) : (row.data[0] ?? []);
  });
}

/** Finds the row, and its delimiter, that names every column of `columnNames`. */
function findHeader(text: string, columnNames: string[]): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_COUNT,
    }).data.map((cells, rowIndex) => {
      const keys = cells.map(getColumnKey);
      const missingNames = columnNames.filter(
        (name) => !keys.includes(getColumnKey(name)),
      );
      return { delimiter, rowIndex, keys, missingNames };
    }),
  );
  const header = maxBy(candidates, ({ missingNames }) => -missingNames.length);
  if (header?.missingNames.length === 0) return header;
  throw new Error(
    `The file has no header row with these columns: ${(header?.missingNames ?? columnNames).join(", ")}.`,
  );
}

function describeIssues(
  { issues }: z.ZodError,
  fields: Record<string, string>,
): string {
  return issues
    .map(({ path: [name], message }) =>
      typeof name === "string"
        ? `${name} ${JSON.stringify(fields[name])}: ${message}`
        : message,
    )
    .join("; ");
}

/**
 * Reads a CSV or TSV file as spreadsheets save it. The keys of `rowSchema` name the columns, and each cell reaches it
 * as trimmed text; the cells of a missing optional column are empty. A row that it rejects is reported by its number, and does not stop the others.
 */
export function readTable<Schema extends z.ZodObject>(
  bytes: Buffer,
  rowSchema: Schema,
): Table<z.output<Schema>> {
  const text = decodeFile(bytes).normalize().replace(/\r\n?/g, "\n");
  const columnNames = Object.keys(rowSchema.shape);
  const header = findHeader(
    text,
    columnNames.filter(
      (name) => !z.safeParse(rowSchema.shape[name], undefined).success,
    ),
  );
  const columns = columnNames.map(
    (name) => [name, header.keys.indexOf(getColumnKey(name))] as const,
  );
  const table: Table<z.output<Schema>> = { rows: [], rowErrors: [] };

  splitRows(text, header.delimiter).forEach((cells, rowIndex) => {
    const isBlank = cells.every((cell) => cell.trim() === "");
    const isHeader =
      getColumnKey(cells[0] ?? "") === header.keys[0] &&
      isEqual(cells.map(getColumnKey), header.keys);
    if (rowIndex < header.rowIndex || isHeader || isBlank) return;
    const location = `Row ${rowIndex + 1}`;
    const fields = Object.fromEntries(
      columns.map(([name, index]) => [name, cells[index]?.trim() ?? ""]),
    );
    const hasExtraCells = cells.slice(header.keys.length).join("").trim();
    const result = rowSchema.safeParse(fields);
    if (hasExtraCells)
      table.rowErrors.push({ location, message: "More cells than columns" });
    else if (result.success) table.rows.push(result.data);
    else
      table.rowErrors.push({
        location,
        message: describeIssues(result.error, fields),
      });
  });
  return table;
}
