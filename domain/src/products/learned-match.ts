import { z } from "zod";

import { idSchema } from "../primitives";

/** The limit on confirmations that no second user has agreed with. Past it, the oldest is dropped. */
const MAX_CONFIRMATION_COUNT = 30;

/** What one barcode, or one chain's code or description, is known to mean. */
export const learnedMatchSchema = z.object({
  /** The description that was printed when the key was first seen, normalised. */
  description: z.string(),
  /** The product for everyone: the one that this key created, or that two users agreed on. */
  productId: idSchema.nullable(),
  /** Each applies to its own user until a second user agrees. */
  confirmations: z.array(z.object({ userId: idSchema, productId: idSchema })),
  /** The users in `confirmations`, for account deletion to query. */
  userIds: z.array(idSchema),
  /** The products in `confirmations`, for a product's removal to query. */
  confirmedProductIds: z.array(idSchema).default([]),
});
export type LearnedMatch = z.infer<typeof learnedMatchSchema>;

function replaceConfirmations(
  match: LearnedMatch,
  confirmations: LearnedMatch["confirmations"],
): LearnedMatch {
  return {
    ...match,
    confirmations,
    userIds: confirmations.map(({ userId }) => userId),
    confirmedProductIds: confirmations.map(({ productId }) => productId),
  };
}

export function createLearnedMatch(description: string): LearnedMatch {
  return {
    description,
    productId: null,
    confirmations: [],
    userIds: [],
    confirmedProductIds: [],
  };
}

export function getConfirmedProductId(
  match: LearnedMatch,
  userId: string,
): string | null {
  return (
    match.confirmations.find((confirmation) => confirmation.userId === userId)
      ?.productId ?? null
  );
}

export function removeConfirmation(
  match: LearnedMatch,
  userId: string,
): LearnedMatch {
  return replaceConfirmations(
    match,
    match.confirmations.filter(
      (confirmation) => confirmation.userId !== userId,
    ),
  );
}

export function removeMatchedProduct(
  match: LearnedMatch,
  productId: string,
): LearnedMatch {
  return replaceConfirmations(
    match.productId === productId ? { ...match, productId: null } : match,
    match.confirmations.filter(
      (confirmation) => confirmation.productId !== productId,
    ),
  );
}

/** Records that a user published the key as `productId`. `isNewProduct` means that this line created the product. */
export function confirmProduct(
  currentMatch: LearnedMatch,
  {
    userId,
    productId,
    isNewProduct,
  }: { userId: string; productId: string; isNewProduct: boolean },
): LearnedMatch {
  if (getConfirmedProductId(currentMatch, userId) === productId)
    return currentMatch;
  const match = removeConfirmation(currentMatch, userId);
  if (match.productId === productId) return match;
  const otherConfirmations = match.confirmations.filter(
    (confirmation) => confirmation.productId !== productId,
  );
  const hasSecondUser = otherConfirmations.length < match.confirmations.length;
  if (hasSecondUser || (isNewProduct && match.productId === null))
    return replaceConfirmations({ ...match, productId }, otherConfirmations);
  return replaceConfirmations(
    match,
    [...match.confirmations, { userId, productId }].slice(
      -MAX_CONFIRMATION_COUNT,
    ),
  );
}
