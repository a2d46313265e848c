import { computeModulo11Digit } from "./modulo-11";

export const ACCESS_KEY_LENGTH = 44;

const STATE_CODE = /1[1-7]|2[1-9]|3[1235]|4[1-3]|5[0-3]/.source;
const YEAR_AND_MONTH = /\d{2}(?:0[1-9]|1[0-2])/.source;
const ISSUER = /[0-9A-Z]{12}\d{2}/.source;
/** NF-e, CF-e SAT and NFC-e. */
const DOCUMENT_MODEL = /55|59|65/.source;
const ACCESS_KEY_PATTERN = new RegExp(
  `^(?:${STATE_CODE})${YEAR_AND_MONTH}${ISSUER}(?:${DOCUMENT_MODEL})\\d{22}$`,
);

export function appendAccessKeyCheckDigit(payload: string): string {
  return payload + computeModulo11Digit(payload);
}

export function isValidAccessKey(accessKey: string): boolean {
  return (
    ACCESS_KEY_PATTERN.test(accessKey) &&
    appendAccessKeyCheckDigit(accessKey.slice(0, -1)) === accessKey
  );
}

export function getAccessKeyTaxId(accessKey: string): string {
  return accessKey.slice(6, 20);
}

/** Returns the month of issue as `yyyy-MM`. */
export function getAccessKeyMonth(accessKey: string): string {
  return `20${accessKey.slice(2, 4)}-${accessKey.slice(4, 6)}`;
}
