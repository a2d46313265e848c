import { zodResolver } from "@hookform/resolvers/zod";
import { quantityFormSchema } from "@notinha/domain/lists/item-form";
import {
  createProductSubject,
  getItemId,
  type ProductSubject,
} from "@notinha/domain/lists/list-item";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ChoiceRow } from "@/components/ui/choice-row";
import { IconTile } from "@/components/ui/icon-tile";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Sheet } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useAddToList } from "@/hooks/lists/use-add-to-list";
import { useLists } from "@/hooks/lists/use-lists";
import { useProductPrices } from "@/hooks/prices/use-prices";
import { useFormat } from "@/hooks/ui/use-format";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";

import { ListIcon } from "./list-icon";
import { QuantityField } from "./quantity-field";
import { SubjectRow } from "./subject-row";

type AddToListFormProps = { subject: ProductSubject; lists: ShoppingList[] };

function AddToListForm({ subject, lists }: AddToListFormProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatQuantity } = useFormat();
  const addToList = useAddToList();
  const [selectedListId, setSelectedListId] = useState(lists[0]?.id ?? null);
  const selectedList = lists.find(({ id }) => id === selectedListId) ?? null;
  const form = useForm({
    resolver: zodResolver(quantityFormSchema),
    defaultValues: { qty: "1" },
  });
  const { closeSheet } = useUnsavedChangesGuard(form);

  const submitItem = form.handleSubmit(({ qty }) => {
    if (addToList(selectedList, [{ subject, qty }])) closeSheet();
  });

  function describeList({ items }: ShoppingList): string {
    const item = items.find(
      ({ id, checked }) => id === getItemId(subject) && !checked,
    );
    if (!item) return t("itemCount", { count: items.length });
    const quantity = formatQuantity(item.qty, subject.unit);
    return t("addToList.alreadyListed", { quantity });
  }

  return (
    <Sheet
      title={t("addToList.title")}
      footer={
        <Button icon="plus" label={t("addToList.add")} onPress={submitItem} />
      }
    >
      <RowGroup>
        <SubjectRow subject={subject} />
      </RowGroup>
      <QuantityField control={form.control} name="qty" unit={subject.unit} />
      <Section title={t("addToList.chooseList")}>
        <RowGroup role="radiogroup">
          {lists.map((list) => (
            <ChoiceRow
              key={list.id}
              leading={<ListIcon list={list} />}
              title={list.name}
              subtitle={describeList(list)}
              isSelected={list === selectedList}
              onPress={() => setSelectedListId(list.id)}
            />
          ))}
          <ChoiceRow
            leading={<IconTile icon="plus" accent="green" />}
            title={t("overview.newList")}
            isSelected={selectedList === null}
            onPress={() => setSelectedListId(null)}
          />
        </RowGroup>
      </Section>
    </Sheet>
  );
}

export function AddToListSheet(): ReactNode {
  const { t } = useTranslation("lists");
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const prices = useProductPrices(productId);
  const lists = useLists();

  if (prices.data && lists.data) {
    const subject = createProductSubject(prices.data.product);
    return <AddToListForm subject={subject} lists={lists.data} />;
  }
  return (
    <Sheet title={t("addToList.title")}>
      <RemoteFallback remote={prices.data ? lists : prices} />
    </Sheet>
  );
}
