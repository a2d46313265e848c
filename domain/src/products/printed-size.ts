import { maxBy, round } from "es-toolkit";

import { formatPackSize } from "./pack-size";
import type { PackSize } from "./product";

/** A size as printed: `packCount` items of `item` each, or one item in `pieceCount` pieces. */
export type PrintedSize = {
  item: PackSize;
  packCount: number;
  pieceCount?: number;
};

const MIN_CAN_MILLILITERS = 200;
const MAX_BASE_AMOUNT = 1_000_000;
const DOZEN = 12;

const AMOUNT = String.raw`(\d+(?:[.,]\d+)?)`;
const MEASURE_UNIT = String.raw`(kgs?|k|quilos?|gram[ao]s?|grs?|gms?|g|mls?|litros?|lts?|l(?!\+))(?![\p{L}\d])`;
const COUNT_UNIT = String.raw`(?:unidades?|unids?|und?s?|u|rolos|rls?|(?<=\d)r|pcs|ovos|saches|sachês)(?![\p{L}\d])`;

const MULTIPACK_PATTERN = new RegExp(
  String.raw`(?<![\d.,])(\d{1,3})\s*[x×*]\s*${AMOUNT}\s*${MEASURE_UNIT}`,
  "iu",
);
const MEASURE_PATTERN = new RegExp(
  String.raw`(?<![\d.,]\d|\d[.,]|\d)${AMOUNT}\s*${MEASURE_UNIT}`,
  "giu",
);
const COUNT_PATTERN = new RegExp(
  String.raw`(?:(?:\bc\s?/|\bc\s?(?=\d\d?\b|\d+u)|(?<=\b(?:cx|fd|pct)\s?)/|\bcom\s|\b(?:fd|fardo)\s)\s*(\d{1,3})(?:\s*${COUNT_UNIT}|(?![\p{L}\d.,%]))|(?<![\d.,])(\d{1,3})\s*${COUNT_UNIT}|\b(d[uú]zia|dz)\b)`,
  "iu",
);

/** "L12 P11": twelve for the price of eleven. */
const OFFER_PATTERN =
  /\bl(?:v|eve)? ?(\d\d?) ?p(?:g|ague)? ?\d\d?(?!\d)(?: ?un\b)?/i;

/** In "L12 P10 LT", LT is the can and not ten litres. */
const CAN_OFFER_PATTERN = new RegExp(`(${OFFER_PATTERN.source}) lt\\b`, "i");

/** "LV500 PG450ML": 500 ml for the price of 450. Either amount may lack its unit. */
const MEASURE_OFFER_PATTERN = new RegExp(
  String.raw`\bl(?:v|eve)? ?${AMOUNT} ?(kg?|gr?|ml|lt?)? ?p(?:g|ague)? ?${AMOUNT} ?(kg?|gr?|ml|lt?)?\b`,
  "i",
);

/** A parenthesis that breaks down the size before it, or names its case: "480 g (16 x 30 g)", "11G (36X11G)". */
const SIZE_NOTE_PATTERN = new RegExp(
  String.raw`(?<=\d\s*${MEASURE_UNIT}.*)\([^()]*[x×*+][^()]*\d\s*${MEASURE_UNIT}\)`,
  "iu",
);

/** What a powder or a concentrate makes: "25G FAZ 1L". */
const YIELD_PATTERN = new RegExp(
  String.raw`\b(?:faz|rende)\s*${AMOUNT}\s*${MEASURE_UNIT}`,
  "iu",
);

/** The supplier's case after a weight: "38GX56". Fewer than 20 may be the pack on sale. */
const CASE_SUFFIX_PATTERN = /(?<=\d(?:k?g|gr))x(?:[2-9]\d|\d{3})(?:x\d+)*\b/i;

/** Repairs "5OOG" and "IKG", and the comma that some printers drop from "1,5L" and "37,5G". "T 1 5KG" is five kilograms. */
function repairAmounts(text: string): string {
  return text
    .replace(/\b\d[\dO]*O[\dO]*(?=\s?(kg|gr?|ml)\b)/gi, (amount) =>
      amount.replace(/o/gi, "0"),
    )
    .replace(/\b[Il](?=KG\b)/g, "1")
    .replace(/(?<=\d)(M[I1]|[NH]L)\b/g, "ML")
    .replace(
      /(?<!\b(?:t|tp|tipo)\s?)\b([1-3]) (\d(?=lt?\b)|[346-9](?=kg\b))/gi,
      "$1,$2",
    )
    .replace(/(?<![\d.,])(\d\d) (\d)(?=gr?\b)/gi, "$1,$2");
}

function parseAmount(text: string): number {
  return Number(text.replace(",", "."));
}

function rewriteMeasureOffer(
  offer: string,
  amount: string,
  unit: string | undefined,
  paidAmount: string,
  paidUnit: string | undefined,
): string {
  if (unit) return amount + unit;
  return paidUnit && parseAmount(amount) > parseAmount(paidAmount)
    ? amount + paidUnit
    : offer;
}

/** Removes the amounts that are not the size of the pack on sale. */
function omitOtherAmounts(text: string): string {
  return text
    .replace(CASE_SUFFIX_PATTERN, "")
    .replace(SIZE_NOTE_PATTERN, " ")
    .replace(YIELD_PATTERN, " ")
    .replace(CAN_OFFER_PATTERN, "$1 lata")
    .replace(MEASURE_OFFER_PATTERN, rewriteMeasureOffer);
}

function parseMeasure(amountText: string, unitText: string): PackSize | null {
  const isLarge = /^[kql]/i.test(unitText);
  const hasThousandsSeparator = !isLarge && /^[1-9][.,]\d{3}$/.test(amountText);
  const amount = parseAmount(
    hasThousandsSeparator ? amountText.replace(/[.,]/, "") : amountText,
  );
  // No can or bottle holds this many litres: in "350 LT", LT is the can and 350 its millilitres.
  const isCan = /^lt/i.test(unitText) && amount >= MIN_CAN_MILLILITERS;
  const baseAmount = round(isLarge && !isCan ? amount * 1000 : amount, 1);
  if (baseAmount <= 0 || baseAmount > MAX_BASE_AMOUNT) return null;
  return { amount: baseAmount, unit: /^[lm]/i.test(unitText) ? "ml" : "g" };
}

function removeMatch(text: string, match: RegExpExecArray): string {
  return `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`;
}

type SizeSplit = { size: PrintedSize | null; remainder: string };

function splitMultipack(text: string): SizeSplit | null {
  const match = MULTIPACK_PATTERN.exec(text);
  const item = match && parseMeasure(match[2] ?? "", match[3] ?? "");
  if (!match || !item) return null;
  return {
    size: { item, packCount: Number(match[1]) || 1 },
    remainder: removeMatch(text, match),
  };
}

/** Before a weight, a digit and LT are a stage and a can, not litres: "NAN 2 LT 400G". */
const FALSE_LITERS_PATTERN = /^\d\s*lt?\b.*\d\s*gr?\b/i;

/** Of several measures the largest is the size, and the others are doses or gifts: "250ML 15G PROTEINA". */
function splitMeasure(text: string): SizeSplit {
  const measures = [...text.matchAll(MEASURE_PATTERN)].flatMap((match) => {
    const [printed, amountText = "", unitText = ""] = match;
    const item = parseMeasure(amountText, unitText);
    return item && !FALSE_LITERS_PATTERN.test(text.slice(match.index))
      ? [{ printed, item }]
      : [];
  });
  const largest = maxBy(measures, ({ item }) => item.amount);
  if (!largest) return { size: null, remainder: text };
  const { printed, item } = largest;
  // Some descriptions print the size twice.
  const remainder = text.replace(MEASURE_PATTERN, (measure) =>
    measure === printed ? " " : measure,
  );
  return { size: { item, packCount: 1 }, remainder };
}

/**
 * A count multiplies a volume ("350ML C/12") and the size in a case ("85G CX/50"). Otherwise a weight is the whole
 * pack's, and the count is its pieces ("PAO 200G C/4").
 */
function applyCount(
  size: PrintedSize | null,
  count: number,
  isCase: boolean,
): PrintedSize {
  if (!size) return { item: { amount: count, unit: "un" }, packCount: 1 };
  if (size.packCount > 1 || count === 1) return size;
  return isCase || size.item.unit === "ml"
    ? { ...size, packCount: count }
    : { ...size, pieceCount: count };
}

/** An offer gives the count of goods that have no other size. */
function rewriteOffer(text: string, size: PrintedSize | null): string {
  const remainder = text.replace(OFFER_PATTERN, " ");
  return size || COUNT_PATTERN.test(remainder)
    ? remainder
    : text.replace(OFFER_PATTERN, " $1 un ");
}

/** Returns the size in a description, and the description without it. */
export function splitPrintedSize(description: string): SizeSplit {
  const text = omitOtherAmounts(repairAmounts(description));
  const { size, remainder: rest } = splitMultipack(text) ?? splitMeasure(text);
  const remainder = rewriteOffer(rest, size);
  const match = COUNT_PATTERN.exec(remainder);
  const count = match?.[3] ? DOZEN : Number(match?.[1] ?? match?.[2]);
  if (!match || !count) return { size, remainder };
  return {
    size: applyCount(size, count, /^[/f]/i.test(match[0])),
    remainder: removeMatch(remainder, match),
  };
}

export function getTotalSize({ item, packCount }: PrintedSize): PackSize {
  return { amount: round(item.amount * packCount, 1), unit: item.unit };
}

export function formatPrintedSize({
  item,
  packCount,
  pieceCount,
}: PrintedSize): string {
  if (pieceCount) return `${formatPackSize(item)} (${pieceCount} un)`;
  return packCount > 1
    ? `${packCount} × ${formatPackSize(item)}`
    : formatPackSize(item);
}
