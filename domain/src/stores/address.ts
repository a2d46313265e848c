import type { City } from "../geography/area";
import { findCepRegion } from "../geography/states";
import { restoreDigits } from "../reading/confusions";
import { getEditSimilarity } from "../search/word-similarity";
import { collapseWhitespace } from "../spelling";
import { normalizeText } from "../text";
import { type CityHints, splitCity } from "./address-city";
import {
  expandAbbreviations,
  expandPlaceAbbreviations,
  formatPlaceName,
} from "./place-words";
import { MAX_STORE_ADDRESS_LENGTH } from "./store";

const MIN_PLACE_SIMILARITY = 0.8;

export type Address = {
  street: string;
  houseNumber: number | null;
  neighborhood: string;
};

const STREET_TYPES = new Map(
  Object.entries({
    r: "rua",
    av: "avenida",
    avd: "avenida",
    aven: "avenida",
    al: "alameda",
    rod: "rodovia",
    est: "estrada",
    estr: "estrada",
    tv: "travessa",
    trav: "travessa",
    pc: "praça",
    pca: "praça",
    lgo: "largo",
    // Misreadings.
    v: "avenida",
    ay: "avenida",
    roa: "rua",
    bua: "rua",
    kua: "rua",
    ist: "estrada",
  }),
);

const CEP_PATTERN = /(?<![\d(])(\d{2})\.?(\d{3}) ?-? ?\d{3}(?!\d)/;
/** The postal code, the country, the filler "Não informado", and whatever follows a phone number or a tax id. */
const CONTACT_PATTERN =
  /\bcep\W*\d[\d.-]*|\b\d{2}\.?\d{3} ?-? ?\d{3}\b|\bcep\b|[,-] ?brasil\W*$|\bn\w\w inf\w{4,7}\b|(\b(fone|tel|telefone|fax|cnpj|ie|im)\b|\(\d{2,3}\)).*$/gi;
const COMPLEMENT_PATTERN =
  /\b(lojas?|ljs?|sala|sl|bloco|bl|box|lote|lt|quadra|qd|galp[aã]o|piso|andar|anexo|km)\b\W*(\d+\w?|[a-z])\b( (\d+|[ae])\b)*|\([^,)]*\)?|\b(t[eé]rreo|fundos|bai.?ro(?!\s+(alto|novo|d[aeo]s?)\b))\b:?/gi;

/** A number is part of the street's name in "Rua 25 de Março", "Rua 7", "BR 116" and Brasília's "QI 25". */
const HOUSE_NUMBER_PATTERN =
  /^([^,]*\d(?=,\s*\d{1,5}\s*(?:[,-]|$))|\S+\s+[^,]*?[^\s,]|[^\s,]+(?=\s*,)|(?!rua|avenida|alameda|rodovia|estrada|travessa|quadra)\p{L}{5,})(?<!\b(?:br|km|q[a-z]{1,2}))[\s,-]+(?:n[º°orp]?[.:]?\s*)?(\d{1,2}\.\d{3}|\d{1,5}|s\/?n[º°]?)(?:-?[a-z])?(?![\p{L}\d])(?!\s+de\s)(.*)$/iu;

const BRANCH_PREFIX_PATTERN = /^(loja|lj|filial)\W*\d+\W+/i;
/** On a highway without a house number, the kilometre belongs to the street. */
const COMMA_BEFORE_KILOMETER_PATTERN = /(?<=^\D+),(?= km\W*\d)/i;
const SEPARATOR_PATTERN = /,|\s-|-\s/;

/** Separates words from numbers, and reads a letter that stands for a digit. A house number's suffix is never O or I. */
function repairNumbers(text: string): string {
  return text
    .replace(/(?<=\p{L}{4})(?=\d{2,}(?![\p{L}\d]))/gu, " ")
    .replace(/(?<=(?<![\p{L}\d])\d{2,})(?=\p{L}{4})/gu, " ")
    .replace(/\b(?=\w*\d)[\dOI]+(?:[SBZ]+\d[\dOI]*)?\b/g, restoreDigits);
}

function trimPunctuation(text: string): string {
  return collapseWhitespace(text).replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, "");
}

function formatPlace(text: string): string {
  return formatPlaceName(trimPunctuation(expandPlaceAbbreviations(text)));
}

function findNeighborhood(text: string): string {
  const segments = text
    .replace(COMPLEMENT_PATTERN, ",")
    .split(SEPARATOR_PATTERN);
  return formatPlace(
    segments.findLast((segment) => /\p{L}{3}/u.test(segment)) ?? "",
  );
}

/** Splits an address that has no city, such as a store's. */
export function parseAddress(text: string): Address {
  const address = trimPunctuation(
    trimPunctuation(text).replace(/^(\p{L}+)(?: ?[.:]+)?/u, (_, word: string) =>
      expandAbbreviations(`${word} `, STREET_TYPES),
    ),
  );
  const match = HOUSE_NUMBER_PATTERN.exec(address);
  if (!match) {
    const [street = "", ...segments] = address.split(SEPARATOR_PATTERN);
    return {
      street: formatPlace(street),
      houseNumber: null,
      neighborhood: findNeighborhood(segments.join(",")),
    };
  }
  const [, street = "", houseNumber = "", remainder = ""] = match;
  return {
    street: formatPlace(street),
    houseNumber: Number(houseNumber.replace(".", "")) || null,
    neighborhood: findNeighborhood(remainder),
  };
}

export function formatAddress({
  street,
  houseNumber,
  neighborhood,
}: Address): string {
  const streetLine = houseNumber ? `${street}, ${houseNumber}` : street;
  return [streetLine, neighborhood]
    .filter(Boolean)
    .join(" - ")
    .slice(0, MAX_STORE_ADDRESS_LENGTH);
}

/** Returns the first five digits of the CEP in `address`. */
export function findCepPrefix(address: string): string | null {
  const match = CEP_PATTERN.exec(repairNumbers(address));
  return match && `${match[1]}${match[2]}`;
}

/** Returns the readable street address of a receipt's header, and its city when one is printed. */
export function readPrintedAddress(
  printedAddress: string,
  hints: Omit<CityHints, "cepRegion">,
): { address: string; city: City | null } {
  const text = trimPunctuation(
    repairNumbers(collapseWhitespace(printedAddress))
      .replace(BRANCH_PREFIX_PATTERN, "")
      .replace(COMMA_BEFORE_KILOMETER_PATTERN, "")
      .replace(CONTACT_PATTERN, " "),
  );
  const cepPrefix = findCepPrefix(printedAddress);
  const split = splitCity(text, {
    ...hints,
    cepRegion: cepPrefix ? findCepRegion(cepPrefix) : null,
  });
  return {
    address: formatAddress(parseAddress(split?.remainder ?? text)),
    city: split?.city ?? null,
  };
}

/** Drops what printers and people leave out of a street's or neighbourhood's name. */
export function getPlaceKey(name: string): string {
  return normalizeText(name).replace(
    /^(rua|avenida|alameda|rodovia|estrada|travessa)\b|\bd[aeo]s?\b| /g,
    "",
  );
}

/** Compares streets or neighbourhoods, allowing misread letters but no different number. */
export function arePlacesAlike(first: string, second: string): boolean {
  const getNumbers = (name: string) => name.match(/\b\d+\b/g)?.join() ?? "";
  if (!first || !second || getNumbers(first) !== getNumbers(second))
    return false;
  return (
    getEditSimilarity(getPlaceKey(first), getPlaceKey(second)) >=
    MIN_PLACE_SIMILARITY
  );
}

export function areAddressesAlike(first: string, second: string): boolean {
  const [firstAddress, secondAddress] = [
    parseAddress(first),
    parseAddress(second),
  ];
  return (
    firstAddress.houseNumber === secondAddress.houseNumber &&
    arePlacesAlike(firstAddress.street, secondAddress.street)
  );
}
