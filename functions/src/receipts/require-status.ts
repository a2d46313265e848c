import { AppError } from "@notinha/domain/errors";
import type { Receipt, ReceiptStatus } from "@notinha/domain/receipts/receipt";

export function requireStatus(
  { status }: Receipt,
  expectedStatuses: ReceiptStatus[],
): void {
  if (!expectedStatuses.includes(status)) {
    throw new AppError(
      "receiptStatusConflict",
      `The status is ${status}; expected ${expectedStatuses.join(" or ")}`,
    );
  }
}
