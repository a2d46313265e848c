import { zodResolver } from "@hookform/resolvers/zod";
import { getCity } from "@notinha/domain/cities/cities";
import { citySchema } from "@notinha/domain/geography/area";
import type { StoreSelection } from "@notinha/domain/receipts/review/review-draft";
import {
  MAX_STORE_NAME_LENGTH,
  storeAddressSchema,
  storeNameSchema,
  type StoreTexts,
} from "@notinha/domain/stores/store";
import { createNeutralName } from "@notinha/domain/stores/store-texts";
import { createTextSchema } from "@notinha/domain/text";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  type StoreSelector,
  useGeocodeStore,
} from "@/hooks/receipts/use-store-selection";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";

import { CityField } from "./city-field";
import { Button } from "../../ui/button";
import { FormField } from "../../ui/form-field";
import { Sheet } from "../../ui/screen";
import { Footnote } from "../../ui/section";

const storeFormSchema = z.object({
  name: storeNameSchema,
  address: storeAddressSchema,
  city: citySchema.nullable().pipe(citySchema),
});
const unnamedStoreFormSchema = storeFormSchema.extend({
  name: createTextSchema(MAX_STORE_NAME_LENGTH),
});

type StoreFormProps = {
  /** The store to correct. Without it, the form starts from `newStore`. */
  editedSelection: StoreSelection | null;
  newStore: StoreTexts & { cityId: string | null };
  /** A store with a tax id can be published under a neutral name. */
  isNameRequired: boolean;
  selector: StoreSelector;
};

/** Describes a store that is not in the picker, or corrects the selected one. */
export function StoreForm({
  editedSelection,
  newStore,
  isNameRequired,
  selector,
}: StoreFormProps): ReactNode {
  const initialFields = editedSelection?.store ?? newStore;
  const { t } = useTranslation(["receipts", "common"]);
  const geocodeMutation = useGeocodeStore();
  const form = useForm({
    resolver: zodResolver(
      isNameRequired ? storeFormSchema : unnamedStoreFormSchema,
    ),
    defaultValues: {
      name: initialFields.name,
      address: initialFields.address,
      city: initialFields.cityId ? getCity(initialFields.cityId) : null,
    },
  });
  const { control, handleSubmit, setFocus } = form;
  const { closeSheet } = useUnsavedChangesGuard(form);

  function saveStore({
    address,
    city,
    ...fields
  }: z.output<typeof storeFormSchema>): void {
    const name = fields.name || createNeutralName(address, city);
    // A known store stays itself in its city, and a new one keeps its location and pin at the same address.
    const keepsLocation =
      editedSelection?.store.cityId === city.id &&
      (editedSelection.store.id !== null ||
        editedSelection.store.address === address);
    if (keepsLocation) {
      const store = { ...editedSelection.store, name, address };
      selector.saveSelection(
        { ...editedSelection, store, isCorrected: true },
        closeSheet,
      );
      return;
    }
    geocodeMutation.mutate(
      { name, address, cityId: city.id },
      {
        onSuccess: (store) =>
          selector.saveSelection({ store, pin: null }, closeSheet),
      },
    );
  }

  return (
    <Sheet
      title={t(editedSelection ? "store.editTitle" : "store.newTitle")}
      footer={
        <Button
          label={t("common:save")}
          isLoading={geocodeMutation.isPending || selector.isSaving}
          onPress={handleSubmit(saveStore)}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t("store.name")}
        placeholder={isNameRequired ? undefined : t("store.nameOptional")}
        invalidMessage={t("store.nameInvalid")}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("address")}
      />
      <FormField
        control={control}
        name="address"
        label={t("store.address")}
        placeholder={t("store.addressPlaceholder")}
        invalidMessage={t("store.addressInvalid")}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            city={field.value}
            isInvalid={fieldState.invalid}
            onCityChange={field.onChange}
          />
        )}
      />
      <Footnote>{t("store.typedHint")}</Footnote>
    </Sheet>
  );
}
