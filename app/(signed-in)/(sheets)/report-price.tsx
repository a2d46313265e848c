import { priceReportSchema } from "@notinha/domain/prices/operations";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReportPriceSheet } from "@/components/prices/product/report-price-sheet";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function ReportPriceRoute(): ReactNode {
  const params = useLocalSearchParams();
  const { data: price } = priceReportSchema
    .omit({ reason: true })
    .safeParse({ ...params, unitPriceCents: Number(params.unitPriceCents) });
  return price ? <ReportPriceSheet price={price} /> : <NotFoundScreen />;
}
