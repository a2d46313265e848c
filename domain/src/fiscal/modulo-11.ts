const ZERO_CHARACTER_CODE = 48;

/**
 * Computes the check digit shared by the CNPJ and the access key.
 * A letter is worth its ASCII code minus 48, as in alphanumeric CNPJs.
 */
export function computeModulo11Digit(payload: string): string {
  const weightedSum = [...payload]
    .reverse()
    .map((character) => character.charCodeAt(0) - ZERO_CHARACTER_CODE)
    .reduce((total, value, index) => total + value * (2 + (index % 8)), 0);
  const remainder = weightedSum % 11;
  return String(remainder < 2 ? 0 : 11 - remainder);
}
