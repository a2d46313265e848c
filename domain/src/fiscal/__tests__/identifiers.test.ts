import fc from "fast-check";

import {
  createAccessKey,
  createCnpj,
  createGtin,
} from "@/dev/receipt-generator/identifiers";

import {
  getAccessKeyMonth,
  getAccessKeyTaxId,
  isValidAccessKey,
} from "../access-key";
import { formatCnpj, isValidCnpj } from "../cnpj";
import { parseGlobalGtin } from "../gtin";

const ALPHANUMERIC_KEY = "35270112ABC34501DE35650010000123451123456799";

describe("a CNPJ", () => {
  it.each(["11222333000181", "12ABC34501DE35"])("%s is valid", (cnpj) => {
    expect(isValidCnpj(cnpj)).toBe(true);
  });

  it.each([
    "11222333000182",
    "12ABC34501DF35",
    "00000000000000",
    "11.222.333/0001-81",
    "",
  ])("%j is invalid", (cnpj) => {
    expect(isValidCnpj(cnpj)).toBe(false);
  });

  it("is punctuated as printed", () => {
    expect(formatCnpj("12ABC34501DE35")).toBe("12.ABC.345/01DE-35");
  });
});

describe("an access key", () => {
  it.each(["35270111222333000181650010000123451123456798", ALPHANUMERIC_KEY])(
    "%s is valid",
    (accessKey) => {
      expect(isValidAccessKey(accessKey)).toBe(true);
    },
  );

  it("is invalid with a wrong check digit", () => {
    expect(isValidAccessKey(ALPHANUMERIC_KEY.replace(/9$/, "8"))).toBe(false);
  });

  it("is invalid with month 13, whatever its check digit", () => {
    expect(
      isValidAccessKey(createAccessKey(createCnpj(1), "2027-13-01", 1)),
    ).toBe(false);
  });

  it("holds its issuer and its month", () => {
    expect([
      getAccessKeyTaxId(ALPHANUMERIC_KEY),
      getAccessKeyMonth(ALPHANUMERIC_KEY),
    ]).toEqual(["12ABC34501DE35", "2027-01"]);
  });
});

describe("a global GTIN", () => {
  it.each([
    ["07891234567895", "7891234567895"],
    ["0000078912342", "78912342"],
    ["036000291452", "0036000291452"],
    ["012000001291", "0012000001291"],
    ["0034000002405", "0034000002405"],
    ["3000001234562", "3000001234562"],
    ["4000001234561", "4000001234561"],
    ["0000040084107", "40084107"],
    ["17891234567892", "17891234567892"],
  ])("printed as %s is %s", (code, gtin) => {
    expect(parseGlobalGtin(code)).toBe(gtin);
  });

  it.each([
    ["a scale code", "2001234500005"],
    ["a zero-padded store code", "0000000012348"],
    ["a store code with a prefix", "5000000012343"],
    ["an 8-digit store code", "10006702"],
    ["a code with letters", "ABC-123"],
  ])("is never %s", (_, code) => {
    expect(parseGlobalGtin(code)).toBeNull();
  });

  it("is rejected when any one digit changes", () => {
    fc.assert(
      fc.property(
        fc.nat(1e8),
        fc.nat(12),
        fc.integer({ min: 1, max: 9 }),
        (seed, index, change) => {
          const digits = [...createGtin(seed)].map(Number);
          expect(
            parseGlobalGtin(
              digits.with(index, (digits[index] + change) % 10).join(""),
            ),
          ).toBeNull();
        },
      ),
      { seed: 1 },
    );
  });
});
