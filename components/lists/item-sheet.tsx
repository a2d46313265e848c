import { zodResolver } from "@hookform/resolvers/zod";
import { createFreeTextSubject } from "@notinha/domain/lists/free-text";
import { createItemFormSchema } from "@notinha/domain/lists/item-form";
import {
  getItemId,
  MAX_FREE_TEXT_LENGTH,
} from "@notinha/domain/lists/list-item";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { FormField } from "@/components/ui/form-field";
import { PreferenceRow } from "@/components/ui/preference-row";
import { Sheet } from "@/components/ui/screen";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useLanguage } from "@/hooks/ui/use-language";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import { formatQuantityInput } from "@/libs/lists/quantity-input";

import { ItemLoader, type ItemParams } from "./item-loader";
import { QuantityField } from "./quantity-field";
import { SubjectRow } from "./subject-row";

function ItemForm({
  listId,
  item,
}: {
  listId: string;
  item: ListItem;
}): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const router = useRouter();
  const { updateItem, removeItems } = useItemActions();
  const language = useLanguage();
  const { subject } = item;
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(subject)),
    defaultValues: {
      qty: formatQuantityInput(language, item.qty),
      freeText: subject.type === "freeText" ? subject.freeText : "",
    },
  });
  const { closeSheet, disableGuard } = useUnsavedChangesGuard(form);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = form;

  /** Saves what was typed, then calls `onSaved` with the item's id, which derives from its text. */
  function saveItem(onSaved: (itemId: string) => void): void {
    void handleSubmit(({ qty, freeText }) => {
      const newSubject = dirtyFields.freeText
        ? createFreeTextSubject(freeText)
        : subject;
      if (isDirty && !updateItem(listId, item, newSubject, qty)) return;
      disableGuard();
      onSaved(getItemId(newSubject));
    })();
  }

  function openProductPicker(itemId: string): void {
    router.replace({ pathname: "/list-product", params: { listId, itemId } });
  }

  function removeItem(): void {
    closeSheet();
    removeItems(listId, [item]);
  }

  return (
    <Sheet
      title={t("item.title")}
      footer={
        <Button label={t("common:save")} onPress={() => saveItem(closeSheet)} />
      }
    >
      {subject.type === "freeText" ? (
        <FormField
          control={control}
          name="freeText"
          label={t("item.name")}
          invalidMessage={t("item.nameInvalid")}
          maxLength={MAX_FREE_TEXT_LENGTH}
        />
      ) : (
        <RowGroup>
          <SubjectRow subject={subject} />
        </RowGroup>
      )}
      <QuantityField control={control} name="qty" unit={subject.unit} />
      <RowGroup>
        {subject.type === "product" && (
          <PreferenceRow
            icon="tag"
            accent="green"
            title={t("item.seePrices")}
            onPress={() =>
              saveItem(() => router.replace(`/product/${subject.productId}`))
            }
          />
        )}
        <PreferenceRow
          icon="swap-horizontal"
          accent="blue"
          title={t(
            subject.type === "freeText"
              ? "detail.chooseProduct"
              : "item.changeProduct",
          )}
          onPress={() => saveItem(openProductPicker)}
        />
        <PreferenceRow
          isDestructive
          icon="trash-can"
          accent="red"
          title={t("item.remove")}
          onPress={removeItem}
        />
      </RowGroup>
    </Sheet>
  );
}

export function ItemSheet(): ReactNode {
  const { listId, itemId } = useLocalSearchParams<ItemParams>();
  return (
    <ItemLoader listId={listId} itemId={itemId}>
      {(item) => <ItemForm listId={listId} item={item} />}
    </ItemLoader>
  );
}
