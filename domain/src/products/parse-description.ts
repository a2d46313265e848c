import { findKind, type KindMatch } from "./find-kind";
import { type PrintedSize, splitPrintedSize } from "./printed-size";
import { readWords, type Word } from "./read-words";
import { getTerms, type Kind, toFeminine } from "./vocabulary/lexicon";

/** A receipt line or a product's name, read with the vocabulary. The words that name the kind are merged into one. */
export type Description = {
  words: Word[];
  kind: Kind | null;
  /** False when an unknown word leaves the kind in doubt, as in "Leite de Búfala". */
  isKindCertain: boolean;
  size: PrintedSize | null;
};

const FEMININE_NOUN_PATTERN =
  /^(\S+[aã]|Alface|Carne|Couve|Maionese)(?!\p{L})/u;

export function agreeWithKind(
  word: Pick<Word, "label" | "hasFeminineForm">,
  kind: Kind | null,
): string {
  const isFeminine =
    word.hasFeminineForm && FEMININE_NOUN_PATTERN.test(kind?.label ?? "");
  return isFeminine ? toFeminine(word.label) : word.label;
}

function createKindWord({ kind, words }: KindMatch): Word {
  const text = words.map((word) => word.text).join(" ");
  const isPlural = text.split(" ")[0] === `${getTerms(kind.label)[0]}s`;
  const label = isPlural ? kind.label.replace(/^\p{L}+/u, "$&s") : kind.label;
  return {
    label,
    meaning: kind.label,
    role: "kind",
    text,
    isAbbreviated: false,
  };
}

/** Puts the kind's label in place of its words and of the prepositions before them. */
function mergeKindWords(words: Word[], match: KindMatch): Word[] {
  const [head, ...modifiers] = match.words;
  return words.flatMap((word, index) => {
    if (word === head) return [createKindWord(match)];
    const nextWord = words[index + 1];
    const introducesModifier =
      word.role === "connector" && nextWord && modifiers.includes(nextWord);
    return modifiers.includes(word) || introducesModifier ? [] : [word];
  });
}

function isKindCertain(
  words: Word[],
  { words: [head], kind }: KindMatch,
): boolean {
  if (!head) return true;
  const index = words.findIndex(({ meaning }) => meaning === kind.label);
  const [nextWord, wordAfterNext] = words.slice(index + 1);
  const followsUnknownWord = words
    .slice(0, index)
    .some(({ role }) => role === "unknown" || role === "kind");
  const hasUnknownComplement =
    nextWord?.text === "de" &&
    (wordAfterNext?.role === "unknown" || wordAfterNext?.role === "kind");
  return !followsUnknownWord && !hasUnknownComplement;
}

export function parseDescription(text: string): Description {
  const { size, remainder } = splitPrintedSize(text);
  // Beside a size, LT is a can; otherwise it may be a litre.
  const printedWords = readWords(
    size ? remainder.replace(/\blt\b/gi, "lata") : remainder,
  );
  const match = findKind(printedWords);
  if (!match)
    return { words: printedWords, kind: null, isKindCertain: false, size };
  const words = mergeKindWords(printedWords, match);
  return {
    words,
    kind: match.kind,
    isKindCertain: isKindCertain(words, match),
    size,
  };
}
