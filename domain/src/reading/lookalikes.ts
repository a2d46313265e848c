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

/** Replaces each letter that resembles a digit with that digit. */
export function restoreDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

function restoreWordLetters(word: string): string {
  if (/^\d*K[96]$/.test(word)) return word.replace(/.$/, "G");
  if (/^[1-9]/.test(word) && !/^1[A-Z]{4}/.test(word))
    return word.replace(/(?<=\d)O(?=[O\d]*(G|ML)$)/g, "0");
  if (/^[A-Z]{2,}[568][A-Z]{2,}$/.test(word))
    return word.replace("5", "S").replace("6", "G").replace("8", "B");
  if (!/[A-Z]/.test(word) || /[2-9]|\d\d/.test(word)) return word;
  return word
    .replaceAll("0", "O")
    .replace(/1(?=[A-Z]{2})|(?<=[A-Z]{2})1(?=[A-Z]$)(?!L)/g, "I");
}

/** Replaces digits inside words with the letters that they resemble (`C0CA`), and leaves sizes (`500G`). */
export function restoreLetters(text: string): string {
  return text.replace(/[A-Z0-9]+/g, restoreWordLetters);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}
