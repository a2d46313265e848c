import { getSavingCents } from "@notinha/domain/prices/price";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { EmptyAreaCard } from "@/components/prices/empty-area-card";
import { InlineError } from "@/components/prices/inline-error";
import { Tag } from "@/components/ui/badge";
import { Card, RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/core/use-today";
import type { MapContent, RemoteMapContent } from "@/hooks/map/use-map-content";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useUser } from "@/hooks/session/use-user";
import { useFormat } from "@/hooks/ui/use-format";
import type { StorePin } from "@/libs/map/store-pins";
import { SIZES, SPACING } from "@/libs/theme/tokens";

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
    <Card testID="cheapest-card" style={styles.rowCard}>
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

/** The card under the map: the answer, or why there is none. */
export function MapCard({
  remote: { data: content, error, refetch },
}: {
  remote: RemoteMapContent;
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

/** Lists stores that no zoom level separates, such as those known only by their city. */
export function StackedStoresCard({
  pins,
  onClose,
}: {
  pins: StorePin[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  return (
    <Card style={styles.rowCard}>
      <View style={styles.stackHeader}>
        <Text role="heading" variant="headline" style={styles.stackTitle}>
          {t("sameLocation")}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          color="secondaryText"
          label={t("common:close")}
          onPress={onClose}
        />
      </View>
      <ScrollView style={styles.stackList}>
        {pins.map((pin) => (
          <PinRow key={pin.store.id} pin={pin} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  rowCard: {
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
  stackHeader: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  stackTitle: { flex: 1 },
  stackList: { maxHeight: 3.5 * SIZES.row },
});
