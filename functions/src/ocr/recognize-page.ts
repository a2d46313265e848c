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
import { chunk } from "es-toolkit";

import { computeStretch } from "./crop-text";
import type { BoxRow } from "./group-rows";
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

const BATCH_ROW_COUNT = 4;

function recognizeInStyle(
  page: Page,
  row: BoxRow,
  style: AttemptStyle,
): Promise<RecognizedText> {
  return recognizeRow(page.image, row, {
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
  const rows: ClassifiedRow[] = [];
  for (const batch of chunk(page.rows, BATCH_ROW_COUNT)) {
    const texts = await Promise.all(
      batch.map((row) => recognizeInStyle(page, row, FIRST_STYLE)),
    );
    rows.push(...texts.map((text) => classifyRow({ attempts: [text] })));
    if (hasEveryField(rows, qrFields)) break;
  }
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
