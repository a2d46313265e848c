import fc from "fast-check";

import { cleanText, createTextSchema } from "../text";

const nameSchema = createTextSchema(20).min(1);

test.each(["\u200b", "\uf8ff", "\u200d", "\u3164", "\ufe0f", " \n", "a\ud83d"])(
  "%j is refused",
  (text) => {
    expect(nameSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  [" Pa\u0303o \n de\u200b  mel ", "Pão de mel"],
  ["bolo 👩\u200d🍳", "bolo 👩\u200d🍳"],
])("%j is stored as %j", (text, expected) => {
  expect(nameSchema.parse(text)).toBe(expected);
});

test("cleaning clean text changes nothing", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
    }),
    { seed: 1 },
  );
});
