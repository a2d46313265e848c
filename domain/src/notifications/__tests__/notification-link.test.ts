import fc from "fast-check";

import {
  formatNotificationLink,
  type NotificationLink,
  parseNotificationLink,
} from "../notification-link";

const SEED = 20270320;

const id = fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9_-]{0,40}$/);
const link: fc.Arbitrary<NotificationLink> = fc.oneof(
  fc.record({ screen: fc.constantFrom("receipt", "product"), id }),
  fc.record({ screen: fc.constant("list"), id, inviteCode: id }),
);

test("every link survives formatting and parsing", () => {
  fc.assert(
    fc.property(link, (value) => {
      expect(parseNotificationLink(formatNotificationLink(value))).toEqual(
        value,
      );
    }),
    { seed: SEED },
  );
});

test("a link with inserted text is refused, or is still one of the three forms", () => {
  const insertion = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("/", "..", "?", "#", "&x=1", "%2F", "\n", "?invite=", "//"),
  );
  fc.assert(
    fc.property(link, fc.nat(60), insertion, (value, index, inserted) => {
      const original = formatNotificationLink(value);
      const text = original.slice(0, index) + inserted + original.slice(index);
      const parsed = parseNotificationLink(text);
      if (parsed === null) return;
      expect(formatNotificationLink(parsed)).toBe(text);
      expect(text).toMatch(
        /^((receipt|product)\/[\w-]+|list\/[\w-]+\?invite=[\w-]+)$/,
      );
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test.each([
  "delete-account",
  "store/1",
  "/product/1",
  "product/",
  "product/1/extra",
  "product/1?invite=code",
  "list/1",
  "list/1?invite=",
  "https://notinha.example/product/1",
  `product/${"a".repeat(201)}`,
  42,
  null,
])("%j is refused", (value) => {
  expect(parseNotificationLink(value)).toBeNull();
});
