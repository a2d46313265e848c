import fc from "fast-check";

import { getCity } from "../../cities/cities";
import { areAddressesAlike, readPrintedAddress } from "../address";
import { storeAddressSchema } from "../store";

const HINTS = { nearbyCity: getCity("4106902"), stateId: null };

test.each([
  [
    "AV. PRES. GETULIO VARGAS, 1.234 - AGUA VERDE - CURITIBA - PR",
    "Avenida Presidente Getúlio Vargas, 1234 - Água Verde",
    "Curitiba",
  ],
  [
    "RUA 25 DE MARCO 100 CENTRO SAO PAULO SP CEP 01021-000 FONE (11) 3333-4444",
    "Rua 25 de Março, 100 - Centro",
    "São Paulo",
  ],
  [
    "RUA DO OURO, 970 - SERRA, 30220000 - BELO HORIZONTE",
    "Rua do Ouro, 970 - Serra",
    "Belo Horizonte",
  ],
  [
    "RUA UM, 8 - BAIRRO ALTO - CURITIBA/PR",
    "Rua Um, 8 - Bairro Alto",
    "Curitiba",
  ],
  ["R 7, 45, SETOR OESTE, GOIANIA/GO", "Rua 7, 45 - Setor Oeste", "Goiânia"],
  [
    "ROD BR 116 KM 12, S/N, PINHEIRINHO, CURITIBA-PR",
    "Rodovia BR 116 KM 12 - Pinheirinho",
    "Curitiba",
  ],
  [
    "R. XV DE NOVEMBRO,N 300,CENTRO,SAO JOSE DOS PINHAIS",
    "Rua XV de Novembro, 300 - Centro",
    "São José dos Pinhais",
  ],
  [
    "AV JOAO PESSOA 33 BAIRRO: JD AMERICA P0RTO ALEGRE RS",
    "Avenida João Pessoa, 33 - Jardim América",
    "Porto Alegre",
  ],
])("reads %s", (printedAddress, expectedAddress, expectedCityName) => {
  expect(readPrintedAddress(printedAddress, HINTS)).toMatchObject({
    address: expectedAddress,
    city: { name: expectedCityName },
  });
});

test.each([
  ["RUA: DAS FLORES N: 12 - BAIRO: CENTRO", "Rua das Flores, 12 - Centro"],
  ["V DAS FLORES, 12 - NAO INFORMADO", "Avenida das Flores, 12"],
  ["LJ 0462 - AV. BRASIL, 12", "Avenida Brasil, 12"],
  ["AV. BRASIL, 12 LJ 1 A 1 E 2", "Avenida Brasil, 12"],
  ["AV. BRASIL, 12 - COLONIA (ZONA SUL)", "Avenida Brasil, 12 - Colônia"],
  ["ANGOLA 513, CENTRO", "Angola, 513 - Centro"],
  ["ROD RS 129, 5125 - CENTRO", "Rodovia RS 129, 5125 - Centro"],
  ["ROD. ANHANGUERA, KM 44", "Rodovia Anhanguera KM 44"],
  ["SHIS QI 25, LAGO SUL", "SHIS QI 25 - Lago Sul"],
])("writes %s as %s", (printedAddress, expected) => {
  expect(readPrintedAddress(printedAddress, HINTS).address).toBe(expected);
});

test.each(["AV BRASIL, 500 LOJA 2 - BOA VISTA", "Rua Sao Paulo, 12"])(
  "%s names no city",
  (printedAddress) => {
    expect(readPrintedAddress(printedAddress, HINTS).city).toBeNull();
  },
);

test.each([
  "RUA BAHIA, 10, CENTRO - CANPO GRANDE",
  "RUA BAHIA, 10, CENTRO - CAMPO GRANDE - NS",
])("the access key's state places %s", (printedAddress) => {
  expect(
    readPrintedAddress(printedAddress, { ...HINTS, stateId: "50" }),
  ).toMatchObject({
    address: "Rua Bahia, 10 - Centro",
    city: { name: "Campo Grande", stateCode: "MS" },
  });
});

test.each([
  ["RUA UM, 8 - CENTRO - S. J. DOS CAMPOS - SP", "São José dos Campos"],
  ["RUA UM, 8 - CENTRO - S B CAMPO/SP", "São Bernardo do Campo"],
  ["RUA UM, 8 - CENTRO - B. HORIZONTE - MG", "Belo Horizonte"],
  ["RUA UM, 8 - CENTRO - S. J. PINHAIS - PR", "São José dos Pinhais"],
])("expands the initials of the city in %s", (printedAddress, name) => {
  expect(readPrintedAddress(printedAddress, HINTS)).toMatchObject({
    address: "Rua Um, 8 - Centro",
    city: { name },
  });
});

test("any text gives a valid address", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 400 }), (text) => {
      expect(
        storeAddressSchema.safeParse(readPrintedAddress(text, HINTS).address)
          .success,
      ).toBe(true);
    }),
    { seed: 1 },
  );
});

test("an abbreviated and misread address is the same address", () => {
  expect(
    areAddressesAlike(
      "AV MAL FLORIAN0 PEIXOTO 150",
      "Avenida Marechal Floriano Peixoto, 150 - Centro",
    ),
  ).toBe(true);
});

test.each([
  ["house number", "Rua das Flores, 100", "Rua das Flores, 1000"],
  ["street number", "Rua Projetada 12, 5", "Rua Projetada 13, 5"],
])("another %s is another address", (_case, first, second) => {
  expect(areAddressesAlike(first, second)).toBe(false);
});
