import { parseQuantityInput } from "@notinha/domain/decimal-input";
import {
  getPieceGrams,
  getPurchaseQuantity,
} from "@notinha/domain/lists/item-amount";
import type {
  ItemFormInput,
  ItemFormValues,
} from "@notinha/domain/lists/item-form";
import { isCountedKind } from "@notinha/domain/lists/item-kind";
import { listKindOptions } from "@notinha/domain/lists/kind-options";
import type { AnyBrandSubject } from "@notinha/domain/lists/list-item";
import { formatKindName } from "@notinha/domain/lists/list-text";
import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipScroller } from "@/components/ui/chip";
import { FormField } from "@/components/ui/form-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useLanguage } from "@/hooks/ui/use-language";
import { formatQuantityInput } from "@/libs/lists/quantity-input";

type ItemForm = UseFormReturn<ItemFormInput, unknown, ItemFormValues>;
type KindFieldProps = { form: ItemForm; subject: AnyBrandSubject };

/** Changes what was understood to another variety or variant with one tap. */
export function KindChips({ form, subject }: KindFieldProps): ReactNode {
  const selectedKind = useWatch({ control: form.control, name: "name" });
  const kinds = listKindOptions(subject.kind);
  if (kinds.length === 1) return null;
  return (
    <ChipScroller>
      {kinds.map((kind) => (
        <Chip
          key={kind}
          variant="surface"
          label={formatKindName(kind)}
          isSelected={kind === selectedKind}
          onPress={() => form.setValue("name", kind, { shouldDirty: true })}
        />
      ))}
    </ChipScroller>
  );
}

/** Switches between counting and weighing, and converts the quantity. */
export function UnitControl({ form, subject }: KindFieldProps): ReactNode {
  const { t } = useTranslation("lists");
  const language = useLanguage();
  const unit = useWatch({ control: form.control, name: "unit" });
  if (subject.size || getPieceGrams(subject.kind) === null) return null;

  function changeUnit(newUnit: SaleUnit): void {
    const qty = parseQuantityInput(form.getValues("qty")) ?? 1;
    const newQty = getPurchaseQuantity({ ...subject, unit }, qty, {
      size: null,
      unit: newUnit,
    });
    form.setValue("unit", newUnit, { shouldDirty: true });
    form.setValue("qty", formatQuantityInput(language, newQty ?? 1), {
      shouldDirty: true,
    });
  }

  return (
    <SegmentedControl<SaleUnit>
      value={unit}
      options={[
        { value: "un", label: t("item.byPiece") },
        { value: "kg", label: t("item.byWeight") },
      ]}
      onValueChange={changeUnit}
    />
  );
}

export function SizeField({ form, subject }: KindFieldProps): ReactNode {
  const { t } = useTranslation("lists");
  if (subject.unit !== "un" || (!subject.size && isCountedKind(subject)))
    return null;
  return (
    <FormField
      control={form.control}
      name="size"
      label={t("item.size")}
      placeholder={t("item.anySize")}
      invalidMessage={t("item.sizeInvalid")}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
