import fc from "fast-check";

import { addLocalDays } from "../../calendar";
import { isOutlier, judgeSamples, type PriceSample } from "../outliers";

type SampleFields = Partial<PriceSample> & { ageInDays?: number };

let sampleCount = 0;

/** By default each sample is a later purchase than the one before, by a new account at a new store. */
function buildSample(
  unitPriceCents: number,
  { ageInDays = 0, ...fields }: SampleFields = {},
): PriceSample {
  const id = String(sampleCount++).padStart(6, "0");
  const observedAt = addLocalDays("2027-03-20", -ageInDays);
  return {
    id,
    observedAt,
    orderKey: `${observedAt} ${id}`,
    regionId: "41",
    storeId: id,
    accountId: id,
    unitPriceCents,
    edited: false,
    isApproved: false,
    hidden: false,
    ...fields,
  };
}

function buildSamples(amounts: number[], fields?: SampleFields): PriceSample[] {
  return amounts.map((amount) => buildSample(amount, fields));
}

function listHiddenAmounts(...samples: (PriceSample | PriceSample[])[]) {
  return judgeSamples(samples.flat())
    .filter(({ hidden }) => hidden)
    .map(({ unitPriceCents }) => unitPriceCents);
}

test.each([
  [3000, 1000, false],
  [3001, 1000, true],
  [334, 1000, false],
  [333, 1000, true],
  [1, null, false],
])("isOutlier(%i, %s) is %s", (unitPriceCents, medianCents, expected) => {
  expect(isOutlier(unitPriceCents, medianCents)).toBe(expected);
});

test("of two prices that contradict each other, the later purchase is hidden", () => {
  expect(listHiddenAmounts(buildSamples([1000, 3001]))).toEqual([3001]);
});

test.each([
  ["three accounts", {}],
  ["one account at three stores", { accountId: "ana" }],
])("the prices of %s outnumber a wrong first one", (_name, fields) => {
  expect(
    listHiddenAmounts(
      buildSample(399),
      buildSamples([3990, 3790, 4190], fields),
    ),
  ).toEqual([399]);
});

test("one account's many purchases do not outnumber two accounts", () => {
  expect(
    listHiddenAmounts(
      buildSamples([300, 300, 300], { accountId: "ana" }),
      buildSamples([1000, 1400]),
    ),
  ).toEqual([300, 300, 300]);
});

test("a hidden price does not judge those that follow its own evidence", () => {
  expect(
    listHiddenAmounts(
      buildSample(3990, { ageInDays: 35 }),
      buildSample(399, { ageInDays: 25 }),
      buildSample(3990),
    ),
  ).toEqual([399]);
});

test("prices more than 30 days apart do not judge each other", () => {
  expect(
    listHiddenAmounts(buildSample(1000, { ageInDays: 31 }), buildSample(300)),
  ).toEqual([]);
});

test("an approved outlier hides no earlier price", () => {
  expect(
    listHiddenAmounts(
      buildSample(1000),
      buildSample(100, { isApproved: true }),
    ),
  ).toEqual([]);
});

describe("in a region without other prices", () => {
  const otherRegion = { regionId: "35" };

  test("four prices elsewhere decide nothing", () => {
    expect(
      listHiddenAmounts(
        buildSamples([99, 99, 99, 99], otherRegion),
        buildSample(300),
      ),
    ).toEqual([]);
  });

  test("five prices elsewhere decide", () => {
    expect(
      listHiddenAmounts(
        buildSample(300),
        buildSamples([99, 99, 99, 99, 99], otherRegion),
      ),
    ).toEqual([300]);
  });

  test("its first visible price replaces the national median", () => {
    expect(
      listHiddenAmounts(
        buildSamples([99, 99, 99, 99, 99], otherRegion),
        buildSamples([450, 250]),
      ),
    ).toEqual([]);
  });
});

describe("with a median of 10.00", () => {
  const usual = buildSamples([1000, 1000, 1000, 1000, 1000]);

  test.each([
    ["another account within 25%", 250, {}, []],
    ["another account beyond 25%", 251, {}, [200, 251]],
    ["the same account", 200, { accountId: "ana" }, [200, 200]],
    ["an edited price", 200, { edited: true }, [200, 200]],
    ["another region", 200, { regionId: "35" }, [200, 200]],
    ["a price 31 days older", 200, { ageInDays: 31 }, [200]],
  ])("confirmation of 2.00 by %s", (_name, amount, fields, expected) => {
    expect(
      listHiddenAmounts(
        usual,
        buildSample(200, { accountId: "ana" }),
        buildSample(amount, fields),
      ),
    ).toEqual(expected);
  });

  test.each([
    [800, []],
    [799, [799]],
    [3001, [3001]],
  ])("an edited price of %i hides %j", (amount, expected) => {
    expect(
      listHiddenAmounts(usual, buildSample(amount, { edited: true })),
    ).toEqual(expected);
  });

  test("another account's printed price shows a low edited one", () => {
    expect(
      listHiddenAmounts(
        usual,
        buildSample(600, { edited: true }),
        buildSample(650),
      ),
    ).toEqual([]);
  });

  test("the same account's printed price does not show a low edited one", () => {
    expect(
      listHiddenAmounts(
        usual,
        buildSample(600, { edited: true, accountId: "ana" }),
        buildSample(650, { accountId: "ana" }),
      ),
    ).toEqual([600]);
  });
});

describe("for any samples", () => {
  const samplesArbitrary = fc.array(
    fc
      .record({
        unitPriceCents: fc.constantFrom(100, 120, 350, 1000, 1200, 3500),
        ageInDays: fc.nat(70),
        regionId: fc.constantFrom("41", "35"),
        accountId: fc.constantFrom("ana", "bia", "caio"),
        edited: fc.boolean(),
        hidden: fc.boolean(),
      })
      .map((fields) => buildSample(fields.unitPriceCents, fields)),
    { maxLength: 30, size: "max" },
  );

  function listHiddenIds(samples: PriceSample[]): string[] {
    return judgeSamples(samples)
      .filter(({ hidden }) => hidden)
      .map(({ id }) => id)
      .sort();
  }

  test("neither their order nor their earlier verdicts change the result", () => {
    const property = fc.property(samplesArbitrary, (samples) => {
      expect(listHiddenIds(judgeSamples(samples).reverse())).toEqual(
        listHiddenIds(samples),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test("edited prices change no verdict on a printed one", () => {
    const property = fc.property(samplesArbitrary, (samples) => {
      const printed = samples.filter(({ edited }) => !edited);
      expect(listHiddenIds(printed)).toEqual(
        listHiddenIds(samples).filter((id) =>
          printed.some((sample) => sample.id === id),
        ),
      );
    });
    fc.assert(property, { seed: 2 });
  });
});
