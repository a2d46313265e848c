import { NUMBERS_BY_WORD } from "../vocabulary/quantity-words";

const AMOUNT = String.raw`\d(?:[\d.,]{0,10}\d)?`;
const NUMBER_WORD = `(?<!\\p{L})(?:${[...NUMBERS_BY_WORD.keys()].join("|")})`;
export const CURRENCY_WORD = String.raw`(?:reais|real|contos?|pila|centavos)(?!\p{L})`;

const MONEY_FORMS = [
  String.raw`R?\$ ?${AMOUNT}(?:-${AMOUNT})?`,
  String.raw`${AMOUNT}R?\$`,
  `(?:${AMOUNT} ?|${NUMBER_WORD} )${CURRENCY_WORD}`,
  // Two decimals without a unit, unless they multiply a price: "4,00 x 1,70 = 6,80".
  String.raw`(?<=[ (:])\d+[.,]\d\d(?=$|[,;] | ?[=)/]| cada)`,
];

/** Captures an amount of money with its preposition and unit ("até R$ 8/kg"), without the operator before it. */
const MONEY_PATTERN = new RegExp(
  String.raw`(?:(?<!\p{L})[x×=@] ?)?((?:(?<!\p{L})(?:at[ée]|a|por) )?(?:${MONEY_FORMS.join("|")})(?:/\p{L}+| cada)?)`,
  "giu",
);

/** Separates prices and sums to spend ("5 reais de pão") from `text`, so that none is read as a count. */
export function splitMoney(text: string): {
  amounts: string[];
  remainder: string;
} {
  return {
    amounts: [...text.matchAll(MONEY_PATTERN)].map(([, amount = ""]) => amount),
    remainder: text
      .replace(MONEY_PATTERN, "")
      .replace(/\( ?\)/g, "")
      .replace(/ +/g, " ")
      .replace(/^ |[ ,:-]+$/g, ""),
  };
}
