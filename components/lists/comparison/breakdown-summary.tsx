import { countPrices } from "@notinha/domain/lists/compare-estimates";
import type {
  ComparisonView,
  StoreBreakdown,
  TotalRange,
} from "@notinha/domain/lists/comparison";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StoreAvatar } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import { Price } from "@/components/ui/price";
import { Row } from "@/components/ui/row";
import { Footnote } from "@/components/ui/section";
import { useStoreDetails } from "@/hooks/lists/use-store-details";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";
import { SPACING } from "@/libs/theme/tokens";

import { usePriceCountLabel } from "./price-count-bar";
import { useRangeLabel } from "./range-bar";

type BreakdownSummaryProps = {
  stores: StoreBreakdown[];
  view: ComparisonView;
  /** Null for current prices. */
  range: TotalRange | null;
  /** The items that were compared. */
  itemCount: number;
  listItemCount: number;
  /** A private store has no screen to open. */
  isPublic: boolean;
};

export function BreakdownSummary({
  stores,
  view,
  range,
  itemCount,
  listItemCount,
  isPublic,
}: BreakdownSummaryProps): ReactNode {
  const { t } = useTranslation("comparison");
  const router = useRouter();
  const { formatDistance } = useFormat();
  const getStoreDetails = useStoreDetails(stores);
  const getPriceCountLabel = usePriceCountLabel();
  const getRangeLabel = useRangeLabel();
  const isNarrow = useIsLayoutNarrow();
  const lines = stores.flatMap((breakdown) => breakdown.lines);
  const isPair = stores.length > 1;
  const isEstimate = view === "estimate";
  const isComplete = lines.length === itemCount;
  const precision = isEstimate ? "whole" : "exact";
  const currentTitle = isComplete ? "total" : "partialTotal";
  const basis = joinDetails(
    lines.length < listItemCount &&
      t("partOfList", { count: lines.length, itemCount: listItemCount }),
    isEstimate && getPriceCountLabel(countPrices(lines)),
  );

  function describeStore(breakdown: StoreBreakdown): string {
    const { store, distanceMeters } = breakdown;
    return isPair
      ? joinDetails(
          getStoreDetails(breakdown),
          t("itemCount", { count: breakdown.lines.length }),
        )
      : joinDetails(
          formatDistance(distanceMeters, store.locationPrecision),
          store.address,
        );
  }

  return (
    <View style={styles.summary}>
      <RowGroup>
        {stores.map((breakdown) => (
          <Row
            key={breakdown.store.id}
            leading={!isNarrow && <StoreAvatar name={breakdown.store.name} />}
            title={breakdown.store.name}
            subtitle={describeStore(breakdown)}
            trailing={
              isPair && (
                <Price
                  cents={breakdown.totalCents}
                  precision={precision}
                  size="sm"
                />
              )
            }
            hasChevron={isPublic && !isPair}
            onPress={
              isPublic
                ? () => router.push(`/store/${breakdown.store.id}`)
                : undefined
            }
          />
        ))}
        <Row
          title={t(`breakdown.${isEstimate ? "estimatedTotal" : currentTitle}`)}
          subtitle={
            range
              ? getRangeLabel(range)
              : t("coverageLabel", { pricedItemCount: lines.length, itemCount })
          }
          trailing={
            <Price
              cents={sumBy(stores, ({ totalCents }) => totalCents)}
              precision={precision}
              size="lg"
              color={isComplete || isEstimate ? "primary" : "secondaryText"}
            />
          }
        />
      </RowGroup>
      {basis !== "" && <Footnote>{basis}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });
