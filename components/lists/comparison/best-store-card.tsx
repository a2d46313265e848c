import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/libs/theme/palette";
import { SPACING } from "@/libs/theme/tokens";

type BestStoreCardProps = {
  tag: ReactNode;
  storeName: string;
  details: string;
  total: ReactNode;
  saving: { label: string; amount: string; color: ColorName } | null;
  children?: ReactNode;
  onPress: () => void;
};

export function BestStoreCard({
  tag,
  storeName,
  details,
  total,
  saving,
  children,
  onPress,
}: BestStoreCardProps): ReactNode {
  const { t } = useTranslation("comparison");
  return (
    <Touchable onPress={onPress}>
      <Card tone="brand">
        <View style={styles.row}>
          {tag}
          <View style={styles.link}>
            <Text variant="captionStrong" color="onBrandSecondary">
              {t("seeItems")}
            </Text>
            <Icon name="chevron-right" size="sm" color="onBrandSecondary" />
          </View>
        </View>
        <View>
          <Text variant="heading" color="onBrand">
            {storeName}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {details}
          </Text>
        </View>
        <View style={styles.row}>
          <View style={styles.total}>{total}</View>
          {saving && (
            <View style={styles.saving}>
              <Text variant="caption" color="onBrand" align="right">
                {saving.label}
              </Text>
              <Text variant="headline" color={saving.color} align="right">
                {saving.amount}
              </Text>
            </View>
          )}
        </View>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  total: { flexShrink: 1 },
  saving: { marginLeft: "auto" },
  link: { flexDirection: "row", alignItems: "center" },
});
