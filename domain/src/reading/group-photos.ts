import { isSubset, orderBy, sortBy } from "es-toolkit";

import type { LocalDate } from "../primitives";
import { joinParts } from "./join-parts";
import { getSharedRowShare, scoreOverlap } from "./merge-photos";
import {
  areCompatible,
  concatenateSequences,
  type PhotoSequence,
} from "./photo-sequence";
import {
  areDifferentPurchases,
  type PhotoSummary,
  type RecognizedPhoto,
  summarizePhoto,
} from "./photo-summary";
import type { TextRow } from "./text-row";

/** The photos of one purchase, as indexes into the input. */
export type PhotoGroup = {
  /** From top to bottom. */
  orderedIndexes: number[];
  /** The photos whose rows the ordered ones already show. */
  redundantIndexes: number[];
};

/** More than one identical row scores, because a household buys the same product every week. */
const MIN_OVERLAP_SCORE = 1.2;
/** The frame cuts the other rows of a photo that is contained in another. */
const MIN_CONTAINED_ROW_SHARE = 0.8;

function canOverlap(upper: PhotoSummary, lower: PhotoSummary): boolean {
  return (
    lower !== upper &&
    upper.itemRows.length > 0 &&
    (upper.hasHeader || !lower.hasHeader) &&
    (lower.hasFooter || !upper.hasFooter) &&
    !areDifferentPurchases(upper, lower)
  );
}

/** Two photos of the same total overlap, even if they share no item. */
function scoreLink(upper: PhotoSummary, lower: PhotoSummary): number {
  const isSameTotal =
    upper.grossTotalCents !== null &&
    upper.grossTotalCents === lower.grossTotalCents;
  return (
    scoreOverlap(upper.itemRows, lower.itemRows) +
    (isSameTotal ? MIN_OVERLAP_SCORE : 0)
  );
}

/** Joins the photos that overlap, the longest overlap first. */
function joinOverlaps(photos: PhotoSummary[]): PhotoSequence[] {
  const links = photos.flatMap((upper) =>
    photos
      .filter((lower) => canOverlap(upper, lower))
      .map((lower) => ({ upper, lower, score: scoreLink(upper, lower) }))
      .filter(({ score }) => score >= MIN_OVERLAP_SCORE),
  );
  return orderBy(links, ["score"], ["desc"]).reduce(
    (sequences, { upper, lower }) => {
      const above = sequences.find((sequence) => sequence.at(-1) === upper);
      const below = sequences.find((sequence) => sequence[0] === lower);
      return above && below && above !== below && areCompatible(above, below)
        ? concatenateSequences(sequences, [above, below])
        : sequences;
    },
    photos.map((photo) => [photo]),
  );
}

function listItemRows(sequence: PhotoSequence): TextRow[] {
  return sequence.flatMap(({ itemRows }) => itemRows);
}

/** A sequence with a header or a footer overlaps the other at one end instead. */
function isContainedIn(sequence: PhotoSequence, other: PhotoSequence): boolean {
  const [rows, otherRows] = [listItemRows(sequence), listItemRows(other)];
  return (
    otherRows.length > rows.length &&
    sequence.every(({ hasHeader, hasFooter }) => !hasHeader && !hasFooter) &&
    areCompatible(sequence, other) &&
    getSharedRowShare(rows, otherRows) >= MIN_CONTAINED_ROW_SHARE
  );
}

/** Separates photos, given in any order, by purchase. Two are joined only on evidence that they show the same one. */
export function groupPhotos(
  photos: RecognizedPhoto[],
  today: LocalDate,
): PhotoGroup[] {
  if (photos.length === 1)
    return [{ orderedIndexes: [0], redundantIndexes: [] }];
  const summaries = photos.map((photo) => summarizePhoto(photo, today));
  const listIndexes = (sequence: PhotoSequence) =>
    sequence.map((photo) => summaries.indexOf(photo));

  // A sequence can only be contained in a longer one, which is then already a key.
  const redundantPhotosByContainer = new Map<PhotoSequence, PhotoSummary[]>();
  for (const sequence of sortBy(joinOverlaps(summaries), [
    (photos) => -listItemRows(photos).length,
  ])) {
    const container = [...redundantPhotosByContainer.keys()].find((other) =>
      isContainedIn(sequence, other),
    );
    if (container) redundantPhotosByContainer.get(container)?.push(...sequence);
    else redundantPhotosByContainer.set(sequence, []);
  }
  const sortByInput = (sequences: PhotoSequence[]) =>
    sortBy(sequences, [(sequence) => Math.min(...listIndexes(sequence))]);
  const purchases = joinParts(
    sortByInput([...redundantPhotosByContainer.keys()]),
    today,
  );
  return sortByInput(purchases).map((purchase) => ({
    orderedIndexes: listIndexes(purchase),
    redundantIndexes: [...redundantPhotosByContainer]
      .filter(([container]) => isSubset(purchase, container))
      .flatMap(([, redundantPhotos]) => listIndexes(redundantPhotos)),
  }));
}
