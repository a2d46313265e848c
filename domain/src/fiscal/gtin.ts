export const GTIN_13_LENGTH = 13;

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const BRAZILIAN_GTIN_PATTERN = /^(789|790)(\d{5}|\d{10})$/;
/** GS1 reserves these prefixes of a GTIN-13 for use inside one company, as on scale labels. */
const RESTRICTED_PREFIX_PATTERN = /^(2|02|04)/;
/** Fewer significant digits than this indicate a zero-padded store code. The lowest UPCs in use have ten. */
const MIN_LONG_GTIN_DIGIT_COUNT = 10;

/** Some chains pad a store code with zeros after a prefix of their own. A real company and item number have at most six in a row. */
const PADDED_CODE_PATTERN = /^\d{1,3}0{7}|^10{5}/;

/** GS1 gives no country a GTIN-8 that begins with 0 or 2, and the 8-digit codes of stores mostly begin with 1 or are round. */
const FOREIGN_GTIN_8_PATTERN = /^(?!.*0000)[3-9]\d{7}$/;

export function appendGtinCheckDigit(payload: string): string {
  const weightedSum = [...payload]
    .reverse()
    .reduce(
      (total, digit, index) =>
        total + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return payload + ((10 - (weightedSum % 10)) % 10);
}

export function isValidGtin(code: string): boolean {
  return (
    GTIN_PATTERN.test(code) && appendGtinCheckDigit(code.slice(0, -1)) === code
  );
}

export function isBrazilianGtin(code: string): boolean {
  const digits = code.replace(/^0+/, "");
  return BRAZILIAN_GTIN_PATTERN.test(digits) && isValidGtin(digits);
}

/**
 * Returns the canonical form (8, 13 or 14 digits) of a code that identifies a product in every
 * store, or null for a store-internal, scale or invalid code.
 */
export function parseGlobalGtin(code: string): string | null {
  const digits = code.replace(/^0+/, "");
  if (isBrazilianGtin(digits)) return digits;
  if (FOREIGN_GTIN_8_PATTERN.test(digits))
    return isValidGtin(digits) ? digits : null;
  if (
    digits.length < MIN_LONG_GTIN_DIGIT_COUNT ||
    PADDED_CODE_PATTERN.test(digits)
  )
    return null;
  const gtin = digits.padStart(GTIN_13_LENGTH, "0");
  return isValidGtin(gtin) &&
    !RESTRICTED_PREFIX_PATTERN.test(gtin.slice(-GTIN_13_LENGTH))
    ? gtin
    : null;
}
