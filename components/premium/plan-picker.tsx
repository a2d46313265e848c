import {
  getMonthlyPriceCents,
  getSavingPercent,
  type Plan,
  type PlanId,
} from "@notinha/domain/premium/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import {
  APP_CURRENCY_CODE,
  usePlanPriceFormat,
} from "@/hooks/premium/use-plan-price-format";
import { playSelectionHaptic } from "@/libs/haptics";
import { createStyleHook } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  PRICE_SIZES,
  RADII,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

import { Badge } from "../ui/badge";
import { Price } from "../ui/price";
import { Skeleton } from "../ui/skeleton";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type PlanOptionProps = {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
};

function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  const formatPlanPrice = usePlanPriceFormat();
  const { id, priceCents, currencyCode } = plan;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        <Text variant="row">{t(`plan.${id}`)}</Text>
        {savingPercent > 0 && (
          <Badge label={t("plan.saving", { percent: savingPercent })} />
        )}
      </View>
      {currencyCode === APP_CURRENCY_CODE ? (
        <Price cents={priceCents} size="lg" />
      ) : (
        <Text variant="heading">
          {formatPlanPrice(priceCents, currencyCode)}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {id === "annual"
          ? t("plan.pricePerMonth", {
              price: formatPlanPrice(getMonthlyPriceCents(plan), currencyCode),
            })
          : t("plan.perMonth")}
      </Text>
    </Touchable>
  );
}

type PlanPickerProps = {
  plans: Plan[];
  selectedId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
};

export function PlanPicker({
  plans,
  selectedId,
  onSelect,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale > MAX_FONT_SCALES.fixed;
  return (
    <View
      role="radiogroup"
      aria-label={t("paywall.plans")}
      style={isTextLarge ? styles.column : styles.row}
    >
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === selectedId}
          onPress={() => {
            playSelectionHaptic();
            onSelect(plan.id);
          }}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const option = (
    <View style={styles.option}>
      <Skeleton width="50%" height={SPACING.xl} />
      <Skeleton width="75%" height={PRICE_SIZES.lg} />
      <Skeleton width="60%" />
    </View>
  );
  return (
    <View accessible aria-busy aria-label={t("loading")} style={styles.row}>
      {option}
      {option}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { gap: SPACING.sm },
  option: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: "continuous",
    borderWidth: SIZES.thickBorder,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  heading: {
    minHeight: SPACING.xl,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
