import { deburr } from "es-toolkit";
import { z } from "zod";

/** Returns `text` in lower case, without accents, and with single spaces in place of punctuation. */
export function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** Format and private-use characters and blank fillers. The zero-width joiner stays, because it builds emoji. */
const INVISIBLE_PATTERN =
  /(?!\u200d)[\p{Cf}\p{Co}\u115f\u1160\u2800\u3164\uffa0]/gu;
const VISIBLE_PATTERN = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** Returns typed `text` on one line, without invisible characters. It is empty when nothing visible remains. */
export function cleanText(text: string): string {
  const cleaned = text
    .replace(INVISIBLE_PATTERN, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .normalize("NFC")
    .trim();
  return VISIBLE_PATTERN.test(cleaned) ? cleaned : "";
}

/** False for text with a lone surrogate, which UTF-8, and so Firestore, cannot hold. */
export function isWellFormedText(text: string): boolean {
  return !/\p{Cs}/u.test(text);
}

/** One line of typed text. It is cleaned first, so that `maxLength` and later checks apply to what is stored. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(isWellFormedText, "The text has a lone surrogate")
    .overwrite(cleanText)
    .max(maxLength);
}

/** Cuts `text` to `maxLength` UTF-16 units, and never inside a character. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Cs}$/u, "");
}
