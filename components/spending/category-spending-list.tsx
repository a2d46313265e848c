import {
  type CategoryCents,
  listCategoryAmounts,
  sumCategories,
} from "@notinha/domain/spending/monthly-spending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShareRow } from "./share-row";
import { RowGroup } from "../ui/card";
import { ProductIcon } from "../ui/product-icon";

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
        <ShareRow
          key={category}
          title={t(`categories.${category}`)}
          leading={<ProductIcon category={category} />}
          cents={cents}
          totalCents={totalCents}
        />
      ))}
    </RowGroup>
  );
}
