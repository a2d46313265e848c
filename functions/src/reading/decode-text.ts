import {
  type CharacterProbabilities,
  COLUMN_GAP,
  createCertainText,
  joinTexts,
  type RecognizedText,
} from "@notinha/domain/reading/text-row";
import { mean, range } from "es-toolkit";

/** `pitch` is the mean advance between the characters of a word, in steps. It is NaN when no word has two. */
export type DecodedText = RecognizedText & { pitch: number };

type Glyph = {
  character: string;
  probabilities: CharacterProbabilities;
  /** In steps. */
  position: number;
  isAfterSpace: boolean;
};

const BLANK = "";
/** The recogniser's classes: the CTC blank, then `ALPHABET` of training/row_text.py. */
export const CLASSES = [BLANK, ...String.fromCharCode(...range(32, 96)), "|"];
const MIN_ALTERNATIVE_LOG_PROBABILITY = Math.log(0.001);
/** A space can be spread over several steps, and be the likeliest class at none. */
const MIN_SPACE_PROBABILITY = 0.5;
/** In pitches. */
const MIN_COLUMN_ADVANCE = 4;

function readStep(
  output: Float32Array,
  stepIndex: number,
): CharacterProbabilities {
  const probabilities: Record<string, number> = {};
  CLASSES.forEach((character, classIndex) => {
    const logProbability = output[stepIndex * CLASSES.length + classIndex] ?? 0;
    if (logProbability >= MIN_ALTERNATIVE_LOG_PROBABILITY)
      probabilities[character] = Math.exp(logProbability);
  });
  return probabilities;
}

function findBestCharacter(probabilities: CharacterProbabilities): string {
  return Object.keys(probabilities).reduce(
    (best, character) =>
      (probabilities[character] ?? 0) > (probabilities[best] ?? 0)
        ? character
        : best,
    BLANK,
  );
}

/** Decodes by greedy CTC, leaving out the spaces. */
function listGlyphs(output: Float32Array): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousCharacter = BLANK;
  let spaceProbability = 0;
  for (const stepIndex of range(output.length / CLASSES.length)) {
    const probabilities = readStep(output, stepIndex);
    const character = findBestCharacter(probabilities);
    const lastGlyph = glyphs.at(-1);
    if (character === BLANK || character === " ") {
      spaceProbability += probabilities[" "] ?? 0;
    } else if (character !== previousCharacter || !lastGlyph) {
      glyphs.push({
        character,
        probabilities,
        position: stepIndex,
        isAfterSpace: spaceProbability >= MIN_SPACE_PROBABILITY,
      });
      spaceProbability = 0;
    } else {
      // A character that spans several steps is centred on them, and judged at the clearest.
      lastGlyph.position += 0.5;
      if (
        (probabilities[character] ?? 0) >
        (lastGlyph.probabilities[character] ?? 0)
      )
        lastGlyph.probabilities = probabilities;
    }
    previousCharacter = character;
  }
  return glyphs;
}

/** Decodes the recogniser's log probabilities, keeping the alternatives of each character. */
export function decodeText(output: Float32Array): DecodedText {
  const glyphs = listGlyphs(output);
  const getAdvance = (glyph: Glyph, index: number) =>
    glyph.position - (glyphs[index - 1]?.position ?? 0);
  const pitch = mean(
    glyphs.flatMap((glyph, index) =>
      index === 0 || glyph.isAfterSpace ? [] : [getAdvance(glyph, index)],
    ),
  );
  const parts = glyphs.flatMap((glyph, index) => {
    const part = {
      text: glyph.character,
      probabilities: [glyph.probabilities],
    };
    if (index === 0) return [part];
    if (getAdvance(glyph, index) > MIN_COLUMN_ADVANCE * pitch)
      return [createCertainText(COLUMN_GAP), part];
    return glyph.isAfterSpace ? [createCertainText(" "), part] : [part];
  });
  return { ...joinTexts(parts, ""), pitch };
}
