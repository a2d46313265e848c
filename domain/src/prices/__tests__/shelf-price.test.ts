import { addLocalDays } from "../../calendar";
import { parseSizeInput, suggestKinds } from "../shelf-item-input";
import {
  judgeShelfPrice,
  selectShelfBasis,
  type ShelfBasis,
  type ShelfItem,
  type ShelfReferences,
} from "../shelf-price";

const TODAY = "2027-03-20";
const PACK: ShelfItem = { unit: "un", size: { amount: 500, unit: "g" } };

function buildPrices(amounts: number[], ageInDays = 0) {
  const observedAt = addLocalDays(TODAY, -ageInDays);
  return amounts.map((unitPriceCents) => ({
    unitPriceCents,
    observedAt,
    unit: "kg" as const,
  }));
}

function selectBasis(
  references: Partial<ShelfReferences>,
  [ownPrice = null] = buildPrices([]),
  item = PACK,
) {
  return selectShelfBasis(
    item,
    { productReferences: [], kindReferences: [], ...references },
    ownPrice,
    TODAY,
  );
}

describe("the basis", () => {
  const threePrices = buildPrices([900, 1000, 1100]);

  test("leaves out older prices when three are current", () => {
    expect(
      selectBasis({
        productReferences: [...threePrices, ...buildPrices([500], 8)],
      }),
    ).toMatchObject({ referenceCents: [900, 1000, 1100], dayCount: 7 });
  });

  test("extends to 30 days when fewer are current", () => {
    expect(
      selectBasis({ productReferences: buildPrices([900, 1000, 1100], 30) }),
    ).toMatchObject({ type: "product", dayCount: 30 });
  });

  test("is absent with two prices", () => {
    expect(
      selectBasis({ productReferences: buildPrices([900, 1000]) }),
    ).toBeNull();
  });

  test.each([
    [90, "own"],
    [91, "kind"],
  ])("with a purchase %i days old and the kind's prices is %s", (age, type) => {
    expect(
      selectBasis({ kindReferences: threePrices }, buildPrices([950], age)),
    ).toMatchObject({ type });
  });

  test.each([
    ["of unknown size", null],
    ["in litres", { amount: 500, unit: "ml" as const }],
  ])("is never prices per kg for a pack %s", (_name, size) => {
    expect(
      selectBasis({ kindReferences: threePrices }, [], { unit: "un", size }),
    ).toBeNull();
  });
});

describe("against a median of 10.00", () => {
  const basis: ShelfBasis = {
    type: "product",
    unit: "un",
    referenceCents: [800, 1000, 1500],
    dayCount: 7,
  };

  test.each([
    [950, "good"],
    [951, "typical"],
    [1049, "typical"],
    [1050, "high"],
  ])("%i is %s", (priceCents, grade) => {
    expect(judgeShelfPrice(PACK, priceCents, basis).grade).toBe(grade);
  });

  test("a pack is compared with its kind per kilogram", () => {
    expect(
      judgeShelfPrice(PACK, 600, { ...basis, type: "kind", unit: "kg" }),
    ).toMatchObject({ grade: "high", comparedCents: 1200, higherCount: 1 });
  });
});

test.each([
  ["1,5", "l", { amount: 1500, unit: "ml" }],
  ["0.4", "kg", { amount: 400, unit: "g" }],
  ["0", "g", null],
  ["abc", "g", null],
] as const)("the size %s %s is %j", (amountText, unit, expected) => {
  expect(parseSizeInput(amountText, unit)).toEqual(expected);
});

test.each([
  ["cafe", "Café"],
  ["FEIJAO PRETO", "Feijão Preto"],
  ["deterg", "Detergente"],
])("%s suggests %s", (text, kind) => {
  expect(suggestKinds(text)).toContain(kind);
});
