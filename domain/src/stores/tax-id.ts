import { getCnpjRoot, isValidCnpj } from "../fiscal/cnpj";

/** Two branches differ in a branch digit and, as a rule, in both check digits. */
const MAX_MISREAD_CHARACTER_COUNT = 2;

/** Returns the 14 characters of a CNPJ whose check digits are right, or null. */
export function parseTaxId(text: string | null): string | null {
  const taxId = text?.toUpperCase().replace(/[^0-9A-Z]/g, "");
  return taxId && isValidCnpj(taxId) ? taxId : null;
}

/** Returns the CNPJ root, which all branches of a company share. */
export function getChainId(text: string | null): string | null {
  const taxId = parseTaxId(text);
  return taxId && getCnpjRoot(taxId);
}

/** False when one tax id is unknown, or may be a misreading of the other that passed the check digits. */
export function areTaxIdsDifferent(
  first: string | null,
  second: string | null,
): boolean {
  if (!first || !second) return false;
  const differences = [...first].filter(
    (character, index) => character !== second[index],
  );
  return differences.length > MAX_MISREAD_CHARACTER_COUNT;
}
