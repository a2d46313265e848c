import { capitalize, deburr } from "es-toolkit";

const LOWER_CASE_WORDS = new Set([
  "de",
  "da",
  "do",
  "das",
  "dos",
  "e",
  "em",
  "ao",
  "com",
  "sem",
  "para",
]);

/** Endings that always carry an accent in Portuguese. */
const ACCENTED_ENDINGS: [RegExp, string][] = [
  [/cao$/, "ção"],
  [/coes$/, "ções"],
  [/(?<=..)ao$/, "ão"],
  [/(?<=..)oes$/, "ões"],
  [/(?<=...)avel$/, "ável"],
  [/(?<=...)encia$/, "ência"],
  [/(?<=...)ario$/, "ário"],
  [/(?<=...)orio$/, "ório"],
  [/opolis$/, "ópolis"],
];

/** Maps the unaccented lower-case form of each word in `text` to the word. */
export function indexSpellings(text: string): Map<string, string> {
  return new Map(
    text
      .trim()
      .split(/\s+/)
      .map((word) => [deburr(word).toLowerCase(), word]),
  );
}

/** Writes a word of an upper-case printout as it stands in a title. */
export function formatTitleWord(
  word: string,
  spellings: Map<string, string>,
): string {
  const lowerCaseWord = word.toLowerCase();
  if (LOWER_CASE_WORDS.has(lowerCaseWord)) return lowerCaseWord;
  const spelling = spellings.get(deburr(lowerCaseWord));
  if (spelling) return spelling;
  const isInitialism =
    !/[aeiouy]/.test(deburr(lowerCaseWord)) ||
    /^[ivx]{2,4}$/.test(lowerCaseWord);
  if (isInitialism || /\d/.test(word)) return word.toUpperCase();
  const rule = ACCENTED_ENDINGS.find(([ending]) => ending.test(lowerCaseWord));
  return capitalize(rule ? lowerCaseWord.replace(...rule) : lowerCaseWord);
}

/** Replaces control characters and runs of white space with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{C}]+/gu, " ").trim();
}
