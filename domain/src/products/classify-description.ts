import { normalizeText } from "../text";
import { isIllegible } from "./legibility";
import { type Description, parseDescription } from "./parse-description";
import { DRUG_ENDING_PATTERN, HEALTH_WORDS } from "./vocabulary/health-words";

/** "500MG", "50 MCG", "2000UI". No grocery is labelled in these units. */
const DOSE_PATTERN = /\d ?(?:mg|mcg|ui)(?![a-z])/;

/** "20 COMP", "C/30 CPS", "21 DRG". */
const PILL_COUNT_PATTERN =
  /\d ?(?:cp|cps|cpr|cprs|cpd|comp|compr|comprimidos?|caps|capsulas?|drg|drag)(?![a-z])/;

const FEE_PATTERN =
  /^(?:\d+ )?(?:taxa|tx|tarifa|gorjeta|couvert|frete|entrega|delivery|servicos?|acrescimo|arredondamento|troco|doacao|recarga|estacionamento|garantia|seguro|vale (?:presente|compras?|gas)|cartao presente|gift card|casco|vasilhame|sacolas?|sacolinhas?|ecobag|embalagem(?: (?:p|para|de))? (?:viagem|presente|delivery)|embalagem$)\b/;

export type DescriptionClass = {
  /** A medicine, a supplement, a test or anything else that tells of the buyer's health. */
  isHealthItem: boolean;
  /** A fee, tip, deposit or carrier bag, which is never a product. */
  isFee: boolean;
  /** A kind of the vocabulary, beyond doubt, that is neither of those. */
  isGroceryKind: boolean;
  isIllegible: boolean;
  /** The printed number of packs or pieces: 12 for "12X1L" and "C/12". */
  pieceCount: number | null;
};

function isHealthWord(word: string): boolean {
  return HEALTH_WORDS.has(word) || DRUG_ENDING_PATTERN.test(word);
}

function describesHealthItem(
  normalizedText: string,
  { kind, isKindCertain }: Description,
): boolean {
  if (kind?.category === "pharmacy" || DOSE_PATTERN.test(normalizedText))
    return true;
  // Coffee and detergent also come in capsules, and a brand of food may spell like a medicine.
  const isCleared =
    isKindCertain &&
    kind?.category !== "personalCare" &&
    kind?.category !== "baby";
  const comesInCapsules =
    kind?.category === "coffee" || kind?.category === "cleaning";
  return (
    (!comesInCapsules && PILL_COUNT_PATTERN.test(normalizedText)) ||
    (!isCleared && normalizedText.split(/[ \d]+/).some(isHealthWord))
  );
}

function countPieces({ size }: Description): number | null {
  if (!size) return null;
  if (size.packCount > 1) return size.packCount;
  return size.item.unit === "un" ? size.item.amount : (size.pieceCount ?? null);
}

/** Says what decides whether a printed description or a typed name may become public. */
export function classifyDescription(text: string): DescriptionClass {
  const description = parseDescription(text);
  const normalizedText = normalizeText(text);
  const isHealthItem = describesHealthItem(normalizedText, description);
  const isFee = FEE_PATTERN.test(normalizedText);
  return {
    isHealthItem,
    isFee,
    isGroceryKind: description.isKindCertain && !isHealthItem && !isFee,
    isIllegible: isIllegible(description),
    pieceCount: countPieces(description),
  };
}
