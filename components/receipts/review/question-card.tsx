import { mayBeCase } from "@notinha/domain/receipts/printed-units";
import {
  chooseProduct,
  confirmAmounts,
  createProductChoice,
  needsAmountCheck,
} from "@notinha/domain/receipts/review/review-draft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/libs/theme/tokens";

import { type ReviewLineProps, ShareSwitch } from "./review-line";
import { LineCaption } from "../line-caption";
import { PhotoStrip } from "../photo-strip";
import { Card } from "../../ui/card";
import { Chip, ChipRow } from "../../ui/chip";
import { Price } from "../../ui/price";
import { Text } from "../../ui/text";

function QuestionHeader({
  line,
  readLine,
  question,
}: ReviewLineProps & { question: string }): ReactNode {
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
        discountCents={readLine?.discountCents ?? 0}
        isPrivate={false}
      />
    </View>
  );
}

function AmountQuestion(props: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { line, readLine, updateDraft, onEdit } = props;
  const topic = readLine && mayBeCase(readLine) ? "case" : "reading";
  return (
    <>
      <QuestionHeader {...props} question={t(`doubts.${topic}.question`)} />
      <Text variant="caption" color="warning">
        {t(`doubts.${topic}.hint`)}
      </Text>
      <ChipRow>
        <Chip
          isSuggested={topic === "reading"}
          label={t(`doubts.${topic}.confirm`)}
          onPress={() => updateDraft((draft) => confirmAmounts(draft, line.id))}
        />
        <Chip label={t("review.correct")} onPress={onEdit} />
      </ChipRow>
    </>
  );
}

function ProductQuestion(props: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { line, updateDraft, onEdit } = props;
  return (
    <>
      <QuestionHeader
        {...props}
        question={t(
          line.candidates.length === 1
            ? "review.isThisProduct"
            : "review.isOneOfTheseProducts",
        )}
      />
      <ChipRow>
        {line.candidates.map((candidate) => (
          <Chip
            key={candidate.id}
            isSuggested={candidate.isLikely}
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
            {t(line.privateReason === "illegible" ? "private" : "review.share")}
          </Text>
          <ShareSwitch {...props} />
        </View>
      </ChipRow>
    </>
  );
}

/** Asks about the amounts first, because they decide whether the line can be shared at all. */
export function QuestionCard({
  imagePaths,
  ...props
}: ReviewLineProps & { imagePaths: string[] }): ReactNode {
  return (
    <Card tone="attention" style={styles.card}>
      <PhotoStrip imagePaths={imagePaths} region={props.readLine?.region} />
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
