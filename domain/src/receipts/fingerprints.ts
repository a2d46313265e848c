import { z } from "zod";

import type { ReceiptReading } from "../reading/receipt-reading";
import { normalizeText } from "../text";

/** Hashes of a receipt's values as read. A value that was not read has none. */
export const fingerprintsSchema = z.object({
  accessKey: z.string().nullable(),
  /** Store, total, date and time together. */
  purchase: z.string().nullable(),
  /** The line totals, which identify a photo that is cropped to the items. */
  basket: z.string(),
  date: z.string().nullable(),
  time: z.string().nullable(),
});
export type Fingerprints = z.infer<typeof fingerprintsSchema>;

/** The part that is compared between users. */
export const fingerprintClaimSchema = fingerprintsSchema.pick({
  accessKey: true,
  purchase: true,
});
type FingerprintClaim = z.infer<typeof fingerprintClaimSchema>;

export function createFingerprints(
  reading: ReceiptReading,
  createHash: (...parts: (string | number)[]) => string,
): Fingerprints {
  const {
    accessKey,
    taxId,
    storeName,
    totalCents,
    purchaseDate,
    purchaseTime,
    lines,
  } = reading;
  const store = taxId ?? (storeName && normalizeText(storeName));
  // Not every layout prints seconds.
  const minute = purchaseTime?.slice(0, 5) ?? null;
  const hasPurchase = store && totalCents !== null && purchaseDate && minute;
  return {
    accessKey: accessKey && createHash("accessKey", accessKey),
    purchase: hasPurchase
      ? createHash("purchase", store, totalCents, purchaseDate, minute)
      : null,
    basket: createHash(
      "basket",
      ...lines.map(({ lineTotalCents }) => lineTotalCents),
    ),
    date: purchaseDate && createHash("date", purchaseDate),
    time: minute && createHash("time", minute),
  };
}

function areContradictory(
  first: string | null,
  second: string | null,
): boolean {
  return first !== null && second !== null && first !== second;
}

/** Access keys decide when both receipts have one; otherwise store, total and timestamp do. */
export function isSamePurchase(
  first: FingerprintClaim,
  second: FingerprintClaim,
): boolean {
  if (first.accessKey !== null && second.accessKey !== null)
    return first.accessKey === second.accessKey;
  return first.purchase !== null && first.purchase === second.purchase;
}

/**
 * Between one user's receipts, equal items also count unless something read tells them apart.
 * Otherwise hiding the header or the footer would earn the reward twice.
 */
export function isSameOwnPurchase(
  first: Fingerprints,
  second: Fingerprints,
): boolean {
  const isDistinguishable = (["accessKey", "date", "time"] as const).some(
    (field) => areContradictory(first[field], second[field]),
  );
  return (
    isSamePurchase(first, second) ||
    (first.basket === second.basket && !isDistinguishable)
  );
}
