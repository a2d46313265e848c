import type { DueItem } from "@notinha/domain/purchases/due-items";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { useOpenPurchase } from "./purchased-product-row";
import { RowGroup } from "../ui/card";
import { IconButton } from "../ui/icon-button";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Section } from "../ui/section";

const DAYS_PER_WEEK = 7;
/** A shorter interval is given in days, and a longer one in weeks. */
const MIN_WEEKLY_DAY_COUNT = 6;

export function DueItemsSection({
  items,
  onAdd,
}: {
  items: DueItem[];
  onAdd: (items: DueItem[]) => void;
}): ReactNode {
  const { t } = useTranslation("purchases");
  const { formatAge } = useFormat();
  const openPurchase = useOpenPurchase();
  if (items.length === 0) return null;

  function renderItem(item: DueItem): ReactNode {
    const { history, intervalDayCount } = item;
    const { canonicalName, category } = history.product;
    const rhythm =
      intervalDayCount < MIN_WEEKLY_DAY_COUNT
        ? t("due.everyDays", { count: intervalDayCount })
        : t("due.everyWeeks", {
            count: Math.round(intervalDayCount / DAYS_PER_WEEK),
          });
    return (
      <Row
        key={history.key}
        title={canonicalName}
        subtitle={joinDetails(rhythm, formatAge(history.purchases[0].date))}
        leading={<ProductIcon name={canonicalName} category={category} />}
        trailingControl={
          <IconButton
            variant="plain"
            icon="plus-circle"
            color="primary"
            label={t("due.add", { name: canonicalName })}
            onPress={() => onAdd([item])}
          />
        }
        onPress={() => openPurchase(history)}
      />
    );
  }

  return (
    <Section title={t("due.title")}>
      <RowGroup>{items.map(renderItem)}</RowGroup>
    </Section>
  );
}
