import type { City } from "../geography/area";
import { getEditSimilarity } from "../search/word-similarity";
import { collapseWhitespace } from "../spelling";
import { normalizeText } from "../text";
import { type CityHints, splitCity } from "./address-city";
import { expandAbbreviations, formatPlaceName } from "./place-words";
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

const ABBREVIATIONS = new Map(
  Object.entries({
    dr: "doutor",
    prof: "professor",
    pres: "presidente",
    gov: "governador",
    sen: "senador",
    dep: "deputado",
    ver: "vereador",
    pref: "prefeito",
    eng: "engenheiro",
    cel: "coronel",
    gal: "general",
    gen: "general",
    mal: "marechal",
    alm: "almirante",
    brig: "brigadeiro",
    cap: "capitão",
    visc: "visconde",
    sta: "santa",
    sto: "santo",
    sra: "senhora",
    jd: "jardim",
    jard: "jardim",
    vl: "vila",
    pq: "parque",
    cj: "conjunto",
    conj: "conjunto",
  }),
);

const CONTACT_PATTERN =
  /\b(cep\W*)?\d{2}\.?\d{3}-?\d{3}\b|\bcep\b|(\b(fone|tel|telefone|fax|cnpj|ie|im)\b|\(\d{2,3}\)).*$/gi;
const COMPLEMENT_PATTERN =
  /\b(lojas?|ljs?|sala|bloco|bl|box|lote|lt|quadra|qd|galp[aã]o|piso|andar)\b\W*(\d+\w?|[a-z])\b|\b(t[eé]rreo|bairro)\b:?/gi;

/** A number is part of the street's name in "Rua 25 de Março", "Rua 7" and "BR 116". */
const HOUSE_NUMBER_PATTERN =
  /^(\S+\s+[^,]*?[^\s,]|[^\s,]+(?=\s*,))(?<!\b(?:br|km))[\s,-]+(?:n[º°or]?\.?\s*)?(\d{1,2}\.\d{3}|\d{1,5}|s\/?n[º°]?)(?:-?[a-z])?(?![\p{L}\d])(?!\s+de\s)(.*)$/iu;

const SEPARATOR_PATTERN = /,|\s-|-\s/;

function trimPunctuation(text: string): string {
  return collapseWhitespace(text).replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, "");
}

function formatPlace(text: string): string {
  return formatPlaceName(
    trimPunctuation(expandAbbreviations(text, ABBREVIATIONS)),
  );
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

function formatAddress({ street, houseNumber, neighborhood }: Address): string {
  const streetLine = houseNumber ? `${street}, ${houseNumber}` : street;
  return [streetLine, neighborhood]
    .filter(Boolean)
    .join(" - ")
    .slice(0, MAX_STORE_ADDRESS_LENGTH);
}

/** Returns the readable street address of a receipt's header, and its city when one is printed. */
export function readPrintedAddress(
  printedAddress: string,
  hints: CityHints,
): { address: string; city: City | null } {
  const text = trimPunctuation(
    collapseWhitespace(printedAddress).replace(CONTACT_PATTERN, " "),
  );
  const split = splitCity(text, hints);
  return {
    address: formatAddress(parseAddress(split?.remainder ?? text)),
    city: split?.city ?? null,
  };
}

function getPlaceKey(name: string): string {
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
