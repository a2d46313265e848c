import {
  type ComparisonItem,
  getComparisonItems,
} from "@notinha/domain/lists/comparison";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListLoader } from "@/components/lists/list-loader";
import { EmptyState } from "@/components/ui/empty-state";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import { usePremium } from "@/hooks/premium/use-premium";

import { ComparisonSkeleton } from "./comparison-skeleton";
import { ExcludedItems } from "./excluded-items";

/** `items` is never empty. */
export type ComparedList = { list: ShoppingList; items: ComparisonItem[] };

function PremiumRequiredState(): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { entitlements } = usePremium();
  if (!entitlements.data)
    return (
      <RemoteFallback remote={entitlements} skeleton={<ComparisonSkeleton />} />
    );
  return (
    <EmptyState
      illustration="map"
      icon="crown"
      title={t("comparison.premiumTitle")}
      message={t("comparison.premiumMessage")}
      action={{
        label: t("comparison.premiumAction"),
        onPress: () => router.push("/paywall"),
      }}
    />
  );
}

function NoProductsState({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  return (
    <>
      <EmptyState
        illustration="search"
        title={t("comparison.noProductsTitle")}
        message={t("comparison.noProductsMessage")}
      />
      <ExcludedItems list={list} />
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
  return (
    <ListLoader listId={listId} variant="compact">
      {(list) => {
        const items = getComparisonItems(list.items);
        if (isPremium && items.length > 0) return children({ list, items });
        return (
          <Screen variant="compact" title={list.name}>
            {isPremium ? (
              <NoProductsState list={list} />
            ) : (
              <PremiumRequiredState />
            )}
          </Screen>
        );
      }}
    </ListLoader>
  );
}
