import { countDigits, restoreDigits } from "./confusions";
import { insertText, type RecognizedText, removeMatches } from "./text-row";
import { UNIT } from "./units";

const SUPERFLUOUS_CHARACTERS = [
  // The space in `2, 19` or `2 ,19`.
  /(?<=\d[.,]) (?=\d{2})|(?<=\d) (?=[.,]\d{2})/g,
  // The point in `1.070,20`.
  /(?<=(?<![\d.,])[1-9]\d{0,2})\.(?=\d{3},\d{2}(?!\d))/g,
  // The zeros after the fourth decimal in `4,990000`, and after the second in a total of `9,9800`.
  /(?<=\d[.,]\d{4})0+(?![\d.,])|(?<=\d[.,]\d\d)00$/g,
];

/** A full column touches the next. */
const MISSING_SPACES = [
  // Between the description and a weight: `TOMATE0,586 KG`.
  /(?<=[A-Z]{3})(?=\d[.,]\d{3} ?K[G9])/g,
  // Between a code and the description: `421TOMATE`.
  /(?<=^(?:\d{1,3} )?\d{3,})(?=[A-Z]{5})/g,
];

/** The end of a whole price, which the tax portals print without decimals: `Vl. Unit.: 28`. */
const MISSING_DECIMALS = /(?<=UN[I1]T[.,]?: *\d{1,3})(?=$| {2}| \d+,)/g;

const IGNORED_FIELDS = [
  // A tax rate: `T18,00%`, `06T03,20%`, `12,00%`. In the last column, `%` is a misread symbol.
  /(?<!\S)\d{0,2}T ?\d{1,2}[.,]\d{2}\S?|(?<![\d.,])(?!(?<= {2})\S+$)\d{1,3}[.,]\d{2} ?%/g,
  // A tax amount in parentheses, before the line total.
  /\( ?\d*[.,]?\d+ ?\)\*?(?=.*\d)/g,
  // The pack size or the digit that some systems append to the unit: `1 UN0001` or `1 PCT9`.
  new RegExp(`(?<=\\d ?${UNIT})00\\d\\d(?= |X)`, "g"),
  new RegExp(`(?<=(?:\\d|UN:) ?(?=[A-Z]{2})${UNIT})\\d(?= +[X\\dVU]|X)`, "g"),
  // `#CEST#NCM#`.
  /[#*]+\d[\w. ]{6,10}#\d[\w. ]{7,11}#/g,
  // The currency sign, column separators, and noise from the rows above and below.
  /R\$|\bRS(?= ?-?\d)|[=|_]|(?<=\d)'(?=\w)/g,
  // Labels such as `Qtde.:`, `UN:`, `Vl. Unit.:` and `Vl. Total`.
  /\b[QO0][TI]DE?\b[.:]*|\b(?:UN|UNIT|TOTAL|^COD(?:IGO)?)\.?:|\b[VU][LIT1]?R?[. ]+(?:UN[I1]T|T[O0]TAL)\b[.,:]*/g,
];

const MISSING_SEPARATORS = [
  // A price: `X4 90`, but not a truncated size before the quantity, as in `6X2 12 CX X`.
  /(?<=X ?\d{1,3})[ :](?=\d{2}(?: |$))(?!.* X )(?!\d\d [A-Z]{2} )/g,
  // An amount at the end of the row: `4 74` or `4:74`, but not the size in `TOTAL 12 90G`.
  /(?<=[ $]\d{1,4})[ :;](?=\d{2}[^\dG ]?$)|(?<= {2}\d{1,4})[ :;](?=\d{2}G$)/g,
];

/** `1.OO0UN` or `1,S9`. */
const NUMBER_WITH_LETTERS =
  /(?<![A-WYZ\d.,])[\dOISB]{1,4}[.,][\dOQDUCISBZ]{2,4}?(?=$|[^A-Z\d]|UN|K[G9]|X)/g;
/** `TUN` or `I X`. */
const MISREAD_ONE = /(?<=^| )[ILT](?= ?UN\b| X )/g;

/** Repairs the spelling of numbers, and blanks the fields that are neither description nor amounts. */
export function cleanNumbers(source: RecognizedText): RecognizedText {
  const spacedText = MISSING_SPACES.reduce(
    (result, pattern) => insertText(result, pattern, " "),
    SUPERFLUOUS_CHARACTERS.reduce(removeMatches, source),
  );
  const { text, probabilities } = insertText(
    spacedText,
    MISSING_DECIMALS,
    ",00",
  );
  // The replacements keep the length, so that the probabilities stay aligned.
  const respelledText = IGNORED_FIELDS.reduce(
    (result, pattern) =>
      result.replace(pattern, (match) => " ".repeat(match.length)),
    text,
  )
    .replace(NUMBER_WITH_LETTERS, (match) =>
      countDigits(match) > 0 ? restoreDigits(match) : match,
    )
    .replace(MISREAD_ONE, "1");
  return {
    text: MISSING_SEPARATORS.reduce(
      (result, pattern) => result.replace(pattern, ","),
      respelledText,
    ),
    probabilities,
  };
}
