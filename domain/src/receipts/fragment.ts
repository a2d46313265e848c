import type { Receipt, ReceiptDetail } from "./receipt";

/**
 * True for part of a receipt that has nothing to identify the whole. Fragments of one receipt
 * cannot be recognised as duplicates, so they do not count toward the reward.
 */
export function isFragment(
  { fingerprints }: Pick<Receipt, "fingerprints">,
  { hasMissingSection }: Pick<ReceiptDetail, "hasMissingSection">,
): boolean {
  return (
    hasMissingSection && !fingerprints?.accessKey && !fingerprints?.purchase
  );
}
