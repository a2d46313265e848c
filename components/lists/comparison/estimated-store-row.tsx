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
import { useIsTextLarge } from "@/hooks/ui/use-is-text-large";
import { joinDetails } from "@/libs/format/join-details";
import { roundToReais } from "@/libs/format/numbers";
import type { ColorName } from "@/libs/theme/palette";
import { SPACING, TILE_SIZES } from "@/libs/theme/tokens";

import { usePriceCountLabel } from "./price-count-bar";
import { RangeBar, useRangeLabel } from "./range-bar";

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
  const getRangeLabel = useRangeLabel();
  const isTextLarge = useIsTextLarge();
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
      subtitle={getStoreDetails(estimatedStore)}
      trailing={
        <View style={!isTextLarge && styles.total}>
          <Price
            cents={totalCents}
            precision="whole"
            color={hasEnoughEvidence ? "text" : "secondaryText"}
          />
          <Text
            variant="caption"
            color="secondaryText"
            align="right"
            style={!isTextLarge && styles.verdict}
          >
            {verdict.label}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      <View style={styles.evidence}>
        <RangeBar
          range={estimatedStore}
          scale={[
            Math.min(...ranking.map((other) => other.minTotalCents)),
            Math.max(...ranking.map((other) => other.maxTotalCents)),
          ]}
          color={verdict.color}
          label={joinDetails(
            getRangeLabel(estimatedStore),
            getPriceCountLabel(priceCounts),
          )}
        />
        <Text
          variant="caption"
          color="secondaryText"
          align="right"
          style={styles.coverage}
        >
          {t("coverage", {
            pricedItemCount: seenCount,
            itemCount: seenCount + priceCounts.estimated,
          })}
        </Text>
      </View>
    </Row>
  );
}

// Equal widths in every row give the range bars one scale.
const styles = StyleSheet.create({
  total: { minWidth: TILE_SIZES.xl, alignItems: "flex-end" },
  verdict: { maxWidth: TILE_SIZES.xl },
  evidence: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  coverage: { minWidth: TILE_SIZES.md },
});
