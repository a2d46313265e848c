import { compact } from "es-toolkit";
import { z } from "zod";

import type { LineReading, ReceiptReading } from "../reading/receipt-reading";
import { normalizeText } from "../text";

/** Few enough to be in any photo of a receipt's top, and enough to tell one day's shoppers apart. */
const OPENING_LINE_COUNT = 3;

const hashSchema = z.string().nullable().default(null);

/** Hashes of a receipt's values. A value that was not read has none. */
export const fingerprintsSchema = z.object({
  accessKey: hashSchema,
  /** Store, total, date and minute together. */
  purchase: hashSchema,
  /** Store, date and second together, which identify a purchase without its total. */
  timestamp: hashSchema,
  /** Store, date and the first line totals together, which identify a purchase without its footer. */
  opening: hashSchema,
  /** The line totals, which identify a photo that is cropped to the items. */
  basket: z.string(),
  date: hashSchema,
  time: hashSchema,
});
export type Fingerprints = z.infer<typeof fingerprintsSchema>;

/** The part that is compared between users. */
export const sharedFingerprintsSchema = fingerprintsSchema.omit({
  basket: true,
  date: true,
});
type SharedFingerprints = z.infer<typeof sharedFingerprintsSchema>;

export type PurchaseValues = Pick<
  ReceiptReading,
  | "accessKey"
  | "taxId"
  | "storeName"
  | "totalCents"
  | "purchaseDate"
  | "purchaseTime"
> & { lines: Pick<LineReading, "lineTotalCents">[] };

export function createFingerprints(
  values: PurchaseValues,
  createHash: (...parts: (string | number)[]) => string,
): Fingerprints {
  const { accessKey, taxId, storeName, purchaseDate, purchaseTime, lines } =
    values;
  const store = taxId ?? (storeName ? normalizeText(storeName) : null);
  // Not every layout prints seconds.
  const minute = purchaseTime?.slice(0, "HH:mm".length) ?? null;
  const second = purchaseTime === minute ? null : purchaseTime;
  const lineTotals = lines.map(({ lineTotalCents }) => lineTotalCents);

  function hashIfComplete(...parts: (string | number | null)[]): string | null {
    return parts.every((part) => part !== null) ? createHash(...parts) : null;
  }

  return {
    accessKey: hashIfComplete("accessKey", accessKey),
    purchase: hashIfComplete(
      "purchase",
      store,
      values.totalCents,
      purchaseDate,
      minute,
    ),
    timestamp: hashIfComplete("timestamp", store, purchaseDate, second),
    opening: hashIfComplete(
      "opening",
      store,
      purchaseDate,
      ...lineTotals.slice(0, OPENING_LINE_COUNT),
    ),
    basket: createHash("basket", ...lineTotals),
    date: hashIfComplete("date", purchaseDate),
    time: hashIfComplete("time", minute),
  };
}

/** Returns the hashes under which a published receipt is found. */
export function listClaimIds(fingerprints: SharedFingerprints): string[] {
  const { accessKey, purchase, timestamp, opening } = fingerprints;
  return compact([accessKey, purchase, timestamp, opening]);
}

export function areContradictory(
  first: string | null,
  second: string | null,
): boolean {
  return first !== null && second !== null && first !== second;
}

/** Access keys decide when both receipts have one. */
export function isSamePurchase(
  first: SharedFingerprints,
  second: SharedFingerprints,
): boolean {
  const isEqual = (field: keyof SharedFingerprints): boolean =>
    first[field] !== null && first[field] === second[field];
  if (first.accessKey !== null && second.accessKey !== null)
    return isEqual("accessKey");
  return (
    isEqual("purchase") ||
    isEqual("timestamp") ||
    (isEqual("opening") && !areContradictory(first.time, second.time))
  );
}

/** True when a key, a date or a time shows that the receipts are of two purchases. */
export function areDistinguishable(
  first: Fingerprints,
  second: Fingerprints,
): boolean {
  return (["accessKey", "date", "time"] as const).some((field) =>
    areContradictory(first[field], second[field]),
  );
}
