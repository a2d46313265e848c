import { getErrorCode } from "@notinha/domain/errors";
import { getSavingCents } from "@notinha/domain/prices/price";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyAreaCard } from "@/components/prices/empty-area-card";
import { InlineError } from "@/components/prices/inline-error";
import { Tag } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Card, RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { RemoteData } from "@/hooks/core/use-subscription";
import { useToday } from "@/hooks/core/use-today";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useUser } from "@/hooks/accounts/use-user";
import { useFormat } from "@/hooks/ui/use-format";
import type { MapContent } from "@/libs/map/map-content";
import type { StorePin } from "@/libs/map/store-pins";
import { SPACING } from "@/libs/theme/tokens";

import { PinRow } from "./pin-row";
import { RankingCard } from "./ranking-card";

function CheapestCard({
  content,
  pin,
}: {
  content: MapContent & { type: "prices" };
  pin: StorePin;
}): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  const { formatPrice } = useFormat();
  const today = useToday();
  const prices = content.pins.flatMap(({ price }) => price ?? []);
  const savingCents = pin.price ? getSavingCents(pin.price, prices, today) : 0;
  return (
    <Card testID="cheapest-card" style={styles.cheapestCard}>
      <View style={styles.cheapestHeader}>
        <Tag label={t("common:cheapest")} />
        {savingCents > 0 && (
          <Text variant="captionStrong" color="primary">
            {t("cheapest.belowAverage", { amount: formatPrice(savingCents) })}
          </Text>
        )}
      </View>
      <PinRow pin={pin} unit={content.unit} />
    </Card>
  );
}

/** Shows the cheapest store, the focused store, the ranking or the number of stores, or why the map has none. */
export function MapCard({
  remote: { data: content, error, refetch },
}: {
  remote: RemoteData<MapContent>;
}): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  const { radius } = usePriceLabels();
  const { homeCity } = useUser();
  if (!content || (content.type === "stores" && !content.isComplete)) {
    if (!error) return <SkeletonRows rowCount={1} leadingShape="circle" />;
    if (getErrorCode(error) !== "offline")
      return <InlineError error={error} onRetry={refetch} />;
    return (
      <Banner
        icon="cloud-off-outline"
        title={t("notLoaded.title")}
        message={t("notLoaded.message")}
        action={{ label: t("common:retry"), onPress: refetch }}
      />
    );
  }

  const { pins, highlightedPin } = content;
  if (content.type === "prices" && highlightedPin)
    return <CheapestCard content={content} pin={highlightedPin} />;
  if (content.type === "prices")
    return (
      <EmptyAreaCard
        icon="tag-search"
        title={t("noCurrentPrice.title")}
        message={t("noCurrentPrice.message", { radius })}
      />
    );
  if (content.isFocused && highlightedPin)
    return (
      <RowGroup>
        <PinRow pin={highlightedPin} />
      </RowGroup>
    );
  if (content.ranking.length > 0)
    return <RankingCard ranking={content.ranking} storeCount={pins.length} />;
  if (pins.length === 0) {
    const title = homeCity
      ? t("empty.title", { city: homeCity.name })
      : t("empty.titleNearMe");
    return (
      <EmptyAreaCard
        icon="storefront"
        title={title}
        message={t("empty.message", { radius })}
      />
    );
  }
  return (
    <RowGroup>
      <Row
        title={t("summary.title", { count: pins.length, radius })}
        subtitle={t("summary.message")}
        leading={<IconTile icon="storefront" accent="green" />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cheapestCard: {
    padding: 0,
    paddingBottom: SPACING.xs,
    gap: 0,
    overflow: "hidden",
  },
  cheapestHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md + SPACING.xxs,
  },
});
