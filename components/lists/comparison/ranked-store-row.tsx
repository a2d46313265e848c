import type { RankedStore } from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StoreAvatar } from "@/components/ui/avatar";
import { Price } from "@/components/ui/price";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useStoreDetails } from "@/hooks/lists/use-store-details";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SIZES, SPACING } from "@/libs/theme/tokens";

type RankedStoreRowProps = {
  rankedStore: RankedStore;
  itemCount: number;
  ranking: RankedStore[];
  onPress: () => void;
};

export function RankedStoreRow({
  rankedStore,
  itemCount,
  ranking,
  onPress,
}: RankedStoreRowProps): ReactNode {
  const { t } = useTranslation("comparison");
  const { formatPrice } = useFormat();
  const getStoreDetails = useStoreDetails(ranking);
  const { store, totalCents, pricedItemCount } = rankedStore;
  const cheapestTotalCents = ranking[0]?.totalCents ?? 0;
  const isNarrow = useIsLayoutNarrow();
  const isComplete = pricedItemCount === itemCount;
  const counts = { pricedItemCount, itemCount };

  function describeTotal(): string {
    if (!isComplete) return t("current.partialTotal");
    if (totalCents === cheapestTotalCents) return t("current.sameTotal");
    return `+ ${formatPrice(totalCents - cheapestTotalCents)}`;
  }

  return (
    <Row
      leading={!isNarrow && <StoreAvatar name={store.name} />}
      title={store.name}
      subtitle={getStoreDetails(rankedStore)}
      trailing={
        <>
          <Price
            cents={totalCents}
            color={isComplete ? "text" : "secondaryText"}
          />
          <Text variant="caption" color="secondaryText">
            {describeTotal()}
          </Text>
        </>
      }
      onPress={onPress}
    >
      <View style={styles.coverage}>
        <ProgressBar
          progress={pricedItemCount / itemCount}
          label={t("coverageLabel", counts)}
          color={isComplete ? "primary" : "warningAccent"}
          style={styles.bar}
        />
        <Text variant="caption" color="secondaryText">
          {t("coverage", counts)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  coverage: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  bar: { width: SIZES.touchTarget, marginVertical: SPACING.xs },
});
