import { createPurchaseSubject } from "@notinha/domain/purchases/due-items";
import type { ProductHistory } from "@notinha/domain/purchases/purchase-history";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAddToList } from "@/hooks/lists/use-add-to-list";
import { useLists } from "@/hooks/lists/use-lists";
import {
  usePurchaseHistory,
  usePurchaseMonths,
} from "@/hooks/purchases/use-purchases";
import { useFormat } from "@/hooks/ui/use-format";
import { SPACING, SPARKLINE_SIZES } from "@/libs/theme/tokens";

import { PaidRow } from "./paid-row";
import { Button } from "../ui/button";
import { ButtonRow } from "../ui/button-row";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";
import { Price } from "../ui/price";
import { Sparkline } from "../ui/sparkline";
import { Text } from "../ui/text";

function SummaryCard({
  history: { product, purchases },
}: {
  history: ProductHistory;
}): ReactNode {
  const { t } = useTranslation("purchases");
  const { formatAge, formatUnitPrice } = useFormat();
  const [chartWidth, setChartWidth] = useState(0);
  const [latest] = purchases;
  const prices = purchases
    .map(({ unitPriceCents }) => unitPriceCents)
    .reverse();
  const [lowestCents, highestCents] = [
    Math.min(...prices),
    Math.max(...prices),
  ];
  return (
    <Card tone="brand" style={styles.card}>
      <Text variant="label" color="onBrandSecondary">
        {t("product.lastPaid", { age: formatAge(latest.date) })}
      </Text>
      <Price
        size="xl"
        color="onBrand"
        cents={latest.unitPriceCents}
        unit={product.unit}
      />
      {lowestCents < highestCents && (
        <>
          <View
            style={styles.chart}
            onLayout={({ nativeEvent }) =>
              setChartWidth(nativeEvent.layout.width)
            }
          >
            {chartWidth > 0 && (
              <Sparkline
                values={prices}
                color="highlight"
                width={chartWidth}
                height={SPARKLINE_SIZES.card.height}
              />
            )}
          </View>
          <Text variant="caption" color="onBrandSecondary">
            {t("product.range", {
              lowest: formatUnitPrice(lowestCents, product.unit),
              highest: formatUnitPrice(highestCents, product.unit),
              purchaseCount: purchases.length,
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

function PurchaseActions({
  history: { product },
}: {
  history: ProductHistory;
}): ReactNode {
  const { t } = useTranslation("purchases");
  const router = useRouter();
  const latestList = useLists().data?.[0] ?? null;
  const addToList = useAddToList();
  return (
    <ButtonRow>
      {product.id && (
        <Button
          variant="secondary"
          label={t("product.nearby")}
          onPress={() => router.push(`/product/${product.id}`)}
        />
      )}
      <Button
        label={t("product.addToList")}
        onPress={() =>
          addToList(latestList, [
            { subject: createPurchaseSubject(product), qty: 1 },
          ])
        }
      />
    </ButtonRow>
  );
}

/** The user's own price history of one product. */
export function PurchaseScreen(): ReactNode {
  const { t } = useTranslation("purchases");
  const { key } = useLocalSearchParams<{ key: string }>();
  const remote = usePurchaseMonths();
  const history = usePurchaseHistory().productsByKey.get(key);
  return (
    <ListScreen
      title={history?.product.canonicalName}
      hero={
        history && (
          <Text role="heading" variant="heading">
            {history.product.canonicalName}
          </Text>
        )
      }
      remote={remote}
      listHeader={history && <SummaryCard history={history} />}
      sections={[
        {
          key: "purchases",
          title: t("youPaid"),
          items: history?.purchases ?? [],
        },
      ]}
      getKey={({ receiptId }) => receiptId}
      renderItem={(purchase) =>
        history && <PaidRow history={history} purchase={purchase} />
      }
      empty={
        <EmptyState
          illustration="search"
          title={t("product.missingTitle")}
          message={t("product.missingMessage")}
        />
      }
      footer={history && <PurchaseActions history={history} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  chart: { height: SPARKLINE_SIZES.card.height, marginVertical: SPACING.xs },
});
