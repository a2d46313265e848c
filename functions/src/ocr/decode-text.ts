import type { RecognizedText } from "@notinha/domain/reading/text-row";
import { deburr } from "es-toolkit";

/** The recogniser's output classes that can occur on a receipt. Class 0 is the CTC blank. */
export type Alphabet = {
  classCount: number;
  characters: { classIndex: number; character: string }[];
};

type StepProbabilities = Record<string, number>;

const BLANK = "";
const MIN_ALTERNATIVE_PROBABILITY = 0.001;
/** The model underestimates spaces. */
const MIN_SPACE_PROBABILITY = 0.05;

/** Folds case, accents and full-width forms, so that equivalent classes pool their probability. */
export function createAlphabet(dictionary: string[]): Alphabet {
  const classes = [BLANK, ...dictionary, " "];
  const characters = classes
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
  return { classCount: classes.length, characters };
}

function readStep(
  output: Float32Array,
  offset: number,
  alphabet: Alphabet,
): StepProbabilities {
  const probabilities: StepProbabilities = {};
  for (const { classIndex, character } of alphabet.characters) {
    const probability = output[offset + classIndex] ?? 0;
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

/** Decodes by greedy CTC, keeping the alternatives of each character. */
export function decodeText(
  output: Float32Array,
  alphabet: Alphabet,
): RecognizedText {
  const result: RecognizedText = { text: "", probabilities: [] };
  let previousCharacter = BLANK;
  let isSpacePending = false;
  for (let offset = 0; offset < output.length; offset += alphabet.classCount) {
    const step = readStep(output, offset, alphabet);
    const character = findBestCharacter(step);
    if (character === BLANK || character === " ") {
      isSpacePending ||=
        result.text !== "" && (step[" "] ?? 0) > MIN_SPACE_PROBABILITY;
    } else if (character !== previousCharacter) {
      result.text += isSpacePending ? ` ${character}` : character;
      result.probabilities.push(
        ...(isSpacePending ? [{ " ": 1 }, step] : [step]),
      );
      isSpacePending = false;
    } else if (
      (step[character] ?? 0) > (result.probabilities.at(-1)?.[character] ?? 0)
    ) {
      // A character that spans several steps is judged at its clearest.
      result.probabilities.splice(-1, 1, step);
    }
    previousCharacter = character;
  }
  return result;
}
