import { createFreeTextSubject } from "@notinha/domain/lists/free-text";
import {
  type ListSubject,
  MAX_FREE_TEXT_LENGTH,
} from "@notinha/domain/lists/list-item";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { toast } from "sonner-native";

import { BarcodeScanner } from "@/components/receipts/scan/barcode-scanner";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { useBarcodeLookup } from "@/hooks/lists/use-barcode-lookup";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import type { ItemEntry } from "@/hooks/lists/use-item-entry";
import { useItemSuggestions } from "@/hooks/lists/use-item-suggestions";
import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useFormat } from "@/hooks/ui/use-format";
import { playImpactHaptic } from "@/libs/haptics";

import { SuggestionRows } from "./suggestion-rows";

type ItemComposerProps = { listId: string; entry: ItemEntry };

/** Adds items by name or barcode. The keyboard stays open from one item to the next. */
export function ItemComposer({ listId, entry }: ItemComposerProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatQuantity } = useFormat();
  const getSubjectName = useSubjectName();
  const { addItem } = useItemActions();
  const suggestions = useItemSuggestions(entry.text);
  const barcodeLookup = useBarcodeLookup(addScannedSubject);
  const [isScanning, setIsScanning] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const freeText = entry.text.trim();

  function addSubject(
    subject: ListSubject,
    showConfirmation: (message: string) => void,
  ): void {
    const item = addItem(listId, subject, 1);
    if (!item) return;
    playImpactHaptic();
    const name = getSubjectName(subject);
    const quantity = formatQuantity(item.qty, subject.unit);
    showConfirmation(
      t(item.qty === 1 ? "detail.added" : "detail.addedAgain", {
        name,
        quantity,
      }),
    );
  }

  function addScannedSubject(subject: ListSubject): void {
    addSubject(subject, toast.success);
  }

  // A toast would cover the field that the next item is typed into.
  function addTypedSubject(subject: ListSubject): void {
    addSubject(subject, entry.confirmAddition);
    inputRef.current?.focus();
  }

  function addFreeText(): void {
    if (freeText !== "") addTypedSubject(createFreeTextSubject(freeText));
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        value={entry.text}
        placeholder={t("detail.addItem")}
        maxLength={MAX_FREE_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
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
        onChangeText={entry.setText}
        onFocus={entry.startEntry}
        onSubmitEditing={addFreeText}
      />
      {freeText === "" && entry.confirmation !== null && (
        <Banner tone="success" icon="check-circle" title={entry.confirmation} />
      )}
      {freeText !== "" && (
        <>
          <RowGroup>
            <Row
              isCompact
              leading={<Icon name="pencil-outline" color="secondaryText" />}
              title={t("detail.addFreeText", { text: freeText })}
              trailing={<Icon name="keyboard-return" color="outline" />}
              onPress={addFreeText}
            />
          </RowGroup>
          <SuggestionRows {...suggestions} onSelect={addTypedSubject} />
        </>
      )}
      <BarcodeScanner
        isVisible={isScanning}
        onBarcodeScanned={barcodeLookup.lookUpBarcode}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
