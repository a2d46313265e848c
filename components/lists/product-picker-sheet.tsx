import {
  type ComparableSubject,
  MAX_FREE_TEXT_LENGTH,
} from "@notinha/domain/lists/list-item";
import { replaceSubject } from "@notinha/domain/lists/replace-subject";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import {
  getSearchText,
  parseFreeTextItem,
} from "@notinha/domain/lists/typed-items";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useItemSuggestions } from "@/hooks/lists/use-item-suggestions";
import { usePurchaseHabits } from "@/hooks/lists/use-purchase-habits";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playImpactHaptic } from "@/libs/haptics";

import { ItemLoader, type ItemParams } from "./item-loader";
import { SuggestionRows } from "./suggestion-rows";

function ProductPicker({
  listId,
  item,
}: {
  listId: string;
  item: ListItem;
}): ReactNode {
  const { t } = useTranslation("lists");
  const goBack = useGoBack();
  const { updateItem } = useItemActions();
  const habits = usePurchaseHabits();
  const [text, setText] = useState(() => getSearchText(item.subject));
  const search = useItemSuggestions(text);
  const hasNoResult =
    text.trim() !== "" &&
    search.suggestions.length === 0 &&
    !search.isLoading &&
    !search.error;

  function selectSubject(subject: ComparableSubject): void {
    const [parsedItem = item] = parseFreeTextItem(item, habits);
    const content = replaceSubject(parsedItem, subject);
    if (!updateItem(listId, item, content)) return;
    playImpactHaptic();
    goBack();
  }

  return (
    <Sheet
      title={t("productPicker.title")}
      toolbar={
        <SearchField
          value={text}
          placeholder={t("productPicker.search")}
          maxLength={MAX_FREE_TEXT_LENGTH}
          onChangeText={setText}
        />
      }
    >
      <SuggestionRows {...search} onSelect={selectSubject} />
      {hasNoResult && (
        <EmptyState
          illustration="search"
          title={t("productPicker.emptyTitle")}
          message={t("productPicker.emptyMessage")}
        />
      )}
    </Sheet>
  );
}

/** Replaces an item by a product or a kind, and keeps its amount. */
export function ProductPickerSheet(): ReactNode {
  const { listId, itemId } = useLocalSearchParams<ItemParams>();
  return (
    <ItemLoader listId={listId} itemId={itemId}>
      {(item) => <ProductPicker listId={listId} item={item} />}
    </ItemLoader>
  );
}
