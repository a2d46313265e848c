import { flagReasonSchema } from "@notinha/domain/prices/observation";
import type {
  PriceReport,
  ReportOutcome,
} from "@notinha/domain/prices/operations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { ReportSheet } from "@/components/moderation/report-sheet";
import { ProductRow } from "@/components/prices/product-row";
import { RowGroup } from "@/components/ui/card";
import { useProductPrices, useReportPrice } from "@/hooks/prices/use-prices";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playSuccessHaptic } from "@/libs/haptics";

type ReportedPrice = Omit<PriceReport, "reason">;

function ReportedPriceCard({
  productId,
  storeId,
  observedAt,
  unitPriceCents,
}: ReportedPrice): ReactNode {
  const { data } = useProductPrices(productId);
  if (!data) return null;
  const { product, stores } = data;
  const store = stores.find(({ id }) => id === storeId);
  return (
    <RowGroup>
      <ProductRow
        product={product}
        price={{ store, observedAt, unitPriceCents, discountCents: 0 }}
      />
    </RowGroup>
  );
}

export function ReportPriceSheet({
  price,
}: {
  price: ReportedPrice;
}): ReactNode {
  const { t } = useTranslation("prices");
  const goBack = useGoBack();
  const report = useReportPrice();

  function showOutcome({ outcome }: { outcome: ReportOutcome }): void {
    const message = t(`report.outcomes.${outcome}`);
    if (outcome === "recorded") {
      playSuccessHaptic();
      toast.success(message);
    } else toast.info(message);
    goBack();
  }

  return (
    <ReportSheet
      title={t("report.title")}
      note={t("report.note")}
      reasons={flagReasonSchema.options}
      initialReason="wrongPrice"
      getReasonLabel={(reason) => t(`report.reasons.${reason}`)}
      request={report}
      onSend={(reason) =>
        report.mutate({ ...price, reason }, { onSuccess: showOutcome })
      }
    >
      <ReportedPriceCard {...price} />
    </ReportSheet>
  );
}
