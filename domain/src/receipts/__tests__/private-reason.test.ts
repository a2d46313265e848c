import { buildReceiptLine } from "@/test/support/review-factories";

import { formatProductName } from "../../products/product-name";
import { getPrivateReason } from "../private-reason";

function buildUnmatchedLine(rawText: string) {
  return buildReceiptLine({
    rawText,
    productId: null,
    productName: formatProductName(rawText),
    category: "other",
  });
}

test.each([
  ["ARROZ BRANCO 5KG", "grocery", null],
  ["VELA DE ANIVERSARIO", "grocery", null],
  ["DIPIRONA 500MG", "grocery", "health"],
  ["TESTE GRAVIDEZ", "grocery", "health"],
  ["SACOLA PLASTICA", "grocery", "fee"],
  ["SABONETE LIRIO 85G", "pharmacy", null],
  ["ENCOMENDA DA MARIA", "pharmacy", "unknownKind"],
  ["ENCOMENDA DA MARIA", "other", "unknownKind"],
  ["ENCOMENDA DA MARIA", null, "unknownKind"],
  ["ARROZ BRANCO 5KG", null, null],
  ["COCA COLA 350ML", "foodService", "notGrocer"],
  ["TAXA DE SERVICO 10%", "foodService", "fee"],
  ["GASOLINA COMUM", "fuel", "notGrocer"],
  ["ACJCHR UNIFO HEFIHAOO", "grocery", "illegible"],
] as const)(
  "%s at business type %s has the reason %s",
  (rawText, businessType, expected) => {
    expect(getPrivateReason(buildUnmatchedLine(rawText), businessType)).toBe(
      expected,
    );
  },
);

test.each([
  [{ unitPriceCents: 5 }, "tokenPrice"],
  [{ unitPriceCents: 6 }, null],
  [{ unitPriceCents: 1000, discountCents: 1000 }, "tokenPrice"],
  [{ unitPriceCents: 1000, discountCents: 500 }, null],
])("the amounts %j have the reason %s", (amounts, expected) => {
  expect(getPrivateReason(buildReceiptLine(amounts), "grocery")).toBe(expected);
});

test("an illegible line of a known product can be shared", () => {
  const line = buildReceiptLine({ rawText: "ACJCHR UNIFO HEFIHAOO" });

  expect(getPrivateReason(line, "grocery")).toBeNull();
});

test.each([
  ["Açúcar Refinado União 1 kg", null],
  ["Acjchr Unifo Hefihaoo", "illegible"],
])(
  "an illegible line whose barcode is named %s has the reason %s",
  (productName, expected) => {
    const line = {
      ...buildUnmatchedLine("ACJCHR UNIFO HEFIHAOO"),
      barcode: "7891910000197",
      productName,
    };

    expect(getPrivateReason(line, "grocery")).toBe(expected);
  },
);
