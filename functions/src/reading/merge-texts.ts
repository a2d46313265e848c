import type {
  CharacterProbabilities,
  RecognizedText,
} from "@notinha/domain/reading/text-row";
import { maxBy, minBy, union } from "es-toolkit";

import { type DecodedText, rateLegibility } from "./decode-text";

/** Returns the index of the character of `other` that is nearest to `text`'s at `index`. A space has none. */
function findAlignedIndex(
  text: DecodedText,
  index: number,
  other: DecodedText,
): number | undefined {
  const position = text.positionsByIndex.get(index);
  if (position === undefined) return undefined;
  return minBy([...other.positionsByIndex], ([, otherPosition]) =>
    Math.abs(otherPosition - position),
  )?.[0];
}

/** Two characters are counterparts when each is the other's nearest. */
function findCounterpart(
  text: DecodedText,
  index: number,
  other: DecodedText,
): CharacterProbabilities | undefined {
  const otherIndex = findAlignedIndex(text, index, other);
  return otherIndex !== undefined &&
    findAlignedIndex(other, otherIndex, text) === index
    ? other.probabilities[otherIndex]
    : undefined;
}

function averageProbabilities(
  first: CharacterProbabilities,
  second: CharacterProbabilities,
): CharacterProbabilities {
  return Object.fromEntries(
    union(Object.keys(first), Object.keys(second)).map((character) => [
      character,
      ((first[character] ?? 0) + (second[character] ?? 0)) / 2,
    ]),
  );
}

/** Returns a space only when `probabilities` has no visible character. */
function findLikeliestCharacter(probabilities: CharacterProbabilities): string {
  const entries = Object.entries(probabilities).filter(
    ([character]) => character.trim() !== "",
  );
  return maxBy(entries, ([, probability]) => probability)?.[0] ?? " ";
}

/** Merges two readings of one box. The clearer decides where characters and spaces are, and both decide which. */
export function mergeTexts(
  first: DecodedText,
  second: DecodedText,
): RecognizedText {
  const [clearerText, otherText] =
    rateLegibility(first) >= rateLegibility(second)
      ? [first, second]
      : [second, first];
  const probabilities = clearerText.probabilities.map((alternatives, index) =>
    averageProbabilities(
      alternatives,
      findCounterpart(clearerText, index, otherText) ?? alternatives,
    ),
  );
  return {
    text: probabilities.map(findLikeliestCharacter).join(""),
    probabilities,
  };
}
