import {
  type FlagReason,
  flagReasonSchema,
} from "@notinha/domain/prices/observation";
import type { PriceReport } from "@notinha/domain/prices/operations";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { ProductRow } from "@/components/prices/product-row";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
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
  const [reason, setReason] = useState<FlagReason>("wrongPrice");

  function confirmReport(): void {
    playSuccessHaptic();
    toast.success(t("report.sent"));
    goBack();
  }

  return (
    <Sheet
      title={t("report.title")}
      footer={
        <>
          <ErrorBanner error={report.error} />
          <Button
            label={t("report.send")}
            isLoading={report.isPending}
            onPress={() =>
              report.mutate({ ...price, reason }, { onSuccess: confirmReport })
            }
          />
        </>
      }
    >
      <ReportedPriceCard {...price} />
      <Section title={t("report.question")} footnote={t("report.note")}>
        <RowGroup role="radiogroup">
          {flagReasonSchema.options.map((option) => (
            <ChoiceRow
              key={option}
              title={t(`report.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
