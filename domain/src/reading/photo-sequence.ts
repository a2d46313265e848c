import { areDifferentPurchases, type PhotoSummary } from "./photo-summary";

/** Photos of one purchase, from top to bottom. */
export type PhotoSequence = PhotoSummary[];

export function areCompatible(
  first: PhotoSequence,
  second: PhotoSequence,
): boolean {
  return !first.some((photo) =>
    second.some((other) => areDifferentPurchases(photo, other)),
  );
}

/** Replaces `parts` in `sequences` with their concatenation. */
export function concatenateSequences(
  sequences: PhotoSequence[],
  parts: PhotoSequence[],
): PhotoSequence[] {
  return [...sequences.filter((other) => !parts.includes(other)), parts.flat()];
}
