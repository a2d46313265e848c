import fc from "fast-check";

import { normalizeText } from "../../text";
import { formatProductName } from "../product-name";
import { respellProductName } from "../respell-name";

test.each([
  ["sabao em po", "Sabão em Pó"],
  ["FEIJAO PRETO 1 KG", "Feijão Preto 1 kg"],
  ["leite uht 1l", "Leite UHT 1L"],
  ["pao da vó zezé", "Pão da Vó Zezé"],
  ["qjo da feira", "Qjo da Feira"],
  ["capa de iPhone", "Capa de iPhone"],
])("%s is written %s", (typedName, expectedName) => {
  expect(respellProductName(typedName)).toBe(expectedName);
});

test.each([
  "GELAT MOR DR OETKER 12G",
  "CERV SKOL LT 350ML C/12",
  "SUCO DEL VALLE UVA 1,5L",
  "MAIONESE HELLMANNS 500G",
  "M&MS AMENDOIM 49G",
  "SH LOREAL 200ML",
])("the name read from %s does not change", (rawText) => {
  const name = formatProductName(rawText);
  expect(respellProductName(name)).toBe(name);
});

test("only case, accents and spacing change", () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 120 }), (name) => {
      expect(normalizeText(respellProductName(name))).toBe(normalizeText(name));
    }),
    { seed: 1 },
  );
});
