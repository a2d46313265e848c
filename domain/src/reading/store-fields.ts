import { compact, maxBy, takeWhile } from "es-toolkit";

import {
  MAX_STORE_ADDRESS_LENGTH,
  MAX_STORE_NAME_LENGTH,
} from "../stores/store";
import { findTradeName } from "../stores/trade-names";
import type { ClassifiedRow } from "./classify-row";
import { respellHeaderWords } from "./header-words";
import { defineKeywords, foldText } from "./keywords";
import { countDigits, restoreLetters } from "./confusions";
import { getMeanConfidence } from "./text-row";

const MAX_ADDRESS_ROW_COUNT = 3;
/** Enough for a postal code and a building number. */
const MAX_LOCALITY_DIGIT_COUNT = 11;
const MIN_CONFIDENCE = 0.75;

const TRADE_WORDS = defineKeywords(
  "MERCADO",
  "MERCEARIA",
  "ATACAD",
  "HORTIFRUTI",
  "PADARIA",
  "DROGARIA",
  "EMPORIO",
  "COMERCI",
  "DISTRIBUI",
  "ALIMENTOS",
);
const LEGAL_FORM = /\b(L[TI][DO][AR]|S[./] ?A|EIRELI|EPP|ME|CIA|COMPANHIA)\b/;
const STREET_TYPE =
  /(?:^|[,-] )\W*(RU[A8]|R|A[VUY]|A.ENIDA|ROD|RODOVIA|[EI]ST|ESTR|ESTRADA|TV|TRAV|TRAVESSA|PRACA|PCA|AL|ALAMEDA|LARGO|QUADRA|QD|SITIO|BR)[ .:]/;
/** Brasília's addresses have a sector and a block instead of a street: `SHIN QI 2`, `CLS 405` or `QNM 18`. */
const FEDERAL_DISTRICT_BLOCK =
  /^(?:S[A-Z]{2,4} Q[A-Z]{0,5}|S[QH][A-Z]{1,3}|S?C[LR]{1,2}[NS]W?|E?Q[NSIE][A-Z]?)\W{1,2}\d/;
const STATE_AT_END =
  /[-,/] ?(?:A[CLMP]|BA|CE|DF|ES|GO|M[AGST]|P[ABEIR]|R[JNORS]|S[CEP]|TO)$/;
const POSTAL_CODE = /\d\d\.?\d{3}-?\d{3}/;
const STREET_NUMBER = /[A-Z]{3}[, ]+(NO?\W? ?)?\d{1,5}\b|\bS\/N\b/;
/** Registration numbers, phone numbers and labels, which share rows with the name and the address. */
const OTHER_FIELDS = [
  /(C?[NMH]P ?J?\W*)?\w\w[. ]+\w{3}[. ]+\w{3} ?[/7.] ?\w{3} ?\w ?- ?\w\w|C[NMH]P ?J\W*[\d\W]*/g,
  /(\b[I1TL]\.? ?[EFM]\b|\bE(?=:)|INSC\w*\.?( EST\w*)?)[.: ]*(\d[\d. /-]{5,}|ISENTO)/g,
  /\b(TEL\w*|F[O0]NE)\b.*|\(\d\d ?\) ?\d{4,5}-?\d{4}/g,
  /\S*\d{9,}\S*/g,
  /^\W*E[NMH]D(EREC[O0])? ?[.:]+|_/g,
];
const TRANSACTION_FIELD =
  /\d\d\/\d\d\/\d\d|\d\d:\d\d|\b(C[O0]{2}|P[DO0][VU]|CAIXA|OPERADOR)\b|E.[TI]RA[TI][O0] N|L[O0]JA[^\w ]|WWW\.|HTTP/;

/** Returns the header rows that are about the issuer: those before the title, the buyer and the items. */
export function selectIssuerRows(headerRows: ClassifiedRow[]): ClassifiedRow[] {
  const firstTextIndex = headerRows.findIndex(
    (row) => row.kind === "other" && countDigits(row.text) >= 8,
  );
  const rows = takeWhile(
    headerRows,
    (row, index) =>
      row.kind !== "consumer" &&
      row.kind !== "heading" &&
      (row.kind !== "title" || index < firstTextIndex),
  );
  return rows.filter((row) => row.kind !== "title");
}

function cleanText(row: ClassifiedRow): string {
  if (getMeanConfidence(row) < MIN_CONFIDENCE) return "";
  const text = OTHER_FIELDS.reduce(
    (result, pattern) => result.replace(pattern, " "),
    row.text,
  );
  return TRANSACTION_FIELD.test(text)
    ? ""
    : respellHeaderWords(restoreLetters(text))
        .replace(/^\W+|[^\w.]+$/g, "")
        .replace(/ +,[ ,]*/g, ", ")
        .replace(/\s+/g, " ");
}

/** Returns the text of each row that can be a name or an address, and an empty text for the others. */
export function listIssuerTexts(issuerRows: ClassifiedRow[]): string[] {
  return issuerRows.map(cleanText);
}

function scoreName(text: string): number {
  return (
    (TRADE_WORDS.isFoundIn(foldText(text)) ? 2 : 0) +
    (LEGAL_FORM.test(text) ? 2 : 0) +
    (text.includes(" ") ? 1 : 0)
  );
}

function findAddressStart(texts: string[]): number {
  const streetIndex = texts.findIndex(
    (text) =>
      (STREET_TYPE.test(text) || FEDERAL_DISTRICT_BLOCK.test(text)) &&
      !LEGAL_FORM.test(text),
  );
  return streetIndex === -1
    ? texts.findIndex(
        (text, index) =>
          index > 0 && STREET_NUMBER.test(text) && scoreName(text) < 2,
      )
    : streetIndex;
}

/** Returns the row that ends with the city and its state, which can be printed above the street or without one. */
function findLocality(texts: string[]): string | undefined {
  return texts.find(
    (text, index) =>
      index > 0 && STATE_AT_END.test(text) && scoreName(text) < 2,
  );
}

export function findStoreFields(issuerRows: ClassifiedRow[]): {
  storeName: string | null;
  address: string | null;
} {
  const texts = listIssuerTexts(issuerRows);
  const addressStart = findAddressStart(texts);
  const streetTexts =
    addressStart === -1
      ? []
      : takeWhile(
          texts.slice(addressStart, addressStart + MAX_ADDRESS_ROW_COUNT),
          (text, index) =>
            index === 0 ||
            (/[A-Z]{2}/.test(text) &&
              (POSTAL_CODE.test(text) ||
                !STATE_AT_END.test(texts[addressStart + index - 1] ?? "")) &&
              scoreName(text) < 2 &&
              countDigits(text) <= MAX_LOCALITY_DIGIT_COUNT),
        );
  const addressTexts = streetTexts.some((text) => STATE_AT_END.test(text))
    ? streetTexts
    : compact([...streetTexts, findLocality(texts)]);
  const nameTexts = texts.filter(
    (text, index) =>
      /[A-Z]{4}/.test(text) &&
      !addressTexts.includes(text) &&
      (addressStart === -1 || index < addressStart || scoreName(text) >= 2),
  );
  // Logos and advertisements come first, so the row above the address is preferred in a tie.
  const name = maxBy(
    nameTexts,
    (text) =>
      scoreName(text) +
      (texts
        .slice(Math.max(0, addressStart - 2), Math.max(0, addressStart))
        .includes(text)
        ? 0.5
        : 0),
  );
  // A legal name can wrap just before its legal form.
  const previousText =
    name && /^(SOCIEDADE|LTDA|EIRELI|S[./]A|D[EOA]S? |E )/.test(name)
      ? nameTexts[nameTexts.indexOf(name) - 1]
      : undefined;
  const printedName = compact([previousText, name]).join(" ");
  const storeName = findTradeName(printedName, nameTexts) ?? printedName;
  return {
    storeName: storeName.slice(0, MAX_STORE_NAME_LENGTH) || null,
    address: addressTexts.join(", ").slice(0, MAX_STORE_ADDRESS_LENGTH) || null,
  };
}
