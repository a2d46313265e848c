/** The characters that the recogniser confuses. The first of a group is its commonest letter, and a group has at most one digit. */
const CONFUSION_GROUPS = ["ODQ0", "ILT1", "UV", "NMHW", "S$5", "G6", "B8"];

function findGroup(character: string): string | undefined {
  return CONFUSION_GROUPS.find((group) => group.includes(character));
}

const FOLDED_CHARACTERS = new Map(
  CONFUSION_GROUPS.flatMap((group) =>
    [...group].map((character) => [character, group.charAt(0)]),
  ),
);

/** Replaces each character of the upper-case `text` with the first of its group, so that `UALOR` equals `VALOR`. */
export function foldConfusions(text: string): string {
  return text.replace(
    /./g,
    (character) => FOLDED_CHARACTERS.get(character) ?? character,
  );
}

/** True for the confusions within a group that are nearly always errors: a digit for a letter, U for V, and H for M. */
export function isFrequentConfusion(actual: string, expected: string): boolean {
  return /^(?:\d.|UV|HM)$/i.test(actual + expected);
}

/** `1K9` for `1KG`. */
const MISREAD_WEIGHT = /^\d*K[96]$/;
/** A leading digit, unless it is the 1 of a word such as `1TALIANO`. */
const SIZE_START = /^(?!1[A-Z]{4})[1-9]/;

/** Replaces each letter that resembles a digit with that digit. */
export function restoreDigits(text: string): string {
  return text.replace(
    /[A-Z]/g,
    (letter) => findGroup(letter)?.match(/\d/)?.[0] ?? letter,
  );
}

function restoreWordLetters(word: string): string {
  if (MISREAD_WEIGHT.test(word)) return word.replace(/.$/, "G");
  if (SIZE_START.test(word)) return word;
  if (!/[A-Z]/.test(word) || /[2-9]|\d\d/.test(word)) return word;
  return word.replace(/0|1(?=[A-Z]{2})/g, foldConfusions);
}

/** Replaces digits inside words with the letters that they resemble (`C0CA`), and leaves sizes (`500G`). */
export function restoreLetters(text: string): string {
  return text.replace(/[A-Z0-9]+/g, restoreWordLetters);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}
