import type { ReadReceipt } from "./receipt";

/**
 * True for part of a receipt that has nothing to identify the whole. Fragments of one receipt
 * cannot be recognised as duplicates, so they do not count toward the reward.
 */
export function isFragment({ receipt, detail }: ReadReceipt): boolean {
  const { accessKey, purchase, timestamp } = receipt.fingerprints ?? {};
  return detail.hasMissingSection && !accessKey && !purchase && !timestamp;
}
