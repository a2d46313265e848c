export const GTIN_13_LENGTH = 13;

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const BRAZILIAN_GTIN_PATTERN = /^(789|790)(\d{5}|\d{10})$/;
/** GS1 reserves these prefixes of a GTIN-13 for use inside one company, as on scale labels. */
const RESTRICTED_PREFIX_PATTERN = /^(2|02|04)/;
/** Fewer significant digits than this indicate a zero-padded store code. */
const MIN_LONG_GTIN_DIGIT_COUNT = 11;

/** Some chains pad a store code with zeros after a prefix of their own. */
const PADDED_CODE_PATTERN = /^\d{1,3}0{5}/;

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
 * store, or null for a store-internal, scale or invalid code. One in ten arbitrary numbers passes
 * the check digit, so an 8-digit code also needs a Brazilian prefix.
 */
export function parseGlobalGtin(code: string): string | null {
  const digits = code.replace(/^0+/, "");
  if (isBrazilianGtin(digits)) return digits;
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
