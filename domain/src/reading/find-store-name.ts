import { intersection, maxBy } from "es-toolkit";

import { areStoreNamesAlike, listDistinctiveWords } from "../stores/store-name";
import { findTradeName } from "../stores/trade-names";
import { normalizeText } from "../text";
import { hasGrocerWord, hasTradeWord } from "./business-words";
import { type IssuerText, LEGAL_FORM } from "./issuer-rows";

/** A logo is read as letters too, with less confidence than print. */
const MIN_SIGN_CONFIDENCE = 0.97;
const MAX_SIGN_WORD_COUNT = 5;

/** A row of only these words is a part of a name. */
const GENERIC_TEXT =
  /^(?:(?:D[AEO]S?|E|EM|S|A|SA|ME|EPP|LTDA|LIMITADA|EIRELI|CIA|SOCIEDADE|EMPRESARIA|UNIPESSOAL|COM|COMERCI\w+|IND|INDUSTRIA|DISTRIB\w*|IMPORT\w+|EXPORT\w+|PROD\w*|GENEROS|ALIM\w*|BEBIDAS|\w*MERCADOS?|SUPER|ATACADO|ATACADISTA|VAREJ\w+|PADARIA|FARMACIA|DROGARIA|RESTAURANTE)\b\W*)+$/;
const CONNECTOR_AT_START = /^(?:D[AEO]S?|E) /;
const CONNECTOR_AT_END = / (?:D[AEO]S?|E|PARA)$/;
/** Slogans, and what names the document, the software, the branch or the shopping centre. */
const OTHER_TEXT =
  /\b(?:VOCE|AQUI|SEU|SUA|SEMPRE|MELHOR|VIND[AO]S?|OBRIGADO|DESDE|VIA|VENDA|PEDIDO|SENHA|FISCAL|CONSULTA|GOVERNO|SECRETARIA|SEFAZ|LINX|TOTVS|FILIAL|MATRIZ|UNIDADE|SHOPPING)\b|\d\d|[^\w .,&'-]|[^AEIOUY\W]{4}/;

function isContinuation(upper: IssuerText, lower: IssuerText): boolean {
  if (LEGAL_FORM.test(upper.text))
    return CONNECTOR_AT_END.test(upper.text) || upper.text.endsWith(" CIA");
  return (
    CONNECTOR_AT_END.test(upper.text) ||
    CONNECTOR_AT_START.test(lower.text) ||
    GENERIC_TEXT.test(lower.text) ||
    // The legal name follows the CNPJ on its row, and a logo has the type of store on a row of its own.
    (LEGAL_FORM.test(lower.text)
      ? upper.isOnCnpjRow
      : GENERIC_TEXT.test(upper.text))
  );
}

/** Lists the names in `rows`, each joined with the rows that it wraps onto. */
function listNames(rows: IssuerText[]): IssuerText[] {
  const names: IssuerText[] = [];
  for (const row of rows) {
    const previous = names.at(-1);
    if (previous?.text && row.text && isContinuation(previous, row))
      names[names.length - 1] = {
        ...previous,
        text: `${previous.text} ${row.text}`,
        confidence: Math.min(previous.confidence, row.confidence),
      };
    else names.push(row);
  }
  return names.filter(({ text }) => /[A-Z]{3}/.test(text));
}

function isCompanyName({ text }: IssuerText): boolean {
  return hasTradeWord(text) || LEGAL_FORM.test(text);
}

function scoreName({ text, isOnCnpjRow }: IssuerText): number {
  return (
    (hasTradeWord(text) ? 2 : 0) +
    (LEGAL_FORM.test(text) ? 2 : 0) +
    (isOnCnpjRow ? 0.5 : 0) +
    (text.includes(" ") ? 1 : 0)
  );
}

/** True when `row` is the name on the store's sign, and `legalName` does not say as much. */
function isSignName(
  { text, confidence }: IssuerText,
  legalName: string,
  address: string,
): boolean {
  const words = listDistinctiveWords(text);
  const addressWords = normalizeText(address).split(" ");
  return (
    confidence >= MIN_SIGN_CONFIDENCE &&
    text.split(" ").length <= MAX_SIGN_WORD_COUNT &&
    !OTHER_TEXT.test(text) &&
    !GENERIC_TEXT.test(text) &&
    // A branch is named after its street or neighbourhood.
    !words.every((word) => addressWords.includes(word)) &&
    intersection(words, listDistinctiveWords(legalName)).length === 0 &&
    !areStoreNamesAlike(text, legalName) &&
    (hasGrocerWord(text) || !hasGrocerWord(legalName))
  );
}

/**
 * Returns the name that shoppers know the store by: a large chain's banner, the name printed beside the legal name, or
 * else the row that is most like a name. `rows` are those above the address, and `laterRows` those below it.
 */
export function findStoreName(
  rows: IssuerText[],
  laterRows: IssuerText[],
  address: string,
): IssuerText | null {
  // A photo that begins among the items has no address and no CNPJ above them.
  const isHeader = address !== "" || rows.some((row) => row.isOnCnpjRow);
  const names = [
    ...listNames(rows).filter(
      (name) => isCompanyName(name) || (isHeader && !/\d{5}/.test(name.text)),
    ),
    ...listNames(laterRows).filter(isCompanyName),
  ];
  // Logos and advertisements come first, so the two rows above the address are preferred in a tie.
  const lastNames = names.filter((name) => rows.slice(-2).includes(name));
  const name = maxBy([...lastNames, ...[...names].reverse()], scoreName);
  if (!name) return null;
  const banner = findTradeName(
    name.text,
    names.map(({ text }) => text),
  );
  if (banner) return { ...name, text: banner };
  if (!LEGAL_FORM.test(name.text) && !name.isOnCnpjRow) return name;
  const index = names.indexOf(name);
  const signName = [names[index - 1], names[index + 1]].find(
    (row) => row && isSignName(row, name.text, address),
  );
  return signName ?? name;
}
