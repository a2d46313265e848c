import type { OperationOutput } from "@notinha/domain/operations";
import type { UseQueryResult } from "@tanstack/react-query";

import { useOperationQuery } from "../core/use-operation";
import { useUser } from "../accounts/use-user";

export function useSpending(): UseQueryResult<OperationOutput<"getSpending">> {
  return useOperationQuery("getSpending", {});
}

export function useReceiptSavings(
  receiptId: string,
): UseQueryResult<OperationOutput<"getReceiptSavings">> {
  const { radiusKm } = useUser();
  return useOperationQuery("getReceiptSavings", { receiptId, radiusKm });
}
