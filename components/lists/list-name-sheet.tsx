import { zodResolver } from "@hookform/resolvers/zod";
import {
  listNameSchema,
  MAX_LIST_NAME_LENGTH,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useChangeList, useCreateList } from "@/hooks/lists/use-change-list";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playSuccessHaptic } from "@/libs/haptics";

import { Button } from "../ui/button";
import { Chip, ChipRow } from "../ui/chip";
import { FormField } from "../ui/form-field";
import { Sheet } from "../ui/screen";
import { ListLoader } from "./list-loader";

const formSchema = z.object({ name: listNameSchema });
const NAME_IDEAS = ["month", "week", "market", "barbecue"] as const;

type NameFormProps = {
  title: string;
  submitLabel: string;
  initialName: string;
  onSubmit: (name: string) => void;
};

function NameForm({
  title,
  submitLabel,
  initialName,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useTranslation("lists");
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) => onSubmit(name));

  return (
    <Sheet
      title={title}
      footer={<Button label={submitLabel} onPress={submitName} />}
    >
      <FormField
        control={control}
        name="name"
        label={t("nameForm.label")}
        placeholder={t("nameForm.placeholder")}
        invalidMessage={t("nameForm.invalid")}
        maxLength={MAX_LIST_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <ChipRow>
        {NAME_IDEAS.map((idea) => t(`nameForm.ideas.${idea}`)).map((name) => (
          <Chip
            key={name}
            variant="surface"
            label={name}
            onPress={() => setValue("name", name, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}

function CreateListForm(): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const createList = useCreateList();
  return (
    <NameForm
      title={t("overview.newList")}
      submitLabel={t("overview.create")}
      initialName=""
      onSubmit={(name) => {
        const listId = createList(name);
        if (!listId) return;
        playSuccessHaptic();
        router.replace(`/list/${listId}`);
      }}
    />
  );
}

function RenameListForm({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const goBack = useGoBack();
  const changeList = useChangeList();
  return (
    <NameForm
      title={t("nameForm.renameTitle")}
      submitLabel={t("common:save")}
      initialName={list.name}
      onSubmit={(name) => {
        if (changeList(list.id, { type: "rename", name })) goBack();
      }}
    />
  );
}

/** Renames the list `listId`, or creates one when there is none. */
export function ListNameSheet(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  if (!listId) return <CreateListForm />;
  return (
    <ListLoader listId={listId} variant="sheet">
      {(list) => <RenameListForm list={list} />}
    </ListLoader>
  );
}
