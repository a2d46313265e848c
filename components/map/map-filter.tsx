import { MAX_SEARCH_QUERY_LENGTH } from "@notinha/domain/prices/operations";
import { findBaseKind } from "@notinha/domain/products/describe-product";
import type {
  ProductSummary,
  SaleUnit,
} from "@notinha/domain/products/product";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Glass } from "@/components/ui/glass";
import { IconButton } from "@/components/ui/icon-button";
import { ProductIcon } from "@/components/ui/product-icon";
import { SearchField } from "@/components/ui/search-field";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { joinDetails } from "@/libs/format/join-details";
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

export function FilterField({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation("map");
  return (
    <SearchField
      variant="glass"
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      placeholder={t("filterPlaceholder")}
      aria-label={t("filterLabel")}
    />
  );
}

function KindLabel({
  kind,
  unit,
}: {
  kind: string;
  unit: SaleUnit | undefined;
}): ReactNode {
  const { t } = useTranslation("map");
  return (
    <View style={styles.product}>
      <ProductIcon
        name={kind}
        category={findBaseKind(kind)?.category ?? "other"}
        size="sm"
      />
      <Text
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.large}
        style={styles.name}
      >
        {joinDetails(
          t("kind.title", { kind }),
          unit ? t(`kind.per.${unit}`) : null,
        )}
      </Text>
    </View>
  );
}

/** The product or kind that the map is filtered by. `product` is null until it has loaded. */
export function ActiveFilter({
  product,
  kind,
  unit,
  hasError,
  onClear,
}: {
  product: ProductSummary | null;
  kind: string | null;
  unit: SaleUnit | undefined;
  hasError: boolean;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  return (
    <Glass style={styles.filter}>
      {product ? (
        <Touchable
          style={styles.product}
          onPress={() => router.push(`/product/${product.id}`)}
        >
          <ProductIcon
            name={product.canonicalName}
            category={product.category}
            imageUrl={product.imageUrl}
            size="sm"
          />
          <Text
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALES.large}
            style={styles.name}
          >
            {product.canonicalName}
          </Text>
        </Touchable>
      ) : kind ? (
        <KindLabel kind={kind} unit={unit} />
      ) : hasError ? (
        <Text color="secondaryText" numberOfLines={1} style={styles.name}>
          {t("unloadedFilter")}
        </Text>
      ) : (
        <Skeleton width="60%" />
      )}
      <IconButton
        variant="plain"
        icon="close-circle"
        color="secondaryText"
        label={t("clearFilter")}
        onPress={onClear}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  filter: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.full,
  },
  product: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
