import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { MAX_STORE_QUERY_LENGTH } from "@notinha/domain/stores/operations";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { StoreAvatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { useArea } from "@/hooks/accounts/use-user";
import { useOperationQuery } from "@/hooks/core/use-operation";
import { useStoreDetails } from "@/hooks/lists/use-store-details";
import { useDebouncedValue } from "@/hooks/ui/use-debounced-value";

/** The stores come nearest first and without prices, because which one is cheapest is a Premium answer. */
export function StoreChooser({
  onChoose,
}: {
  onChoose: (storeId: string | null) => void;
}): ReactNode {
  const { t } = useTranslation("lists");
  const area = useArea();
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim());
  const search = useOperationQuery("searchStores", { query, area });
  const stores = (search.data?.stores ?? []).map((store) => ({
    store,
    distanceMeters: getDistanceMeters(area, store),
  }));
  const getStoreDetails = useStoreDetails(stores);

  return (
    <ListScreen
      variant="compact"
      title={t("shopping.chooseStore")}
      toolbar={
        <SearchField
          value={text}
          placeholder={t("shopping.searchStores")}
          maxLength={MAX_STORE_QUERY_LENGTH}
          onChangeText={setText}
        />
      }
      remote={search}
      sections={[{ key: "stores", items: stores }]}
      getKey={({ store }) => store.id}
      renderItem={(nearbyStore) => (
        <Row
          hasChevron
          leading={<StoreAvatar name={nearbyStore.store.name} />}
          title={nearbyStore.store.name}
          subtitle={getStoreDetails(nearbyStore)}
          onPress={() => onChoose(nearbyStore.store.id)}
        />
      )}
      empty={
        <EmptyState
          illustration="search"
          title={t("shopping.noStoresTitle")}
          message={t("shopping.noStoresMessage")}
        />
      }
      footer={
        <Button
          variant="secondary"
          label={t("shopping.withoutStore")}
          onPress={() => onChoose(null)}
        />
      }
    />
  );
}
