import { listStoreSpending } from "@notinha/domain/purchases/store-spending";
import { getBranchName } from "@notinha/domain/stores/branch-label";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/core/use-today";
import { usePurchaseMonths } from "@/hooks/purchases/use-purchases";
import { joinDetails } from "@/libs/format/join-details";

import { NoPurchasesState } from "./no-purchases-state";
import { ShareRow } from "../spending/share-row";
import { StoreAvatar } from "../ui/avatar";
import { ListScreen } from "../ui/list-screen";
import type { ScreenFrameProps } from "../ui/screen-frame";

export function StoresTab(frameProps: ScreenFrameProps): ReactNode {
  const { t } = useTranslation("purchases");
  const router = useRouter();
  const remote = usePurchaseMonths();
  const items = listStoreSpending(remote.data ?? [], useToday());
  const stores = items.map(({ store }) => store);
  const yearCents = sumBy(items, ({ totalCents }) => totalCents);
  return (
    <ListScreen
      {...frameProps}
      remote={remote}
      sections={[{ key: "stores", title: t("stores.title"), items }]}
      getKey={({ key }) => key}
      renderItem={({ store, receiptCount, totalCents }) => (
        <ShareRow
          title={store.name}
          subtitle={joinDetails(
            getBranchName(store, stores),
            t("stores.receiptCount", { count: receiptCount }),
          )}
          leading={<StoreAvatar name={store.name} />}
          cents={totalCents}
          totalCents={yearCents}
          onPress={
            store.id ? () => router.push(`/store/${store.id}`) : undefined
          }
        />
      )}
      empty={<NoPurchasesState />}
    />
  );
}
