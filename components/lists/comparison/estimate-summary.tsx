import type {
  EstimatedComparison,
  NearbyStore,
} from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Price } from "@/components/ui/price";
import { Text } from "@/components/ui/text";
import { useArea } from "@/hooks/accounts/use-user";
import { useStoreDetails } from "@/hooks/lists/use-store-details";
import { useFormat } from "@/hooks/ui/use-format";
import { roundToReais } from "@/libs/format/numbers";
import { RADII } from "@/libs/theme/tokens";

import { BestStoreCard } from "./best-store-card";
import { PriceCountBar } from "./price-count-bar";
import { useRangeLabel } from "./range-bar";

type EstimateSummaryProps = {
  estimate: EstimatedComparison;
  /** The items that the totals include. */
  itemCount: number;
  /** All of the list's items. */
  listItemCount: number;
  showsSaving: boolean;
  onOpen: (stores: NearbyStore[]) => void;
};

/** The store that is likely to cost least, or why none is recommended. */
export function EstimateSummary({
  estimate: { ranking, typicalTotalCents },
  itemCount,
  listItemCount,
  showsSaving,
  onOpen,
}: EstimateSummaryProps): ReactNode {
  const { t } = useTranslation("comparison");
  const { radiusKm } = useArea();
  const { formatEstimate } = useFormat();
  const getRangeLabel = useRangeLabel();
  const getStoreDetails = useStoreDetails(ranking);
  const [best] = ranking;
  if (!best?.hasEnoughEvidence) {
    const state = best ? "noReliableStore" : "noPrices";
    return (
      <Banner
        tone="neutral"
        icon="information-outline"
        title={t(`estimate.${state}Title`)}
        message={t(`estimate.${state}Message`, { radiusKm })}
      />
    );
  }

  const savingCents =
    roundToReais(typicalTotalCents ?? 0) - roundToReais(best.totalCents);
  return (
    <BestStoreCard
      tag={
        <Badge
          tone="onBrand"
          label={t(typicalTotalCents ? "estimate.best" : "estimate.onlyStore")}
          style={{ borderRadius: RADII.tag }}
        />
      }
      storeName={best.store.name}
      details={getStoreDetails(best)}
      total={
        <View>
          <Price
            cents={best.totalCents}
            precision="whole"
            size="xl"
            color="onBrand"
          />
          <Text variant="subhead" color="onBrandSecondary">
            {getRangeLabel(best)}
          </Text>
        </View>
      }
      saving={
        savingCents > 0 && showsSaving
          ? {
              label: t("estimate.belowTypical"),
              amount: formatEstimate(savingCents),
              color: "onBrand",
            }
          : null
      }
      onPress={() => onOpen([best])}
    >
      <PriceCountBar counts={best.priceCounts} />
      {itemCount < listItemCount && (
        <Text variant="captionStrong" color="onBrand">
          {t("partOfList", { count: itemCount, itemCount: listItemCount })}
        </Text>
      )}
    </BestStoreCard>
  );
}
