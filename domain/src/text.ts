import { deburr } from "es-toolkit";

/** Returns `text` in lower case, without accents, and with single spaces in place of punctuation. */
export function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}
