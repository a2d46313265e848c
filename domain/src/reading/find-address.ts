import { compact, takeWhile, uniq } from "es-toolkit";

import { STATES } from "../geography/states";
import { hasTradeWord } from "./business-words";
import { countDigits } from "./confusions";
import { isSplitWord } from "./header-words";
import { type IssuerText, LEGAL_FORM } from "./issuer-rows";

const MAX_ADDRESS_ROW_COUNT = 4;
/** Enough for a postal code and a building number. */
const MAX_LOCALITY_DIGIT_COUNT = 13;

const STREET_TYPE =
  /(?:^|[,-] )\W*([RBK]U[A8]|ROA|R|A[VUY]|A.ENIDA|ROD|RODOVIA|[EI]ST|ESTR|ESTRADA|TV|TRAV|TRAVESSA|PRACA|PCA|AL|ALAMEDA|LARGO|QUADRA|QD|SITIO|BR)[ .:]/;
/** Brasília's addresses have a sector and a block instead of a street: `SHIN QI 2`, `CLS 405` or `QNM 18`. */
const FEDERAL_DISTRICT_BLOCK =
  /^(?:S[A-Z]{2,4} Q[A-Z]{0,5}|S[QH][A-Z]{1,3}|S?C[LR]{1,2}[NS]W?|E?Q[NSIE][A-Z]?)\W{1,2}\d/;
const STREET_NUMBER = /(?!KG)[A-Z]{2}[, ]+(NO?\W? ?)?\d{1,5}\b|\bS\/N\b/;
const POSTAL_CODE = /\bCEP\W*\d|\b\d\d\.?\d{3}-\d{3}\b|^\d{8}\b/;
/** The state's code ends the row, or only the postal code follows it. */
const STATE_AT_END = new RegExp(
  `[-,/ ](?:${STATES.map(({ code }) => code).join("|")})\\W*(?:CEP\\W*)?(?:[\\d.-]{8,10})?$`,
);
/** The last words of a street, and the house number. */
const STREET_END = /^[A-Z ]+, ?(NO?\W+)?\d{1,4}\b(?![.-]\d)/;
/** No place's name ends with these, so the row wraps in the middle of one. */
const UNFINISHED_NAME =
  /\b(D[AEO]S?|SAO|SANT[AO]|NOV[AO]|BOA|BOM|VILA|JARDIM|PARQUE|NO)$/;

function isLocality(text: string): boolean {
  return STATE_AT_END.test(text) || POSTAL_CODE.test(text);
}

function isName(text: string): boolean {
  return LEGAL_FORM.test(text) || (hasTradeWord(text) && !isLocality(text));
}

function findStreetIndex(rows: IssuerText[]): number {
  const typedIndex = rows.findIndex(
    ({ text }) =>
      (STREET_TYPE.test(text) || FEDERAL_DISTRICT_BLOCK.test(text)) &&
      !LEGAL_FORM.test(text),
  );
  return typedIndex === -1
    ? rows.findIndex(
        ({ text }, index) =>
          index > 0 && STREET_NUMBER.test(text) && !isName(text),
      )
    : typedIndex;
}

/** Returns the street's row and those that continue it, up to the state. */
function selectStreetRows(rows: IssuerText[]): IssuerText[] {
  const start = findStreetIndex(rows);
  if (start === -1) return [];
  return takeWhile(
    rows.slice(start, start + MAX_ADDRESS_ROW_COUNT),
    ({ text }, index, streetRows) =>
      index === 0 ||
      (/[A-Z]{2}|^\d{1,5}$/.test(text) &&
        (isLocality(text) ||
          !STATE_AT_END.test(streetRows[index - 1]?.text ?? "")) &&
        !isName(text) &&
        countDigits(text) <= MAX_LOCALITY_DIGIT_COUNT),
  );
}

/** The rows of the city and of the postal code can be printed above the street, after the CNPJ, or without a street. */
export function selectAddressRows(rows: IssuerText[]): IssuerText[] {
  const streetRows = selectStreetRows(rows);
  const findRow = (pattern: RegExp): IssuerText | undefined =>
    [...streetRows, ...rows.slice(1).filter(({ text }) => !isName(text))].find(
      ({ text }) => pattern.test(text),
    );
  return uniq(
    compact([...streetRows, findRow(STATE_AT_END), findRow(POSTAL_CODE)]),
  );
}

function getRowSeparator(upperText: string, lowerText: string): string {
  if (isSplitWord(upperText, lowerText)) return "";
  const isStreetWrapped =
    !/\d|S\/N|,/.test(upperText) && STREET_END.test(lowerText);
  return isStreetWrapped || UNFINISHED_NAME.test(upperText) ? " " : ", ";
}

export function joinAddressRows([
  firstRow,
  ...otherRows
]: IssuerText[]): string {
  return otherRows.reduce(
    (address, { text }) => address + getRowSeparator(address, text) + text,
    firstRow?.text ?? "",
  );
}
