import type { MapStore } from "@notinha/domain/map/map-store";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { StoreRow } from "@/components/stores/store-row";
import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";

/** The screen height, in points at the default text size, that leaves the map room beside each further row. */
const HEIGHT_PER_ROW = 280;
const MAX_ROW_COUNT = 3;

/** The first stores of the ranking, under a row that opens all of it. */
export function RankingCard({
  ranking,
  storeCount,
}: {
  ranking: MapStore[];
  storeCount: number;
}): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const { radius } = usePriceLabels();
  const { height, fontScale } = useWindowDimensions();
  const rowCount = Math.min(
    MAX_ROW_COUNT,
    Math.floor(height / fontScale / HEIGHT_PER_ROW),
  );
  return (
    <RowGroup>
      <Row
        hasChevron
        isCompact
        title={<Text variant="headline">{t("levels.title")}</Text>}
        subtitle={t("levels.summary", { count: storeCount, radius })}
        onPress={() => router.push("/store-ranking")}
      />
      {ranking.slice(0, rowCount).map((store) => (
        <StoreRow key={store.id} isCompact store={store} />
      ))}
    </RowGroup>
  );
}
