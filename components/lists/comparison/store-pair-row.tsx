import type { RankedStore, StorePair } from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useFormat } from "@/hooks/ui/use-format";

type StorePairRowProps = {
  pair: StorePair;
  itemCount: number;
  /** Null when no single store has the whole list. */
  cheapestStore: RankedStore | null;
  onPress: () => void;
};

export function StorePairRow({
  pair: { stores, totalCents, pricedItemCount },
  itemCount,
  cheapestStore,
  onPress,
}: StorePairRowProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatPrice } = useFormat();
  const names = {
    firstName: stores[0].store.name,
    secondName: stores[1].store.name,
  };

  function describeBenefit(): string {
    if (cheapestStore) {
      const price = formatPrice(cheapestStore.totalCents - totalCents);
      return t("comparison.pairSaving", { ...names, price });
    }
    return pricedItemCount === itemCount
      ? t("comparison.pairCompletes", names)
      : t("comparison.pairPartial", { ...names, pricedItemCount, itemCount });
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="call-split" accent="green" />}
        title={t("comparison.pairTitle", { price: formatPrice(totalCents) })}
        subtitle={describeBenefit()}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
