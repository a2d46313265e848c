import {
  type ComparisonItem,
  getComparisonItems,
} from "@notinha/domain/lists/comparison";
import type {
  ListItem,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListLoader } from "@/components/lists/list-loader";
import { EmptyState } from "@/components/ui/empty-state";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import { usePremium } from "@/hooks/premium/use-premium";

import { ComparisonPreview } from "./comparison-preview";
import { ComparisonSkeleton } from "./comparison-skeleton";
import { ExcludedItems } from "./excluded-items";
import { FreeTextOffer } from "./free-text-offer";

export type ComparedList = {
  list: ShoppingList;
  /** `remaining` leaves out the items that are in the cart. */
  scope: "all" | "remaining";
  /** The items in scope. */
  listItems: ListItem[];
  /** Those of them that can have prices. Never empty. */
  items: ComparisonItem[];
};

/** Falls back to all items when none of the remaining ones can be compared. */
function selectItems(list: ShoppingList, scope?: string): ComparedList {
  const remainingItems = list.items.filter(({ checked }) => !checked);
  const items = getComparisonItems(remainingItems);
  return scope === "remaining" && items.length > 0
    ? { list, scope, listItems: remainingItems, items }
    : {
        list,
        scope: "all",
        listItems: list.items,
        items: getComparisonItems(list.items),
      };
}

function PremiumRequiredState({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("comparison");
  const router = useRouter();
  const { entitlements } = usePremium();
  if (!entitlements.data)
    return (
      <RemoteFallback remote={entitlements} skeleton={<ComparisonSkeleton />} />
    );
  return (
    <>
      <FreeTextOffer listId={list.id} items={list.items} />
      <ComparisonPreview list={list} />
      <EmptyState
        illustration="map"
        icon="crown"
        title={t("premiumTitle")}
        message={t("premiumMessage")}
        action={{
          label: t("premiumAction"),
          onPress: () => router.push("/paywall"),
        }}
      />
    </>
  );
}

function NoProductsState({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("comparison");
  return (
    <>
      <FreeTextOffer listId={list.id} items={list.items} />
      <EmptyState
        illustration="search"
        title={t("noProductsTitle")}
        message={t("noProductsMessage")}
      />
      <ExcludedItems listId={list.id} items={list.items} />
    </>
  );
}

type ComparisonGateProps = {
  listId: string;
  /** Renders the whole screen. */
  children: (comparedList: ComparedList) => ReactNode;
};

/** Passes the list to `children` when the user is Premium and the list has something to compare. */
export function ComparisonGate({
  listId,
  children,
}: ComparisonGateProps): ReactNode {
  const { isPremium } = usePremium();
  const { scope } = useLocalSearchParams<{ scope?: string }>();
  return (
    <ListLoader listId={listId} variant="compact">
      {(list) => {
        const comparedList = selectItems(list, scope);
        if (isPremium && comparedList.items.length > 0)
          return children(comparedList);
        return (
          <Screen variant="compact" title={list.name}>
            {isPremium ? (
              <NoProductsState list={list} />
            ) : (
              <PremiumRequiredState list={list} />
            )}
          </Screen>
        );
      }}
    </ListLoader>
  );
}
