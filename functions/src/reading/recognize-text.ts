import {
  COLUMN_GAP,
  getMeanConfidence,
  joinTexts,
  type RecognizedText,
} from "@notinha/domain/reading/text-row";
import { inRange } from "es-toolkit";

import { type CropStyle, cropText, STEP_WIDTH } from "./crop-text";
import { type DecodedText, decodeText } from "./decode-text";
import type { BoxRow } from "./group-rows";
import type { Page } from "./locate-rows";
import type { PageView } from "./page-view";
import { runModel } from "./run-model";
import type { TextBox } from "./text-box";

/** `heightFactor` is the crop's height in mask thicknesses, and `pitch` a character's width in the crop, in pixels. */
export type RowStyle = { heightFactor: number; pitch: number };

/** A box is cropped again when its font is this much narrower or wider than the page's. */
const MIN_RELATIVE_PITCH = 0.85;
const MAX_RELATIVE_PITCH = 1.3;
/** Below this, a box is a stain or a pattern of the background. */
const MIN_TEXT_CONFIDENCE = 0.5;

export async function recognizeBox(
  view: PageView,
  box: TextBox,
  style: CropStyle,
): Promise<DecodedText> {
  return decodeText(await runModel("recognizer", cropText(view, box, style)));
}

async function recognizeAtPitch(
  { view, characterWidth }: Page,
  box: TextBox,
  { heightFactor, pitch }: RowStyle,
): Promise<RecognizedText> {
  const scale = pitch / characterWidth;
  const text = await recognizeBox(view, box, { heightFactor, scale });
  const relativePitch = (text.pitch * STEP_WIDTH) / pitch || 1;
  return inRange(relativePitch, MIN_RELATIVE_PITCH, MAX_RELATIVE_PITCH)
    ? text
    : recognizeBox(view, box, { heightFactor, scale: scale / relativePitch });
}

export async function recognizeRow(
  page: Page,
  row: BoxRow,
  style: RowStyle,
): Promise<RecognizedText> {
  const parts = await Promise.all(
    row.map((box) => recognizeAtPitch(page, box, style)),
  );
  return joinTexts(
    parts.filter((part) => getMeanConfidence(part) >= MIN_TEXT_CONFIDENCE),
    COLUMN_GAP,
  );
}
