import { distance } from "fastest-levenshtein";

const PLURAL_ENDINGS: [RegExp, string][] = [
  [/(oes|aes)$/, "ao"],
  [/(?<=..)([aeo])is$/, "$1l"],
  [/(?<=..)ns$/, "m"],
  [/(?<=..[rz])es$/, ""],
  [/(?<=..[aeiou])s$/, ""],
];

/** Returns a stem that a normalised Portuguese noun shares with its plural. */
export function singularizeWord(word: string): string {
  if (!word.endsWith("s")) return word;
  const rule = PLURAL_ENDINGS.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
}

/** Returns 1 for equal texts, and 0 for texts that share nothing. */
export function getEditSimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

function isTransposition(first: string, second: string): boolean {
  if (first.length !== second.length) return false;
  const index = [...first].findIndex(
    (letter, position) => letter !== second[position],
  );
  return (
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2)
  );
}

/** Allows one wrong, missing, extra or swapped letter from four letters, and two from eight. */
export function isTypoOf(typedWord: string, word: string): boolean {
  const maxDistance = Math.min(2, Math.floor(typedWord.length / 4));
  if (
    maxDistance === 0 ||
    Math.abs(typedWord.length - word.length) > maxDistance
  )
    return false;
  const editDistance = distance(typedWord, word);
  return (
    editDistance <= maxDistance ||
    (editDistance === 2 && isTransposition(typedWord, word))
  );
}

const MIN_MISTYPED_PREFIX_LENGTH = 5;

/** Scores, from 0 to 1, how well a word that may be unfinished or mistyped names `word`. Both are singular and normalised. */
export function getTypedWordSimilarity(
  typedWord: string,
  word: string,
): number {
  if (typedWord === word) return 1;
  if (word.startsWith(typedWord)) return 0.8;
  if (/\d/.test(typedWord)) return 0;
  if (isTypoOf(typedWord, word)) return 0.6;
  const isMistypedPrefix =
    typedWord.length >= MIN_MISTYPED_PREFIX_LENGTH &&
    typedWord[0] === word[0] &&
    distance(typedWord, word.slice(0, typedWord.length)) === 1;
  return isMistypedPrefix ? 0.4 : 0;
}
