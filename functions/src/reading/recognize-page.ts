import type { QrFields } from "@notinha/domain/fiscal/qr-payload";
import {
  type ClassifiedRow,
  classifyRow,
} from "@notinha/domain/reading/classify-row";
import { hasEveryField } from "@notinha/domain/reading/read-header";
import {
  addAttempt,
  type RecognizedText,
  type TextRow,
} from "@notinha/domain/reading/text-row";
import { noop } from "es-toolkit";

import { computeStretch } from "./crop-text";
import type { BoxRow } from "./group-rows";
import { WORKER_COUNT } from "./inference-pool";
import type { Page } from "./locate-rows";
import { recognizeRow } from "./recognize-text";

/** `pitch` is a character's width in the crop, in pixels. */
type AttemptStyle = {
  heightFactor: number;
  pitch: number;
  isContrastStretched: boolean;
};

export type RecognizedPage = { page: Page; rows: TextRow[] };

/** A pitch of 17 reads real photos as well as 22 in three quarters of the time. At 14, repeated digits merge. */
const FIRST_STYLE: AttemptStyle = {
  heightFactor: 2.6,
  pitch: 17.5,
  isContrastStretched: false,
};

/** Far from the first style and from each other, so that their errors differ. */
export const RETRY_STYLES: AttemptStyle[] = [
  { heightFactor: 2.2, pitch: 23, isContrastStretched: true },
  { heightFactor: 3.3, pitch: 20, isContrastStretched: true },
];

/** One more than the workers, so that none is idle while this thread crops and classifies. */
const MAX_PENDING_ROW_COUNT = WORKER_COUNT + 1;

function recognizeInStyle(
  page: Page,
  row: BoxRow,
  style: AttemptStyle,
): Promise<RecognizedText> {
  return recognizeRow(page.view, row, {
    ...style,
    stretch: computeStretch(
      style.pitch,
      page.characterWidth,
      style.heightFactor,
    ),
  });
}

/** Recognises rows from the top, and stops where the rest can hold nothing that a reading uses. */
export async function recognizePage(
  page: Page,
  qrFields: QrFields | null,
): Promise<RecognizedPage> {
  const recognizeFirstAttempt = async (row: BoxRow) =>
    classifyRow({ attempts: [await recognizeInStyle(page, row, FIRST_STYLE)] });
  const startedRows: Promise<ClassifiedRow>[] = [];
  const finishedRows: ClassifiedRow[] = [];
  for (const row of page.rows) {
    const startedRow = recognizeFirstAttempt(row);
    // A failure is thrown where the row is awaited, and must not count as unhandled until then.
    startedRow.catch(noop);
    startedRows.push(startedRow);
    const oldestRow = startedRows.at(-MAX_PENDING_ROW_COUNT);
    if (!oldestRow) continue;
    finishedRows.push(await oldestRow);
    if (hasEveryField(finishedRows, qrFields)) break;
  }
  const rows = await Promise.all(startedRows);
  return { page, rows: rows.map(({ attempts }) => ({ attempts })) };
}

/** Adds an attempt to each of the page's rows that is in `doubtfulRows`. */
export async function retryRows(
  { page, rows }: RecognizedPage,
  doubtfulRows: TextRow[],
  style: AttemptStyle,
): Promise<void> {
  const doubtfulAttempts = new Set(doubtfulRows.map((row) => row.attempts));
  await Promise.all(
    page.rows.map(async (boxRow, index) => {
      const row = rows[index];
      if (row && doubtfulAttempts.has(row.attempts))
        addAttempt(row, await recognizeInStyle(page, boxRow, style));
    }),
  );
}
