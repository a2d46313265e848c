import { distance } from "fastest-levenshtein";

import {
  isMarkedQuantity,
  type NumberToken,
  parseCents,
  parseNumber,
} from "./number-tokens";
import type { CharacterProbabilities } from "./text-row";

// Costs throughout the reader approximate negative log probabilities: 0 is expected, 2 is unusual
// and 5 is rare.
const MIN_SUBSTITUTION_COST = 0.7;
const MAX_SUBSTITUTION_COST = 5;
const DOUBT_DISCOUNT = 2;
/** Below 1 because the recogniser is overconfident. */
const ODDS_WEIGHT = 0.6;
const MISSING_DIGIT_COST = 4.5;
const MISSING_SEPARATOR_COST = 1;
const EXTRA_CHARACTER_COST = 4.5;
const TRAILING_SYMBOL_COST = 0.7;
/** The cost of a token that has nothing to do with the value. */
const UNRELATED_TOKEN_COST = 8;
const MAX_EDIT_COUNT = 2;

function getSubstitutionCost(
  actual: string,
  expected: string,
  probabilities: CharacterProbabilities = {},
): number {
  if (actual === expected) return 0;
  // A doubtful character can be any other, even one that the recogniser did not list.
  const actualProbability = probabilities[actual] ?? 0;
  const unlistedCost =
    MAX_SUBSTITUTION_COST - DOUBT_DISCOUNT * (1 - actualProbability);
  const expectedProbability = probabilities[expected];
  if (!expectedProbability) return unlistedCost;
  return Math.min(
    unlistedCost,
    MIN_SUBSTITUTION_COST +
      ODDS_WEIGHT *
        Math.log(Math.max(1, actualProbability / expectedProbability)),
  );
}

/** An edit distance from `token` to `expected`, weighted by the recogniser's alternatives. */
function computeEditCost(token: NumberToken, expected: string): number {
  if (token.text === expected) return 0;
  if (distance(token.text, expected) > MAX_EDIT_COUNT)
    return UNRELATED_TOKEN_COST;
  const getMissingCost = (character: string) =>
    character === "," ? MISSING_SEPARATOR_COST : MISSING_DIGIT_COST;
  let costs = [0];
  for (const character of expected)
    costs.push((costs.at(-1) ?? 0) + getMissingCost(character));
  for (const [tokenIndex, actual] of [...token.text].entries()) {
    const previousCosts = costs;
    costs = [(previousCosts[0] ?? 0) + EXTRA_CHARACTER_COST];
    for (const [index, character] of [...expected].entries()) {
      costs.push(
        Math.min(
          (previousCosts[index] ?? 0) +
            getSubstitutionCost(
              actual,
              character,
              token.probabilities[tokenIndex],
            ),
          (previousCosts[index + 1] ?? 0) + EXTRA_CHARACTER_COST,
          (costs[index] ?? 0) + getMissingCost(character),
        ),
      );
    }
  }
  return Math.min(UNRELATED_TOKEN_COST, costs.at(-1) ?? 0);
}

function formatDecimal(value: number, decimalCount: number): string {
  return value.toFixed(decimalCount).replace(".", ",");
}

/** Returns the cost of the printer having printed `cents` where the recogniser read `token`. */
export function getAmountCost(token: NumberToken, cents: number): number {
  // An amount can have leading zeros.
  if (token.decimalCount === 2 && parseCents(token) === cents) return 0;
  // Unit prices can have fewer or more than two decimals.
  if (
    token.decimalCount > 0 &&
    token.decimalCount !== 2 &&
    !token.isRowEnd &&
    Math.abs(parseNumber(token) * 100 - cents) < 1
  )
    return 0;
  if (token.isRowEnd && token.decimalCount === 3 && parseCents(token) === cents)
    return TRAILING_SYMBOL_COST;
  const decimalCount = token.isRowEnd ? 2 : Math.max(2, token.decimalCount);
  return computeEditCost(token, formatDecimal(cents / 100, decimalCount));
}

/** Returns the cost of the printer having printed `qty`, with any number of decimals, where the recogniser read `token`. */
export function getQuantityCost(token: NumberToken, qty: number): number {
  // A leading zero without a unit or a sign can be the rest of a weight, as in `0586`.
  if (parseNumber(token) === qty && isMarkedQuantity(token)) return 0;
  const spellings = [0, 1, 2, 3, 4]
    .filter((decimalCount) => Number(qty.toFixed(decimalCount)) === qty)
    .map((decimalCount) => formatDecimal(qty, decimalCount));
  return spellings.includes(token.text)
    ? 0
    : Math.min(
        ...spellings.map((spelling) => computeEditCost(token, spelling)),
      );
}
