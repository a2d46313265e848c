import {
  buildReadyReceipt,
  buildReceiptDetail,
  buildReceiptLine,
} from "@/test/support/review-factories";

import type { ReceiptLine } from "../../receipt";
import {
  applyPrivateDefaults,
  chooseProduct,
  confirmAmounts,
  createReviewDraft,
  hasOpenQuestion,
  insertLine,
  isLineShared,
  type LineValues,
  removeLine,
  type ReviewDraft,
  saveLine,
  setLineShared,
  setReceiptShared,
} from "../review-draft";

const LINES = ["rice", "beans", "medicine"].map((id) =>
  buildReceiptLine({ id }),
);
const SOAP: LineValues = {
  productId: null,
  productName: "Sabão",
  category: "other",
  qty: 2,
  unit: "un",
  unitPriceCents: 350,
};

function createDraft(
  lines: ReceiptLine[] = LINES,
  defaultShare = true,
): ReviewDraft {
  return createReviewDraft(
    buildReadyReceipt(),
    buildReceiptDetail({ lines }),
    defaultShare,
  );
}

function listSharedIds(draft: ReviewDraft): string[] {
  return draft.lines
    .filter((line) => isLineShared(draft, line))
    .map(({ id }) => id);
}

describe("sharing", () => {
  test("every line starts shared when the default is on", () => {
    expect(listSharedIds(createDraft())).toEqual(["rice", "beans", "medicine"]);
  });

  test("no line starts shared when the default is off", () => {
    expect(listSharedIds(createDraft(LINES, false))).toEqual([]);
  });

  test("a private line stays private when the receipt is switched off and on", () => {
    const draft = setLineShared(createDraft(), "medicine", false);

    const toggled = setReceiptShared(setReceiptShared(draft, false), true);

    expect(listSharedIds(toggled)).toEqual(["rice", "beans"]);
  });

  test("sharing one line of a private receipt shares no other line", () => {
    const draft = setLineShared(createDraft(LINES, false), "beans", true);

    expect(listSharedIds(draft)).toEqual(["beans"]);
  });

  test("switching the receipt on after every line was switched off shares them all", () => {
    const draft = setLineShared(
      createDraft([buildReceiptLine()]),
      "coffee",
      false,
    );

    expect(listSharedIds(setReceiptShared(draft, true))).toEqual(["coffee"]);
  });
});

describe("a doubtful line", () => {
  const draft = createDraft([buildReceiptLine({ confidence: 0.4 })]);

  test("is not shared by the receipt's switch", () => {
    expect(listSharedIds(setReceiptShared(draft, true))).toEqual([]);
  });

  test("is not shared by choosing its product", () => {
    expect(listSharedIds(chooseProduct(draft, "coffee", SOAP))).toEqual([]);
  });

  test("is shared once its amounts are confirmed", () => {
    expect(listSharedIds(confirmAmounts(draft, "coffee"))).toEqual(["coffee"]);
  });

  test("is shared once the user saves it", () => {
    expect(listSharedIds(saveLine(draft, "coffee", SOAP))).toEqual(["coffee"]);
  });
});

test("choosing a candidate answers the line's question", () => {
  const candidates = [
    { id: "soap", canonicalName: "Sabão", category: "cleaning" as const },
  ];
  const draft = createDraft([
    buildReceiptLine({ productId: null, candidates }),
  ]);

  const { lines } = chooseProduct(draft, "coffee", {
    productId: "soap",
    productName: "Sabão",
    category: "cleaning",
  });

  expect(lines.map(hasOpenQuestion)).toEqual([false]);
  expect(lines[0]?.productId).toBe("soap");
});

test("saving an unknown line appends it", () => {
  const { lines } = saveLine(createDraft(), "soap", SOAP);

  expect(lines.map(({ id }) => id)).toEqual([
    "rice",
    "beans",
    "medicine",
    "soap",
  ]);
});

test("inserting a removed line at its index restores the draft", () => {
  const draft = createDraft();
  const [, beans] = draft.lines;

  const restored = beans && insertLine(removeLine(draft, "beans"), 1, beans);

  expect(restored).toEqual(draft);
});

describe("private defaults", () => {
  const medicine = buildReceiptLine({
    id: "medicine",
    rawText: "SERTRALINA 50MG",
    productName: "Sertralina 50 mg",
    confidence: 0.4,
  });
  const detail = buildReceiptDetail({ lines: [buildReceiptLine(), medicine] });
  const draft = confirmAmounts(createDraft(detail.lines), "medicine");

  test("a health item starts private", () => {
    expect(listSharedIds(draft)).toEqual(["coffee"]);
  });

  test("a line starts private for the reason stored with its reading", () => {
    const line = buildReceiptLine({ privateReason: "unknownKind" });

    expect(listSharedIds(createDraft([line]))).toEqual([]);
  });

  test("a health item raises no question while it is private", () => {
    expect(createDraft([medicine]).lines.map(hasOpenQuestion)).toEqual([false]);
  });

  test("the user can share a health item", () => {
    const shared = applyPrivateDefaults(
      setLineShared(draft, "medicine", true),
      detail,
    );

    expect(listSharedIds(shared)).toEqual(["coffee", "medicine"]);
  });

  test("the receipt's switch shares no health item", () => {
    const allPrivate = setLineShared(draft, "coffee", false);

    expect(listSharedIds(setReceiptShared(allPrivate, true))).toEqual([
      "coffee",
    ]);
  });

  test("a line that is renamed to a medicine turns private", () => {
    const renamed = saveLine(draft, "coffee", {
      ...SOAP,
      productName: "Dipirona 500 mg",
    });

    expect(listSharedIds(applyPrivateDefaults(renamed, detail))).toEqual([]);
  });

  test("a draft of format version 1 loses its shared health item", () => {
    const lines = draft.lines.map(({ privateReason, ...line }) => ({
      ...line,
      shared: true,
    }));

    expect(
      listSharedIds(applyPrivateDefaults({ ...draft, lines }, detail)),
    ).toEqual(["coffee"]);
  });

  test("the receipt's switch shares a restaurant's lines", () => {
    const restaurantDraft = createReviewDraft(
      buildReadyReceipt(),
      buildReceiptDetail({ businessType: "foodService" }),
      true,
    );

    expect(listSharedIds(setReceiptShared(restaurantDraft, true))).toEqual([
      "coffee",
    ]);
  });
});

describe("an illegible line of a new product", () => {
  const detail = buildReceiptDetail({
    lines: [
      buildReceiptLine({
        rawText: "ACJCHR UNIFO HEFIHAOO",
        productName: "Acjchr Unifo Hefihaoo",
        productId: null,
      }),
    ],
  });
  const draft = createDraft(detail.lines);

  test("is not shared by its switch", () => {
    expect(listSharedIds(setLineShared(draft, "coffee", true))).toEqual([]);
  });

  test("is shared once the user names it", () => {
    const named = applyPrivateDefaults(saveLine(draft, "coffee", SOAP), detail);

    expect(listSharedIds(named)).toEqual(["coffee"]);
  });
});
