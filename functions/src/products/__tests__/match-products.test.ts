import { setUpTestBackend } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";

import {
  getLearnedMatchCollection,
  getProductCollection,
} from "../collections";
import { anonymizeUserProducts, type PrintedLine } from "../learned-matches";
import { matchProducts } from "../match-products";
import { prepareProducts } from "../prepare-products";
import type { PublishedLine } from "../resolve-lines";
import { searchCatalog } from "../search-catalog";
import { markProductMerged } from "../update-product";

const backend = setUpTestBackend();

const TAX_ID = "11222333000181";
const BRANCH_TAX_ID = "11222333000262";
const OTHER_CHAIN_TAX_ID = "12ABC34501DE35";
const BARCODE = "7891234567895";
const OTHER_BARCODE = "7891234567888";

const LINE: PrintedLine = {
  rawText: "LTE C0ND CAMP 395G",
  code: "4471",
  barcode: null,
  unit: "un",
};
const CRYPTIC_LINE: PrintedLine = { ...LINE, rawText: "KX PROMO ZT" };

async function matchLine(
  line: PrintedLine,
  { userId = "ana", taxId = TAX_ID } = {},
) {
  const [match] = await matchProducts(backend.services, {
    userId,
    taxId,
    lines: [line],
  });
  return match;
}

function publishLine(
  line: PrintedLine & Partial<PublishedLine>,
  userId = "ana",
) {
  const lines = [
    { productId: null, productName: "Leite Condensado Camp 395 g", ...line },
  ];
  return backend.services.firestore.runTransaction(async (transaction) => {
    const { result, write } = await prepareProducts(
      backend.services,
      transaction,
      { userId, taxId: TAX_ID, lines },
    );
    write();
    return result[0];
  });
}

describe("matching", () => {
  test("an unknown line proposes a readable new product", async () => {
    expect(await matchLine(LINE)).toEqual({
      productId: null,
      productName: "Leite Condensado Camp 395 g",
      category: "dairy",
      candidates: [],
    });
  });

  test("a barcode wins over the text", async () => {
    await addProduct(backend.services, {
      canonicalName: "Leite Condensado Camp 395 g",
    });
    const { id } = await addProduct(backend.services, { barcode: BARCODE });
    expect(await matchLine({ ...LINE, barcode: BARCODE })).toMatchObject({
      productId: id,
    });
  });

  test("the same text with another barcode is only a candidate", async () => {
    const { id } = await addProduct(backend.services, {
      canonicalName: "Leite Condensado Camp 395 g",
      barcode: OTHER_BARCODE,
    });
    expect(await matchLine({ ...LINE, barcode: BARCODE })).toMatchObject({
      productId: null,
      candidates: [{ id }],
    });
  });

  test("another kind that shares a word is not offered", async () => {
    await addProduct(backend.services, { canonicalName: "Laranja Pera" });
    expect(await matchLine({ ...LINE, rawText: "PERA" })).toMatchObject({
      productId: null,
      candidates: [],
    });
  });

  test("a doubtful text is offered for confirmation", async () => {
    const { id } = await addProduct(backend.services, {
      canonicalName: "Leite Condensado Camponesa Light 395 g",
    });
    expect(await matchLine(LINE)).toMatchObject({
      productId: null,
      candidates: [{ id }],
    });
  });
});

describe("a new product", () => {
  test("gets its category, size and kind from its name", async () => {
    expect(await publishLine(LINE)).toMatchObject({
      category: "dairy",
      size: { amount: 395, unit: "g" },
      kind: "Leite Condensado",
    });
  });

  test("gets the case and accents that a typed name lacks", async () => {
    expect(
      await publishLine({ ...LINE, productName: "sabao em po" }),
    ).toMatchObject({ canonicalName: "Sabão em Pó" });
  });

  test("has one id however its name is capitalised and accented", async () => {
    const { id } = await publishLine({ ...LINE, productName: "Sabão em Pó" });
    expect(
      await publishLine({ ...LINE, productName: "sabao em po" }),
    ).toMatchObject({ id });
  });

  test.each([null, BARCODE])(
    "is created once by two users at once, with barcode %s",
    async (barcode) => {
      await Promise.all(
        ["ana", "bia"].map((userId) =>
          publishLine({ ...LINE, barcode }, userId),
        ),
      );
      expect(
        (await getProductCollection(backend.services.firestore).get()).size,
      ).toBe(1);
    },
  );

  test("is matched by its line for everyone, in every branch", async () => {
    const { id } = await publishLine(CRYPTIC_LINE);
    expect(
      await matchLine(CRYPTIC_LINE, { userId: "bia", taxId: BRANCH_TAX_ID }),
    ).toMatchObject({ productId: id });
  });

  test("is matched by its code when the description is misread", async () => {
    const { id } = await publishLine(CRYPTIC_LINE);
    expect(
      await matchLine({ ...CRYPTIC_LINE, rawText: "KX PR0MO 2T" }),
    ).toMatchObject({ productId: id });
  });

  test("is not matched by its code in another chain", async () => {
    await publishLine(CRYPTIC_LINE);
    expect(
      await matchLine(CRYPTIC_LINE, { taxId: OTHER_CHAIN_TAX_ID }),
    ).toMatchObject({ productId: null });
  });

  test("is not matched by its code beside another description", async () => {
    await publishLine(LINE);
    expect(
      await matchLine({ ...LINE, rawText: "VASSOURA NYLON" }),
    ).toMatchObject({ productId: null });
  });

  test("learns its barcode from a line that also names it", async () => {
    const { id } = await publishLine(LINE);
    await publishLine({ ...LINE, barcode: BARCODE, productId: id }, "bia");
    expect(await searchCatalog(backend.services, BARCODE, 1)).toMatchObject([
      { id },
    ]);
  });

  test("does not learn a barcode from one user's claim alone", async () => {
    const { id } = await publishLine(LINE);
    await publishLine(
      { ...CRYPTIC_LINE, barcode: BARCODE, productId: id },
      "bia",
    );
    expect(await searchCatalog(backend.services, BARCODE, 1)).toEqual([]);
  });
});

describe("a confirmation", () => {
  async function confirmProduct(...userIds: string[]): Promise<string> {
    const { id } = await addProduct(backend.services);
    for (const userId of userIds)
      await publishLine({ ...CRYPTIC_LINE, productId: id }, userId);
    return id;
  }

  test("answers the user's next receipt from the chain", async () => {
    const productId = await confirmProduct("ana");
    expect(
      await matchLine(CRYPTIC_LINE, { taxId: BRANCH_TAX_ID }),
    ).toMatchObject({ productId, candidates: [] });
  });

  test("applies to nobody else, however often one user repeats it", async () => {
    await confirmProduct("ana", "ana");
    expect(await matchLine(CRYPTIC_LINE, { userId: "bia" })).toMatchObject({
      productId: null,
    });
  });

  test("applies to everyone once a second user agrees", async () => {
    await publishLine(CRYPTIC_LINE, "davi");
    const productId = await confirmProduct("ana", "bia");
    expect(await matchLine(CRYPTIC_LINE, { userId: "caio" })).toMatchObject({
      productId,
    });
  });

  test("outranks, for its user, the product that the line created", async () => {
    await publishLine(CRYPTIC_LINE, "bia");
    const productId = await confirmProduct("ana");
    expect(await matchLine(CRYPTIC_LINE)).toMatchObject({ productId });
  });

  test("follows a merge", async () => {
    const sourceId = await confirmProduct("ana");
    const target = await addProduct(backend.services);
    await markProductMerged(backend.services, sourceId, target.id);
    expect(await matchLine(CRYPTIC_LINE)).toMatchObject({
      productId: target.id,
    });
  });

  test("of a product that no longer exists creates the line's own", async () => {
    expect(await publishLine({ ...LINE, productId: "missing" })).toMatchObject({
      canonicalName: "Leite Condensado Camp 395 g",
    });
  });

  test("is removed with its user", async () => {
    await confirmProduct("ana");
    await anonymizeUserProducts(backend.services, "ana");
    expect(
      (await getLearnedMatchCollection(backend.services.firestore).get()).size,
    ).toBe(0);
  });
});

test("a line per kilogram that names a pack becomes its own product", async () => {
  const pack = await addProduct(backend.services, { unit: "un" });

  const product = await publishLine({
    ...LINE,
    unit: "kg",
    productId: pack.id,
  });

  expect(product.unit).toBe("kg");
});
