import { countDigits, restoreDigits } from "./lookalikes";
import { insertSpaces, type RecognizedText, removeMatches } from "./text-row";
import { UNIT } from "./units";

const SUPERFLUOUS_CHARACTERS = [
  // The space in `2, 19` or `2 ,19`.
  /(?<=\d[.,]) (?=\d{2})|(?<=\d) (?=[.,]\d{2})/g,
  // The space in `2,1 9`, at the end of a column.
  /(?<=\d[.,]\d) (?=\d(?:$| {2}))/g,
  // The second separator in `2.,19`.
  /(?<=\d[.,])[.,]/g,
  // Specks beside the sign in `UN.X.4,99`, from the rows above and below.
  /(?<=[\dNG ]X)[._:']+(?= ?\d+[.,:]\d\d)|(?<=UN|KG)[._']+(?= ?X)/g,
  // The point in `1.070,20`.
  /(?<=(?<![\d.,])[1-9]\d{0,2})\.(?=\d{3},\d{2}(?!\d))/g,
  // The zeros after the fourth decimal in `4,990000`, and after the second in a total of `9,9800`.
  /(?<=\d[.,]\d{4})0+(?![\d.,])|(?<=\d[.,]\d\d)00$/g,
];

/** Narrow columns touch, and the recogniser drops narrow spaces. */
const LOST_SPACES = [
  // Between the price and the total: `4,999,98`.
  /(?<=\d[.,]\d\d)(?=(?:0|[1-9]\d{0,2})[.,]\d\d\W?$)/g,
  // Between a quantity and the price: `0,5866,99`.
  /(?<=\d,\d{3})(?=\d{1,3},\d\d )/g,
  // Between the description and a weight: `TOMATE0,586 KG`.
  /(?<=[A-Z]{3})(?=\d[.,]\d{3} ?K[G9])/g,
  // Between a short code and the description: `421TOMATE`.
  /(?<=^(?:\d{1,3} )?\d{3,7})(?=[A-Z]{5})/g,
];

const IGNORED_FIELDS = [
  // A tax rate: `T18,00%`, `06T03,20%`, `12,00%`.
  /(?<!\S)\d{0,2}T ?\d{1,2}[.,]\d{2}\S?|(?<![\d.,])\d{1,3}[.,]\d{2} ?%/g,
  // A tax amount in parentheses, before the line total.
  /\( ?\d*[.,]?\d+ ?\)\*?(?=.*\d)/g,
  // The pack size that some systems append to the unit: `1 UN0001`.
  new RegExp(`(?<=\\d ?${UNIT})00\\d\\d(?= |X)`, "g"),
  // `#CEST#NCM#`.
  /#[\d. ]+#[\d. ]+#/g,
  // The currency sign, column separators, and specks from the rows above and below.
  /R\$|\bRS(?= ?-?\d)|[=|_]|(?<=\d)'(?=\w)/g,
  // Labels such as `Qtde.:`, `UN:`, `Vl. Unit.:` and `Vl. Total`.
  /\b[QO0][TI]DE?\b[.:]*|\b(?:UN|UNIT|TOTAL|^COD(?:IGO)?)\.?:|\b[VU][LIT1]?R?[. ]+(?:UN[I1]T|T[O0]TAL)\b[.,:]*/g,
];

const LOST_SEPARATORS = [
  // A weight: `0 272KG`.
  /(?<=(?:^| )0) (?=\d{2,3} ?K[G9])/g,
  // A price: `X4 90`, but not a truncated size before the quantity, as in `6X2 12 CX X`.
  /(?<=X ?\d{1,3})[ :](?=\d{2}(?: |$))(?!.* X )(?!\d\d [A-Z]{2} )/g,
  // An amount at the end of the row: `4 74` or `4:74`.
  /(?<=[ $]\d{1,4})[ :;](?=\d{2}[^\d ]?$)/g,
  // The same in a column of its own, with a symbol that was read as a digit: `4 746`.
  /(?<= {2}\d{1,4})[ :;](?=\d{3}$)/g,
];

/** `1.OO0UN` or `1,S9`. */
const NUMBER_WITH_LOOKALIKES =
  /(?<![A-WYZ\d.,])[\dOISB]{1,4}[.,][\dOQDUCISBZ]{2,4}?(?=$|[^A-Z\d]|UN|K[G9]|X)/g;
/** `IUN` or `I X`. */
const MISREAD_ONE = /(?<=^| )[IL](?= ?UN\b| X )/g;
/** The U of `1UN X`, as in `10N X`. */
const MISREAD_UNIT_LETTER = /(?<=(?:^| )\d{1,3} ?)[0O](?=N(?: |X))/g;

/** Repairs the spelling of numbers, and blanks the fields that are neither description nor amounts. */
export function cleanNumbers(source: RecognizedText): RecognizedText {
  const { text, probabilities } = LOST_SPACES.reduce(
    insertSpaces,
    SUPERFLUOUS_CHARACTERS.reduce(removeMatches, source),
  );
  // The replacements keep the length, so that the probabilities stay aligned.
  const respelledText = IGNORED_FIELDS.reduce(
    (result, pattern) =>
      result.replace(pattern, (match) => " ".repeat(match.length)),
    text,
  )
    .replace(NUMBER_WITH_LOOKALIKES, (match) =>
      countDigits(match) > 0 ? restoreDigits(match) : match,
    )
    .replace(MISREAD_ONE, "1")
    .replace(MISREAD_UNIT_LETTER, "U");
  return {
    text: LOST_SEPARATORS.reduce(
      (result, pattern) => result.replace(pattern, ","),
      respelledText,
    ),
    probabilities,
  };
}
