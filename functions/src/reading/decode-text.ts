import {
  type CharacterProbabilities,
  COLUMN_GAP,
  createCertainText,
  listCharacterConfidences,
  type RecognizedText,
} from "@notinha/domain/reading/text-row";
import { mean, range, sumBy } from "es-toolkit";

export type DecodedText = RecognizedText & {
  /** The mean advance between the characters of a word, in steps. It is NaN when no word has two. */
  pitch: number;
  /** Where each character of `text` but the spaces is, as a fraction of the crop's width. */
  positionsByIndex: Map<number, number>;
};

type Glyph = {
  classIndex: number;
  /** The log probability of each class. */
  step: Float32Array;
  /** In steps. */
  position: number;
  isAfterSpace: boolean;
};

/** The recogniser's classes: the CTC blank, then `ALPHABET` of training/row_text.py. */
export const CLASSES = ["", ...String.fromCharCode(...range(32, 96)), "|"];
const BLANK_CLASS = 0;
const SPACE_CLASS = 1;
const MIN_ALTERNATIVE_LOG_PROBABILITY = Math.log(0.001);
/** A space can be spread over several steps, and be the likeliest class at none. */
const MIN_SPACE_PROBABILITY = 0.5;
/** In pitches. */
const MIN_COLUMN_ADVANCE = 4;

function findBestClass(step: Float32Array): number {
  let bestIndex = 0;
  for (let index = 1; index < step.length; index++)
    if ((step[index] ?? 0) > (step[bestIndex] ?? 0)) bestIndex = index;
  return bestIndex;
}

function listAlternatives(step: Float32Array): CharacterProbabilities {
  const probabilities: Record<string, number> = {};
  CLASSES.forEach((character, classIndex) => {
    const logProbability = step[classIndex] ?? 0;
    if (logProbability >= MIN_ALTERNATIVE_LOG_PROBABILITY)
      probabilities[character] = Math.exp(logProbability);
  });
  return probabilities;
}

/** Decodes by greedy CTC, leaving out the spaces. */
function listGlyphs(output: Float32Array): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousClass = BLANK_CLASS;
  let spaceProbability = 0;
  for (const position of range(output.length / CLASSES.length)) {
    const offset = position * CLASSES.length;
    const step = output.subarray(offset, offset + CLASSES.length);
    const classIndex = findBestClass(step);
    const lastGlyph = glyphs.at(-1);
    if (classIndex === BLANK_CLASS || classIndex === SPACE_CLASS) {
      spaceProbability += Math.exp(step[SPACE_CLASS] ?? 0);
    } else if (classIndex !== previousClass || !lastGlyph) {
      const isAfterSpace = spaceProbability >= MIN_SPACE_PROBABILITY;
      glyphs.push({ classIndex, step, position, isAfterSpace });
      spaceProbability = 0;
    } else {
      // A character that spans several steps is centred on them, and judged at the clearest.
      lastGlyph.position += 0.5;
      if ((step[classIndex] ?? 0) > (lastGlyph.step[classIndex] ?? 0))
        lastGlyph.step = step;
    }
    previousClass = classIndex;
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
  const getSeparator = (glyph: Glyph, index: number) => {
    if (getAdvance(glyph, index) > MIN_COLUMN_ADVANCE * pitch)
      return COLUMN_GAP;
    return glyph.isAfterSpace ? " " : "";
  };
  let text = "";
  const probabilities: CharacterProbabilities[] = [];
  const positionsByIndex = new Map<number, number>();
  const stepCount = output.length / CLASSES.length;
  glyphs.forEach((glyph, index) => {
    const separator = index === 0 ? "" : getSeparator(glyph, index);
    text += separator + CLASSES[glyph.classIndex];
    positionsByIndex.set(text.length - 1, (glyph.position + 0.5) / stepCount);
    probabilities.push(
      ...createCertainText(separator).probabilities,
      listAlternatives(glyph.step),
    );
  });
  return { text, probabilities, pitch, positionsByIndex };
}

/** About the number of clear characters. A mean confidence would favour a reading that misses a faint one. */
export function rateLegibility(text: RecognizedText): number {
  return sumBy(listCharacterConfidences(text), (confidence) => confidence ** 4);
}
