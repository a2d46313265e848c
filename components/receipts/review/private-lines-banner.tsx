import type { BusinessType } from "@notinha/domain/reading/business-type";
import {
  isLineShared,
  type ReviewDraft,
} from "@notinha/domain/receipts/review/review-draft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../ui/banner";

/** The broadest first, because the banner gives one reason. */
const EXPLAINED_REASONS = ["notGrocer", "unknownKind", "health"] as const;

/** Says why lines started private. Each line's row has its own reason. */
export function PrivateLinesBanner({
  draft,
  businessType,
}: {
  draft: ReviewDraft;
  businessType: BusinessType | null;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const reasons = draft.lines
    .filter((line) => !isLineShared(draft, line))
    .map(({ privateReason }) => privateReason);
  const reason = EXPLAINED_REASONS.find((other) => reasons.includes(other));
  if (!reason) return null;

  const topic = businessType === "pharmacy" ? "pharmacy" : reason;
  return (
    <Banner
      icon="shield-lock-outline"
      tone="neutral"
      title={t(`privateNotes.${topic}.title`)}
      message={t(`privateNotes.${topic}.message`)}
    />
  );
}
