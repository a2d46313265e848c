import { minBy, once, sortBy } from "es-toolkit";

import type { City, Coordinates } from "../geography/area";
import { normalizeText } from "../text";
import cityRows from "./cities.generated.json";

export type CityRow = [
  id: string,
  name: string,
  stateCode: string,
  lat: number,
  lng: number,
];

export type IndexedCity = { city: City; normalizedName: string };

const MAX_CITY_RESULT_COUNT = 30;

/** The state capitals, most populous first. They rank before other cities, because the data has no population. */
const CAPITAL_IDS = `
  3550308 3304557 5300108 2304400 2927408 3106200 1302603 4106902 2611606
  5208707 4314902 1501402 2111300 2704302 5002704 2211001 2507507 2408102
  5103403 2800308 4205407 1100205 1600303 1400100 1200401 3205309 1721000`
  .trim()
  .split(/\s+/);

/** Built on first use, which keeps it out of the app's start-up. */
export const listIndexedCities = once((): IndexedCity[] =>
  (cityRows as CityRow[]).map(([id, name, stateCode, lat, lng]) => ({
    city: { id, name, stateCode, lat, lng },
    normalizedName: normalizeText(name),
  })),
);

const getCitiesById = once(
  () => new Map(listIndexedCities().map(({ city }) => [city.id, city])),
);

export function getCity(id: string): City | null {
  return getCitiesById().get(id) ?? null;
}

/** `stateId` is the state's IBGE code. */
export function getCapital(stateId: string): City | null {
  const capitalId = CAPITAL_IDS.find((id) => id.startsWith(stateId));
  return capitalId ? getCity(capitalId) : null;
}

/** Returns the capital, then the other cities of the state by name. */
export function listStateCities(stateId: string): City[] {
  return sortBy(
    listIndexedCities().filter(({ city }) => city.id.startsWith(stateId)),
    [({ city }) => getCapitalRank(city), "normalizedName"],
  ).map(({ city }) => city);
}

function matchesWords(
  { city, normalizedName }: IndexedCity,
  queryWords: string[],
): boolean {
  const text = ` ${normalizedName} ${city.stateCode.toLowerCase()}`;
  return queryWords.every((word) => text.includes(` ${word}`));
}

function getCapitalRank({ id }: City): number {
  const rank = CAPITAL_IDS.indexOf(id);
  return rank === -1 ? CAPITAL_IDS.length : rank;
}

/** Matches the start of each word of the name and the state code. An empty query returns the capitals. */
export function searchCities(query: string): City[] {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return CAPITAL_IDS.flatMap((id) => getCity(id) ?? []);
  const queryWords = normalizedQuery.split(" ");
  const matches = listIndexedCities().filter((entry) =>
    matchesWords(entry, queryWords),
  );
  return sortBy(matches, [
    ({ normalizedName }) => Number(!normalizedName.startsWith(normalizedQuery)),
    ({ city }) => getCapitalRank(city),
    ({ normalizedName }) => normalizedName.length,
  ])
    .slice(0, MAX_CITY_RESULT_COUNT)
    .map(({ city }) => city);
}

/** Compares on a flat projection, which orders neighbouring cities as the true distance does. */
function createDistanceKey({
  lat,
  lng,
}: Coordinates): (entry: IndexedCity) => number {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  return ({ city }) =>
    Math.hypot(city.lat - lat, (city.lng - lng) * longitudeScale);
}

export function findNearestCity(point: Coordinates): City {
  const nearest = minBy(listIndexedCities(), createDistanceKey(point));
  if (!nearest) throw new Error("cities.generated.json has no cities");
  return nearest.city;
}

/** Returns the cities whose centre is within `maxDegrees` of latitude, or as far in any direction. */
export function listCitiesAround(
  point: Coordinates,
  maxDegrees: number,
): City[] {
  const getDistanceKey = createDistanceKey(point);
  return listIndexedCities()
    .filter((entry) => getDistanceKey(entry) <= maxDegrees)
    .map(({ city }) => city);
}
