import { milliseconds } from "date-fns";

import { getBrasiliaDate, getMonth } from "../calendar";
import type { LocalDate } from "../primitives";
import type { ReadReceipt } from "./receipt";

/** Fernando de Noronha, Brazil's easternmost zone, starts its day one hour before Brasília. */
const MAX_LEAD_OVER_BRASILIA_MS = milliseconds({ hours: 1 });

export type PurchaseDateError =
  "purchaseDateInFuture" | "purchaseDateOutsideKeyMonth";

export function getPurchaseDateError(
  purchasedAt: LocalDate,
  accessKeyMonth: string | null,
  now: number,
): PurchaseDateError | null {
  if (purchasedAt > getBrasiliaDate(now + MAX_LEAD_OVER_BRASILIA_MS))
    return "purchaseDateInFuture";
  if (accessKeyMonth !== null && getMonth(purchasedAt) !== accessKeyMonth)
    return "purchaseDateOutsideKeyMonth";
  return null;
}

/** True when `purchasedAt` replaces a date that was read and was possible on the day of the scan. */
export function isRedated(
  { receipt, detail }: ReadReceipt,
  purchasedAt: LocalDate,
): boolean {
  const readDate = receipt.purchasedAt;
  return (
    readDate !== null &&
    readDate !== purchasedAt &&
    !getPurchaseDateError(readDate, detail.accessKeyMonth, receipt.createdAt)
  );
}
