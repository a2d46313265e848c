import { parseQuantityInput } from "@notinha/domain/decimal-input";
import { addQuantities } from "@notinha/domain/lists/list-item";
import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { useLanguage } from "@/hooks/ui/use-language";
import { playSelectionHaptic } from "@/libs/haptics";
import { formatQuantityInput } from "@/libs/lists/quantity-input";

const STEPS: Record<SaleUnit, number> = { un: 1, kg: 0.5, l: 0.5 };

type QuantityFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  unit: SaleUnit;
};

export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  unit,
}: QuantityFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation("lists");
  const language = useLanguage();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const quantity = parseQuantityInput(value) ?? 0;
  const step = STEPS[unit];

  function changeQuantity(difference: number): void {
    playSelectionHaptic();
    onChange(
      formatQuantityInput(language, addQuantities(quantity, difference)),
    );
  }

  return (
    <TextField
      label={t(`item.quantity.${unit}`)}
      value={value}
      error={fieldState.invalid ? t("item.quantityInvalid") : null}
      keyboardType="decimal-pad"
      selectTextOnFocus
      onChangeText={onChange}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            variant="plain"
            icon="minus-circle-outline"
            color="primary"
            label={t("item.decrease")}
            isDisabled={quantity <= step}
            onPress={() => changeQuantity(-step)}
          />
          <IconButton
            variant="plain"
            icon="plus-circle"
            color="primary"
            label={t("item.increase")}
            onPress={() => changeQuantity(step)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: "row" } });
