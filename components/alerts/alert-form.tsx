import { zodResolver } from "@hookform/resolvers/zod";
import type { AlertCondition } from "@notinha/domain/alerts/alert";
import {
  alertFormSchema,
  suggestThresholdCents,
} from "@notinha/domain/alerts/alert-form";
import { parsePriceInput } from "@notinha/domain/decimal-input";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useSaveProductAlert } from "@/hooks/alerts/use-alerts";
import { useArea } from "@/hooks/accounts/use-user";
import { useFormat } from "@/hooks/ui/use-format";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import { CURRENCY_SYMBOL, formatUnitSuffix } from "@/libs/format/numbers";
import { playSuccessHaptic } from "@/libs/haptics";

import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Chip, ChipRow } from "../ui/chip";
import { ChoiceRow } from "../ui/choice-row";
import { ErrorBanner } from "../ui/error-banner";
import { FormField } from "../ui/form-field";
import { Price } from "../ui/price";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Sheet } from "../ui/screen";
import { Footnote, Section } from "../ui/section";

const MODES = ["belowThreshold", "anyDrop"] as const;
const SUGGESTED_PERCENTS = [5, 10, 20];
const DEFAULT_PERCENT = 10;

type ThresholdSuggestionsProps = {
  bestPriceCents: number;
  selectedCents: number | null;
  onSelect: (cents: number) => void;
};

function ThresholdSuggestions({
  bestPriceCents,
  selectedCents,
  onSelect,
}: ThresholdSuggestionsProps): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatPrice } = useFormat();
  return (
    <ChipRow>
      {SUGGESTED_PERCENTS.map((percent) => {
        const cents = suggestThresholdCents(bestPriceCents, percent);
        return (
          <Chip
            key={percent}
            variant="surface"
            label={t("form.suggestion", { percent })}
            accessibilityLabel={t("form.suggestionLabel", {
              percent,
              price: formatPrice(cents),
            })}
            isSelected={cents === selectedCents}
            onPress={() => onSelect(cents)}
          />
        );
      })}
    </ChipRow>
  );
}

type AlertFormProps = {
  product: ProductSummary;
  bestPriceCents: number | null;
  /** Null for a new alert. */
  savedCondition: AlertCondition | null;
};

export function AlertForm({
  product,
  bestPriceCents,
  savedCondition,
}: AlertFormProps): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatAmount, formatNumber } = useFormat();
  const { radiusKm } = useArea();
  const { saveAlert, isSaving, error } = useSaveProductAlert(product.id);

  const initialCents =
    savedCondition?.thresholdPriceCents ??
    (bestPriceCents && suggestThresholdCents(bestPriceCents, DEFAULT_PERCENT));
  const form = useForm({
    resolver: zodResolver(alertFormSchema),
    defaultValues: {
      mode: savedCondition?.mode ?? "belowThreshold",
      threshold: initialCents === null ? "" : formatAmount(initialCents),
    },
  });
  const { control, handleSubmit, setValue } = form;
  const { closeSheet } = useUnsavedChangesGuard(form);
  const [mode, threshold] = useWatch({ control, name: ["mode", "threshold"] });
  const thresholdCents = parsePriceInput(threshold);
  const isAlreadyBelow =
    bestPriceCents !== null &&
    thresholdCents !== null &&
    bestPriceCents < thresholdCents;

  const submitForm = handleSubmit((condition) =>
    saveAlert(condition, () => {
      playSuccessHaptic();
      toast.success(t("form.saved"));
      closeSheet();
    }),
  );

  return (
    <Sheet
      title={t(savedCondition ? "edit" : "form.title")}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            icon="bell-ring-outline"
            label={t("form.save")}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <RowGroup>
        <Row
          leading={
            <ProductIcon
              name={product.canonicalName}
              category={product.category}
              imageUrl={product.imageUrl}
            />
          }
          title={product.canonicalName}
          subtitle={t(bestPriceCents === null ? "noPrice" : "bestPrice")}
          trailing={
            bestPriceCents !== null && (
              <Price cents={bestPriceCents} unit={product.unit} />
            )
          }
        />
      </RowGroup>
      <Section title={t("form.notifyWhen")}>
        <RowGroup role="radiogroup">
          {MODES.map((option) => (
            <ChoiceRow
              key={option}
              title={t(`form.${option}`)}
              subtitle={t(`form.${option}Detail`)}
              isSelected={option === mode}
              onPress={() => setValue("mode", option)}
            />
          ))}
        </RowGroup>
      </Section>
      {mode === "belowThreshold" && (
        <Section>
          <FormField
            control={control}
            name="threshold"
            label={t("form.threshold") + formatUnitSuffix(product.unit)}
            prefix={CURRENCY_SYMBOL}
            inputMode="decimal"
            selectTextOnFocus
            hint={isAlreadyBelow ? t("form.alreadyBelow") : undefined}
            invalidMessage={t("form.thresholdInvalid")}
            onSubmitEditing={() => submitForm()}
          />
          {bestPriceCents !== null && (
            <ThresholdSuggestions
              bestPriceCents={bestPriceCents}
              selectedCents={thresholdCents}
              onSelect={(cents) =>
                setValue("threshold", formatAmount(cents), {
                  shouldValidate: true,
                })
              }
            />
          )}
        </Section>
      )}
      <Footnote>{t("footnote", { radius: formatNumber(radiusKm) })}</Footnote>
    </Sheet>
  );
}
