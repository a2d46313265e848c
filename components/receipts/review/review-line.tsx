import {
  chooseProduct,
  confirmAmounts,
  createProductChoice,
  type DraftLine,
  needsAmountCheck,
  setLineShared,
} from "@notinha/domain/receipts/review/review-draft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UpdateDraft } from "@/hooks/receipts/use-review-draft";
import { SPACING } from "@/libs/theme/tokens";

import { LineCaption } from "../line-caption";
import { Card } from "../../ui/card";
import { Chip, ChipRow } from "../../ui/chip";
import { Price } from "../../ui/price";
import { ProductIcon } from "../../ui/product-icon";
import { Row } from "../../ui/row";
import { Switch } from "../../ui/switch";
import { Text } from "../../ui/text";

export type ReviewLineProps = {
  line: DraftLine;
  discountCents: number;
  isShared: boolean;
  updateDraft: UpdateDraft;
  onEdit: () => void;
};

function ShareSwitch({
  line,
  isShared,
  updateDraft,
}: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  return (
    <Switch
      label={t("review.shareLine", { productName: line.productName })}
      value={isShared}
      onValueChange={(shared) =>
        updateDraft((draft) => setLineShared(draft, line.id, shared))
      }
    />
  );
}

export function ReviewLineRow(props: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { line, discountCents, isShared, onEdit } = props;
  return (
    <Row
      title={line.productName}
      subtitle={
        <>
          {line.rawText !== "" && (
            <Text variant="receipt" color="secondaryText" numberOfLines={1}>
              {line.rawText}
            </Text>
          )}
          <LineCaption
            line={line}
            discountCents={discountCents}
            isPrivate={!isShared}
          />
        </>
      }
      leading={<ProductIcon category={line.category} />}
      // The key keeps a recycled cell's switch from animating to the next line's value.
      trailingControl={<ShareSwitch key={line.id} {...props} />}
      accessibilityHint={t("line.editTitle")}
      onPress={onEdit}
    />
  );
}

function QuestionHeader({
  line,
  discountCents,
  question,
}: Pick<ReviewLineProps, "line" | "discountCents"> & {
  question: string;
}): ReactNode {
  return (
    <View>
      <Text variant="receipt" color="secondaryText">
        {line.rawText}
      </Text>
      <View style={styles.row}>
        <Text variant="row" style={styles.question}>
          {question}
        </Text>
        <Price size="sm" cents={line.unitPriceCents} unit={line.unit} />
      </View>
      <LineCaption
        line={line}
        discountCents={discountCents}
        isPrivate={false}
      />
    </View>
  );
}

function AmountQuestion({
  line,
  discountCents,
  updateDraft,
  onEdit,
}: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  return (
    <>
      <QuestionHeader
        line={line}
        discountCents={discountCents}
        question={t("review.isAmountRight")}
      />
      <Text variant="caption" color="warning">
        {t("review.amountHint")}
      </Text>
      <ChipRow>
        <Chip
          isSuggested
          label={t("review.amountIsRight")}
          onPress={() => updateDraft((draft) => confirmAmounts(draft, line.id))}
        />
        <Chip label={t("review.correct")} onPress={onEdit} />
      </ChipRow>
    </>
  );
}

function ProductQuestion(props: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { line, discountCents, updateDraft, onEdit } = props;
  return (
    <>
      <QuestionHeader
        line={line}
        discountCents={discountCents}
        question={t(
          line.candidates.length === 1
            ? "review.isThisProduct"
            : "review.isOneOfTheseProducts",
        )}
      />
      <ChipRow>
        {line.candidates.map((candidate, index) => (
          <Chip
            key={candidate.id}
            isSuggested={index === 0}
            label={candidate.canonicalName}
            onPress={() =>
              updateDraft((draft) =>
                chooseProduct(draft, line.id, createProductChoice(candidate)),
              )
            }
          />
        ))}
        <Chip label={t("review.otherProduct")} onPress={onEdit} />
        <View style={[styles.row, styles.sharing]}>
          <Text aria-hidden variant="caption" color="secondaryText">
            {t("review.share")}
          </Text>
          <ShareSwitch {...props} />
        </View>
      </ChipRow>
    </>
  );
}

/** Asks about the amounts first, because they decide whether the line can be shared at all. */
export function QuestionCard(props: ReviewLineProps): ReactNode {
  return (
    <Card tone="attention" style={styles.card}>
      {needsAmountCheck(props.line) ? (
        <AmountQuestion {...props} />
      ) : (
        <ProductQuestion {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  sharing: { marginLeft: "auto" },
  question: { flex: 1 },
});
