import { zodResolver } from "@hookform/resolvers/zod";
import { getCity } from "@notinha/domain/cities/cities";
import { citySchema } from "@notinha/domain/geography/area";
import {
  storeAddressSchema,
  type StoreMatch,
  storeNameSchema,
} from "@notinha/domain/stores/store";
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

const storeFormSchema = z.object({
  name: storeNameSchema,
  address: storeAddressSchema,
  city: citySchema.nullable().pipe(citySchema),
});

type StoreFields = Pick<StoreMatch, "name" | "address"> & {
  cityId: string | null;
};

/** Describes a store that is not in the picker. */
export function StoreForm({
  initialFields,
  selector,
}: {
  initialFields: StoreFields;
  selector: StoreSelector;
}): ReactNode {
  const { t } = useTranslation(["receipts", "common"]);
  const geocodeMutation = useGeocodeStore();
  const form = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: {
      name: initialFields.name,
      address: initialFields.address,
      city: initialFields.cityId ? getCity(initialFields.cityId) : null,
    },
  });
  const { control, handleSubmit, setFocus } = form;
  const { closeSheet } = useUnsavedChangesGuard(form);

  function saveStore({
    name,
    address,
    city,
  }: z.output<typeof storeFormSchema>): void {
    // Correcting only the name keeps the pin that the user placed.
    const isSameLocation =
      initialFields === selector.selection?.store &&
      address === initialFields.address &&
      city.id === initialFields.cityId;
    const pin = isSameLocation ? (selector.selection?.pin ?? null) : null;
    geocodeMutation.mutate(
      { name, address, cityId: city.id },
      {
        onSuccess: (store) =>
          selector.saveSelection({ store, pin }, closeSheet),
      },
    );
  }

  return (
    <Sheet
      title={t("store.newTitle")}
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
    </Sheet>
  );
}
