import type { StoreBreakdown } from "@notinha/domain/lists/comparison";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { StoreAvatar } from "../ui/avatar";
import { RowGroup } from "../ui/card";
import { Price } from "../ui/price";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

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
      {stores.map(({ store, distanceMeters, totalCents }) => (
        <Row
          key={store.id}
          leading={<StoreAvatar name={store.name} />}
          title={store.name}
          subtitle={
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={isPair ? 1 : undefined}
            >
              {joinDetails(
                formatDistance(distanceMeters, store.locationPrecision),
                store.address,
              )}
            </Text>
          }
          trailing={isPair && <Price cents={totalCents} size="sm" />}
          hasChevron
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
