import type { MapStore } from "@notinha/domain/map/map-store";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";

import { StoreRow } from "./store-row";

const COLLAPSED_STORE_COUNT = 3;
const EXPANDED_STORE_COUNT = 30;

/** The stores that a search found, nearest first. */
export function StoreResults({ stores }: { stores: MapStore[] }): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (stores.length === 0) return null;
  const shownStores = stores.slice(
    0,
    isExpanded ? EXPANDED_STORE_COUNT : COLLAPSED_STORE_COUNT,
  );

  function openStore({ id }: MapStore): void {
    Keyboard.dismiss();
    router.push(`/store/${id}`);
  }

  return (
    <Section title={t("storeResults.title")}>
      <RowGroup>
        {shownStores.map((store) => (
          <StoreRow
            key={store.id}
            store={store}
            onPress={() => openStore(store)}
          />
        ))}
        {!isExpanded && stores.length > shownStores.length && (
          <Row
            isCompact
            title={t("storeResults.showMore")}
            titleColor="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
