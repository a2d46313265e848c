import { sum } from "es-toolkit";

import { roundQuantity } from "../../primitives";
import type { PackSize } from "../../products/product";
import { normalizeText } from "../../text";
import {
  BUNDLE_WORDS,
  CANNED_GOODS,
  NUMBERED_NAME_WORDS,
  NUMBERS_BY_WORD,
  PACK_WORDS,
  PIECE_WORDS,
  PORTION_WORDS,
} from "../vocabulary/quantity-words";

/** What `count` counts. A portion is a recipe's measure, such as a cup. Null is a number alone. */
export type CountUnit = "piece" | "pack" | "bundle" | "portion" | null;

/** "2 pacotes de arroz 5kg" has the count 2 and the size 5 kg. */
export type WrittenQuantity = {
  count: number | null;
  countUnit: CountUnit;
  size: PackSize | null;
};

type Split<Value> = { value: Value | null; remainder: string };
type Count = { count: number; countUnit: CountUnit };

/** A larger number after a name is a model or a strength: "álcool 70", "filtro 103". */
const MAX_TRAILING_COUNT = 36;
const MAX_COUNT = 999;
const MAX_SIZE_AMOUNT = 1_000_000;

const START = String.raw`(?<![\p{L}\d.,/])`;
const END = String.raw`(?![\p{L}\d])`;
const DIGITS = String.raw`\d+ \d/\d|\d/\d|\d+(?:[.,]\d+)?|\d? ?[½¼¾]`;
const NUMBER = `(${DIGITS}|(?:${[...NUMBERS_BY_WORD.keys()].join("|")})${END})`;
const WHOLE_NUMBER_WORDS = [...NUMBERS_BY_WORD]
  .flatMap(([word, value]) => (value >= 1 ? word : []))
  .join("|");
const AND_HALF = String.raw`( e (?:mei[oa]|1/2)${END})?`;
const APPROXIMATELY =
  "(?:(?:com )?(?:cerca de|aprox[a-z.]*|mais ou menos|un?s|umas) )?";
/** Of "3 a 5", the first number counts. */
const RANGE_END = String.raw`(?: ?(?:a|ou|-) ?\d+(?= ))?`;
const OF = "(?: d[eoa]s?(?= ))?";
const MEASURE_UNIT = `(k[gl]?s?|(?:qu|k)ilo(?:grama)?s?|g[rm]?s?|gramas?|mls?|l|lts?(?!s?${CANNED_GOODS})|litros?)`;

function createPattern(source: string): RegExp {
  return new RegExp(source, "iu");
}

const COMPOUND_NUMBER_PATTERN = new RegExp(
  `${START}(?:cento|${WHOLE_NUMBER_WORDS})(?: e (?:${WHOLE_NUMBER_WORDS}))+${END}`,
  "giu",
);
const KILOS_AND_GRAMS_PATTERN =
  /(?<=^|\D )(\d{1,2}) ?(?:kg|quilos?) e (\d{3})(?: ?(?:g|gr|gramas))?(?= de |$)/gi;
const MEASURE_PATTERN = createPattern(
  String.raw`(?:${START}|(?<=\p{L}{3}|\dx)(?=\d))(?:de |com )?${APPROXIMATELY}${NUMBER}${AND_HALF} ?(?:de )?${MEASURE_UNIT}${END}\.?${AND_HALF}(?: cada${END})?${OF}`,
);
const DOZEN_PATTERN = createPattern(
  String.raw`${START}(?:${NUMBER} ?)?(d[uú]zias?|dzs?|dezenas?|centos?)${END}\.?${AND_HALF}${OF}`,
);
const PACK_CONTENT_PATTERN = createPattern(
  String.raw`${START}(?:com|c/|de) ?(\d{1,3})(?: ?(?:${PIECE_WORDS})${END}|(?= ovos| ?$))`,
);
const PIECE_COUNT_PATTERN = createPattern(
  String.raw`(?<=\p{L} )(\d{1,3}) ?(?:${PIECE_WORDS})$`,
);
const COUNT_UNIT_PATTERNS = Object.entries({
  bundle: BUNDLE_WORDS,
  pack: PACK_WORDS,
  portion: PORTION_WORDS,
  piece: PIECE_WORDS,
}).map(([countUnit, words]) => ({
  countUnit: countUnit as CountUnit,
  pattern: createPattern(
    String.raw`(?:${START}${APPROXIMATELY}${NUMBER}${RANGE_END} ?|^(?=\S+ d[eoa] ))(?:${words})${END}\.?${OF}`,
  ),
}));
const MULTIPLIER_PATTERN = createPattern(
  String.raw`${START}(?:(\d{1,3}) ?[x×]|(?:[x×]|qtde?\.?:?|quantidade:?) ?(\d{1,3}))${END}`,
);
const LEADING_NUMBER_PATTERN = createPattern(
  String.raw`^${APPROXIMATELY}\(?${NUMBER}\)?(?![\d%º°ª])${RANGE_END}${OF}`,
);
/** "Ovos — 30 ovos" and "melancia: 1 grande". */
const REMARK_NUMBER_PATTERN = createPattern(
  String.raw`(?<= [-–—] |: )(${DIGITS})(?= \p{L})(?! (?:${NUMBERED_NAME_WORDS}))`,
);
const TRAILING_NUMBER_PATTERN = createPattern(
  String.raw`\( ?${APPROXIMATELY}(${DIGITS}) ?\)|(?<!(?:tipo|tamanho|tam|n[uú]mero|fps|rap|em|\bn[º°o]?)\.?) (${DIGITS})[ .]*$`,
);

function parseNumber(text: string): number {
  const fraction = /^(?:(\d+) ?)??(\d)[/⁄](\d)$/.exec(
    text.trim().replace(/[½¼¾]/, (sign) => sign.normalize("NFKD")),
  );
  if (fraction)
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  return (
    NUMBERS_BY_WORD.get(text.toLowerCase()) ?? Number(text.replace(",", "."))
  );
}

function sumNumberWords(compound: string): string {
  const numbers = compound
    .split(/ e /i)
    .map((word) => (/^cento$/i.test(word) ? 100 : parseNumber(word)));
  return String(sum(numbers));
}

/** Writes "duzentos e cinquenta", "1 e 1/2" and "1 kg e 200" as one number, so that their "e" separates no items. */
export function joinCompoundNumbers(text: string): string {
  return text
    .replace(COMPOUND_NUMBER_PATTERN, sumNumberWords)
    .replace(/(?<=\d) e (?=\d\/\d)/g, " ")
    .replace(KILOS_AND_GRAMS_PATTERN, "$1,$2 kg");
}

function splitMatch<Value>(
  text: string,
  pattern: RegExp,
  parseMatch: (match: RegExpExecArray) => Value | null,
): Split<Value> {
  const match = pattern.exec(text);
  const value = match && parseMatch(match);
  return {
    value,
    remainder: value
      ? text.replace(pattern, " ").replace(/ +/g, " ").trim()
      : text,
  };
}

function parseMeasure([
  ,
  number = "",
  halfBefore,
  unit = "",
  halfAfter,
]: RegExpExecArray): PackSize | null {
  const isLarge = /^[kql]/i.test(unit);
  // "1.500 g" has a thousands separator, and "1.500 kg" a decimal one.
  const digits = isLarge ? number : number.replace(/\.(?=\d{3}$)/, "");
  const value = parseNumber(digits) + ((halfBefore ?? halfAfter) ? 0.5 : 0);
  const amount = roundQuantity(isLarge ? value * 1_000 : value);
  return amount >= 1 && amount <= MAX_SIZE_AMOUNT
    ? { amount, unit: /^[lm]/i.test(unit) ? "ml" : "g" }
    : null;
}

function createCount(
  count: number,
  countUnit: CountUnit,
  maxCount = MAX_COUNT,
): Count | null {
  const roundedCount = roundQuantity(count);
  return roundedCount > 0 && roundedCount <= maxCount
    ? { count: roundedCount, countUnit }
    : null;
}

function parseDozens([
  ,
  number = "1",
  word = "",
  half,
]: RegExpExecArray): Count | null {
  const groupSize =
    { dez: 10, cen: 100 }[normalizeText(word).slice(0, 3)] ?? 12;
  return createCount(
    (parseNumber(number) + (half ? 0.5 : 0)) * groupSize,
    "piece",
  );
}

function parsePieceCount([, count]: RegExpExecArray): PackSize | null {
  return Number(count) > 0 ? { amount: Number(count), unit: "un" } : null;
}

/** Takes the first count that `text` has, from the most explicit form to the least. */
function splitCount(text: string): Split<Count> {
  const splits = [
    splitMatch(text, DOZEN_PATTERN, parseDozens),
    ...COUNT_UNIT_PATTERNS.map(({ pattern, countUnit }) =>
      splitMatch(text, pattern, ([, number = "1"]) =>
        createCount(parseNumber(number), countUnit),
      ),
    ),
    splitMatch(text, MULTIPLIER_PATTERN, ([, before, after]) =>
      createCount(Number(before ?? after), null),
    ),
    splitMatch(text, LEADING_NUMBER_PATTERN, ([, number = ""]) =>
      createCount(parseNumber(number), null),
    ),
    splitMatch(text, REMARK_NUMBER_PATTERN, ([, number = ""]) =>
      createCount(parseNumber(number), null),
    ),
    splitMatch(text, TRAILING_NUMBER_PATTERN, ([, enclosed, last = ""]) =>
      enclosed
        ? createCount(parseNumber(enclosed), null)
        : createCount(parseNumber(last), null, MAX_TRAILING_COUNT),
    ),
  ];
  return splits.find(({ value }) => value) ?? { value: null, remainder: text };
}

/** Takes "com 12", and the "12 rolos" of "2 papel higiênico 12 rolos", where another number counts the packs. */
function splitPackContent(text: string): Split<PackSize> {
  const pieces = splitMatch(text, PIECE_COUNT_PATTERN, parsePieceCount);
  const hasPackCount = LEADING_NUMBER_PATTERN.test(pieces.remainder);
  const content = splitMatch(text, PACK_CONTENT_PATTERN, parsePieceCount);
  return !content.value && hasPackCount ? pieces : content;
}

/** Separates the quantity of one item from its name, wherever in `text` it stands. */
export function splitQuantity(
  text: string,
): WrittenQuantity & { name: string } {
  const measure = splitMatch(text, MEASURE_PATTERN, parseMeasure);
  const content = splitPackContent(measure.remainder);
  const { value, remainder } = splitCount(content.remainder);
  const quantity = { count: null, countUnit: null, ...value, name: remainder };
  if (!content.value) return { ...quantity, size: measure.value };
  if (value && !measure.value) return { ...quantity, size: content.value };
  // In "cerveja 350 ml com 12", the pieces are what is counted.
  const count = (value?.count ?? 1) * content.value.amount;
  return { ...quantity, count, countUnit: "piece", size: measure.value };
}
