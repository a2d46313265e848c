import { createFreeTextSubject } from "@notinha/domain/lists/free-text";
import {
  type ListSubject,
  MAX_FREE_TEXT_LENGTH,
} from "@notinha/domain/lists/list-item";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { toast } from "sonner-native";

import { useBarcodeLookup } from "@/hooks/lists/use-barcode-lookup";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useItemSuggestions } from "@/hooks/lists/use-item-suggestions";
import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useFormat } from "@/hooks/ui/use-format";
import { playImpactHaptic } from "@/libs/haptics";

import { BarcodeScanner } from "../scan/barcode-scanner";
import { RowGroup } from "../ui/card";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Row } from "../ui/row";
import { SearchField } from "../ui/search-field";
import { SuggestionRows } from "./suggestion-rows";

/** One id makes each confirmation replace the last, so that quick additions do not pile up. */
const ADDED_TOAST_ID = "list-item-added";

type ItemComposerProps = {
  listId: string;
  text: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
};

/** Adds items by name or barcode. The keyboard stays open from one item to the next. */
export function ItemComposer({
  listId,
  text,
  onChangeText,
  onFocus,
}: ItemComposerProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatQuantity } = useFormat();
  const getSubjectName = useSubjectName();
  const { addItem } = useItemActions();
  const suggestions = useItemSuggestions(text);
  const barcodeLookup = useBarcodeLookup(addSubject);
  const [isScanning, setIsScanning] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const freeText = text.trim();

  function addSubject(subject: ListSubject): boolean {
    const item = addItem(listId, subject, 1);
    if (!item) return false;
    playImpactHaptic();
    const name = getSubjectName(subject);
    const quantity = formatQuantity(item.qty, subject.unit);
    toast.success(t("detail.added", { name, quantity }), {
      id: ADDED_TOAST_ID,
    });
    return true;
  }

  function addTypedSubject(subject: ListSubject): void {
    if (addSubject(subject)) onChangeText("");
    inputRef.current?.focus();
  }

  function addFreeText(): void {
    if (freeText !== "") addTypedSubject(createFreeTextSubject(freeText));
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        value={text}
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
        onChangeText={onChangeText}
        onFocus={onFocus}
        onSubmitEditing={addFreeText}
      />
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
