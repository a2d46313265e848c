import { meanBy, sortBy, windowed } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { foldText } from "./keywords";
import type { TextRow } from "./text-row";

/** Where to join two photos: the upper one's rows before `upperEnd`, then the lower one's from `lowerStart`. */
type JoinPoint = { upperEnd: number; lowerStart: number };

/** The best alignment that ends at a pair of rows. `matches` holds its well-matching pairs. */
type Alignment = { score: number; matches: JoinPoint[] };

/** The frame cuts the rows at a photo's edge, more of them when the paper is skewed. */
const EDGE_ROW_COUNT = 3;
const EDGE_ROW_PENALTY = 0.05;
const UNMATCHED_ROW_PENALTY = 0.7;
/** Two readings of one row differ in a smaller share of their characters than this. */
const MAX_DIFFERENCE_SHARE = 0.2;
const MAX_JOIN_POINT_COUNT = 8;

function foldRow(row: TextRow): string {
  return foldText(row.text);
}

function scorePair(upperText: string, lowerText: string): number {
  const length = Math.max(upperText.length, lowerText.length, 1);
  const similarity =
    1 - distance(upperText, lowerText) / (MAX_DIFFERENCE_SHARE * length);
  // Short rows, such as `1 UN X 4,99`, recur by chance.
  return similarity > 0
    ? similarity * Math.min(1, length / 24)
    : Math.max(similarity, -UNMATCHED_ROW_PENALTY);
}

/** Aligns the end of `upperTexts` with each prefix of `lowerTexts`, allowing rows that only one photo has. */
function alignOverlaps(
  upperTexts: string[],
  lowerTexts: string[],
): Alignment[] {
  const getLowerPenalty = (index: number) =>
    index < EDGE_ROW_COUNT ? EDGE_ROW_PENALTY : UNMATCHED_ROW_PENALTY;
  const empty: Alignment = { score: 0, matches: [] };
  let alignments = [empty];
  for (const index of lowerTexts.keys())
    alignments.push({
      score: (alignments[index]?.score ?? 0) - getLowerPenalty(index),
      matches: [],
    });

  for (const [upperIndex, upperText] of upperTexts.entries()) {
    const upperPenalty =
      upperIndex >= upperTexts.length - EDGE_ROW_COUNT
        ? EDGE_ROW_PENALTY
        : UNMATCHED_ROW_PENALTY;
    const previousAlignments = alignments;
    alignments = [empty];
    for (const [lowerIndex, lowerText] of lowerTexts.entries()) {
      const diagonal = previousAlignments[lowerIndex] ?? empty;
      const above = previousAlignments[lowerIndex + 1] ?? empty;
      const left = alignments[lowerIndex] ?? empty;
      const pairScore = scorePair(upperText, lowerText);
      const options = [
        {
          score: diagonal.score + pairScore,
          matches:
            pairScore > 0
              ? [
                  ...diagonal.matches,
                  { upperEnd: upperIndex, lowerStart: lowerIndex },
                ]
              : diagonal.matches,
        },
        { score: above.score - upperPenalty, matches: above.matches },
        {
          score: left.score - getLowerPenalty(lowerIndex),
          matches: left.matches,
        },
      ];
      alignments.push(
        options.reduce((best, option) =>
          option.score > best.score ? option : best,
        ),
      );
    }
  }
  return alignments;
}

/** Scores how well the end of `upperRows` matches the start of `lowerRows`. A long row that is identical in both scores 1. */
export function scoreOverlap(
  upperRows: TextRow[],
  lowerRows: TextRow[],
): number {
  const alignments = alignOverlaps(
    upperRows.map(foldRow),
    lowerRows.map(foldRow),
  );
  return Math.max(...alignments.map(({ score }) => score));
}

/** Returns the share of `rows` that `otherRows` also has, and 0 without any. */
export function getSharedRowShare(
  rows: TextRow[],
  otherRows: TextRow[],
): number {
  const otherTexts = otherRows.map(foldRow);
  const isShared = (text: string) =>
    otherTexts.some((otherText) => scorePair(text, otherText) > 0);
  return meanBy(rows.map(foldRow), (text) => Number(isShared(text))) || 0;
}

/**
 * Lists the ways to join two consecutive photos, the most likely first. Each cuts in the middle of
 * an overlap, where both photos show whole rows. The last assumes no overlap.
 */
export function listJoinPoints(
  upperRows: TextRow[],
  lowerRows: TextRow[],
): JoinPoint[] {
  const overlaps = alignOverlaps(
    upperRows.map(foldRow),
    lowerRows.map(foldRow),
  ).filter(({ score }) => score > 0);
  const joinPointsByOffset = new Map<number, JoinPoint>();
  for (const { matches } of sortBy(overlaps, [({ score }) => -score])) {
    const joinPoint = matches[Math.floor(matches.length / 2)];
    if (
      joinPoint &&
      !joinPointsByOffset.has(joinPoint.upperEnd - joinPoint.lowerStart)
    )
      joinPointsByOffset.set(
        joinPoint.upperEnd - joinPoint.lowerStart,
        joinPoint,
      );
  }
  return [
    ...[...joinPointsByOffset.values()].slice(0, MAX_JOIN_POINT_COUNT),
    { upperEnd: upperRows.length, lowerStart: 0 },
  ];
}

/** `joinPoints[index]` joins `photos[index]` to the next photo. */
export function joinPhotos(
  photos: TextRow[][],
  joinPoints: JoinPoint[],
): TextRow[] {
  return photos.flatMap((rows, index) => {
    const start = joinPoints[index - 1]?.lowerStart ?? 0;
    const end = joinPoints[index]?.upperEnd ?? rows.length;
    // When the photos above and below overlap each other, the one above already has these rows.
    const repeatedCount = Math.max(
      0,
      (joinPoints[index - 2]?.lowerStart ?? 0) -
        (joinPoints[index - 1]?.upperEnd ?? 0),
    );
    return rows.slice(start + repeatedCount, end);
  });
}

/** Joins `photos`, given from top to bottom, at their most likely join points. */
export function mergePhotoRows(photos: TextRow[][]): TextRow[] {
  const joinPoints = windowed(photos, 2).flatMap(
    ([upperRows = [], lowerRows = []]) =>
      listJoinPoints(upperRows, lowerRows).slice(0, 1),
  );
  return joinPhotos(photos, joinPoints);
}
