import { uniq } from "es-toolkit";

import {
  ACCESS_KEY_LENGTH,
  getAccessKeyTaxId,
  isValidAccessKey,
} from "../fiscal/access-key";
import { isValidCnpj } from "../fiscal/cnpj";
import { STATES } from "../geography/states";
import type { ClassifiedRow } from "./classify-row";
import { countDigits, restoreDigits } from "./confusions";
import { repairDigits } from "./repair-digits";
import {
  joinTexts,
  type RecognizedText,
  removeMatches,
  sliceText,
} from "./text-row";

/** `/` is often read as 7 or 1. The lookahead lets matches overlap. */
const CNPJ_PATTERN =
  /(?=(\w{2})[.,:]?(\w{3})[.,:]?(\w{3})([/71.,]?)(\w{4})[-.,:]?(\w{2}))/dg;
const CNPJ_LABEL_END = /(?:[NMH]P.?|PJ|MF)\W*$/;
const KEY_FRAGMENT = /(?<![A-Z\d])(?:[A-Z\d]{4}[ .]*){4,}[A-Z\d]*/;
/** The state, the year and month, the CNPJ and the model. */
const KEY_START = /^\d{6}(.{14})(?:55|59|65)/d;
const MAX_KEY_ROW_COUNT = 3;
const MIN_KEY_FRAGMENT_DIGIT_COUNT = 16;

/** Letters are legal in positions 7 to 18, so they are replaced there only when the checksums confirm it. */
function listKeySpellings({ text }: RecognizedText): string[] {
  return [
    restoreDigits(text),
    restoreDigits(text.slice(0, 6)) +
      text.slice(6, 18) +
      restoreDigits(text.slice(18)),
  ];
}

/** Returns the rows that hold the access key or a part of it. */
function findKeyRows(rows: ClassifiedRow[]): ClassifiedRow[] {
  return rows.filter(
    (row) =>
      !row.hasAmount &&
      countDigits(KEY_FRAGMENT.exec(row.text)?.[0] ?? "") >=
        MIN_KEY_FRAGMENT_DIGIT_COUNT,
  );
}

/** Lists the texts that start with an access key, which may continue on the next row. */
function listKeyTexts(rows: ClassifiedRow[]): RecognizedText[] {
  return findKeyRows(rows).flatMap((row) => {
    const rowIndex = rows.indexOf(row);
    const characters = removeMatches(
      joinTexts(rows.slice(rowIndex, rowIndex + MAX_KEY_ROW_COUNT), ""),
      /[^A-Z\d]/g,
    );
    // The key can follow a label or noise that was read as a digit.
    const firstDigitIndex = Math.max(0, characters.text.search(/\d{4}/));
    return uniq([0, firstDigitIndex, firstDigitIndex + 1]).map((start) =>
      sliceText(characters, start, start + ACCESS_KEY_LENGTH),
    );
  });
}

/** Lists whatever resembles an access key, even one that fails its check digit. */
function listUncheckedKeys(rows: ClassifiedRow[]): string[] {
  return listKeyTexts(rows)
    .flatMap(listKeySpellings)
    .filter((key) => KEY_START.test(key));
}

export function findAccessKey(rows: ClassifiedRow[]): string | null {
  return (
    listUncheckedKeys(rows).find(
      (key) => isValidAccessKey(key) && isValidCnpj(getAccessKeyTaxId(key)),
    ) ?? null
  );
}

export function listKeyTaxIds(rows: ClassifiedRow[]): string[] {
  return listUncheckedKeys(rows).map(getAccessKeyTaxId).filter(isValidCnpj);
}

export function findKeyStateId(rows: ClassifiedRow[]): string | undefined {
  const keys = listUncheckedKeys(rows);
  return STATES.find(({ id }) => keys.some((key) => key.startsWith(id)))?.id;
}

function listKeyCnpjTexts(rows: ClassifiedRow[]): RecognizedText[] {
  return listKeyTexts(rows).flatMap((key) => {
    const span = KEY_START.exec(restoreDigits(key.text))?.indices?.[1];
    return span ? sliceText(key, ...span) : [];
  });
}

/** Lists the runs of 14 characters that follow the label or are punctuated like a CNPJ. */
function listCnpjTexts(row: RecognizedText): RecognizedText[] {
  const compactText = removeMatches(row, / /g);
  return [...compactText.text.matchAll(CNPJ_PATTERN)].flatMap((match) => {
    const spans = [1, 2, 3, 5, 6]
      .map((group) => match.indices?.[group])
      .filter((span) => span !== undefined);
    const printedText = compactText.text.slice(match.index, spans.at(-1)?.[1]);
    const isPunctuated = /^\w\w\W\w{3}\W\w{3}.\w{4}\W|\/\w{4}-\w\w$/.test(
      printedText,
    );
    const cnpjText = joinTexts(
      spans.map((span) => sliceText(compactText, ...span)),
      "",
    );
    return (isPunctuated ||
      CNPJ_LABEL_END.test(compactText.text.slice(0, match.index))) &&
      countDigits(cnpjText.text) >= 2
      ? [cnpjText]
      : [];
  });
}

export function hasCnpj(row: ClassifiedRow): boolean {
  return listCnpjTexts(row).length > 0 || /C[NMH]P ?J/.test(row.text);
}

/**
 * Returns the issuer's CNPJ from its own row or from a partly misread access key. `issuerRows`
 * must not include the buyer's section. The result always passes both check digits.
 */
export function findTaxId(
  issuerRows: ClassifiedRow[],
  keySectionRows: ClassifiedRow[],
): string | null {
  const cnpjTexts = issuerRows.flatMap(listCnpjTexts);
  const spellings = [
    ...cnpjTexts.flatMap(({ text }) => [restoreDigits(text), text]),
    ...listKeyTaxIds(keySectionRows),
  ];
  return (
    spellings.find(isValidCnpj) ??
    [...cnpjTexts, ...listKeyCnpjTexts(keySectionRows)]
      .map((text) => repairDigits(text, isValidCnpj))
      .find((cnpj) => cnpj !== null) ??
    null
  );
}
