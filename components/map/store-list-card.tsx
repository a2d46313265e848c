import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { StorePin } from "@/libs/map/store-pins";
import { SPACING } from "@/libs/theme/tokens";

import { PinRow } from "./pin-row";

type StoreListCardProps = {
  pins: StorePin[];
  unit?: SaleUnit;
  onClose: () => void;
};

/** Lists stores that no zoom level separates, such as those known only by their city. */
export function StoreListCard({
  pins,
  unit,
  onClose,
}: StoreListCardProps): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  return (
    <RowGroup>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {t("sameLocation")}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          color="secondaryText"
          label={t("common:close")}
          onPress={onClose}
        />
      </View>
      {pins.map((pin) => (
        <PinRow key={pin.store.id} pin={pin} unit={unit} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
  title: { flex: 1 },
});
