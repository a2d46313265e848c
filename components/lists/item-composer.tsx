import type {
  ComparableSubject,
  ItemContent,
} from "@notinha/domain/lists/list-item";
import { MAX_LIST_TEXT_LENGTH } from "@notinha/domain/lists/parsing/parse-list";
import { applySuggestion } from "@notinha/domain/lists/replace-subject";
import {
  createFreeTextItems,
  createTypedItems,
  getSuggestionQuery,
} from "@notinha/domain/lists/typed-items";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { toast } from "sonner-native";

import { BarcodeScanner } from "@/components/receipts/scan/barcode-scanner";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { useBarcodeLookup } from "@/hooks/lists/use-barcode-lookup";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import type { Confirmation, ItemEntry } from "@/hooks/lists/use-item-entry";
import { useItemLabels } from "@/hooks/lists/use-item-labels";
import { useItemSuggestions } from "@/hooks/lists/use-item-suggestions";
import { usePurchaseHabits } from "@/hooks/lists/use-purchase-habits";
import { useUndoToast } from "@/hooks/lists/use-undo-toast";
import { useIsTextLarge } from "@/hooks/ui/use-is-text-large";
import { playImpactHaptic } from "@/libs/haptics";
import { SPACING } from "@/libs/theme/tokens";

import { SuggestionRows } from "./suggestion-rows";
import { TypedItemPreview } from "./typed-item-preview";

type ItemComposerProps = { listId: string; entry: ItemEntry };

function countLines(text: string): number {
  return text.split("\n").length;
}

/** Adds items that are typed, pasted or scanned. The keyboard stays open from one typed item to the next. */
export function ItemComposer({ listId, entry }: ItemComposerProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const getItemLabels = useItemLabels();
  const { addItems } = useItemActions();
  const showUndoToast = useUndoToast();
  const habits = usePurchaseHabits();
  const barcodeLookup = useBarcodeLookup(
    addScannedSubject,
    t("detail.barcodeUnknown"),
  );
  const [isScanning, setIsScanning] = useState(false);
  const isTextLarge = useIsTextLarge();
  const inputRef = useRef<TextInput>(null);
  const text = entry.text.trim();
  const typedItems = createTypedItems(text, habits);
  const suggestions = useItemSuggestions(
    typedItems.length === 1 ? getSuggestionQuery(text) : "",
  );

  function addToList(items: ItemContent[]): Confirmation | null {
    const addition = items.length > 0 ? addItems(listId, items) : null;
    const [firstItem] = addition?.items ?? [];
    if (!addition || !firstItem) return null;
    playImpactHaptic();
    const name = getItemLabels(firstItem).summary;
    return {
      message: t("detail.added", { name, count: addition.items.length }),
      undo: addition.undo,
    };
  }

  // A toast would cover the field that the next item is typed into.
  function addTypedItems(items: ItemContent[]): void {
    const confirmation = addToList(items);
    if (confirmation) entry.confirmAddition(confirmation);
    inputRef.current?.focus();
  }

  function addScannedSubject(subject: ComparableSubject): void {
    const confirmation = addToList([{ subject, qty: 1, checked: false }]);
    if (confirmation) showUndoToast(confirmation.message, confirmation.undo);
  }

  function addPastedText(pastedText: string): void {
    const items = createTypedItems(pastedText, habits);
    if (items.length === 0) toast(t("detail.nothingPasted"));
    const confirmation = addToList(items);
    if (!confirmation) return entry.setText(pastedText);
    entry.finishEntry();
    showUndoToast(confirmation.message, confirmation.undo);
  }

  function changeText(newText: string): void {
    if (newText.length > MAX_LIST_TEXT_LENGTH)
      toast.error(t("detail.textTooLong"));
    else if (countLines(newText) <= countLines(entry.text))
      entry.setText(newText);
    else if (countLines(newText.trim()) > 1) addPastedText(newText);
    else addTypedItems(createTypedItems(newText, habits));
  }

  return (
    <>
      {/* A single-line field would drop the line breaks of a paste. */}
      <SearchField
        ref={inputRef}
        multiline
        numberOfLines={1}
        value={entry.text}
        aria-label={t("detail.addItem")}
        placeholder={t(
          isTextLarge ? "detail.addItem" : "detail.addItemPlaceholder",
        )}
        returnKeyType="next"
        submitBehavior="submit"
        style={styles.input}
        leading={<Icon name="plus" color="primary" />}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-scan"
            color="primary"
            label={t("detail.scanBarcode")}
            isLoading={barcodeLookup.isLoading}
            onPress={() => setIsScanning(true)}
          />
        }
        onChangeText={changeText}
        onFocus={entry.startEntry}
        onSubmitEditing={() => addTypedItems(typedItems)}
      />
      {text === "" && entry.confirmation && (
        <Banner
          tone="success"
          icon="check-circle"
          title={entry.confirmation.message}
          action={{ label: t("common:undo"), onPress: entry.undoAddition }}
        />
      )}
      {text !== "" && (
        <TypedItemPreview
          text={text}
          items={typedItems}
          onAddItems={() => addTypedItems(typedItems)}
          onAddAsText={() => addTypedItems(createFreeTextItems(text, 1, false))}
        />
      )}
      <SuggestionRows
        {...suggestions}
        onSelect={(subject) =>
          addTypedItems(
            typedItems.map((item) => applySuggestion(item, subject)),
          )
        }
      />
      <BarcodeScanner
        isVisible={isScanning}
        onBarcodeScanned={barcodeLookup.lookUpBarcode}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
