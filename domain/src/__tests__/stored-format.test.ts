import { z } from "zod";

import {
  getFormatVersion,
  parseStoredValue,
  withMigrations,
} from "../stored-format";

const priceSchema = withMigrations(z.object({ cents: z.int() }), [
  ({ text }) => ({ reais: Number(text) }),
  ({ reais }) => ({ cents: Number(reais) * 100 }),
]);

test("each migration raises the version by one", () => {
  expect(getFormatVersion(priceSchema)).toBe(3);
});

test.each([
  [1, { text: "5" }],
  [2, { reais: 5 }],
  [3, { cents: 500 }],
  [4, { cents: 500, currency: "BRL" }],
])("a value of version %i opens in the current format", (version, value) => {
  expect(parseStoredValue(priceSchema, value, version)).toEqual({ cents: 500 });
});
