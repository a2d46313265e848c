import { citySchema } from "../../geography/area";
import {
  findNearestCity,
  getCity,
  listIndexedCities,
  listStateCities,
  searchCities,
} from "../cities";

const searchNames = (query: string) =>
  searchCities(query).map(({ name, stateCode }) => `${name}/${stateCode}`);

test("every entry is a valid city with its own id", () => {
  const cities = listIndexedCities().map(({ city }) => citySchema.parse(city));
  expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  expect(cities.length).toBeGreaterThan(5500);
});

test("an empty query lists one capital for each state", () => {
  expect(new Set(searchCities("").map(({ stateCode }) => stateCode)).size).toBe(
    27,
  );
});

test("accents are optional, and a capital comes first", () => {
  expect(searchNames("sao pa")[0]).toBe("São Paulo/SP");
});

test("capitals rank by population, before other cities", () => {
  expect(searchNames("sao").slice(0, 2)).toEqual([
    "São Paulo/SP",
    "São Luís/MA",
  ]);
});

test("a state code tells namesakes apart", () => {
  expect(searchNames("cascavel ce")).toEqual(["Cascavel/CE"]);
});

test("the nearest city to Praça da Sé is São Paulo", () => {
  expect(findNearestCity({ lat: -23.5503, lng: -46.6339 }).name).toBe(
    "São Paulo",
  );
});

test("an unknown id has no city", () => {
  expect(getCity("0000000")).toBeNull();
});

test("a state's cities begin with its capital, and then follow the alphabet", () => {
  expect(
    listStateCities("12")
      .slice(0, 3)
      .map(({ name }) => name),
  ).toEqual(["Rio Branco", "Acrelândia", "Assis Brasil"]);
});
