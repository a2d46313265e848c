import { ACCESS_KEY_LENGTH, isValidAccessKey } from "../../fiscal/access-key";

const ACCESS_KEY_CANDIDATE_PATTERN = new RegExp(
  `[0-9][0-9A-Z]{${ACCESS_KEY_LENGTH - 1}}`,
  "g",
);

/** Tells a fiscal QR code from the Pix and advertising codes that receipts also carry. */
export function isReceiptQrCode(payload: string): boolean {
  return (
    payload.match(ACCESS_KEY_CANDIDATE_PATTERN)?.some(isValidAccessKey) ?? false
  );
}
