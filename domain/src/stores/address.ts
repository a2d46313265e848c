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
  }),
);

const CEP_PATTERN = /(?<![\d(])(\d{2})\.?(\d{3}) ?-? ?\d{3}(?!\d)/;
const CONTACT_PATTERN =
  /\bcep\W*\d[\d.-]*|\b\d{2}\.?\d{3} ?-? ?\d{3}\b|\bcep\b|[,-] ?brasil\W*$|(\b(fone|tel|telefone|fax|cnpj|ie|im)\b|\(\d{2,3}\)).*$/gi;
const COMPLEMENT_PATTERN =
  /\b(lojas?|ljs?|sala|bloco|bl|box|lote|lt|quadra|qd|galp[aã]o|piso|andar)\b\W*(\d+\w?|[a-z])\b|\b(t[eé]rreo|bairro(?!\s+(alto|novo|d[aeo]s?)\b))\b:?/gi;

/** A number is part of the street's name in "Rua 25 de Março", "Rua 7" and "BR 116". */
const HOUSE_NUMBER_PATTERN =
  /^(\S+\s+[^,]*?[^\s,]|[^\s,]+(?=\s*,))(?<!\b(?:br|km))[\s,-]+(?:n[º°or]?\.?\s*)?(\d{1,2}\.\d{3}|\d{1,5}|s\/?n[º°]?)(?:-?[a-z])?(?![\p{L}\d])(?!\s+de\s)(.*)$/iu;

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
    trimPunctuation(text).replace(/^\p{L}+\.?/u, (word) =>
      expandAbbreviations(word, STREET_TYPES),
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
    repairNumbers(collapseWhitespace(printedAddress)).replace(
      CONTACT_PATTERN,
      " ",
    ),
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
