import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_LIST_NAME_LENGTH,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { createTextSchema } from "@notinha/domain/text";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/screen";
import { useChangeList, useCreateList } from "@/hooks/lists/use-change-list";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import { playSuccessHaptic } from "@/libs/haptics";

import { ListLoader } from "./list-loader";

const formSchema = z.object({
  name: createTextSchema(MAX_LIST_NAME_LENGTH).min(1),
});
type NameValues = z.infer<typeof formSchema>;

const NAME_SUGGESTION_KEYS = ["month", "week", "produce", "barbecue"] as const;

function useNameForm(name: string): UseFormReturn<NameValues> {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name },
  });
}

type NameFormProps = {
  form: UseFormReturn<NameValues>;
  title: string;
  submitLabel: string;
  onSubmit: (values: NameValues) => void;
};

function NameForm({
  form: { control, handleSubmit },
  title,
  submitLabel,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useTranslation("lists");
  const submitName = handleSubmit(onSubmit);
  const suggestedNames = NAME_SUGGESTION_KEYS.map((key) =>
    t(`nameForm.suggestions.${key}`),
  );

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
        {suggestedNames.map((name) => (
          <Chip
            key={name}
            variant="surface"
            label={name}
            onPress={() => onSubmit({ name })}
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
  const form = useNameForm("");
  const { disableGuard } = useUnsavedChangesGuard(form);

  function createAndOpenList({ name }: NameValues): void {
    const listId = createList(name);
    if (!listId) return;
    playSuccessHaptic();
    disableGuard();
    router.replace(`/list/${listId}`);
  }

  return (
    <NameForm
      form={form}
      title={t("overview.newList")}
      submitLabel={t("overview.create")}
      onSubmit={createAndOpenList}
    />
  );
}

function RenameListForm({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const changeList = useChangeList();
  const form = useNameForm(list.name);
  const { closeSheet } = useUnsavedChangesGuard(form);

  function renameList({ name }: NameValues): void {
    if (changeList(list.id, { type: "rename", name })) closeSheet();
  }

  return (
    <NameForm
      form={form}
      title={t("nameForm.renameTitle")}
      submitLabel={t("common:save")}
      onSubmit={renameList}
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
