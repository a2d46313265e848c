import { collapseWhitespace } from "../spelling";
import { getEditSimilarity } from "../search/word-similarity";
import { normalizeText } from "../text";
import { expandAbbreviations, formatPlaceName } from "./place-words";

const MAX_NAME_LENGTH = 80;
const MIN_NAME_SIMILARITY = 0.8;

/** The legal form, and the branch number or anything else after it. */
const LEGAL_FORM_PATTERN =
  /[\s,.-]+((e|&)\s*cia\b|sociedade\b|ltda?\b|limitada\b|s\s?[./]\s?a\b|sa\W*$|eireli\b|epp\b|mei?\W*$|cnpj\b|(lj|loja|filial)\W*\d).*$/i;

/** The line of business that follows the name, as in "Comércio de Alimentos". */
const ACTIVITY_PATTERN =
  /(?<!\bd[aeo])\s(com|con(?=\.)|coml|com[eé]rcio|comercial|ind|ind[uú]stria|dist|distr|distrib|distribuidora|importa[cç][aã]o|empreendimentos|participa[cç][oõ]es)\b.*$/i;

const ABBREVIATIONS = new Map(
  Object.entries({
    sup: "supermercado",
    superm: "supermercado",
    supermerc: "supermercado",
    hiperm: "hipermercado",
    merc: "mercado",
    coml: "comercial",
    distrib: "distribuidora",
    panif: "panificadora",
    drog: "drogaria",
    coop: "cooperativa",
    sta: "santa",
    sto: "santo",
  }),
);

/** Words that say what sort of shop it is, and not which one. */
const GENERIC_WORD_PATTERN =
  /\b((super|hiper|mini)?mercados?|super|hiper|mercadinho|mercearia|atacadista|atacado|comercial|lojas?|rede|cia|companhia|d[aeo]s?|e)\b/g;

const SHOP_WORDS = [
  "supermercado",
  "supermercados",
  "hipermercado",
  "mercado",
  "mercearia",
  "comercio",
  "comercial",
  "alimentos",
  "atacadista",
  "distribuidora",
  "farmacia",
];

/** Thermal print makes M look like N or H. */
function repairShopWords(name: string): string {
  return name.replace(/[a-z]{7,}/gi, (word) => {
    const misreading = word.toLowerCase().replace(/[mh]/g, "n");
    return (
      SHOP_WORDS.find(
        (shopWord) => shopWord.replace(/[mh]/g, "n") === misreading,
      ) ?? word
    );
  });
}

function getDistinctiveText(name: string): string {
  return normalizeText(name)
    .replace(GENERIC_WORD_PATTERN, "")
    .replaceAll(" ", "");
}

/** Turns a printed legal name into the name that a shopper uses. Returns null when it has no letters. */
export function formatStoreName(printedName: string): string | null {
  const companyName = repairShopWords(collapseWhitespace(printedName)).replace(
    LEGAL_FORM_PATTERN,
    "",
  );
  const shortName = companyName.replace(ACTIVITY_PATTERN, "");
  const isShortNameEnough = getDistinctiveText(shortName).length >= 2;
  const name = collapseWhitespace(
    expandAbbreviations(
      isShortNameEnough ? shortName : companyName,
      ABBREVIATIONS,
    ),
  )
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, "");
  return /\p{L}/u.test(name) ? formatPlaceName(name) : null;
}

/** Ignores the sort of shop, the legal form and misread letters. */
export function areStoreNamesAlike(first: string, second: string): boolean {
  const getKey = (name: string) =>
    getDistinctiveText(formatStoreName(name) ?? name) || normalizeText(name);
  return (
    getEditSimilarity(getKey(first), getKey(second)) >= MIN_NAME_SIMILARITY
  );
}
