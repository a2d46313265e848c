import type { MapStore } from "@notinha/domain/map/map-store";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StoreAvatar } from "@/components/ui/avatar";
import { Row } from "@/components/ui/row";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";

import { LevelText } from "./level-text";

type StoreRowProps = {
  store: MapStore;
  isCompact?: boolean;
  /** Replaces the default, which opens Store. */
  onPress?: () => void;
};

/** A store with its branch, distance and price level. */
export function StoreRow({
  store,
  isCompact,
  onPress,
}: StoreRowProps): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const { formatStoreDistance } = usePriceLabels();
  const isNarrow = useIsLayoutNarrow();
  const { level } = store;
  return (
    <Row
      isCompact={isCompact}
      title={store.name}
      subtitle={joinDetails(
        store.branchName,
        formatStoreDistance(store),
        level && t("levels.priceCount", { count: level.priceCount }),
      )}
      leading={!isNarrow && <StoreAvatar name={store.name} />}
      trailing={level && <LevelText percent={level.percent} />}
      hasChevron={!level}
      onPress={onPress ?? (() => router.push(`/store/${store.id}`))}
    />
  );
}
