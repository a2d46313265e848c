import { buildReceiptLine } from "@/test/support/review-factories";
import { buildStore } from "@/test/support/store-factories";

import type { ReceiptLine } from "../../receipts/receipt";
import { createCsvHeader, createReceiptCsv } from "../receipt-csv";

function createReceipt(lineOverrides: Partial<ReceiptLine> = {}) {
  const line = buildReceiptLine({
    rawText: "MACA GALA",
    productName: "Maçã Gala",
    qty: 1.235,
    unit: "kg",
    unitPriceCents: 998,
    lineTotalCents: 1233,
    shared: true,
    ...lineOverrides,
  });
  return {
    id: "receipt-1",
    status: "published" as const,
    store: buildStore({ name: "Boa Vista" }),
    purchasedAt: "2027-01-10",
    detail: { taxId: "11222333000181", lines: [line] },
  };
}

test("a row has semicolons, decimal commas and a Brazilian date", () => {
  expect(createReceiptCsv(createReceipt(), "pt")).toBe(
    "10/01/2027;Boa Vista;11.222.333/0001-81;MACA GALA;Maçã Gala;;1,235;kg;9,98;12,33;0,00;sim;receipt-1;publicada\r\n",
  );
});

test("the header follows a byte order mark", () => {
  expect(createCsvHeader("pt")).toMatch(/^\uFEFFData;Mercado;/);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)"])(
  "the name %s cannot become a formula",
  (productName) => {
    expect(createReceiptCsv(createReceipt({ productName }), "pt")).toContain(
      `;'${productName};`,
    );
  },
);

test.each(["a;b", "a\nb"])("the name %j stays in one cell", (productName) => {
  expect(createReceiptCsv(createReceipt({ productName }), "pt")).toContain(
    `;"${productName}";`,
  );
});
