import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SearchResults } from "@/components/prices/search/search-results";
import { useProductSearch } from "@/hooks/prices/use-product-search";
import { SPACING } from "@/libs/theme/tokens";

type FilterResultsProps = {
  text: string;
  bottomInset: number;
  onSelect: (productId: string) => void;
};

export function FilterResults({
  text,
  bottomInset,
  onSelect,
}: FilterResultsProps): ReactNode {
  const search = useProductSearch(text);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + SPACING.lg },
      ]}
    >
      <SearchResults text={text} search={search} onSelect={onSelect} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter },
});
