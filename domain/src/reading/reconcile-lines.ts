import { minBy, sumBy, uniq } from "es-toolkit";

import { findCandidateWithTotal, type LineCandidate } from "./line-candidates";
import { parseCents } from "./number-tokens";
import type { ParsedItem } from "./parse-items";
import { listAdjustments, type Totals } from "./totals";

export type Reconciliation = {
  /** The chosen reading of each item, or null when it has none. */
  choices: (LineCandidate | null)[];
  /** The line totals add up to an amount printed in the totals. */
  isReconciled: boolean;
};

/** Readings to use instead of the most likely ones, by item index. */
type Repair = { replacements: Map<number, LineCandidate>; cost: number };

/** A costlier repair is more likely a coincidence than a misreading. */
const MAX_REPAIR_COST = 5.5;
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
    if (!best || repairs.size > MAX_REPAIR_COUNT) continue;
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
  return items.flatMap(({ candidates: [best], evidence }, itemIndex) => {
    if (!best || best.isVerified) return [];
    const candidate = findCandidateWithTotal(
      evidence,
      best.lineTotalCents + sumChange,
    );
    return candidate
      ? [
          {
            replacements: new Map([[itemIndex, candidate]]),
            cost: candidate.cost - best.cost,
          },
        ]
      : [];
  });
}

/** Chooses the most likely readings of the items that add up to the receipt's total. */
export function reconcileLines(
  items: ParsedItem[],
  totals: Totals,
): Reconciliation {
  const choices = items.map(({ candidates }) => candidates[0] ?? null);
  const discountCents = sumDiscounts(items, choices);
  const sumCents = sumLineTotals(choices);
  const sumChanges = listTargetSums(totals, discountCents).map(
    (target) => target - sumCents,
  );
  const paidCents = totals.paymentTokens.map(parseCents);
  const isPaid = listAdjustments(totals, discountCents).some((adjustment) =>
    paidCents.includes(sumCents + adjustment),
  );
  if (sumChanges.includes(0) || isPaid) return { choices, isReconciled: true };

  const repairsBySumChange = listRepairsBySumChange(items);
  const repairs = sumChanges.flatMap((sumChange) =>
    [
      repairsBySumChange.get(sumChange) ?? [],
      listSingleItemRepairs(items, sumChange),
    ].flat(),
  );
  const repair = minBy(repairs, ({ cost }) => cost);
  if (!repair || repair.cost > MAX_REPAIR_COST)
    return { choices, isReconciled: false };
  return {
    choices: choices.map(
      (choice, index) => repair.replacements.get(index) ?? choice,
    ),
    isReconciled: true,
  };
}
