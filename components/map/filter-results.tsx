import { findBaseKind } from "@notinha/domain/products/describe-product";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SearchResults } from "@/components/prices/search/search-results";
import { RowGroup } from "@/components/ui/card";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { useProductSearch } from "@/hooks/prices/use-product-search";
import type { MapFilter } from "@/libs/map/map-params";
import { SPACING } from "@/libs/theme/tokens";

type FilterResultsProps = {
  text: string;
  bottomInset: number;
  onSelect: (filter: MapFilter) => void;
};

export function FilterResults({
  text,
  bottomInset,
  onSelect,
}: FilterResultsProps): ReactNode {
  const { t } = useTranslation("map");
  const search = useProductSearch(text);
  const kind = findBaseKind(text);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + SPACING.lg },
      ]}
    >
      {kind && (
        <RowGroup>
          <Row
            hasChevron
            leading={<ProductIcon name={kind.label} category={kind.category} />}
            title={t("kind.title", { kind: kind.label })}
            subtitle={t("kind.message")}
            onPress={() => onSelect({ kind: kind.label })}
          />
        </RowGroup>
      )}
      <SearchResults
        text={text}
        search={search}
        onSelect={(productId) => onSelect({ productId })}
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter },
});
