import { getSavingCents } from "@notinha/domain/prices/price";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyAreaCard } from "@/components/prices/empty-area-card";
import { InlineError } from "@/components/prices/inline-error";
import { Tag } from "@/components/ui/badge";
import { Card, RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { RemoteData } from "@/hooks/core/use-subscription";
import { useToday } from "@/hooks/core/use-today";
import type { MapContent } from "@/hooks/map/use-map-content";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useUser } from "@/hooks/accounts/use-user";
import { useFormat } from "@/hooks/ui/use-format";
import type { StorePin } from "@/libs/map/store-pins";
import { SPACING } from "@/libs/theme/tokens";

import { PinRow } from "./pin-row";

function CheapestCard({
  content,
  pin,
}: {
  content: MapContent;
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
      <PinRow pin={pin} unit={content.product?.unit} />
    </Card>
  );
}

/** Shows the cheapest store, the focused store or the number of stores, or why the map has none. */
export function MapCard({
  remote: { data: content, error, refetch },
}: {
  remote: RemoteData<MapContent>;
}): ReactNode {
  const { t } = useTranslation("map");
  const { radius } = usePriceLabels();
  const { homeCity } = useUser();
  if (!content)
    return error ? (
      <InlineError error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows rowCount={1} leadingShape="circle" />
    );

  const { product, pins, highlightedPin } = content;
  if (product && highlightedPin)
    return <CheapestCard content={content} pin={highlightedPin} />;
  if (product)
    return (
      <EmptyAreaCard
        icon="tag-search"
        title={t("noCurrentPrice.title")}
        message={t("noCurrentPrice.message", { radius })}
      />
    );
  if (highlightedPin)
    return (
      <RowGroup>
        <PinRow pin={highlightedPin} />
      </RowGroup>
    );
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
