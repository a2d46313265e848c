import type { StoreLevel } from "@notinha/domain/estimates/store-level";
import { convertToMapLevel } from "@notinha/domain/map/map-store";
import { productCategorySchema } from "@notinha/domain/products/product";
import { sortBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { LevelText } from "@/components/stores/level-text";
import { RowGroup } from "@/components/ui/card";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { useLevelLabels } from "@/hooks/map/use-level-labels";

/** Leaves the first prices in view. */
const COLLAPSED_CATEGORY_COUNT = 3;

/** The store's price level, and that of each category with enough prices, lowest first. */
export function StoreLevelCard({ level }: { level: StoreLevel }): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  const { describeLevel } = useLevelLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const { percent, priceCount } = convertToMapLevel(level);
  const categories = sortBy(
    productCategorySchema.options.flatMap((category) => {
      const categoryLevel = level.categories[category];
      return categoryLevel
        ? { category, ...convertToMapLevel(categoryLevel) }
        : [];
    }),
    ["percent"],
  );
  const shownCategories = isExpanded
    ? categories
    : categories.slice(0, COLLAPSED_CATEGORY_COUNT);
  return (
    <RowGroup>
      <Row
        title={describeLevel(percent)}
        subtitle={t("levels.basis", { count: priceCount })}
        trailing={<LevelText percent={percent} />}
      />
      {shownCategories.map((entry) => (
        <Row
          key={entry.category}
          isCompact
          leading={<ProductIcon category={entry.category} size="sm" />}
          title={t(`common:categories.${entry.category}`)}
          subtitle={t("levels.priceCount", { count: entry.priceCount })}
          trailing={<LevelText percent={entry.percent} />}
        />
      ))}
      {shownCategories.length < categories.length && (
        <Row
          isCompact
          title={t("levels.allCategories", { count: categories.length })}
          titleColor="primary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
