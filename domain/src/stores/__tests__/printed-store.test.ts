import fc from "fast-check";

import { getCity } from "../../cities/cities";
import { describePrintedStore, findIssuerState } from "../printed-store";
import { printedStoreSchema } from "../store";

const CURITIBA_ID = "4106902";

function describeAddress(
  address: string,
  { stateId = null, homeCityId = null, cepCenter = null } = {},
) {
  const accessKey = stateId && stateId.padEnd(44, "0");
  return describePrintedStore(
    { storeName: null, taxId: null, address, accessKey },
    homeCityId,
    cepCenter,
  );
}

test.each([
  ["a state's full name", "AV SETE, 85, ALDEOTA, SOBRAL - CEARA", "Sobral"],
  [
    "a state named like a city",
    "RUA 3, 55 - VILA NOVA, ITUMBIARA- GOIAS",
    "Itumbiara",
  ],
  [
    "a capital named like its state",
    "RUA DIREITA, 10, BOM RETIRO - SAO PAULO",
    "São Paulo",
  ],
  [
    "a capital after a neighbourhood that resembles a city",
    "RUA UM, 9, SANTO AMARO - SAO PAULO",
    "São Paulo",
  ],
  [
    "a state named like its capital",
    "RUA UM, 9, CENTRO, GUARULHOS - SAO PAULO",
    "Guarulhos",
  ],
  ["a capital's CEP", "AV AMAZONAS, 900, CEP: 30180-001", "Belo Horizonte"],
  [
    "a capital's CEP after a city's namesake",
    "AV UM, 9, SOCORRO - SAO PAULO 04763-000",
    "São Paulo",
  ],
  ["a CEP's state", "RUA UM, 9, CENTRO, BOM JESUS, 64900-000", "Bom Jesus"],
  ["a district of Brasília", "QD 5 LOTE 2, 14, TAGUATINGA - DF", "Brasília"],
  [
    "a long name with an error",
    "RUA UM, 9, SAO JDSE DOS PINHAIS - PR",
    "São José dos Pinhais",
  ],
  [
    "a neighbourhood that ends like a city",
    "RUA UM, 9, VILA NOVA - CAMPINAS - SP",
    "Campinas",
  ],
  ["a misread state code", "RUA UM, 9, CENTRO - LONDRINA - FR", "Londrina"],
  ["confusable letters", "RUA UM, 9, CENTRO, PAOLISIA - PE", "Paulista"],
  ["an abbreviated name", "RUA UM, 9, CENTRO - STO ANDRE - SP", "Santo André"],
  [
    "text after the city",
    "RUA UM, 9, CENTRO, MARINGA, VOLTE SEMPRE",
    "Maringá",
  ],
])("the city is found from %s", (_case, address, expected) => {
  expect(describeAddress(address).city?.name).toBe(expected);
});

test("the key's state completes a city that is cut off", () => {
  expect(
    describeAddress("RUA UM, 9, CENTRO - FLORIANOP", { stateId: "42" }).city
      ?.name,
  ).toBe("Florianópolis");
});

test("the key's state overrides a misread state code", () => {
  expect(
    describeAddress("RUA UM, 9, RIO CLARO - RJ", { stateId: "35" }).city
      ?.stateCode,
  ).toBe("SP");
});

test("an imported CEP prefix gives the city that it lies in", () => {
  const { city } = describeAddress("RUA UM, 9, CEP 86010-000", {
    homeCityId: CURITIBA_ID,
    cepCenter: getCity("4113700"),
  });
  expect(city?.name).toBe("Londrina");
});

test("the user's city is not assumed against the CEP", () => {
  expect(
    describeAddress("RUA UM, 9, CEP 13084-640", { homeCityId: CURITIBA_ID })
      .city,
  ).toBeNull();
});

test.each([
  ["RUA DAS FLORES, 26O - CENTRO", "Rua das Flores, 260 - Centro"],
  ["RUA DAS FLORES, I2S0 - CENTRO", "Rua das Flores, 1250 - Centro"],
  ["RUA DAS FLORES, 26B - CENTRO", "Rua das Flores, 26 - Centro"],
  ["RUA DAS FLORES475, CENTRO", "Rua das Flores, 475 - Centro"],
  ["RUA DAS FLORES, 971CENTRO", "Rua das Flores, 971 - Centro"],
])("the house number of %s keeps its digits", (address, expected) => {
  expect(describeAddress(address).printedStore.address).toBe(expected);
});

test("any header gives a valid store in the key's state", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 300 });
  const city = fc.constantFrom("", ", NATAL - RN", " 01310-100", " - DF");
  fc.assert(
    fc.property(text, text, city, (storeName, street, cityText) => {
      const header = {
        storeName,
        taxId: null,
        address: street + cityText,
        accessKey: "41".padEnd(44, "0"),
      };
      const result = describePrintedStore(header, "3550308");
      printedStoreSchema.parse(result.printedStore);
      expect(result.city?.stateCode ?? "PR").toBe("PR");
    }),
    { seed: 1 },
  );
});

test("a misread DE is not the Federal District", () => {
  expect(describeAddress("RUA UM, 9, CENTRO, RIO DF").city).toBeNull();
});

test.each([
  ["an unread name", null, "06057223000171", "Assaí Atacadista"],
  ["a misread name", "C0NDDR SUPER CENTER", "76189406000126", "Condor"],
  ["a stray letter", "M DIA BRASIL", "03476811023100", "Dia"],
  ["its own name", "CARREFOUR EXPRESS", "45543915000181", "Carrefour Express"],
  ["one of its banners", "Prezunic", "39346861000161", "Prezunic"],
])(
  "a large company with %s is named well",
  (_case, storeName, taxId, expected) => {
    const header = { storeName, taxId, address: null, accessKey: null };
    expect(describePrintedStore(header, null).printedStore.name).toBe(expected);
  },
);

test.each([
  ["its key", "11222333000181", "29", "BA"],
  ["its CEP without a key", "11222333000181", null, "SP"],
  ["nothing without a tax id", null, null, undefined],
])("an issuer's state comes from %s", (_case, taxId, stateId, expected) => {
  const { printedStore } = describeAddress("RUA UM, 9, CEP 13084-640", {
    stateId,
  });
  expect(findIssuerState({ taxId, printedStore })?.code).toBe(expected);
});

describe("a misread key of another state", () => {
  const header = {
    storeName: null,
    taxId: "11222333000181",
    address: null,
    accessKey: null,
    misreadKeyStateId: "29",
  };

  test("asks for a city of that state instead of taking the user's", () => {
    expect(describePrintedStore(header, CURITIBA_ID)).toMatchObject({
      city: null,
      printedStore: { stateId: "29" },
    });
  });

  test("does not overrule a printed city", () => {
    const address = "RUA UM, 9, CENTRO, NATAL - RN";
    const { city } = describePrintedStore({ ...header, address }, CURITIBA_ID);
    expect(city?.name).toBe("Natal");
  });
});
