import { normalizeText } from "@notinha/domain/text";

const GENERIC_STORE_WORDS = /^(super|hiper|mini)?mercados?$|^(d[aeo]s?|e)$/;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter((word) => normalizeText(word) !== "");
}

/** "Ana Maria Souza" gives "AS". */
export function getPersonInitials(name: string): string {
  const [firstWord = "", ...otherWords] = splitWords(name);
  return (
    firstWord.charAt(0) + (otherWords.at(-1)?.charAt(0) ?? "")
  ).toUpperCase();
}

/** Skips the words that most stores share: "Mercado Boa Vista" gives "BV", and "Supermercados BH" gives "BH". */
export function getStoreInitials(name: string): string {
  const words = splitWords(name);
  const distinctiveWords = words.filter(
    (word) => !GENERIC_STORE_WORDS.test(normalizeText(word)),
  );
  const [firstWord = "", secondWord] =
    distinctiveWords.length > 0 ? distinctiveWords : words;
  const initials = secondWord
    ? firstWord.charAt(0) + secondWord.charAt(0)
    : firstWord.slice(0, 2);
  return initials.toUpperCase();
}

const STORE_TYPE_PATTERN =
  /^(((super|hiper|mini)?mercados?|super|hiper|mercad(ão|inho)|mercearia|atacad(o|ista)|empório|armazém)\s+)+(d[aeo]s?\s+)?/i;
const MAX_SHORT_NAME_LENGTH = 14;

/** Fits a pin: "Atacado Gralha Azul" gives "Gralha Azul". */
export function getShortStoreName(name: string): string {
  const shortName = /^Mercado (na|em) /.test(name)
    ? "Mercado"
    : name.replace(STORE_TYPE_PATTERN, "");
  return shortName.length > MAX_SHORT_NAME_LENGTH
    ? `${shortName.slice(0, MAX_SHORT_NAME_LENGTH - 1).trim()}…`
    : shortName;
}
