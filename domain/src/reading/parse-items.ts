import { sumBy, windowed } from "es-toolkit";

import { listFieldAssignments } from "./assign-fields";
import type { ClassifiedRow } from "./classify-row";
import { groupItemRows, type ItemBlock } from "./item-blocks";
import { resolveAdjustments } from "./item-adjustments";
import { parseSequenceNumber } from "./item-text";
import {
  type AmountEvidence,
  type LineCandidate,
  listLineCandidates,
} from "./line-candidates";
import { cleanNumbers } from "./clean-numbers";
import { findLastAmount, parseCents } from "./number-tokens";
import type { RecognizedText } from "./text-row";

export type ParsedItem = ItemBlock & {
  cleanedRows: RecognizedText[];
  isNumbered: boolean;
  evidence: AmountEvidence;
  /** The most likely first. Empty when no amount was read. */
  candidates: LineCandidate[];
};

export type ParsedItems = {
  /** Without the cancelled ones. */
  items: ParsedItem[];
  /** The item numbers skip some, so part of the list is in no photo or was not read. */
  hasSequenceGap: boolean;
  /** Empty when the items are not numbered. */
  sequenceNumbers: (number | null)[];
  surchargeCents: number;
};

/** Returns an empty list when the first numbers of the items do not count up, and so are codes. */
function listSequenceNumbers(blocks: ItemBlock[]): (number | null)[] {
  const numbers = blocks.map(({ rows }) =>
    parseSequenceNumber(
      rows.find((row) => row.hasDescription || row.startsWithCode)?.text ?? "",
    ),
  );
  const consecutivePairs = windowed([0, ...numbers], 2).filter(
    ([previous, next]) => typeof previous === "number" && next === previous + 1,
  );
  return consecutivePairs.length >= blocks.length / 3 ? numbers : [];
}

/** A misread number breaks the sequence twice, so only a gap between two consecutive pairs counts. */
function hasGap(sequenceNumbers: (number | null)[]): boolean {
  return windowed(
    [-1, 0, ...sequenceNumbers.map((number) => number ?? NaN)],
    4,
  ).some(
    ([first = NaN, second = NaN, third = NaN, fourth = NaN]) =>
      second === first + 1 && third > second + 1 && fourth === third + 1,
  );
}

function parseItem(
  block: ItemBlock,
  discountCents: number,
  isNumbered: boolean,
): ParsedItem {
  const cleanedRows = block.rows.map(cleanNumbers);
  const evidence = {
    assignments: listFieldAssignments(cleanedRows),
    discountCents,
  };
  return {
    ...block,
    cleanedRows,
    isNumbered,
    evidence,
    candidates: listLineCandidates(evidence),
  };
}

export function parseItems(itemRows: ClassifiedRow[]): ParsedItems {
  const blocks = groupItemRows(itemRows);
  const sequenceNumbers = listSequenceNumbers(blocks);
  const adjustments = resolveAdjustments(blocks, sequenceNumbers);
  const surcharges = itemRows
    .filter(({ kind }) => kind === "surcharge")
    .map(findLastAmount);
  return {
    items: blocks.flatMap((block, index) => {
      const adjustment = adjustments[index];
      return adjustment && !adjustment.isCancelled
        ? [
            parseItem(
              block,
              adjustment.discountCents,
              sequenceNumbers.length > 0,
            ),
          ]
        : [];
    }),
    sequenceNumbers,
    hasSequenceGap: hasGap(sequenceNumbers),
    surchargeCents: sumBy(surcharges, (token) =>
      token ? parseCents(token) : 0,
    ),
  };
}
