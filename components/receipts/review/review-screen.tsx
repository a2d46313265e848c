import { MAX_RECEIPT_LINE_COUNT } from "@notinha/domain/reading/receipt-reading";
import { preparePublication } from "@notinha/domain/receipts/review/publication";
import {
  type DraftLine,
  hasOpenQuestion,
  isLineShared,
  isReceiptShared,
  type ReviewDraft,
  setReceiptShared,
} from "@notinha/domain/receipts/review/review-draft";
import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import type { ReceiptActions } from "@/hooks/receipts/use-receipt-actions";
import {
  type UpdateDraft,
  useReviewDraft,
} from "@/hooks/receipts/use-review-draft";
import { playErrorHaptic } from "@/libs/haptics";
import { generateId } from "@/libs/id";
import { useServices } from "@/services/services-context";

import { PrivateLinesBanner } from "./private-lines-banner";
import { QuestionCard } from "./question-card";
import { type ReviewLineProps, ReviewLineRow } from "./review-line";
import { ReviewSummary } from "./review-summary";
import { PhotoButton } from "../photo-viewer";
import { Button } from "../../ui/button";
import { ButtonRow } from "../../ui/button-row";
import { RowGroup } from "../../ui/card";
import { ListScreen } from "../../ui/list-screen";
import { Row } from "../../ui/row";
import { Section } from "../../ui/section";
import { Switch } from "../../ui/switch";

type ReviewProps = { content: ReadReceipt; actions: ReceiptActions };

function ReceiptShareSwitch({
  draft,
  updateDraft,
}: {
  draft: ReviewDraft;
  updateDraft: UpdateDraft;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const isShared = isReceiptShared(draft);
  const canSwitchOn = isReceiptShared(setReceiptShared(draft, true));
  const offKey = canSwitchOn ? "review.shareOff" : "review.shareEachLine";
  return (
    <RowGroup>
      <Row
        title={t("review.sharePrices")}
        subtitle={t(isShared ? "review.shareOn" : offKey)}
        trailingControl={
          <Switch
            label={t("review.sharePrices")}
            value={isShared}
            isDisabled={!canSwitchOn}
            onValueChange={(value) =>
              updateDraft((current) => setReceiptShared(current, value))
            }
          />
        }
      />
    </RowGroup>
  );
}

function ReviewButtons({
  content: { detail },
  actions,
  draft,
}: ReviewProps & { draft: ReviewDraft }): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const { clock } = useServices();
  const sharedCount = draft.lines.filter((line) =>
    isLineShared(draft, line),
  ).length;

  function publishDraft(): void {
    const publication = preparePublication(draft, detail, clock.getTime());
    if ("input" in publication)
      return actions.publishReceipt(publication.input);

    const { blocker } = publication;
    playErrorHaptic();
    if (blocker === "linesMissing") toast.error(t("blockers.linesMissing"));
    else if (blocker === "storeMissing")
      router.push(`/receipt-store?receiptId=${detail.id}`);
    else router.push(`/receipt-date?receiptId=${detail.id}`);
  }

  return (
    <ButtonRow>
      <Button
        variant="destructive"
        label={t("discard.action")}
        isLoading={actions.hasStartedDiscarding}
        isDisabled={actions.hasStartedPublishing}
        onPress={actions.discardReceipt}
      />
      <Button
        label={
          sharedCount > 0
            ? t("review.publish", { count: sharedCount })
            : t("review.publishPrivately")
        }
        isLoading={actions.hasStartedPublishing}
        isDisabled={actions.hasStartedDiscarding}
        onPress={publishDraft}
      />
    </ButtonRow>
  );
}

export function ReviewScreen({ content, actions }: ReviewProps): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const { receipt, detail } = content;
  const { draft, updateDraft } = useReviewDraft(content);
  const [questionLines, confirmedLines] = partition(
    draft.lines,
    hasOpenQuestion,
  );

  function openLineSheet(lineId: string): void {
    router.push(`/receipt-line?receiptId=${receipt.id}&lineId=${lineId}`);
  }

  function getLineProps(line: DraftLine): ReviewLineProps {
    return {
      line,
      readLine: detail.lines.find(({ id }) => id === line.id),
      isShared: isLineShared(draft, line),
      updateDraft,
      onEdit: () => openLineSheet(line.id),
    };
  }

  return (
    <ListScreen
      variant="compact"
      title={t("review.title")}
      actions={<PhotoButton imagePaths={receipt.imagePaths} />}
      sections={[
        { key: "lines", title: t("review.lines"), items: confirmedLines },
      ]}
      getKey={({ id }) => id}
      renderItem={(line) => <ReviewLineRow {...getLineProps(line)} />}
      listHeader={
        <>
          <ReviewSummary content={content} draft={draft} />
          <ReceiptShareSwitch draft={draft} updateDraft={updateDraft} />
          <PrivateLinesBanner
            draft={draft}
            businessType={detail.businessType}
          />
          {questionLines.length > 0 && (
            <Section
              title={t("review.questions", { count: questionLines.length })}
            >
              {questionLines.map((line) => (
                <QuestionCard
                  key={line.id}
                  imagePaths={receipt.imagePaths}
                  {...getLineProps(line)}
                />
              ))}
            </Section>
          )}
        </>
      }
      listFooter={
        draft.lines.length < MAX_RECEIPT_LINE_COUNT && (
          <Button
            variant="text"
            icon="plus"
            label={t("review.addLine")}
            onPress={() => openLineSheet(generateId())}
          />
        )
      }
      footer={
        <ReviewButtons content={content} actions={actions} draft={draft} />
      }
    />
  );
}
