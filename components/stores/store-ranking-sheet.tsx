import { rankStores } from "@notinha/domain/map/level-grade";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { Footnote } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useArea } from "@/hooks/accounts/use-user";
import { useNearbyStores } from "@/hooks/map/use-nearby-stores";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";

import { StoreRow } from "./store-row";

/** Ranks the area's stores by their price level, followed by those that have none. */
export function StoreRankingSheet(): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const { radius } = usePriceLabels();
  const remote = useNearbyStores(useArea());
  // Part of an area would give a wrong ranking.
  const stores = remote.data?.isComplete ? remote.data.stores : undefined;
  return (
    <ListScreen
      variant="sheet"
      title={t("levels.title")}
      remote={{ ...remote, data: stores }}
      skeleton={<SkeletonRows leadingShape="circle" />}
      listHeader={
        Boolean(stores?.length) && (
          <Footnote>{t("levels.explanation", { radius })}</Footnote>
        )
      }
      sections={[
        { key: "ranked", items: rankStores(stores ?? []) },
        {
          key: "unranked",
          title: t("levels.tooFewPrices"),
          items: stores?.filter(({ level }) => !level) ?? [],
        },
      ]}
      getKey={({ id }) => id}
      renderItem={(store) => (
        <StoreRow
          store={store}
          onPress={() => router.replace(`/store/${store.id}`)}
        />
      )}
      empty={
        <EmptyState
          illustration="map"
          title={t("empty.titleNearMe")}
          message={t("empty.message", { radius })}
        />
      }
    />
  );
}
