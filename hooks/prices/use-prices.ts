import type { OperationOutput } from "@notinha/domain/operations";
import type { HistoryDayCount } from "@notinha/domain/prices/history";
import type {
  PriceReport,
  ShelfSubject,
} from "@notinha/domain/prices/operations";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { useOperationMutation, useOperationQuery } from "../core/use-operation";
import { useArea } from "../accounts/use-user";

export type ProductPrices = OperationOutput<"getProductPrices">;

export function useProductPrices(
  productId: string | null,
): UseQueryResult<ProductPrices> {
  const area = useArea();
  return useOperationQuery(
    "getProductPrices",
    productId ? { productId, area } : null,
  );
}

export function usePriceHistory(
  productId: string,
  dayCount: HistoryDayCount,
): UseQueryResult<OperationOutput<"getPriceHistory">> {
  return useOperationQuery("getPriceHistory", {
    productId,
    area: useArea(),
    dayCount,
  });
}

export function useCheaperEquivalents(
  productId: string,
): UseQueryResult<OperationOutput<"listCheaperEquivalents">> {
  return useOperationQuery("listCheaperEquivalents", {
    productId,
    area: useArea(),
  });
}

export function useShelfPrices(
  subject: ShelfSubject | null,
): UseQueryResult<OperationOutput<"getShelfPrices">> {
  const area = useArea();
  return useOperationQuery("getShelfPrices", subject && { subject, area });
}

export function usePriceDrops(): UseQueryResult<
  OperationOutput<"listPriceDrops">
> {
  return useOperationQuery("listPriceDrops", { area: useArea() });
}

export function useReportPrice(): UseMutationResult<
  OperationOutput<"reportPrice">,
  Error,
  PriceReport
> {
  return useOperationMutation("reportPrice");
}
