import {
  parsePriceInput,
  parseQuantityInput,
} from "@notinha/domain/decimal-input";
import { saleUnitSchema } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CURRENCY_SYMBOL } from "@/libs/format/numbers";
import { SPACING } from "@/libs/theme/tokens";

import type { LineForm } from "./line-form";
import { RowGroup } from "../../ui/card";
import { FormField } from "../../ui/form-field";
import { Price } from "../../ui/price";
import { Row } from "../../ui/row";
import { SegmentedControl } from "../../ui/segmented-control";

/** The width of the longest label at the default text size. With larger text the fields wrap. */
const MIN_FIELD_WIDTH = 110;

/** A line's unit, quantity and unit price, with the total that they give. */
export function AmountFields({
  control,
}: {
  control: LineForm["control"];
}): ReactNode {
  const { t } = useTranslation("receipts");
  const { value: unit, onChange: setUnit } = useController({
    control,
    name: "unit",
  }).field;
  const [qtyText, priceText] = useWatch({
    control,
    name: ["qty", "unitPriceCents"],
  });
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const totalCents = Math.round(
    (parseQuantityInput(qtyText) ?? 0) * (parsePriceInput(priceText) ?? 0),
  );

  return (
    <>
      <SegmentedControl
        options={saleUnitSchema.options.map((value) => ({
          value,
          label: t(`line.units.${value}`),
        }))}
        value={unit}
        onValueChange={setUnit}
      />
      <View style={styles.pair}>
        <View style={fieldStyle}>
          <FormField
            control={control}
            name="qty"
            label={t("line.quantity")}
            invalidMessage={t("line.quantityInvalid")}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <View style={fieldStyle}>
          <FormField
            control={control}
            name="unitPriceCents"
            label={t(`line.unitPrice.${unit}`)}
            invalidMessage={t("line.unitPriceInvalid")}
            prefix={CURRENCY_SYMBOL}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
      </View>
      <RowGroup>
        <Row
          isCompact
          title={t("line.total")}
          trailing={<Price cents={totalCents} />}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});
