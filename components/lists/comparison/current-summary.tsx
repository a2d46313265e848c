import type {
  CurrentComparison,
  NearbyStore,
} from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Price } from "@/components/ui/price";
import { Text } from "@/components/ui/text";
import { useArea } from "@/hooks/accounts/use-user";
import { useStoreDetails } from "@/hooks/lists/use-store-details";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { BestStoreCard } from "./best-store-card";

type CurrentSummaryProps = {
  comparison: CurrentComparison;
  /** The items that have a product or a kind. */
  itemCount: number;
  /** All of the list's items. */
  listItemCount: number;
  showsSaving: boolean;
  onOpen: (stores: NearbyStore[]) => void;
};

/** The cheapest store at current prices, or why there is none. */
export function CurrentSummary({
  comparison: { ranking, savingCents },
  itemCount,
  listItemCount,
  showsSaving,
  onOpen,
}: CurrentSummaryProps): ReactNode {
  const { t } = useTranslation(["comparison", "common"]);
  const { radiusKm } = useArea();
  const { formatPrice } = useFormat();
  const getStoreDetails = useStoreDetails(ranking);
  const [cheapest] = ranking;
  if (cheapest?.pricedItemCount !== itemCount) {
    const state = cheapest ? "noCompleteStore" : "noPrices";
    return (
      <Banner
        tone="neutral"
        icon="information-outline"
        title={t(`current.${state}Title`)}
        message={t(`current.${state}Message`, { radiusKm })}
      />
    );
  }

  const isWholeList = itemCount === listItemCount;
  return (
    <BestStoreCard
      tag={<Tag label={t("common:cheapest")} />}
      storeName={cheapest.store.name}
      details={joinDetails(
        getStoreDetails(cheapest),
        t("coverageLabel", { pricedItemCount: itemCount, itemCount }),
      )}
      total={<Price cents={cheapest.totalCents} size="xl" color="onBrand" />}
      saving={
        savingCents && showsSaving
          ? {
              label: t(
                isWholeList ? "current.saving" : "current.partialSaving",
              ),
              amount: formatPrice(savingCents),
              color: "highlight",
            }
          : null
      }
      onPress={() => onOpen([cheapest])}
    >
      {!isWholeList && (
        <Text variant="captionStrong" color="onBrand">
          {t("partOfList", { count: itemCount, itemCount: listItemCount })}
        </Text>
      )}
    </BestStoreCard>
  );
}
