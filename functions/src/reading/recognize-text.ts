import {
  COLUMN_GAP,
  getMeanConfidence,
  joinTexts,
  type RecognizedText,
} from "@notinha/domain/reading/text-row";
import { sumBy } from "es-toolkit";

import { type CropStyle, cropText, STEP_WIDTH } from "./crop-text";
import { type DecodedText, decodeText } from "./decode-text";
import type { BoxRow } from "./group-rows";
import type { Page } from "./locate-rows";
import { mergeTexts } from "./merge-texts";
import type { PageView } from "./page-view";
import { runModel } from "./run-model";
import type { TextBox } from "./text-box";

/** `heightFactor` is the crop's height in mask thicknesses, and `pitch` a character's width in the crop, in pixels. */
export type RowStyle = { heightFactor: number; pitch: number };

/** A box is cropped in the first style, and also in the second when it is doubtful. */
export type RowStyles = [RowStyle, RowStyle];

/** Below this, a box is a stain or a pattern of the background. */
const MIN_TEXT_CONFIDENCE = 0.5;
/** On real photos, 0.8 reads no better and takes longer. */
const MIN_CLEAR_PROBABILITY = 0.6;

export async function recognizeBox(
  view: PageView,
  box: TextBox,
  style: CropStyle,
): Promise<DecodedText> {
  return decodeText(await runModel("recognizer", cropText(view, box, style)));
}

/** Many fonts print O and 0 alike, so a choice between those two is no doubt. */
function hasDoubtfulCharacter({
  text,
  probabilities,
}: RecognizedText): boolean {
  return [...text.matchAll(/[A-Z\d]/g)].some(({ 0: character, index }) => {
    const lookalikes = /[O0]/.test(character) ? ["O", "0"] : [character];
    const probability = sumBy(
      lookalikes,
      (lookalike) => probabilities[index]?.[lookalike] ?? 0,
    );
    return probability < MIN_CLEAR_PROBABILITY;
  });
}

async function recognizeInStyles(
  { view, characterWidth }: Page,
  box: TextBox,
  [firstStyle, secondStyle]: RowStyles,
): Promise<RecognizedText> {
  const scale = firstStyle.pitch / characterWidth;
  const firstText = await recognizeBox(view, box, {
    heightFactor: firstStyle.heightFactor,
    scale,
  });
  if (!hasDoubtfulCharacter(firstText)) return firstText;
  // The box's font can be narrower or wider than the page's.
  const boxCharacterWidth =
    (firstText.pitch * STEP_WIDTH) / scale || characterWidth;
  const secondText = await recognizeBox(view, box, {
    heightFactor: secondStyle.heightFactor,
    scale: secondStyle.pitch / boxCharacterWidth,
  });
  return mergeTexts(firstText, secondText);
}

export async function recognizeRow(
  page: Page,
  row: BoxRow,
  styles: RowStyles,
): Promise<RecognizedText> {
  const parts = await Promise.all(
    row.map((box) => recognizeInStyles(page, box, styles)),
  );
  return joinTexts(
    parts.filter((part) => getMeanConfidence(part) >= MIN_TEXT_CONFIDENCE),
    COLUMN_GAP,
  );
}
