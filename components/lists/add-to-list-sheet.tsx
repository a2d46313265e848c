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

import { useAddToList } from "@/hooks/lists/use-add-to-list";
import { useLists } from "@/hooks/lists/use-lists";
import { useProductPrices } from "@/hooks/prices/use-prices";
import { useFormat } from "@/hooks/ui/use-format";
import { useGoBack } from "@/hooks/ui/use-go-back";

import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { ChoiceRow } from "../ui/choice-row";
import { IconTile } from "../ui/icon-tile";
import { RemoteFallback } from "../ui/remote-content";
import { Sheet } from "../ui/screen";
import { Section } from "../ui/section";
import { ListIcon } from "./list-icon";
import { QuantityField } from "./quantity-field";
import { SubjectRow } from "./subject-row";

type AddToListFormProps = { subject: ProductSubject; lists: ShoppingList[] };

function AddToListForm({ subject, lists }: AddToListFormProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatQuantity } = useFormat();
  const goBack = useGoBack();
  const addToList = useAddToList();
  const [selectedListId, setSelectedListId] = useState(lists[0]?.id ?? null);
  const selectedList = lists.find(({ id }) => id === selectedListId) ?? null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(quantityFormSchema),
    defaultValues: { qty: "1" },
  });

  const submitItem = handleSubmit(({ qty }) => {
    if (addToList(selectedList, subject, qty)) goBack();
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
      <QuantityField control={control} name="qty" unit={subject.unit} />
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
