import { normalizeText } from "../../text";
import {
  ITEM_SECTION_WORDS,
  SECTION_WORDS,
  TALK_WORDS,
} from "../vocabulary/heading-words";

function listWords(text: string): string[] {
  return normalizeText(text)
    .split(" ")
    .filter((word) => /[a-z]/.test(word));
}

export function isSmallTalk(text: string): boolean {
  const words = normalizeText(text).split(" ");
  return words.every((word) => TALK_WORDS.has(word));
}

/** Returns whether `text` names the whole list, or is the talk around it. */
export function isTitle(text: string): boolean {
  const words = listWords(text);
  return (
    words.length > 0 &&
    (/^list(a|inha)$/.test(words[0] ?? "") ||
      words.every((word) => TALK_WORDS.has(word)))
  );
}

/** Returns whether `text` names an aisle. With a count it is something to buy: "2 óleos". */
export function isSectionName(text: string): boolean {
  const words = listWords(text).filter((word) => !TALK_WORDS.has(word));
  return (
    !/^\d+ \p{L}/u.test(text) &&
    words.every((word) => SECTION_WORDS.has(word)) &&
    words.some((word) => !ITEM_SECTION_WORDS.has(word))
  );
}
