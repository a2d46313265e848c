import { windowed } from "es-toolkit";

import { type ClassifiedRow, classifyRow } from "./classify-row";
import { mergeRegions } from "./photo-region";
import { joinTexts, sliceText } from "./text-row";

/** The counts of rows that a description can have above its amounts, and as many below. */
const WRAPPED_ROW_COUNTS = [2, 1];
/** On the SAT portal, items are three or more times as far apart as the rows of one description. */
const MIN_GAP_RATIO = 1.8;
const NUMBER_AND_CODE = /^\W*(?:\d{1,3} +)?\S*\d{3}\S* +/;

/** Returns the vertical distance between the centres of two rows of one photo. */
function measureGap([upper, lower]: (ClassifiedRow | undefined)[]): number[] {
  if (!upper?.region || upper.region.imageIndex !== lower?.region?.imageIndex)
    return [];
  const { top, height } = lower.region;
  return [top + height / 2 - upper.region.top - upper.region.height / 2];
}

/** True when the `count` rows on each side of the amounts at `index` are text that is set apart with them. */
function isCenteredCell(
  rows: ClassifiedRow[],
  index: number,
  count: number,
): boolean {
  const [start, end] = [index - count, index + count + 1];
  const cellRows = rows.slice(Math.max(0, start), end);
  const textRows = cellRows.filter(
    (row) => row.kind === "other" && !row.hasAmount && !row.startsWithCode,
  );
  if (textRows.length !== 2 * count) return false;
  const innerGaps = windowed(cellRows, 2).flatMap(measureGap);
  const outerGaps = [start, end].flatMap((edge) =>
    measureGap([rows[edge - 1], rows[edge]]),
  );
  return (
    innerGaps.length === 2 * count &&
    outerGaps.length > 0 &&
    Math.min(...outerGaps) > MIN_GAP_RATIO * Math.max(...innerGaps)
  );
}

function insertDescription(
  row: ClassifiedRow,
  upperRows: ClassifiedRow[],
): ClassifiedRow {
  const codeEnd = NUMBER_AND_CODE.exec(row.text)?.[0].length ?? 0;
  const region = mergeRegions(
    [...upperRows, row].flatMap((part) => part.region ?? []),
  );
  return classifyRow({
    ...joinTexts(
      [sliceText(row, 0, codeEnd), ...upperRows, sliceText(row, codeEnd)],
      " ",
    ),
    region: region ?? undefined,
  });
}

/**
 * A table can centre a wrapped description on its amounts, so that it begins above them. Moves that beginning into the
 * row of the amounts, after the code.
 */
export function joinCenteredRows(rows: ClassifiedRow[]): ClassifiedRow[] {
  const joinedRows: ClassifiedRow[] = [];
  for (const [index, row] of rows.entries()) {
    const count =
      row.hasUnitPrice &&
      WRAPPED_ROW_COUNTS.find((option) => isCenteredCell(rows, index, option));
    joinedRows.push(
      count ? insertDescription(row, joinedRows.splice(-count)) : row,
    );
  }
  return joinedRows;
}
