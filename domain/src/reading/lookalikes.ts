const DIGITS_BY_LETTER: Record<string, string> = {
  O: "0",
  Q: "0",
  D: "0",
  U: "0",
  C: "0",
  I: "1",
  L: "1",
  T: "1",
  J: "1",
  Z: "2",
  A: "4",
  S: "5",
  G: "6",
  B: "8",
};

/** `1K9` for `1KG`. */
const MISREAD_WEIGHT = /^\d*K[96]$/;
/** A leading digit, unless it is the 1 of a word such as `1TALIANO`. */
const SIZE_START = /^(?!1[A-Z]{4})[1-9]/;
const DIGIT_INSIDE_WORD = /^[A-Z]{2,}[568][A-Z]{2,}$/;

/** Replaces each letter that resembles a digit with that digit. */
export function restoreDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

function restoreWordLetters(word: string): string {
  if (MISREAD_WEIGHT.test(word)) return word.replace(/.$/, "G");
  if (SIZE_START.test(word))
    return word.replace(/(?<=\d)O+(?=\d*(G|ML)$)/, restoreDigits);
  if (DIGIT_INSIDE_WORD.test(word))
    return word.replace("5", "S").replace("6", "G").replace("8", "B");
  if (!/[A-Z]/.test(word) || /[2-9]|\d\d/.test(word)) return word;
  return word.replaceAll("0", "O").replace(/1(?=[A-Z]{2})/g, "I");
}

/** Replaces digits inside words with the letters that they resemble (`C0CA`), and leaves sizes (`500G`). */
export function restoreLetters(text: string): string {
  return text.replace(/[A-Z0-9]+/g, restoreWordLetters);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}
