import {
  buildReadyReceipt,
  buildReceiptDetail,
  buildReceiptLine,
  REVIEW_TIME,
} from "@/test/support/review-factories";
import { buildStore } from "@/test/support/store-factories";

import { createStoreChoice, preparePublication } from "../publication";
import { createReviewDraft, type ReviewDraft } from "../review-draft";

const detail = buildReceiptDetail({
  accessKeyMonth: "2027-03",
  lines: [
    buildReceiptLine({ id: "clear" }),
    buildReceiptLine({ id: "doubtful", confidence: 0.3 }),
  ],
});
const draft = createReviewDraft(buildReadyReceipt(), detail, true);

test("an unconfirmed doubtful line is published as private", () => {
  expect(preparePublication(draft, detail, REVIEW_TIME)).toMatchObject({
    input: {
      lines: [
        { id: "clear", shared: true },
        { id: "doubtful", shared: false },
      ],
    },
  });
});

test.each<[string, Partial<ReviewDraft>]>([
  ["storeMissing", { storeSelection: null }],
  ["dateMissing", { purchasedAt: null }],
  ["purchaseDateInFuture", { purchasedAt: "2027-03-21" }],
  ["purchaseDateOutsideKeyMonth", { purchasedAt: "2027-02-20" }],
  ["linesMissing", { lines: [] }],
])("publication is blocked by %s", (blocker, changes) => {
  expect(
    preparePublication({ ...draft, ...changes }, detail, REVIEW_TIME),
  ).toEqual({ blocker });
});

test("a new store's approximate location is not sent as a pin", () => {
  const store = {
    ...buildStore({
      name: "Mercado Boa Vista",
      address: "Rua das Araucárias, 410",
      locationPrecision: "city",
    }),
    id: null,
  };

  expect(createStoreChoice({ store, pin: null })).toEqual({
    type: "new",
    name: "Mercado Boa Vista",
    address: "Rua das Araucárias, 410",
    cityId: "4106902",
    pin: null,
  });
});
