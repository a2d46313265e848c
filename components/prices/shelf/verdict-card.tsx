import { parsePriceInput } from "@notinha/domain/decimal-input";
import type { DatedPrice } from "@notinha/domain/prices/price";
import {
  judgeShelfPrice,
  selectShelfBasis,
  type ShelfBasis,
  type ShelfItem,
  type ShelfReferences,
  type ShelfVerdict,
} from "@notinha/domain/prices/shelf-price";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import { useToday } from "@/hooks/core/use-today";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useFormat } from "@/hooks/ui/use-format";
import { CURRENCY_SYMBOL, formatUnitSuffix } from "@/libs/format/numbers";
import { createStyleHook } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  PRICE_SIZES,
  RADII,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

import { VerdictScale } from "./verdict-scale";

const GRADE_BADGES = {
  good: { tone: "success", icon: "thumb-up" },
  typical: { tone: "neutral", icon: "equal" },
  high: { tone: "error", icon: "thumb-down" },
} as const;

const NO_REFERENCES = { productReferences: [], kindReferences: [] };

function NearbyComparison({
  basis: { type, unit, referenceCents, dayCount },
  verdict,
  kind,
}: {
  basis: ShelfBasis;
  verdict: ShelfVerdict | null;
  kind: string | null;
}): ReactNode {
  const { t } = useTranslation("prices");
  const styles = useStyles();
  const { formatUnitPrice } = useFormat();
  const { radius } = usePriceLabels();
  const priceCount = referenceCents.length;
  const formatCents = (cents: number): string => formatUnitPrice(cents, unit);
  return (
    <>
      <View style={styles.spacedRow}>
        <Text variant="caption" color="secondaryText">
          {t("shelf.lowest", {
            price: formatCents(Math.min(...referenceCents)),
          })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t("shelf.highest", {
            price: formatCents(Math.max(...referenceCents)),
          })}
        </Text>
      </View>
      {verdict && (
        <Text variant="row">
          {t(verdict.higherCount > 0 ? "shelf.rank" : "shelf.lastRank", {
            price: formatCents(verdict.comparedCents),
            higherCount: verdict.higherCount,
            priceCount,
          })}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {type === "kind"
          ? t("shelf.kindBasis", {
              priceCount,
              kind,
              radius,
              dayCount,
              measure: t(`shelf.measures.${unit}`),
            })
          : t("shelf.productBasis", { priceCount, radius, dayCount })}
      </Text>
    </>
  );
}

function OwnComparison({
  priceCents,
  ownPrice,
}: {
  priceCents: number;
  ownPrice: DatedPrice;
}): ReactNode {
  const { t } = useTranslation("prices");
  const { formatPrice, formatAge } = useFormat();
  const differenceCents = priceCents - ownPrice.unitPriceCents;
  const direction = differenceCents < 0 ? "less" : "more";
  return (
    <Text variant="row">
      {t(`shelf.own.${differenceCents === 0 ? "same" : direction}`, {
        amount: formatPrice(Math.abs(differenceCents)),
        age: formatAge(ownPrice.observedAt),
      })}
    </Text>
  );
}

type VerdictCardProps = {
  item: ShelfItem & { kind: string | null };
  /** Null while the nearby prices are unknown. */
  references: ShelfReferences | null;
  /** The user's last purchase of this product. */
  ownPrice: DatedPrice | null;
  hasAutoFocus?: boolean;
};

export function VerdictCard({
  item,
  references,
  ownPrice,
  hasAutoFocus = true,
}: VerdictCardProps): ReactNode {
  const { t } = useTranslation("prices");
  const styles = useStyles();
  const { formatAmount } = useFormat();
  const { radius } = usePriceLabels();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState("");
  const priceCents = parsePriceInput(text);
  const basis = selectShelfBasis(
    item,
    references ?? NO_REFERENCES,
    ownPrice,
    useToday(),
  );
  const verdict =
    basis && priceCents ? judgeShelfPrice(item, priceCents, basis) : null;
  const gradeLabel = verdict && t(`shelf.grades.${verdict.grade}`);
  const isNearbyBasis = basis !== null && basis.type !== "own";
  useAnnouncement(gradeLabel);

  return (
    <Card>
      <Text aria-hidden variant="headline">
        {t("shelf.price")}
      </Text>
      <View style={styles.spacedRow}>
        <View style={[styles.field, { width: SIZES.priceField * fontScale }]}>
          <Text variant="headline">{CURRENCY_SYMBOL}</Text>
          <Input
            aria-label={t("shelf.price")}
            autoFocus={hasAutoFocus}
            keyboardType="decimal-pad"
            placeholder={formatAmount(0)}
            maxFontSizeMultiplier={MAX_FONT_SCALES.large}
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
          {item.unit !== "un" && (
            <Text variant="headline">{formatUnitSuffix(item.unit)}</Text>
          )}
        </View>
        {verdict && gradeLabel && (
          <Badge
            {...GRADE_BADGES[verdict.grade]}
            label={gradeLabel}
            style={styles.badge}
          />
        )}
      </View>
      {priceCents === null && /[^0\s.,]/.test(text) && (
        <Text role="alert" variant="caption" color="error">
          {t("shelf.priceInvalid")}
        </Text>
      )}
      {basis && <VerdictScale position={verdict?.scalePosition ?? null} />}
      {isNearbyBasis && (
        <NearbyComparison basis={basis} verdict={verdict} kind={item.kind} />
      )}
      {ownPrice && priceCents !== null && (
        <OwnComparison priceCents={priceCents} ownPrice={ownPrice} />
      )}
      {references && !isNearbyBasis && (
        <Text variant={basis ? "caption" : "row"} color="secondaryText">
          {t(basis ? "shelf.ownBasis" : "shelf.tooFew", { radius })}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {t("shelf.privacy")}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  spacedRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  field: {
    maxWidth: "100%",
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  input: {
    fontSize: PRICE_SIZES.lg,
    fontWeight: "800",
    fontVariant: ["tabular-nums"],
  },
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
