import { countBy, sum } from "es-toolkit";

import {
  areContradictory,
  areDistinguishable,
  isSamePurchase,
} from "./fingerprints";
import type { ReadReceipt, ReceiptDetail } from "./receipt";

/** Two photos of one receipt are read alike but for a few lines, such as the one that the frame cuts. */
const MIN_COMMON_LINE_SHARE = 0.8;
/** Unrelated baskets often share an amount or two, such as 4,99. */
const MIN_COMMON_LINE_COUNT = 3;

function countLineTotals({ lines }: ReceiptDetail): Record<string, number> {
  return countBy(lines, ({ lineTotalCents }) => String(lineTotalCents));
}

function isPartOf(part: ReceiptDetail, whole: ReceiptDetail): boolean {
  const wholeCounts = countLineTotals(whole);
  const commonCount = sum(
    Object.entries(countLineTotals(part)).map(([total, count]) =>
      Math.min(count, wholeCounts[total] ?? 0),
    ),
  );
  return (
    part.hasMissingSection &&
    commonCount >= MIN_COMMON_LINE_COUNT &&
    commonCount >= MIN_COMMON_LINE_SHARE * part.lines.length
  );
}

/** Equal items also count unless something tells them apart, or hiding the header or the footer would earn the reward twice. */
function isSameOwnPurchase(first: ReadReceipt, second: ReadReceipt): boolean {
  const firstHashes = first.receipt.fingerprints;
  const secondHashes = second.receipt.fingerprints;
  if (!firstHashes || !secondHashes) return false;
  if (isSamePurchase(firstHashes, secondHashes)) return true;
  if (areDistinguishable(firstHashes, secondHashes)) return false;
  if (firstHashes.basket === secondHashes.basket) return true;
  return (
    !areContradictory(first.detail.taxId, second.detail.taxId) &&
    !areContradictory(first.receipt.purchasedAt, second.receipt.purchasedAt) &&
    (isPartOf(first.detail, second.detail) ||
      isPartOf(second.detail, first.detail))
  );
}

function isMoreComplete(later: ReceiptDetail, earlier: ReceiptDetail): boolean {
  if (!later.hasMissingSection) return earlier.hasMissingSection;
  return later.lines.length > earlier.lines.length && isPartOf(earlier, later);
}

/** Says what one user's `later` receipt is to their `earlier` one. */
export function compareOwnReceipts(
  later: ReadReceipt,
  earlier: ReadReceipt,
): "unrelated" | "duplicate" | "replacement" {
  if (!isSameOwnPurchase(later, earlier)) return "unrelated";
  return isMoreComplete(later.detail, earlier.detail)
    ? "replacement"
    : "duplicate";
}
