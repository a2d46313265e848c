import { range, sumBy, windowed } from "es-toolkit";

import { listFieldAssignments } from "./assign-fields";
import type { ClassifiedRow } from "./classify-row";
import { groupItems, type ItemBlock } from "./group-items";
import { parseSequenceNumber } from "./item-text";
import {
  type AmountEvidence,
  type LineCandidate,
  listLineCandidates,
} from "./line-candidates";
import { cleanNumbers, findLastAmount, parseCents } from "./number-tokens";
import type { RecognizedText } from "./text-row";

export type ParsedItem = ItemBlock & {
  /** The cleaned rows of each attempt. */
  attempts: RecognizedText[][];
  sequenceNumber: number | null;
  evidence: AmountEvidence;
  /** The most likely first. Empty when no amount was read. */
  candidates: LineCandidate[];
};

export type ParsedItems = {
  /** Without the cancelled ones. */
  items: ParsedItem[];
  /** The printed item numbers, including those of cancelled items. Empty when there are none. */
  sequenceNumbers: (number | null)[];
  surchargeCents: number;
};

const ITEM_REFERENCE = /[I1T]TE[MNH]\W*(\d{1,3})(?![\d.,])/;

function listSequenceNumbers(blocks: ItemBlock[]): (number | null)[] {
  const numbers = blocks.map(({ rows }) =>
    parseSequenceNumber(
      rows.find((row) => row.hasDescription || row.startsWithCode)?.text ?? "",
    ),
  );
  const consecutiveCount = windowed([0, ...numbers], 2).filter(
    ([previous, next]) => typeof previous === "number" && next === previous + 1,
  ).length;
  return consecutiveCount >= blocks.length / 3 ? numbers : [];
}

function getAmountCents(row: ClassifiedRow): number {
  const token = row.hasAmount
    ? row.attempts.map(findLastAmount).find((amount) => amount !== null)
    : null;
  return token ? parseCents(token) : 0;
}

/** A discount row can go on to the net total, as in `Desconto -1,99 8,90`. */
function getDiscountCents(row: ClassifiedRow): number {
  const negativeAmount = /-\s*(?:R[$S] ?)?(\d+)[.,](\d\d)(?!\d? ?%)/.exec(
    row.text,
  );
  return negativeAmount
    ? Number(negativeAmount.slice(1).join(""))
    : getAmountCents(row);
}

/** Moves each adjustment that names an item (`Desconto no item 7`) to that item. */
function resolveAdjustments(
  blocks: ItemBlock[],
  sequenceNumbers: (number | null)[],
): ItemBlock[] {
  const resolvedBlocks = blocks.map(({ rows }): ItemBlock => ({
    rows,
    adjustmentRows: [],
  }));
  for (const [blockIndex, block] of blocks.entries()) {
    for (const row of block.adjustmentRows) {
      const itemNumber = Number(ITEM_REFERENCE.exec(row.text)?.[1]);
      const namedIndex =
        sequenceNumbers.length > 0
          ? sequenceNumbers.indexOf(itemNumber)
          : itemNumber - 1;
      // Without a number, a cancellation refers to the latest item with its amount.
      const amountText =
        row.kind === "cancellation"
          ? findLastAmount(row.attempts[0])?.text
          : undefined;
      const amountIndex = blocks
        .slice(0, blockIndex + 1)
        .findLastIndex(
          ({ rows }) =>
            amountText &&
            rows.some(
              ({ attempts }) =>
                findLastAmount(attempts[0])?.text === amountText,
            ),
        );
      const isNamed =
        namedIndex >= 0 &&
        namedIndex <= blockIndex &&
        (sequenceNumbers.length > 0 || amountIndex === -1) &&
        (sequenceNumbers.length > 0 || row.kind === "cancellation");
      resolvedBlocks[
        isNamed ? namedIndex : amountIndex === -1 ? blockIndex : amountIndex
      ]?.adjustmentRows.push(row);
    }
  }
  return resolvedBlocks;
}

function parseItem(
  block: ItemBlock,
  sequenceNumber: number | null,
): ParsedItem {
  const attemptCount = Math.max(
    ...block.rows.map((row) => row.attempts.length),
  );
  const attempts = range(attemptCount).map((index) =>
    block.rows.map((row) =>
      cleanNumbers(row.attempts[index] ?? row.attempts[0]),
    ),
  );
  const evidence = {
    attempts: attempts.map(listFieldAssignments),
    discountCents: sumBy(
      block.adjustmentRows.filter(({ kind }) => kind !== "surcharge"),
      getDiscountCents,
    ),
  };
  return {
    ...block,
    attempts,
    sequenceNumber,
    evidence,
    candidates: listLineCandidates(evidence),
  };
}

export function parseItems(itemRows: ClassifiedRow[]): ParsedItems {
  const blocks = groupItems(itemRows);
  const sequenceNumbers = listSequenceNumbers(blocks);
  return {
    items: resolveAdjustments(blocks, sequenceNumbers).flatMap(
      (block, index) =>
        block.adjustmentRows.some(({ kind }) => kind === "cancellation")
          ? []
          : [parseItem(block, sequenceNumbers[index] ?? null)],
    ),
    sequenceNumbers,
    surchargeCents: sumBy(
      itemRows.filter(({ kind }) => kind === "surcharge"),
      getAmountCents,
    ),
  };
}
