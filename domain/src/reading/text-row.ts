import { meanBy } from "es-toolkit";

import type { PhotoRegion } from "./photo-region";

/** The probability of each character that the recogniser considered at one position. */
export type CharacterProbabilities = Readonly<Record<string, number>>;

/** `probabilities` has an entry for each character of `text`. */
export type RecognizedText = {
  text: string;
  probabilities: CharacterProbabilities[];
};

/** A printed row. */
export type TextRow = RecognizedText & { region?: PhotoRegion };

/** Separates parts of a row that are printed far apart, such as columns. */
export const COLUMN_GAP = "  ";

export function createCertainText(text: string): RecognizedText {
  return {
    text,
    probabilities: [...text].map((character) => ({ [character]: 1 })),
  };
}

export function sliceText(
  { text, probabilities }: RecognizedText,
  start: number,
  end?: number,
): RecognizedText {
  return {
    text: text.slice(start, end),
    probabilities: probabilities.slice(start, end),
  };
}

export function joinTexts(
  parts: RecognizedText[],
  separator: string,
): RecognizedText {
  const pieces = parts.flatMap((part, index) =>
    index === 0 ? [part] : [createCertainText(separator), part],
  );
  return {
    text: pieces.map((piece) => piece.text).join(""),
    probabilities: pieces.flatMap((piece) => piece.probabilities),
  };
}

/** Returns the probability of each recognised character, except spaces. */
export function listCharacterConfidences({
  text,
  probabilities,
}: RecognizedText): number[] {
  return [...text].flatMap((character, index) =>
    character === " " ? [] : [probabilities[index]?.[character] ?? 0],
  );
}

export function getMeanConfidence(recognizedText: RecognizedText): number {
  return (
    meanBy(
      listCharacterConfidences(recognizedText),
      (confidence) => confidence,
    ) || 0
  );
}

/** Inserts `text` at every match of the global `pattern`, which matches no characters. */
export function insertText(
  source: RecognizedText,
  pattern: RegExp,
  text: string,
): RecognizedText {
  const indexes = [...source.text.matchAll(pattern)].map(({ index }) => index);
  return joinTexts(
    [0, ...indexes].map((start, partIndex) =>
      sliceText(source, start, indexes[partIndex]),
    ),
    text,
  );
}

/** Deletes every match of the global `pattern`, with its probabilities. */
export function removeMatches(
  source: RecognizedText,
  pattern: RegExp,
): RecognizedText {
  const markedText = source.text.replace(pattern, (match) =>
    "\0".repeat(match.length),
  );
  return {
    text: markedText.replaceAll("\0", ""),
    probabilities: source.probabilities.filter(
      (_, index) => markedText[index] !== "\0",
    ),
  };
}
