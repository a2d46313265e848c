import {
  applyPrivateDefaults,
  createReviewDraft,
  type ReviewDraft,
  reviewDraftSchema,
} from "@notinha/domain/receipts/review/review-draft";
import { attempt, omit } from "es-toolkit";
import { atom, useAtom, useAtomValue, useSetAtom } from "jotai";
import { useMemo } from "react";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";

import type { ReadReceipt } from "./use-receipt";
import { useUser } from "../accounts/use-user";
import { useRunWithErrorToast } from "../ui/use-error-message";

/** Keyed by receipt id. A receipt has an entry only after its first edit. */
const reviewDraftsAtom = createPersistedAtom(
  "review-drafts",
  z.record(z.string(), reviewDraftSchema),
  {},
);

const deleteDraftAtom = atom(null, (get, set, receiptId: string) => {
  const drafts = get(reviewDraftsAtom);
  // A failed write is ignored, because the receipt is never reviewed again.
  if (receiptId in drafts)
    attempt(() => set(reviewDraftsAtom, omit(drafts, [receiptId])));
});

/** Returns false, after telling the user, when the edit could not be saved. */
export type UpdateDraft = (
  edit: (draft: ReviewDraft) => ReviewDraft,
) => boolean;

/** Review and its sheets share the draft, and every edit is saved to disk. */
export function useReviewDraft({ receipt, detail }: ReadReceipt): {
  draft: ReviewDraft;
  updateDraft: UpdateDraft;
} {
  const { defaultShare } = useUser();
  const runWithErrorToast = useRunWithErrorToast();
  const [drafts, setDrafts] = useAtom(reviewDraftsAtom);
  const initialDraft = useMemo(
    () => createReviewDraft(receipt, detail, defaultShare),
    [receipt, detail, defaultShare],
  );
  // A draft that an earlier release saved has no private defaults yet.
  const completeDraft = (draft = initialDraft): ReviewDraft =>
    applyPrivateDefaults(draft, detail);

  return {
    draft: completeDraft(drafts[receipt.id]),
    updateDraft: (edit) =>
      runWithErrorToast(() =>
        setDrafts((stored) => ({
          ...stored,
          [receipt.id]: completeDraft(edit(completeDraft(stored[receipt.id]))),
        })),
      ),
  };
}

export function useDeleteReviewDraft(): (receiptId: string) => void {
  return useSetAtom(deleteDraftAtom);
}

export function useReviewDraftCount(): number {
  return Object.keys(useAtomValue(reviewDraftsAtom)).length;
}
