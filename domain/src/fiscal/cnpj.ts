import { computeModulo11Digit } from "./modulo-11";

const CNPJ_PATTERN = /^[0-9A-Z]{12}\d{2}$/;

/** Appends both check digits to the 8-character root and the 4-character branch number. */
export function appendCnpjCheckDigits(payload: string): string {
  const withFirstDigit = payload + computeModulo11Digit(payload);
  return withFirstDigit + computeModulo11Digit(withFirstDigit);
}

/** Accepts a numeric or alphanumeric CNPJ without punctuation. */
export function isValidCnpj(cnpj: string): boolean {
  return (
    CNPJ_PATTERN.test(cnpj) &&
    new Set(cnpj).size > 1 &&
    appendCnpjCheckDigits(cnpj.slice(0, 12)) === cnpj
  );
}

/** Returns the part of `cnpj` that all branches of a company share. */
export function getCnpjRoot(cnpj: string): string {
  return cnpj.slice(0, 8);
}

export function formatCnpj(cnpj: string): string {
  return cnpj.replace(/^(.{2})(.{3})(.{3})(.{4})/, "$1.$2.$3/$4-");
}
