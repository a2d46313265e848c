import { geocodeAddress } from "../geocode-address";
import type { StoreSummary } from "../store";

const CITY = {
  id: "4106902",
  name: "Curitiba",
  stateCode: "PR",
  lat: -25,
  lng: -49,
};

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
  expect(geocodeAddress("R. das Flores, 200", CITY, stores)).toEqual({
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
  expect(geocodeAddress("Rua Nova, 9 - Batel", CITY, stores)).toEqual({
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
  expect(geocodeAddress("Rua das Flores, 200", CITY, stores)).toEqual({
    lat: CITY.lat,
    lng: CITY.lng,
    locationPrecision: "city",
  });
});
