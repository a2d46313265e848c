import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";

/** Opens "Is this price good?" for the product, or at the scanner without one. */
export function ShelfPriceRow({
  productId,
}: {
  productId?: string;
}): ReactNode {
  const { t } = useTranslation("prices");
  const router = useRouter();
  return (
    <RowGroup>
      <Row
        hasChevron
        leading={<IconTile icon="scale-balance" accent="green" />}
        title={t("shelf.title")}
        subtitle={t(productId ? "shelf.typeHint" : "shelf.scanHint")}
        onPress={() =>
          router.push({
            pathname: "/shelf-price",
            params: productId ? { productId } : {},
          })
        }
      />
    </RowGroup>
  );
}
