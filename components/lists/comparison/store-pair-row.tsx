import type {
  ComparisonView,
  StorePair,
} from "@notinha/domain/lists/comparison";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import { identity } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useFormat } from "@/hooks/ui/use-format";
import { roundToReais } from "@/libs/format/numbers";

type StorePairRowProps = {
  pair: StorePair;
  view: ComparisonView;
  itemCount: number;
  /** The best single store's total. Null when no store has every item. */
  bestTotalCents: number | null;
  onPress: () => void;
};

export function StorePairRow({
  pair: { stores, totalCents, pricedItemCount },
  view,
  itemCount,
  bestTotalCents,
  onPress,
}: StorePairRowProps): ReactNode {
  const { t } = useTranslation("comparison");
  const { formatEstimate, formatPrice } = useFormat();
  const formatTotal = view === "estimate" ? formatEstimate : formatPrice;
  const roundTotal = view === "estimate" ? roundToReais : identity;
  const [{ store: first }, { store: second }] = stores;
  const names = {
    firstName: formatStoreLabel(first, [second]),
    secondName: formatStoreLabel(second, [first]),
  };

  function describeBenefit(): string {
    if (bestTotalCents !== null) {
      const price = formatTotal(
        roundTotal(bestTotalCents) - roundTotal(totalCents),
      );
      return t("pair.saving", { ...names, price });
    }
    return pricedItemCount === itemCount
      ? t("pair.completes", names)
      : t("pair.partial", { ...names, pricedItemCount, itemCount });
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="call-split" accent="green" />}
        title={t("pair.title", { price: formatTotal(totalCents) })}
        subtitle={describeBenefit()}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
