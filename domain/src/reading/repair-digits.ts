import { maxBy, sortBy, sumBy } from "es-toolkit";

import type { RecognizedText } from "./text-row";

type Spelling = { digits: string; probability: number };

const DIGITS = [..."0123456789"];
/** The probability of a digit that the recogniser did not consider. */
const UNLISTED_PROBABILITY = 0.0005;
const BEAM_WIDTH = 400;
/** A repair needs this share of the probability of all valid spellings. */
const MIN_POSTERIOR = 0.9;
/** A repair that is this much less likely than the text as read is a coincidence. */
const MIN_RELATIVE_PROBABILITY = 0.004;

function listSpellings({ probabilities }: RecognizedText): Spelling[] {
  return probabilities.reduce<Spelling[]>(
    (spellings, alternatives) => {
      const extensions = DIGITS.flatMap((digit) => {
        const digitProbability =
          (alternatives[digit] ?? 0) + UNLISTED_PROBABILITY;
        return spellings.map(({ digits, probability }) => ({
          digits: digits + digit,
          probability: probability * digitProbability,
        }));
      });
      return sortBy(extensions, [({ probability }) => -probability]).slice(
        0,
        BEAM_WIDTH,
      );
    },
    [{ digits: "", probability: 1 }],
  );
}

/**
 * Returns the digits that `source` most likely stands for among those that `isValid` accepts, or
 * null when the recogniser's alternatives do not single one out.
 */
export function repairDigits(
  source: RecognizedText,
  isValid: (digits: string) => boolean,
): string | null {
  const spellings = listSpellings(source);
  const validSpellings = spellings.filter(({ digits }) => isValid(digits));
  const best = maxBy(validSpellings, ({ probability }) => probability);
  if (
    !best ||
    best.probability <
      MIN_RELATIVE_PROBABILITY * (spellings[0]?.probability ?? 0)
  )
    return null;
  return best.probability >=
    MIN_POSTERIOR * sumBy(validSpellings, ({ probability }) => probability)
    ? best.digits
    : null;
}
