import { guessImpliedKind, includesKind, listBrandKinds } from "./brand-clues";
import { guessHead, readMisreadHead } from "./guess-noun";
import {
  type KindClues,
  type KindMatch,
  matchKind,
  fitsSize,
} from "./match-kind";
import type { PackSize } from "./product";
import { completeHead, readHead } from "./read-noun";
import type { Word } from "./read-words";
import { findTypicalVariant } from "./typical-variant";
import { FOOD_KINDS } from "./vocabulary/food-kinds";
import {
  CATEGORIES_BY_CLASS_NOUN,
  FLAVOR_KINDS,
  KINDS_BY_SIZE_UNIT,
  VAGUE_KINDS,
} from "./vocabulary/kinds";
import { getKindByLabel, type Kind } from "./vocabulary/lexicon";
import { isPlausibleSize } from "./vocabulary/size-ranges";

const NO_CLUES: KindClues = { brandKinds: [] };

const BRAND_ADJECTIVES = new Set([
  "bom",
  "boa",
  "belo",
  "bela",
  "dona",
  "tio",
  "tia",
  "santa",
  "sao",
  "rei",
]);

/** In "Café Vale do Sol" and "Café Bom Grão", the last noun ends a brand and says nothing of the kind. */
export function omitBrandEndings(words: Word[]): Word[] {
  return words.filter((_word, index) => {
    const [secondLast, last] = [words[index - 2], words[index - 1]];
    const followsPossessive =
      secondLast?.role === "unknown" && /^d[ao]s?$/.test(last?.text ?? "");
    return !followsPossessive && !BRAND_ADJECTIVES.has(last?.text ?? "");
  });
}

/** The noun after a brand is a flavour in "Fanta Laranja" and "Ypê Coco", but the kind in "Italac Leite" and "Nescau Cereal". */
function isFlavorOfBrand(
  { kind, words: [head, ...modifiers] }: KindMatch,
  earlierWords: Word[],
): boolean {
  const isNoun = head?.role === "kind" || head?.role === "unknown";
  const followsBrand = earlierWords.at(-1)?.role === "brand";
  const isFood = kind.category in FOOD_KINDS;
  const hasModifier = modifiers.some(({ role }) => role !== "container");
  const namesGoods = hasModifier || (isNoun && (followsBrand || !isFood));
  if (namesGoods && !FLAVOR_KINDS.has(kind.label)) return false;
  return earlierWords.some(
    ({ role, impliedKind }) =>
      (impliedKind !== undefined && impliedKind !== kind) ||
      (role === "brand" && kind.category === "produce"),
  );
}

function isMemberOfClass(kind: Kind, classKind: Kind): boolean {
  return (
    CATEGORIES_BY_CLASS_NOUN.get(classKind.label)?.includes(kind.category) ??
    false
  );
}

/** In "Carne Bovina Acém" and "Bebida Néctar", a later noun names the narrower kind. In "Bebida Sprite", the brand does. */
function narrowKind(
  match: KindMatch,
  laterWords: Word[],
  { impliedKind }: KindClues,
): KindMatch {
  const nextIndex = laterWords.findIndex(({ role }) => role !== "brand");
  const narrowerMatch = laterWords
    .map((word, index) =>
      word.role === "brand"
        ? null
        : matchKind(
            word,
            readHead(word),
            laterWords.slice(index + 1),
            NO_CLUES,
          ),
    )
    .find(
      (laterMatch, index) =>
        laterMatch &&
        (laterMatch.kind.broaderKind === match.kind ||
          (index === nextIndex &&
            laterWords[index]?.role !== "variant" &&
            isMemberOfClass(laterMatch.kind, match.kind))),
    );
  if (narrowerMatch)
    return {
      ...narrowerMatch,
      words: [...match.words, ...narrowerMatch.words],
    };
  const isNamedByBrand =
    impliedKind &&
    VAGUE_KINDS.has(match.kind.label) &&
    isMemberOfClass(impliedKind, match.kind);
  return isNamedByBrand ? { ...match, kind: impliedKind } : match;
}

/** A first word that the vocabulary lacks is most likely the noun, misread or contracted. An initial fits too many kinds of a brand. */
function guessKind(
  head: Word,
  laterWords: Word[],
  clues: KindClues,
): KindMatch | null {
  const brandKinds = head.text.length > 1 ? clues.brandKinds : [];
  return (
    matchKind(head, readMisreadHead(head), laterWords, clues) ??
    matchKind(head, guessHead(head), laterWords, { ...clues, brandKinds })
  );
}

/** Reads the first word, which is the noun unless it is a brand. A brand of other goods overrules it: "FLAN ALKLIN" is a flannel. */
function matchFirstWord(
  head: Word,
  laterWords: Word[],
  clues: KindClues,
): KindMatch | null {
  const readings = readHead(head);
  const match = matchKind(head, readings, laterWords, clues);
  if (!match)
    return readings.isSure ? null : guessKind(head, laterWords, clues);
  const isOfOtherBrand =
    match.words.length === 1 &&
    laterWords.some(({ role }) => role === "brand") &&
    clues.brandKinds.every(({ category }) => category !== match.kind.category);
  return (
    (isOfOtherBrand &&
      matchKind(head, completeHead(head), laterWords, clues)) ||
    match
  );
}

/** After a brand that stands for a kind, a cut word begins anything: "NESCAFE COLOMB" is not a "Colomba". */
function contradictsBrand(
  { kind, words: [head] }: KindMatch,
  earlierWords: Word[],
  clues: KindClues,
): boolean {
  return (
    head?.role === "unknown" &&
    !includesKind(clues.brandKinds, kind) &&
    earlierWords.some(
      ({ impliedKind }) =>
        impliedKind && impliedKind.category !== kind.category,
    )
  );
}

/** Without a noun, a brand and a variant that is no flavour name the kind: "UNIAO REFINADO 1KG". */
function findKindByVariant(
  words: Word[],
  { brandKinds, size }: KindClues,
): Kind | undefined {
  if (words[0]?.role !== "brand") return undefined;
  const variants = words.filter(
    ({ role, group }) => role === "variant" && group !== "flavor",
  );
  return brandKinds.find(
    (kind) =>
      fitsSize(kind, size) &&
      variants.some((word) => findTypicalVariant(word, kind)),
  );
}

/** Portuguese puts the head noun first, so the earliest noun decides: "Chocolate ao Leite" is chocolate. */
function findLeadingKind(words: Word[], size?: PackSize): KindMatch | null {
  const impliedKind = (
    words.find(({ role, impliedKind }) => role === "brand" && impliedKind) ??
    words.find((word) => word.impliedKind)
  )?.impliedKind;
  const clues = { impliedKind, brandKinds: listBrandKinds(words), size };
  for (const [index, word] of words.entries()) {
    const isLaterLetter = index > 0 && word.text.length === 1;
    const isConnector = word.role === "connector" && word.text.length > 1;
    if (word.role === "brand" || isConnector || isLaterLetter) continue;
    const laterWords = omitBrandEndings(words.slice(index + 1));
    const match =
      index === 0
        ? matchFirstWord(word, laterWords, clues)
        : matchKind(word, readHead(word), laterWords, clues);
    const earlierWords = words.slice(0, index);
    if (
      match &&
      !isFlavorOfBrand(match, earlierWords) &&
      !contradictsBrand(match, earlierWords, clues)
    )
      return narrowKind(match, laterWords, clues);
  }
  const kind =
    impliedKind ??
    findKindByVariant(words, clues) ??
    (words[0] && guessImpliedKind(words[0]));
  return kind ? { kind, words: [] } : null;
}

export function findKind(words: Word[], size?: PackSize): KindMatch | null {
  const match = findLeadingKind(words, size);
  if (!match || !size) return match;
  const kind = getKindByLabel(
    KINDS_BY_SIZE_UNIT.get(match.kind.label)?.[size.unit] ?? "",
  );
  return kind && isPlausibleSize(kind, size) ? { ...match, kind } : match;
}
