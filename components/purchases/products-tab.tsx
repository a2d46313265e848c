import type { ProductCategory } from "@notinha/domain/products/product";
import type { DueItem } from "@notinha/domain/purchases/due-items";
import { listLatestPriceChanges } from "@notinha/domain/purchases/price-changes";
import { filterByQuery } from "@notinha/domain/search/filter-by-query";
import { uniq } from "es-toolkit";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddToList } from "@/hooks/lists/use-add-to-list";
import { useLists } from "@/hooks/lists/use-lists";
import { useDueItems } from "@/hooks/purchases/use-due-items";
import {
  usePurchaseHistory,
  usePurchaseMonths,
} from "@/hooks/purchases/use-purchases";

import { DueItemsSection } from "./due-items-section";
import { InflationCard } from "./inflation-card";
import { NoPurchasesState } from "./no-purchases-state";
import { PurchasedProductRow } from "./purchased-product-row";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Chip, ChipScroller } from "../ui/chip";
import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";
import type { ScreenFrameProps } from "../ui/screen-frame";
import { SearchField } from "../ui/search-field";
import { Section, SectionHeader } from "../ui/section";

const MAX_QUERY_LENGTH = 100;
const MAX_CHANGE_COUNT = 3;
const MAX_DUE_ITEM_COUNT = 5;

export function ProductsTab({
  toolbar,
  ...frameProps
}: ScreenFrameProps): ReactNode {
  const { t } = useTranslation(["purchases", "common"]);
  const remote = usePurchaseMonths();
  const { products } = usePurchaseHistory();
  const dueItems = useDueItems().slice(0, MAX_DUE_ITEM_COUNT);
  const latestList = useLists().data?.[0] ?? null;
  const addToList = useAddToList();
  const [text, setText] = useState("");
  const [category, setCategory] = useState<ProductCategory | null>(null);
  const query = useDeferredValue(text.trim());
  const hasOverview = query === "" && products.length > 0;

  const shownProducts = useMemo(
    () =>
      query
        ? filterByQuery(products, query, ({ product }) => product.canonicalName)
        : products.filter(
            ({ product }) => category === null || product.category === category,
          ),
    [products, query, category],
  );
  const changedProducts = listLatestPriceChanges(products)
    .slice(0, MAX_CHANGE_COUNT)
    .map(({ history }) => history);
  const addItems = (items: DueItem[]): boolean => addToList(latestList, items);

  const overview = (
    <>
      <InflationCard />
      {changedProducts.length > 0 && (
        <Section title={t("changes.title")}>
          <RowGroup>
            {changedProducts.map((history) => (
              <PurchasedProductRow key={history.key} history={history} />
            ))}
          </RowGroup>
        </Section>
      )}
      <DueItemsSection items={dueItems} onAdd={addItems} />
      <SectionHeader title={t("everything")} />
      <ChipScroller>
        {[null, ...uniq(products.map(({ product }) => product.category))].map(
          (value) => (
            <Chip
              key={value}
              variant="surface"
              label={
                value ? t(`common:categories.${value}`) : t("allCategories")
              }
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ),
        )}
      </ChipScroller>
    </>
  );

  return (
    <ListScreen
      {...frameProps}
      toolbar={
        <>
          {toolbar}
          {products.length > 0 && (
            <SearchField
              value={text}
              onChangeText={setText}
              placeholder={t("search")}
              maxLength={MAX_QUERY_LENGTH}
            />
          )}
        </>
      }
      remote={remote}
      listHeader={hasOverview && overview}
      sections={[{ key: "products", items: shownProducts }]}
      getKey={({ key }) => key}
      renderItem={(history) => <PurchasedProductRow history={history} />}
      empty={
        query ? (
          <EmptyState
            illustration="search"
            title={t("noResults.title")}
            message={t("noResults.message", { query })}
          />
        ) : (
          <NoPurchasesState />
        )
      }
      footer={
        hasOverview &&
        dueItems.length > 1 && (
          <Button
            icon="playlist-plus"
            label={t("due.addAll", { itemCount: dueItems.length })}
            onPress={() => addItems(dueItems)}
          />
        )
      }
    />
  );
}
