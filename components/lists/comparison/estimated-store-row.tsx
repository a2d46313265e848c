import {
  areTotalsAlike,
  type EstimatedComparison,
  type EstimatedStore,
} from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StoreAvatar } from "@/components/ui/avatar";
import { Price } from "@/components/ui/price";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useStoreDetails } from "@/hooks/lists/use-store-details";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";
import { roundToReais } from "@/libs/format/numbers";
import type { ColorName } from "@/libs/theme/palette";
import { TILE_SIZES } from "@/libs/theme/tokens";

import { usePriceCountLabel } from "./price-count-bar";
import { RangeBar } from "./range-bar";

type EstimatedStoreRowProps = {
  estimatedStore: EstimatedStore;
  estimate: EstimatedComparison;
  onPress: () => void;
};

export function EstimatedStoreRow({
  estimatedStore,
  estimate: { ranking, typicalTotalCents },
  onPress,
}: EstimatedStoreRowProps): ReactNode {
  const { t } = useTranslation("comparison");
  const { formatWholeReais } = useFormat();
  const getStoreDetails = useStoreDetails(ranking);
  const getPriceCountLabel = usePriceCountLabel();
  const isNarrow = useIsLayoutNarrow();
  const { store, totalCents, priceCounts, hasEnoughEvidence } = estimatedStore;
  const [best = estimatedStore] = ranking;
  const seenCount = priceCounts.current + priceCounts.older;

  function getVerdict(): { label: string; color: ColorName } {
    if (!hasEnoughEvidence)
      return { label: t("estimate.uncertain"), color: "secondaryText" };
    if (areTotalsAlike(best, estimatedStore))
      return { label: t("estimate.alike"), color: "primary" };
    const isAboveTypical =
      estimatedStore.minTotalCents > (typicalTotalCents ?? Infinity);
    return {
      label: `+ ${formatWholeReais(roundToReais(totalCents) - roundToReais(best.totalCents))}`,
      color: isAboveTypical ? "error" : "warning",
    };
  }
  const verdict = getVerdict();

  return (
    <Row
      leading={!isNarrow && <StoreAvatar name={store.name} />}
      title={store.name}
      subtitle={joinDetails(
        getStoreDetails(estimatedStore),
        t("coverage", {
          pricedItemCount: seenCount,
          itemCount: seenCount + priceCounts.estimated,
        }),
      )}
      trailing={
        <View style={styles.total}>
          <Price
            cents={totalCents}
            precision="whole"
            color={hasEnoughEvidence ? "text" : "secondaryText"}
          />
          <Text variant="caption" color="secondaryText">
            {verdict.label}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      <RangeBar
        range={estimatedStore}
        scale={[
          Math.min(...ranking.map((other) => other.minTotalCents)),
          Math.max(...ranking.map((other) => other.maxTotalCents)),
        ]}
        color={verdict.color}
        label={joinDetails(
          t("estimate.range", {
            min: formatWholeReais(estimatedStore.minTotalCents),
            max: formatWholeReais(estimatedStore.maxTotalCents),
          }),
          getPriceCountLabel(priceCounts),
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // An equal width in every row gives the range bars one scale.
  total: { minWidth: TILE_SIZES.xl, alignItems: "flex-end" },
});
