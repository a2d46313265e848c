import { geocodeAddress } from "../geocode-address";
import type { StoreSummary } from "../store";

const CITY = {
  id: "4106902",
  name: "Curitiba",
  stateCode: "PR",
  lat: -25.43,
  lng: -49.27,
};

const NO_DATA = { stores: [], neighborhoods: [], cepCenter: null };

function buildStore(
  address: string,
  lat: number,
  overrides: Partial<StoreSummary> = {},
): StoreSummary {
  return {
    id: address,
    name: "Mercado",
    address,
    cityId: CITY.id,
    lat,
    lng: -49.5,
    locationPrecision: "exact",
    ...overrides,
  };
}

test("interpolates between two stores of the street", () => {
  const stores = [
    buildStore("Rua das Flores, 100", -25.1),
    buildStore("Rua das Flores, 500", -25.5),
  ];
  expect(
    geocodeAddress("R. das Flores, 200", CITY, { ...NO_DATA, stores }),
  ).toEqual({
    lat: expect.closeTo(-25.2),
    lng: -49.5,
    locationPrecision: "street",
  });
});

test("falls back to the middle of the neighbourhood's stores", () => {
  const stores = [
    buildStore("Rua Um, 1 - Batel", -25.1),
    buildStore("Rua Dois, 2 - Batel", -25.3),
  ];
  expect(
    geocodeAddress("Rua Nova, 9 - Batel", CITY, { ...NO_DATA, stores }),
  ).toEqual({
    lat: expect.closeTo(-25.2),
    lng: -49.5,
    locationPrecision: "neighborhood",
  });
});

test("a store whose own location is a guess locates no other", () => {
  const stores = [
    buildStore("Rua das Flores, 100", -25.1, {
      locationPrecision: "neighborhood",
    }),
  ];
  expect(
    geocodeAddress("Rua das Flores, 200", CITY, { ...NO_DATA, stores }),
  ).toEqual({
    lat: CITY.lat,
    lng: CITY.lng,
    locationPrecision: "city",
  });
});

const NEIGHBORHOODS = [
  { name: "Cidade Industrial", lat: -25.5, lng: -49.33, addressCount: 80_000 },
  { name: "Jardim das Américas", lat: -25.45, lng: -49.23, addressCount: 8000 },
  { name: "Boqueirão", lat: -25.51, lng: -49.24, addressCount: 30_000 },
  { name: "Alto Boqueirão", lat: -25.53, lng: -49.24, addressCount: 20_000 },
  { name: "Centro", lat: -25.7, lng: -49.27, addressCount: 4 },
];

test.each([
  ["an abbreviation", "JD AMERICAS", -25.45],
  ["a misread letter", "BOQUEIRAD", -25.51],
  ["added words", "Cidade Industrial de Curitiba", -25.5],
  ["a cut-off name", "CIDADE IND", -25.5],
  ["a shop's number before it", "LJ ANCORA ALTO BOQUEIRAO", -25.53],
  [
    "a centre of a few stray addresses, at the city's centre",
    "Centro",
    CITY.lat,
  ],
])("locates a neighbourhood with %s", (_case, name, expectedLat) => {
  const data = { ...NO_DATA, neighborhoods: NEIGHBORHOODS };
  expect(geocodeAddress(`Rua Nova, 9 - ${name}`, CITY, data).lat).toBe(
    expectedLat,
  );
});

test.each([
  ["its own", { lat: -25.5, lng: -49.3, isCityWide: false }, "neighborhood"],
  ["a city-wide", { lat: -25.5, lng: -49.3, isCityWide: true }, "city"],
  ["another city's", { lat: -23.3, lng: -51.2, isCityWide: false }, "city"],
])("%s CEP prefix gives the right precision", (_case, cepCenter, expected) => {
  expect(
    geocodeAddress("Rua Nova, 9", CITY, { ...NO_DATA, cepCenter })
      .locationPrecision,
  ).toBe(expected);
});
