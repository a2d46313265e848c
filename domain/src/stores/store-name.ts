import { distance } from "fastest-levenshtein";

import { getEditSimilarity } from "../search/word-similarity";
import { collapseWhitespace } from "../spelling";
import { normalizeText } from "../text";
import { expandAbbreviations, formatPlaceName } from "./place-words";
import { MAX_STORE_NAME_LENGTH } from "./store";
import { findLegalName, findTradeName } from "./trade-names";

const MIN_NAME_SIMILARITY = 0.8;
/** Initials alone, such as "JW", do not read as a store. */
const MIN_SHORT_NAME_LENGTH = 4;

/** The legal form, and the branch number or anything else after it. */
const LEGAL_FORM_PATTERN =
  /[\s,.-]+((e|&)\s*cia\b|sociedade\b|ltda?\b|limitada\b|s\s?[./]\s?a\b|sa\W*$|eireli\b|epp\b|mei?\W*$|cnpj\b|(lj|loja|filial)\W*\d).*$/i;

const BRANCH_CODE_PATTERN = /\s-\s(\p{L}{2,3}|\d+)$/u;

/** The line of business that follows the name, as in "Comércio de Alimentos". */
const ACTIVITY_PATTERN =
  /(?<!\bd[aeo])\s(com|con(?=\.)|coml|com[eé]rcio|comercial|ind|ind[uú]stria|dist|distr|distrib|distribuidora|importa[cç][aã]o|empreendimentos|participa[cç][oõ]es|produtos|prod|g[eê]neros)\b.*$/i;

/** An address row that was taken for the name, possibly after a stray letter. */
const STREET_PATTERN =
  /^(\S\s)?(av|avenida|rua|rod|rodovia|estrada|travessa)\b[\s.:].*\d/i;

/** No name has these, so what follows is a code, another field or noise. */
const STRAY_SYMBOL_PATTERN = /[*=#<>|[\]{}].*$|\([^)]*$/;

/** Long enough that one wrong letter leaves no other word. */
const STORE_TYPE_WORDS = [
  "atacadista",
  "deposito",
  "distribuidora",
  "drogaria",
  "farmacia",
  "hipermercado",
  "hortifruti",
  "mercearia",
  "panificadora",
  "supermercado",
  "supermercados",
];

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

/** Words that name the type of store and do not identify it. */
const GENERIC_WORD_PATTERN =
  /\b((super|hiper|mini)?mercados?|super|hiper|mercadinho|mercearia|atacadista|atacado|comercial|lojas?|rede|cia|companhia|d[aeo]s?|e)\b/g;

function respellStoreTypes(name: string): string {
  return name.replace(/[\p{L}\d]+/gu, (word) => {
    const text = normalizeText(word);
    const typeWord = STORE_TYPE_WORDS.find(
      (other) => other.length === text.length && distance(other, text) === 1,
    );
    return typeWord ?? word;
  });
}

/** Returns the normalised words of `name` that identify the store. */
export function listDistinctiveWords(name: string): string[] {
  return normalizeText(name)
    .replace(GENERIC_WORD_PATTERN, "")
    .split(" ")
    .filter(Boolean);
}

function getDistinctiveText(name: string): string {
  return listDistinctiveWords(name).join("");
}

/** Removes the legal form and the line of business. Returns null when no letter remains. */
function shortenLegalName(printedName: string): string | null {
  const companyName = respellStoreTypes(collapseWhitespace(printedName))
    .replace(BRANCH_CODE_PATTERN, "")
    .replace(LEGAL_FORM_PATTERN, "");
  const shortName = companyName.replace(ACTIVITY_PATTERN, "");
  const isShortNameEnough =
    shortName.length >= MIN_SHORT_NAME_LENGTH &&
    getDistinctiveText(shortName).length >= 2;
  const name = collapseWhitespace(
    expandAbbreviations(
      isShortNameEnough ? shortName : companyName,
      ABBREVIATIONS,
    ),
  )
    .slice(0, MAX_STORE_NAME_LENGTH)
    .replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, "");
  return /\p{L}/u.test(name) ? formatPlaceName(name) : null;
}

/** Turns a printed name into the name that a shopper uses. Returns null when it names no particular store, or is an address. */
export function formatStoreName(printedName: string): string | null {
  const name = collapseWhitespace(printedName)
    .replace(STRAY_SYMBOL_PATTERN, "")
    .trim();
  if (STREET_PATTERN.test(name) || getDistinctiveText(name) === "") return null;
  const isTradeName = findLegalName(name) !== null;
  return isTradeName ? name : (findTradeName(name) ?? shortenLegalName(name));
}

function getNameKey(name: string): string {
  return (
    getDistinctiveText(shortenLegalName(name) ?? name) || normalizeText(name)
  );
}

function areKeysAlike(first: string, second: string): boolean {
  return (
    getEditSimilarity(getNameKey(first), getNameKey(second)) >=
    MIN_NAME_SIMILARITY
  );
}

/** A chain's store may be saved under its legal name, and a receipt names it by its trade name. */
function isTradeNameOf(tradeName: string, name: string): boolean {
  const legalName = findLegalName(tradeName);
  return legalName !== null && areKeysAlike(legalName, name);
}

/** Ignores the type of store, the legal form and misread letters. */
export function areStoreNamesAlike(first: string, second: string): boolean {
  return (
    areKeysAlike(first, second) ||
    isTradeNameOf(first, second) ||
    isTradeNameOf(second, first)
  );
}
