import {
  addAttempt,
  listCharacterConfidences,
  type TextRow,
} from "@notinha/domain/reading/text-row";

import type { Page } from "./locate-rows";
import { type AttemptStyle, recognizeRow } from "./recognize-text";
import { getRowRegion } from "./row-region";

const FIRST_STYLE: AttemptStyle = { heightFactor: 2.6, pitch: 10.8 };
/** On either side of the first style, so that their errors differ. */
const RETRY_STYLES: AttemptStyle[] = [
  { heightFactor: 2.3, pitch: 12 },
  { heightFactor: 3.1, pitch: 10 },
];
const MIN_CLEAR_CONFIDENCE = 0.8;

function isClear({ attempts: [bestAttempt] }: TextRow): boolean {
  return (
    Math.min(...listCharacterConfidences(bestAttempt)) >= MIN_CLEAR_CONFIDENCE
  );
}

/** Recognises every row, and again in another crop while one of its characters is doubtful. */
export async function recognizePage(
  page: Page,
  imageIndex: number,
): Promise<TextRow[]> {
  const rows: TextRow[] = [];
  for (const boxRow of page.rows) {
    const row: TextRow = {
      attempts: [await recognizeRow(page, boxRow, FIRST_STYLE)],
      region: getRowRegion(page.view, boxRow, imageIndex),
    };
    for (const style of RETRY_STYLES)
      if (!isClear(row))
        addAttempt(row, await recognizeRow(page, boxRow, style));
    rows.push(row);
  }
  return rows;
}
