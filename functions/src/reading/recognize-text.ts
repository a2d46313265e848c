import { readFileSync } from "node:fs";
import path from "node:path";

import {
  COLUMN_GAP,
  joinTexts,
  type RecognizedText,
} from "@notinha/domain/reading/text-row";
import { once } from "es-toolkit";

import { type CropStyle, cropText } from "./crop-text";
import { createAlphabet, decodeText } from "./decode-text";
import type { BoxRow } from "./group-rows";
import { MODEL_DIRECTORY, runModel } from "./inference-pool";
import type { PageView } from "./page-view";
import type { TextBox } from "./text-box";

const loadAlphabet = once(() => {
  const dictionary = readFileSync(
    path.join(MODEL_DIRECTORY, "ppocr_keys_v1.txt"),
    "utf8",
  );
  return createAlphabet(dictionary.replace(/\r?\n$/, "").split(/\r?\n/));
});

export async function recognizeBox(
  view: PageView,
  box: TextBox,
  style: CropStyle,
): Promise<RecognizedText> {
  const alphabet = loadAlphabet();
  const output = await runModel(
    "recognition",
    cropText(view, box, style),
    alphabet.classIndexes,
  );
  return decodeText(output, alphabet);
}

export async function recognizeRow(
  view: PageView,
  row: BoxRow,
  style: CropStyle,
): Promise<RecognizedText> {
  const parts = await Promise.all(
    row.map((box) => recognizeBox(view, box, style)),
  );
  return joinTexts(
    parts.filter((part) => part.text !== ""),
    COLUMN_GAP,
  );
}
