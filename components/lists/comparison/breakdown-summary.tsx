import type { StoreBreakdown } from "@notinha/domain/lists/comparison";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StoreAvatar } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import { Price } from "@/components/ui/price";
import { Row } from "@/components/ui/row";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

type BreakdownSummaryProps = { stores: StoreBreakdown[]; itemCount: number };

export function BreakdownSummary({
  stores,
  itemCount,
}: BreakdownSummaryProps): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { formatDistance } = useFormat();
  const pricedItemCount = sumBy(stores, ({ lines }) => lines.length);
  const isPair = stores.length > 1;
  const isComplete = pricedItemCount === itemCount;

  return (
    <RowGroup>
      {stores.map(({ store, distanceMeters, totalCents, lines }) => (
        <Row
          key={store.id}
          leading={<StoreAvatar name={store.name} />}
          title={store.name}
          subtitle={joinDetails(
            formatDistance(distanceMeters, store.locationPrecision),
            isPair ? t("itemCount", { count: lines.length }) : store.address,
          )}
          trailing={isPair && <Price cents={totalCents} size="sm" />}
          hasChevron={!isPair}
          onPress={() => router.push(`/store/${store.id}`)}
        />
      ))}
      <Row
        title={t(isComplete ? "breakdown.total" : "breakdown.partialTotal")}
        subtitle={t("comparison.coverageLabel", { pricedItemCount, itemCount })}
        trailing={
          <Price
            cents={sumBy(stores, ({ totalCents }) => totalCents)}
            size="lg"
            color={isComplete ? "primary" : "secondaryText"}
          />
        }
      />
    </RowGroup>
  );
}
