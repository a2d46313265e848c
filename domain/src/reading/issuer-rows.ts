import { takeWhile } from "es-toolkit";

import type { ClassifiedRow } from "./classify-row";
import { countDigits } from "./confusions";
import { hasCnpj } from "./fiscal-fields";
import { respellDoubtfulWords, respellHeaderWords } from "./header-words";
import { getMeanConfidence } from "./text-row";

/** A header row without its registration numbers and labels. `text` is empty when it cannot be a name or an address. */
export type IssuerText = {
  text: string;
  confidence: number;
  isOnCnpjRow: boolean;
};

const MIN_CONFIDENCE = 0.75;

export const LEGAL_FORM =
  /\b(L[TI][DO][AR]|LIMITADA|S[./] ?A|EIRELI|EPP|ME|CIA|COMPANHIA)\b/;
/** Numbers, labels and marks, which share rows with the name and the address. */
const OTHER_FIELDS = [
  // A CNPJ.
  /(C?[NMH]P ?J?\W*)?\w\w[. ]+\w{3}[. ]+\w{3} ?[/7.] ?\w{3} ?\w ?- ?\w\w|C[NMH]P ?J\W*[\d\W]*/g,
  // A state or municipal registration.
  /(\b[I1TL]\.? ?[EFM]\b|\bE(?=:)|INSC\w*\.?( EST\w*)?)[.: ]*(\d[\d. /-]{5,}|ISENTO)|\b(I\.?[EM]\.?|INSC[\w. ]*):[ \d]*$/g,
  // A phone number.
  /\b(TEL|TELEFONES?|F[O0]N[EO]S?|FAX|SAC|WHATS\w*)\b[\d\W]*|(\(\d\d ?\) ?\d{4,5}-?|\b9?\d{4}-)\d{4}\b/g,
  // Any longer number, such as the CPF that ends a sole trader's name.
  /\S*\d{9,}\S*/g,
  /^\W*E[NMH]D(EREC[O0])? ?[.:]+|_/g,
  // A mark in the margin. `R` is a street.
  /^(?:[^R]|(?=\S*[^\w\s.])\S{1,5}) {2}/g,
  // Asterisks before the name, of which some are read as X or K.
  /^(?=[XK ]*[*>]|X X)[XK*> ]+(?= )/g,
];
const TRANSACTION_FIELD =
  /\d\d\/\d\d\/\d\d|\d\d:\d\d|\b(C[O0]{2}|P[DO0][VU]|CAIXA|OPERADOR)\b|E.[TI]RA[TI][O0] N|L[O0]JA[^\w ]|WWW\.|HTTP|\.GOV\b/;

/** Returns the header rows that are about the issuer: those before the title, the buyer and the items. */
export function selectIssuerRows(headerRows: ClassifiedRow[]): ClassifiedRow[] {
  const firstTextIndex = headerRows.findIndex(
    (row) => row.kind === "other" && countDigits(row.text) >= 8,
  );
  const columnHeading = headerRows
    .slice(-1)
    .find((row) => row.kind === "heading");
  const rows = takeWhile(
    headerRows,
    (row, index) =>
      row.kind !== "consumer" &&
      row !== columnHeading &&
      (row.kind !== "title" || index < firstTextIndex),
  );
  return rows.filter((row) => row.kind !== "title");
}

function removeOtherFields(row: ClassifiedRow): string {
  const text = OTHER_FIELDS.reduce(
    (result, pattern) => result.replace(pattern, " "),
    respellDoubtfulWords(row),
  );
  return TRANSACTION_FIELD.test(text)
    ? ""
    : respellHeaderWords(text)
        .replace(/^\W+|[^\w.]+$/g, "")
        .replace(/ +,[ ,]*/g, ", ")
        .replace(/\s+/g, " ");
}

export function readIssuerText(row: ClassifiedRow): IssuerText {
  const confidence = getMeanConfidence(row);
  return {
    text: confidence < MIN_CONFIDENCE ? "" : removeOtherFields(row),
    confidence,
    isOnCnpjRow: hasCnpj(row),
  };
}
