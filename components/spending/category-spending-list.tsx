import {
  type CategoryCents,
  listCategoryAmounts,
  sumCategories,
} from "@notinha/domain/spending/monthly-spending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BAR_CHART_SIZES } from "@/libs/theme/tokens";

import { RowGroup } from "../ui/card";
import { Price } from "../ui/price";
import { ProductIcon } from "../ui/product-icon";
import { ProgressBar } from "../ui/progress-bar";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

export function CategorySpendingList({
  categoryCents,
}: {
  categoryCents: CategoryCents;
}): ReactNode {
  const { t } = useTranslation();
  const totalCents = sumCategories(categoryCents);
  return (
    <RowGroup>
      {listCategoryAmounts(categoryCents).map(({ category, cents }) => (
        <Row
          key={category}
          title={t(`categories.${category}`)}
          leading={<ProductIcon category={category} />}
          trailing={
            <>
              <Price size="sm" cents={cents} />
              <Text variant="caption" color="secondaryText">
                {Math.max(Math.round((100 * cents) / totalCents), 1)}%
              </Text>
            </>
          }
        >
          <ProgressBar
            progress={cents / totalCents}
            label={t(`categories.${category}`)}
            style={styles.bar}
          />
        </Row>
      ))}
    </RowGroup>
  );
}

// A fixed width keeps the bars comparable beside amounts of different lengths.
const styles = StyleSheet.create({
  bar: { width: BAR_CHART_SIZES.shareBarWidth, maxWidth: "100%" },
});
