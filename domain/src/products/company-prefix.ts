import { GTIN_13_LENGTH } from "../fiscal/gtin";

/**
 * Returns the leading digits that the barcodes of one manufacturer share. The length is not encoded in a barcode, so
 * it is estimated from the range: GS1 Brasil's lower ranges have shorter prefixes.
 */
export function getCompanyPrefix(barcode: string | null): string | null {
  if (barcode?.length !== GTIN_13_LENGTH) return null;
  if (/^789[67]/.test(barcode)) return barcode.slice(0, 8);
  if (/^(789[89]|790)/.test(barcode)) return barcode.slice(0, 9);
  return barcode.slice(0, 7);
}
