import { zodResolver } from "@hookform/resolvers/zod";
import { applyItemForm, itemFormSchema } from "@notinha/domain/lists/item-form";
import { isAnyBrand } from "@notinha/domain/lists/item-kind";
import {
  getItemId,
  type ItemContent,
  MAX_FREE_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from "@notinha/domain/lists/list-item";
import { getSubjectTitle } from "@notinha/domain/lists/list-text";
import { keepAsText } from "@notinha/domain/lists/replace-subject";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { parseFreeTextItem } from "@notinha/domain/lists/typed-items";
import { formatPackSize } from "@notinha/domain/products/pack-size";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { FormField } from "@/components/ui/form-field";
import { PreferenceRow } from "@/components/ui/preference-row";
import { Sheet } from "@/components/ui/screen";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useItemLabels } from "@/hooks/lists/use-item-labels";
import { usePurchaseHabits } from "@/hooks/lists/use-purchase-habits";
import { useLanguage } from "@/hooks/ui/use-language";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import { joinDetails } from "@/libs/format/join-details";
import { formatQuantityInput } from "@/libs/lists/quantity-input";

import { ItemLoader, type ItemParams } from "./item-loader";
import { KindChips, SizeField, UnitControl } from "./kind-fields";
import { QuantityField } from "./quantity-field";
import { SubjectRow } from "./subject-row";

function ItemEditor({
  listId,
  item,
}: {
  listId: string;
  item: ListItem;
}): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const router = useRouter();
  const { updateItem, removeItems } = useItemActions();
  const getItemLabels = useItemLabels();
  const habits = usePurchaseHabits();
  const language = useLanguage();
  const { subject, typedText } = item;
  const kindSubject = subject.type === "anyBrand" ? subject : null;
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      name: kindSubject?.kind ?? getSubjectTitle(subject),
      qty: formatQuantityInput(language, item.qty),
      size: kindSubject?.size ? formatPackSize(kindSubject.size) : "",
      unit: subject.unit,
      note: item.note ?? "",
    },
  });
  const { closeSheet, disableGuard } = useUnsavedChangesGuard(form);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = form;
  const {
    name = "",
    unit = subject.unit,
    ...otherFields
  } = useWatch({ control });
  const { data: values } = itemFormSchema.safeParse({
    name,
    unit,
    ...otherFields,
  });
  const [parsedItem, ...otherParsedItems] = values
    ? parseFreeTextItem(applyItemForm(item, values), habits)
    : [];

  /** Saves the form, then calls `onSaved` with the item's id, which derives from its subject. */
  function saveItem(
    onSaved: (itemId: string) => void,
    convertItem?: (content: ItemContent) => ItemContent,
  ): void {
    void handleSubmit((submittedValues) => {
      const editedContent = applyItemForm(item, submittedValues);
      const content = convertItem?.(editedContent) ?? editedContent;
      if ((isDirty || convertItem) && !updateItem(listId, item, content))
        return;
      disableGuard();
      onSaved(getItemId(content.subject));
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
          name="name"
          label={t("item.name")}
          invalidMessage={t("item.nameInvalid")}
          maxLength={MAX_FREE_TEXT_LENGTH}
        />
      ) : (
        <RowGroup>
          <SubjectRow
            subject={
              kindSubject ? { ...kindSubject, kind: name, size: null } : subject
            }
            subtitle={
              joinDetails(
                isAnyBrand(subject) && t("anyBrand"),
                typedText && t("item.typedText", { text: typedText }),
              ) || undefined
            }
          />
        </RowGroup>
      )}
      {kindSubject && <KindChips form={form} subject={kindSubject} />}
      {kindSubject && <UnitControl form={form} subject={kindSubject} />}
      <QuantityField control={control} name="qty" unit={unit} />
      {kindSubject && <SizeField form={form} subject={kindSubject} />}
      <FormField
        control={control}
        name="note"
        label={t("item.note")}
        placeholder={t("item.notePlaceholder")}
        invalidMessage={t("item.noteInvalid")}
        maxLength={MAX_NOTE_LENGTH}
      />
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
        {parsedItem && otherParsedItems.length === 0 && (
          <PreferenceRow
            icon="auto-fix"
            accent="green"
            title={t("item.readAs", {
              name: getItemLabels(parsedItem).summary,
            })}
            onPress={() => saveItem(closeSheet, () => parsedItem)}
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
        {kindSubject && (
          <PreferenceRow
            icon="format-text"
            accent="amber"
            title={t("item.keepAsText")}
            onPress={() => saveItem(closeSheet, keepAsText)}
          />
        )}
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
      {(item) => <ItemEditor listId={listId} item={item} />}
    </ItemLoader>
  );
}
