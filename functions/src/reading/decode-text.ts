import {
  COLUMN_GAP,
  createCertainText,
  joinTexts,
  type RecognizedText,
} from "@notinha/domain/reading/text-row";
import { deburr, mean } from "es-toolkit";

/** The recogniser's output classes that can occur on a receipt. Class 0 is the CTC blank. */
type Alphabet = { classIndexes: number[]; characters: string[] };

type StepProbabilities = Record<string, number>;

type Glyph = {
  character: string;
  probabilities: StepProbabilities;
  /** In steps. */
  position: number;
  /** That of a space between the previous glyph and this one. */
  spaceProbability: number;
};

const BLANK = "";
const MIN_ALTERNATIVE_PROBABILITY = 0.001;
/** The model underestimates spaces. */
const MIN_SPACE_PROBABILITY = 0.05;
const CERTAIN_SPACE_PROBABILITY = 0.7;
/** Both are relative to the advance between the letters of a word. */
const MIN_SPACE_ADVANCE = 1.3;
const MIN_COLUMN_ADVANCE = 4;
const NARROW_CHARACTER = /[I1JL]/;

/** Folds case, accents and full-width forms, so that equivalent classes pool their probability. */
export function createAlphabet(dictionary: string[]): Alphabet {
  const classes = [BLANK, ...dictionary, " "];
  const latinClasses = classes
    .map((entry, classIndex) => ({
      classIndex,
      character: deburr(entry.normalize("NFKC"))
        .toUpperCase()
        .replace("×", "X"),
    }))
    .filter(
      ({ classIndex, character }) =>
        classIndex === 0 || /^[ -~]$/.test(character),
    );
  return {
    classIndexes: latinClasses.map(({ classIndex }) => classIndex),
    characters: latinClasses.map(({ character }) => character),
  };
}

function readStep(
  output: Float32Array,
  offset: number,
  alphabet: Alphabet,
): StepProbabilities {
  const probabilities: StepProbabilities = {};
  for (const [index, character] of alphabet.characters.entries()) {
    const probability = output[offset + index] ?? 0;
    if (probability >= MIN_ALTERNATIVE_PROBABILITY)
      probabilities[character] = (probabilities[character] ?? 0) + probability;
  }
  return probabilities;
}

function findBestCharacter(probabilities: StepProbabilities): string {
  return Object.keys(probabilities).reduce(
    (best, character) =>
      (probabilities[character] ?? 0) > (probabilities[best] ?? 0)
        ? character
        : best,
    BLANK,
  );
}

/** Decodes by greedy CTC, leaving out the spaces. */
function listGlyphs(output: Float32Array, alphabet: Alphabet): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousCharacter = BLANK;
  let spaceProbability = 0;
  for (
    let stepIndex = 0;
    stepIndex * alphabet.characters.length < output.length;
    stepIndex++
  ) {
    const probabilities = readStep(
      output,
      stepIndex * alphabet.characters.length,
      alphabet,
    );
    const character = findBestCharacter(probabilities);
    const lastGlyph = glyphs.at(-1);
    if (character === BLANK || character === " ") {
      spaceProbability = Math.max(spaceProbability, probabilities[" "] ?? 0);
    } else if (character !== previousCharacter || !lastGlyph) {
      glyphs.push({
        character,
        probabilities,
        position: stepIndex,
        spaceProbability,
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

/** The model sees a space beside a narrow letter of a monospace font, so the glyphs' positions must agree. */
function hasSpaceBetween(
  previous: Glyph,
  glyph: Glyph,
  pitch: number,
): boolean {
  const isBesideNarrowGlyph = NARROW_CHARACTER.test(
    previous.character + glyph.character,
  );
  const isAdjacent =
    glyph.position - previous.position <= MIN_SPACE_ADVANCE * pitch;
  return (
    glyph.spaceProbability >
    (isBesideNarrowGlyph && isAdjacent
      ? CERTAIN_SPACE_PROBABILITY
      : MIN_SPACE_PROBABILITY)
  );
}

/** Decodes the recogniser's output for the classes of `alphabet`, keeping the alternatives of each character. */
export function decodeText(
  output: Float32Array,
  alphabet: Alphabet,
): RecognizedText {
  const glyphs = listGlyphs(output, alphabet);
  const letterAdvances = glyphs.flatMap(
    ({ position, spaceProbability }, index) => {
      const previous = glyphs[index - 1];
      return previous && spaceProbability <= MIN_SPACE_PROBABILITY
        ? [position - previous.position]
        : [];
    },
  );
  const pitch = mean(letterAdvances) || 1;
  const parts = glyphs.flatMap((glyph, index) => {
    const previous = glyphs[index - 1];
    const part = {
      text: glyph.character,
      probabilities: [glyph.probabilities],
    };
    if (
      previous &&
      glyph.position - previous.position > MIN_COLUMN_ADVANCE * pitch
    )
      return [createCertainText(COLUMN_GAP), part];
    return previous && hasSpaceBetween(previous, glyph, pitch)
      ? [createCertainText(" "), part]
      : [part];
  });
  return joinTexts(parts, "");
}
