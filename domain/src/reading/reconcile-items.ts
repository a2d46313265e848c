import { sortBy, sumBy, uniq } from "es-toolkit";

import { findCandidateWithTotal, type LineCandidate } from "./line-candidates";
import type { ParsedItem } from "./parse-items";
import { listAdjustments, type Totals } from "./totals";

export type ItemReconciliation = {
  /** The chosen reading of each item, or null when it has none. */
  choices: (LineCandidate | null)[];
  /** The line totals add up to an amount printed in the totals. */
  isReconciled: boolean;
  /** Some choices are not their items' most likely readings. */
  isRepaired: boolean;
  /** The items that the sum does not confirm, because their repair was a guess. */
  unconfirmedIndexes: number[];
};

/** Readings to use instead of the most likely ones, by item index. */
type Repair = { replacements: Map<number, LineCandidate>; cost: number };

/** A costlier repair is more likely a coincidence than a misreading. */
const MAX_REPAIR_COST = 5.5;
/** A costlier repair changes a digit about which the recogniser had no doubt. */
const MAX_TRUSTED_REPAIR_COST = 3.5;
const MIN_REPAIR_MARGIN = 1.5;
const MAX_REPAIR_COUNT = 2000;

export function sumLineTotals(choices: (LineCandidate | null)[]): number {
  return sumBy(choices, (choice) => choice?.lineTotalCents ?? 0);
}

export function sumDiscounts(
  items: ParsedItem[],
  choices: (LineCandidate | null)[],
): number {
  return sumBy(
    items,
    (item, index) =>
      item.evidence.discountCents + (choices[index]?.inlineDiscountCents ?? 0),
  );
}

/** Lists the sums of line totals that would explain a printed amount. */
function listTargetSums(totals: Totals, itemDiscountCents: number): number[] {
  const adjustments = [
    0,
    -itemDiscountCents,
    ...listAdjustments(totals, itemDiscountCents),
  ];
  return uniq(
    totals.printedCents.flatMap((cents) =>
      adjustments.map((adjustment) => cents - adjustment),
    ),
  );
}

/** Returns the cheapest combination of alternative readings for each change in the sum. */
function listRepairsBySumChange(items: ParsedItem[]): Map<number, Repair> {
  const repairs = new Map<number, Repair>([
    [0, { replacements: new Map(), cost: 0 }],
  ]);
  for (const [itemIndex, { candidates }] of items.entries()) {
    const [best, ...alternatives] = candidates;
    if (!best || best.isVerified || repairs.size > MAX_REPAIR_COUNT) continue;
    for (const [sumChange, repair] of [...repairs]) {
      for (const alternative of alternatives) {
        const cost = repair.cost + alternative.cost - best.cost;
        const nextChange =
          sumChange + alternative.lineTotalCents - best.lineTotalCents;
        if (
          cost > MAX_REPAIR_COST ||
          cost >= (repairs.get(nextChange)?.cost ?? Infinity)
        )
          continue;
        repairs.set(nextChange, {
          replacements: new Map(repair.replacements).set(
            itemIndex,
            alternative,
          ),
          cost,
        });
      }
    }
  }
  return repairs;
}

/** Lists the repairs in which one doubtful item takes the whole of `sumChange`. */
function listSingleItemRepairs(
  items: ParsedItem[],
  sumChange: number,
): Repair[] {
  const unpricedCount = items.filter(
    ({ candidates }) => candidates.length === 0,
  ).length;
  return items.flatMap(({ candidates: [best], evidence }, itemIndex) => {
    if (best?.isVerified || unpricedCount > (best ? 0 : 1)) return [];
    // Numbers that gave no reading, such as `000`, are no evidence against any total.
    const candidate = findCandidateWithTotal(
      best ? evidence : { ...evidence, assignments: [] },
      (best?.lineTotalCents ?? 0) + sumChange,
    );
    return candidate
      ? [
          {
            replacements: new Map([[itemIndex, candidate]]),
            cost: candidate.cost - (best?.cost ?? 0),
          },
        ]
      : [];
  });
}

/**
 * Lists the items that an alternative repair changes otherwise. A repair without strong evidence can cancel
 * any other misreading, so after it the sum confirms no item that does not multiply as it was read.
 */
function listUnconfirmedIndexes(
  items: ParsedItem[],
  repair: Repair,
  alternatives: Repair[],
): number[] {
  if (repair.cost > MAX_TRUSTED_REPAIR_COST)
    return items.flatMap(({ candidates: [best] }, index) =>
      best?.isVerified ? [] : [index],
    );
  const closeRepairs = [
    repair,
    ...alternatives.filter(
      ({ cost }) => cost < repair.cost + MIN_REPAIR_MARGIN,
    ),
  ];
  const changedIndexes = uniq(
    closeRepairs.flatMap(({ replacements }) => [...replacements.keys()]),
  );
  const isAmbiguous = (index: number) =>
    new Set(
      closeRepairs.map(
        ({ replacements }) => replacements.get(index)?.lineTotalCents,
      ),
    ).size > 1;
  return changedIndexes.filter(isAmbiguous);
}

function listTopCandidates(items: ParsedItem[]): (LineCandidate | null)[] {
  return items.map(({ candidates }) => candidates[0] ?? null);
}

/** Lists how far the items' most likely readings are from each sum that would explain a printed amount. */
function listSumChanges(items: ParsedItem[], totals: Totals): number[] {
  const choices = listTopCandidates(items);
  const sumCents = sumLineTotals(choices);
  return listTargetSums(totals, sumDiscounts(items, choices)).map(
    (target) => target - sumCents,
  );
}

/** True when the items add up to a printed amount without any repair. */
export function isExactSum(items: ParsedItem[], totals: Totals): boolean {
  return listSumChanges(items, totals).includes(0);
}

/** Chooses the most likely readings of the items that add up to the receipt's total. */
export function reconcileItems(
  items: ParsedItem[],
  totals: Totals,
): ItemReconciliation {
  const choices = listTopCandidates(items);
  const unrepaired = { choices, isRepaired: false, unconfirmedIndexes: [] };
  const sumChanges = listSumChanges(items, totals);
  if (sumChanges.includes(0)) return { ...unrepaired, isReconciled: true };

  const repairsBySumChange = listRepairsBySumChange(items);
  const repairs = sumChanges.flatMap((sumChange) =>
    [
      repairsBySumChange.get(sumChange) ?? [],
      listSingleItemRepairs(items, sumChange),
    ].flat(),
  );
  const [repair, ...alternatives] = sortBy(repairs, ["cost"]);
  if (!repair || repair.cost > MAX_REPAIR_COST)
    return { ...unrepaired, isReconciled: false };
  return {
    choices: choices.map(
      (choice, index) => repair.replacements.get(index) ?? choice,
    ),
    isReconciled: true,
    isRepaired: true,
    unconfirmedIndexes: listUnconfirmedIndexes(items, repair, alternatives),
  };
}
