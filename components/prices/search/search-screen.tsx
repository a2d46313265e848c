import { MAX_SEARCH_QUERY_LENGTH } from "@notinha/domain/prices/operations";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ShelfPriceRow } from "@/components/prices/shelf/shelf-price-row";
import { BarcodeScanner } from "@/components/receipts/scan/barcode-scanner";
import { StoreResults } from "@/components/stores/store-results";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useStoreMatches } from "@/hooks/map/use-store-matches";
import { usePriceDrops } from "@/hooks/prices/use-prices";
import { useProductSearch } from "@/hooks/prices/use-product-search";
import { useRecentSearches } from "@/hooks/prices/use-recent-searches";

import { CommonSearches } from "./common-searches";
import { PriceDrops } from "./price-drops";
import { RecentSearches } from "./recent-searches";
import { SearchResults } from "./search-results";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const router = useRouter();
  const [text, setText] = useState("");
  const [isScanning, setIsScanning] = useState(false);
  const search = useProductSearch(text);
  const stores = useStoreMatches(text);
  const findsOnlyStores =
    stores.length > 0 && search.data?.results.length === 0;
  const drops = usePriceDrops();
  const { addRecentSearch } = useRecentSearches();
  const isSearching = text.trim() !== "";

  function openProduct(productId: string): void {
    Keyboard.dismiss();
    addRecentSearch(text);
    router.push(`/product/${productId}`);
  }

  return (
    <Screen
      variant="tab"
      title={t("common:tabs.search")}
      onRefresh={isSearching ? search.refetch : drops.refetch}
      toolbar={
        <SearchField
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => addRecentSearch(text)}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          placeholder={t("search.placeholder")}
          trailing={
            <IconButton
              variant="plain"
              icon="barcode-scan"
              color="primary"
              label={t("search.scanBarcode")}
              onPress={() => setIsScanning(true)}
            />
          }
        />
      }
    >
      {isSearching ? (
        <>
          <StoreResults stores={stores} />
          {!findsOnlyStores && (
            <SearchResults text={text} search={search} onSelect={openProduct} />
          )}
        </>
      ) : (
        <>
          <CommonSearches onSelect={setText} />
          <ShelfPriceRow />
          <RecentSearches onSelect={setText} />
          <PriceDrops drops={drops} onSelect={openProduct} />
        </>
      )}
      <BarcodeScanner
        isVisible={isScanning}
        onBarcodeScanned={setText}
        onClose={() => setIsScanning(false)}
      />
    </Screen>
  );
}
