import { getComparisonItems } from "@notinha/domain/lists/comparison";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useArea } from "@/hooks/accounts/use-user";
import { useComparisonPreview } from "@/hooks/lists/use-comparison";
import { useFormat } from "@/hooks/ui/use-format";

/** What Premium would do for `list`, without the store. It shows nothing for a list without products, or after an error. */
export function ComparisonPreview({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("comparison");
  const { radiusKm } = useArea();
  const { formatEstimate } = useFormat();
  const items = getComparisonItems(list.items);
  const { data, error } = useComparisonPreview(items);
  if (items.length === 0 || (error && !data)) return null;

  function renderPreview(): ReactNode {
    if (!data) return <SkeletonRows rowCount={1} />;
    const { storeCount, pricedItemCount, savingCents } = data;
    if (savingCents === null)
      return (
        <RowGroup>
          <Row
            leading={<IconTile icon="store-alert-outline" accent="amber" />}
            title={t("preview.fewPricesTitle")}
            subtitle={t("preview.fewPricesMessage", { radiusKm })}
          />
        </RowGroup>
      );
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon="store-search-outline" accent="green" />}
          title={
            savingCents > 0
              ? t("preview.saving", { price: formatEstimate(savingCents) })
              : t("preview.noSaving")
          }
          subtitle={t("preview.basis", {
            storeCount,
            radiusKm,
            pricedItemCount,
            count: list.items.length,
          })}
        />
      </RowGroup>
    );
  }

  return (
    <Section title={t("preview.title", { listName: list.name })}>
      {renderPreview()}
    </Section>
  );
}
