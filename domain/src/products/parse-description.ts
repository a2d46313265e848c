import { findKind } from "./find-kind";
import {
  hasOtherNoun,
  isLeadingNoun,
  isVagueKind,
  namesFlavor,
} from "./kind-certainty";
import type { KindMatch } from "./match-kind";
import { type PrintedSize, splitPrintedSize } from "./printed-size";
import { readHead } from "./read-noun";
import { readWords, type Word } from "./read-words";
import { resolveWords } from "./resolve-words";
import { DEPARTMENT_CODES } from "./vocabulary/abbreviations";
import { GENERIC_KINDS, KINDS_NAMED_BY_INGREDIENT } from "./vocabulary/kinds";
import { getPhraseKey, type Kind } from "./vocabulary/lexicon";
import {
  getUsualUnit,
  isUsualSize,
  isPlausibleSize,
} from "./vocabulary/size-ranges";

/** A size that lost its unit, or the end of it, to the printer's column: "600", "750M". */
const UNITLESS_SIZE_PATTERN = /^[1-9]\d\dm?$/;

/** A receipt line or a product's name, read with the vocabulary. The words that name the kind are merged into one. */
export type Description = {
  words: Word[];
  kind: Kind | null;
  /** False when another noun leaves the kind in doubt, as in "Leite de Búfala" and "Medalhão Gorgonzola". */
  isKindCertain: boolean;
  /** Null also when the printed size is absurd for the kind. */
  size: PrintedSize | null;
};

function createKindWord({ kind, words }: KindMatch): Word {
  const text = words.map((word) => word.text).join(" ");
  const isPlural =
    words[0]?.text === `${getPhraseKey(kind.label.split(" ")[0] ?? "")}s`;
  const label = isPlural ? kind.label.replace(/^\p{L}+/u, "$&s") : kind.label;
  const printed = words.map((word) => word.printed).join(" ");
  return {
    label,
    meaning: kind.label,
    role: "kind",
    text,
    printed,
    isAbbreviated: false,
    isKindName: true,
  };
}

/** Puts the kind's label in place of its words, of their repetitions and of the prepositions before them. */
function mergeKindWords(words: Word[], match: KindMatch): Word[] {
  const keepsFlavor = KINDS_NAMED_BY_INGREDIENT.has(match.kind.label);
  const [head, ...modifiers] = match.words.filter(
    ({ group }, index) => !(keepsFlavor && index > 0 && group === "flavor"),
  );
  if (!head) return words;
  const isMerged = (word: Word | undefined) =>
    word !== undefined &&
    word !== head &&
    (modifiers.includes(word) || word.label === match.kind.label);
  return words.flatMap((word, index) => {
    if (word === head) return [createKindWord(match)];
    return isMerged(word) ||
      (word.role === "connector" && isMerged(words[index + 1]))
      ? []
      : [word];
  });
}

/** A code that also abbreviates a noun stays before a flavour: "RF IOG" is yoghurt, but "RF LARANJA" is a soft drink. */
function omitDepartmentCode(words: Word[]): Word[] {
  const [code, noun] = words;
  if (!code || !noun || !DEPARTMENT_CODES.has(code.text)) return words;
  const isFlavor = noun.role === "variant" && readHead(code).isSure;
  return readHead(noun).isSure && !isFlavor ? words.slice(1) : words;
}

/** Takes the one number of three digits for the size, when the kind has only one unit: "COCA-COLA PET 600". */
function splitUnitlessSize(
  words: Word[],
  kind: Kind,
): Pick<Description, "words" | "size"> {
  const unit = getUsualUnit(kind);
  const [word, ...otherWords] = words.filter(
    ({ role, text, printed }, index) =>
      index > 0 &&
      role === "number" &&
      UNITLESS_SIZE_PATTERN.test(text) &&
      !printed.includes("%"),
  );
  if (!unit || !word || otherWords.length > 0) return { words, size: null };
  const item = { amount: parseInt(word.text, 10), unit };
  return isPlausibleSize(kind, item)
    ? {
        words: words.filter((other) => other !== word),
        size: { item, packCount: 1 },
      }
    : { words, size: null };
}

export function parseDescription(text: string): Description {
  const { size, remainder } = splitPrintedSize(text);
  // Beside a size, LT is a can, unless it leads and is "leite". Without a size it may be a litre.
  const printedWords = omitDepartmentCode(
    readWords(
      size ? remainder.replace(/(?<=\p{L}.*)\blt\b/giu, "lata") : remainder,
    ),
  );
  const match = findKind(printedWords, size?.item);
  if (!match)
    return { words: printedWords, kind: null, isKindCertain: false, size };
  const { kind } = match;
  const isSizePlausible = !size || isPlausibleSize(kind, size.item);
  // Loose goods name the flavour of many other goods, so with such a size the noun is in doubt, and not the size.
  const isFlavor =
    (kind.isLoose && !isSizePlausible) || namesFlavor(printedWords, kind);
  const isLeading = !isFlavor && isLeadingNoun(printedWords, match, size);
  const words = resolveWords(
    isLeading ? mergeKindWords(printedWords, match) : printedWords,
    kind,
  );
  const isKindCertain =
    isLeading &&
    !isVagueKind(words, kind) &&
    !hasOtherNoun(words, kind) &&
    !(size && GENERIC_KINDS.has(kind.label) && !isUsualSize(kind, size.item));
  return {
    words,
    kind: isFlavor ? null : kind,
    isKindCertain,
    size: isLeading && !isSizePlausible ? null : size,
    ...(isKindCertain && !size && splitUnitlessSize(words, kind)),
  };
}
