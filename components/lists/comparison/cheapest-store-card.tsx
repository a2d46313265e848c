import type { RankedStore } from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Tag } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Price } from "@/components/ui/price";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";
import { SPACING } from "@/libs/theme/tokens";

type CheapestStoreCardProps = {
  /** A store that has the whole list. */
  rankedStore: RankedStore;
  savingCents: number | null;
  onPress: () => void;
};

export function CheapestStoreCard({
  rankedStore: { store, distanceMeters, totalCents, pricedItemCount },
  savingCents,
  onPress,
}: CheapestStoreCardProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const { formatDistance, formatPrice } = useFormat();
  const distance = formatDistance(distanceMeters, store.locationPrecision);
  const coverage = t("comparison.coverageLabel", {
    pricedItemCount,
    itemCount: pricedItemCount,
  });

  return (
    <Touchable onPress={onPress}>
      <Card tone="brand">
        <View style={styles.header}>
          <Tag label={t("common:cheapest")} />
          <View style={styles.link}>
            <Text variant="captionStrong" color="onBrandSecondary">
              {t("comparison.seeItems")}
            </Text>
            <Icon name="chevron-right" size="sm" color="onBrandSecondary" />
          </View>
        </View>
        <View>
          <Text variant="heading" color="onBrand">
            {store.name}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {joinDetails(distance, coverage)}
          </Text>
        </View>
        <View style={styles.amounts}>
          <Price cents={totalCents} size="xl" color="onBrand" />
          {savingCents ? (
            <View style={styles.saving}>
              <Text variant="caption" color="onBrand" align="right">
                {t("comparison.saving")}
              </Text>
              <Text variant="headline" color="highlight" align="right">
                {formatPrice(savingCents)}
              </Text>
            </View>
          ) : null}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  saving: { marginLeft: "auto" },
  link: { flexDirection: "row", alignItems: "center" },
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
