import type { OperationName } from "@notinha/domain/operations";

import { ACCOUNT_ROWS } from "./rows/account-rows";
import { COMPARISON_ROWS } from "./rows/comparison-rows";
import { LIST_ROWS } from "./rows/list-rows";
import { MODERATION_ROWS } from "./rows/moderation-rows";
import { PREMIUM_ROWS } from "./rows/premium-rows";
import { PRICE_ROWS } from "./rows/price-rows";
import { PRIVACY_ROWS } from "./rows/privacy-rows";
import { RECEIPT_ROWS } from "./rows/receipt-rows";
import type { OperationRow } from "./rows/row";

/** The rows share one fixture and run in this order, so `deleteAccount` is last. */
export const OPERATION_ROWS: Record<OperationName, OperationRow> = {
  ...ACCOUNT_ROWS,
  ...RECEIPT_ROWS,
  ...PRICE_ROWS,
  ...LIST_ROWS,
  ...COMPARISON_ROWS,
  ...PREMIUM_ROWS,
  ...MODERATION_ROWS,
  ...PRIVACY_ROWS,
};
