import type { PrivateReason } from "@notinha/domain/receipts/private-reason";
import type { ReceiptLine } from "@notinha/domain/receipts/receipt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/hooks/ui/use-format";
import { SPACING } from "@/libs/theme/tokens";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

type LineCaptionProps = {
  line: Pick<ReceiptLine, "qty" | "unit" | "unitPriceCents">;
  discountCents: number;
  isPrivate: boolean;
  privateReason?: PrivateReason | null;
};

/** "2 × R$ 17,89", followed by the line's discount and why it is private. */
export function LineCaption({
  line,
  discountCents,
  isPrivate,
  privateReason,
}: LineCaptionProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { formatPrice, formatQuantity, formatUnitPrice } = useFormat();
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="secondaryText">
        {formatQuantity(line.qty, line.unit)} ×{" "}
        {formatUnitPrice(line.unitPriceCents, line.unit)}
      </Text>
      {discountCents > 0 && (
        <Text variant="caption" color="primary">
          {t("review.discount", { amount: formatPrice(discountCents) })}
        </Text>
      )}
      {isPrivate && (
        <View style={styles.privateNote}>
          <Icon name="lock" size="xs" color="secondaryText" />
          <Text
            variant="caption"
            color="secondaryText"
            style={styles.privateText}
          >
            {t(privateReason ? `privateReasons.${privateReason}` : "private")}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  privateNote: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
  },
  privateText: { flexShrink: 1 },
});
