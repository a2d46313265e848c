import { setUpTestBackend } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";

import { importCatalog } from "../catalog-entries";
import { anonymizeUserProducts } from "../learned-matches";
import { queryProposals } from "../name-proposals";
import { searchCatalog } from "../search-catalog";
import { renameProduct } from "../update-product";
import { matchPrintedLine, publishPrintedLine } from "./publish-line";

const backend = setUpTestBackend();

const barcode = "7891234567895";

function publish(rawText: string, options = {}) {
  return publishPrintedLine(backend.services, rawText, options);
}

function publishTyped(rawText: string, productName: string, userId = "ana") {
  return publish(rawText, { userId, choice: { productId: null, productName } });
}

describe("readings", () => {
  test("a fuller print of a barcode replaces a misread one", async () => {
    await publish("ACUC UNIFO REFIHAOO 18G", { barcode });

    expect(
      await publish("ACUCAR UNIAO REFINADO 1KG", { barcode }),
    ).toMatchObject({
      canonicalName: "Açúcar União Refinado 1 kg",
      kind: "Açúcar Refinado",
      size: { amount: 1000, unit: "g" },
    });
  });

  test("a worse print changes nothing", async () => {
    const product = await publish("ACUCAR UNIAO REFINADO 1KG", { barcode });

    expect(await publish("ACUC UNIFO", { barcode })).toEqual(product);
  });

  test("a clearer print of a chain's code improves the name", async () => {
    await publish("BISC CRQCANTJ MAIZ 350G", { code: "77" });

    expect(
      await publish("BISC CROCANTI MAIZ 350G", { code: "77" }),
    ).toMatchObject({ canonicalName: "Biscoito Maisena Crocanti 350 g" });
  });

  test("one user's choice of a product does not rename it", async () => {
    const { id, canonicalName } = await publish("CAFE 500G");

    expect(
      await publish("ACUCAR UNIAO REFINADO 1KG", {
        choice: { productId: id, productName: canonicalName },
      }),
    ).toMatchObject({ canonicalName: "Café 500 g" });
  });

  test("a moderator's name is final", async () => {
    const { id } = await publish("ACUC UNIFO", { barcode });
    await renameProduct(backend.services, id, "Açúcar");

    expect(
      await publish("ACUCAR UNIAO REFINADO 1KG", { barcode }),
    ).toMatchObject({ canonicalName: "Açúcar" });
  });

  test.each([
    ["Açúcar União", "Açúcar União"],
    ["Acjchr Unifo Hefihaoo 18 g", "Açúcar União Refinado 1 kg"],
  ])(
    "the name %s, stored without readings, becomes %s",
    async (canonicalName, expectedName) => {
      await addProduct(backend.services, { canonicalName, barcode });

      expect(
        await publish("ACUCAR UNIAO REFINADO 1KG", { barcode }),
      ).toMatchObject({ canonicalName: expectedName });
    },
  );

  test("an illegible print is never a public name", async () => {
    expect(await publish("ACJCHR UNIFO HEFIHAOO 18G")).toMatchObject({
      canonicalName: "Produto",
    });
  });
});

describe("loose goods", () => {
  test("are one product in every chain, whatever the spelling and barcode", async () => {
    const first = await publish("CEBOLA BRANCA GRANEL", { unit: "kg" });
    const options = { unit: "kg", taxId: "12ABC34501DE35" };

    expect([
      await publish("CEBOLA NAC KG", options),
      await publish("CEBOLA KG", { ...options, barcode }),
    ]).toEqual([first, first]);
  });

  test("of another variety are another product, without a question", async () => {
    await publish("CEBOLA KG", { unit: "kg" });

    expect(
      await matchPrintedLine(backend.services, "CEBOLA ROXA KG", {
        unit: "kg",
      }),
    ).toMatchObject({
      productId: null,
      productName: "Cebola Roxa",
      candidates: [],
    });
  });
});

describe("a typed name", () => {
  const RAW_TEXT = "QJO FRESCAL 500G";
  const TYPED_NAME = "Queijo Frescal da Dona Zefa 500 g";

  test("is public when it completes the print", async () => {
    expect(
      await publishTyped("CAFE PIL 500G", "café pilão 500 g"),
    ).toMatchObject({ canonicalName: "Café Pilão 500 g" });
  });

  test("that adds words leaves the printed name public", async () => {
    await publishTyped(RAW_TEXT, "Ladrão ligue 41 99999-0000");

    expect(await searchCatalog(backend.services, "ladrao", 5)).toEqual([]);
  });

  test("of a line without print is public without its unknown words", async () => {
    expect(await publishTyped("", TYPED_NAME)).toMatchObject({
      canonicalName: "Queijo Minas Frescal 500 g",
    });
  });

  test.each([
    ["ana", TYPED_NAME],
    ["bia", "Queijo Minas Frescal 500 g"],
  ])("shows to %s as %s", async (userId, productName) => {
    await publishTyped(RAW_TEXT, TYPED_NAME);

    expect(
      await matchPrintedLine(backend.services, RAW_TEXT, { userId }),
    ).toMatchObject({ productName });
  });

  test.each([
    ["ana", "Queijo Minas Frescal 500 g"],
    ["bia", TYPED_NAME],
  ])("typed again by %s makes the name %s", async (userId, canonicalName) => {
    await publishTyped(RAW_TEXT, TYPED_NAME);

    expect(await publishTyped(RAW_TEXT, TYPED_NAME, userId)).toMatchObject({
      canonicalName,
    });
  });

  async function listProposals() {
    const { firestore } = backend.services;
    const { docs } = await queryProposals(firestore, "userId", "ana").get();
    return docs.map((snapshot) => snapshot.data());
  }

  test("waits for a moderator", async () => {
    await publishTyped(RAW_TEXT, TYPED_NAME);

    expect(await listProposals()).toMatchObject([{ name: TYPED_NAME }]);
  });

  test("leaves the queue when a moderator names the product", async () => {
    const { id } = await publishTyped(RAW_TEXT, TYPED_NAME);

    await renameProduct(backend.services, id, TYPED_NAME);

    expect(await listProposals()).toEqual([]);
  });

  test("is deleted with its user", async () => {
    await publishTyped(RAW_TEXT, TYPED_NAME);

    await anonymizeUserProducts(backend.services, "ana");

    expect(await listProposals()).toEqual([]);
  });
});

describe("an imported catalogue", () => {
  const IMPORTED_NAME = "Granola Tradicional Campo Sereno 800 g";

  function importRows(...rows: string[]) {
    const text = ["gtin\tname\tbrand\tquantity", ...rows].join("\n");
    return importCatalog(backend.services.firestore, Buffer.from(text));
  }

  const ROW = `${barcode}\tgranola tradicional\tCampo Sereno\t800g`;

  test("names a barcode from its first receipt", async () => {
    await importRows(ROW);

    expect(await publish("GRNL CMP SER", { barcode })).toMatchObject({
      canonicalName: IMPORTED_NAME,
    });
  });

  test("renames the product that already has the barcode", async () => {
    await publish("GRANOLA CAMPO S", { barcode });

    await importRows(ROW);

    expect(await searchCatalog(backend.services, barcode, 5)).toMatchObject([
      { canonicalName: IMPORTED_NAME },
    ]);
  });

  test("takes the printed size when its row has none", async () => {
    await importRows(`${barcode}\tgranola tradicional\tCampo Sereno\t`);

    expect(await publish("GRANOLA CMP 800G", { barcode })).toMatchObject({
      canonicalName: IMPORTED_NAME,
    });
  });

  test("adds nothing to Search", async () => {
    await importRows(ROW);

    expect(await searchCatalog(backend.services, "granola", 5)).toEqual([]);
  });

  test("reports a bad row and keeps the others", async () => {
    expect(await importRows("7,89123E+12\tArroz\t\t", ROW)).toEqual({
      importedCount: 1,
      rowErrors: [
        {
          location: "Row 2",
          message: expect.stringContaining("format the column as text"),
        },
      ],
    });
  });
});
