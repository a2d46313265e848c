import { maxBy, minBy, once } from "es-toolkit";

import { type IndexedCity, listIndexedCities } from "../cities/cities";
import type { City } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import { getEditSimilarity } from "../search/word-similarity";
import { normalizeText } from "../text";

const MAX_CITY_WORD_COUNT = 6;
const MIN_MISREAD_CITY_SIMILARITY = 0.8;
const MAX_NEIGHBORING_CITY_METERS = 100_000;
const HOUSE_NUMBER_PATTERN = /\d|\bs\/?n\b/i;

/** The city that ends an address, and the text before it. */
type CitySplit = { city: City; remainder: string };

/** `nearbyCity` selects among cities of the same name. `stateId` is the IBGE code that begins an access key and every city id of its state. */
export type CityHints = { nearbyCity: City | null; stateId: string | null };

type Ending = { name: string; remainder: string };

const getStateCodes = once(
  () => new Set(listIndexedCities().map(({ city }) => city.stateCode)),
);

/** Returns the last word of `text`, the last two words and so on, longest first. */
function listEndings(text: string): Ending[] {
  return [...text.matchAll(/[\p{L}\d]+/gu)]
    .slice(-MAX_CITY_WORD_COUNT)
    .map(({ index }) => ({
      name: normalizeText(text.slice(index)),
      remainder: text.slice(0, index),
    }));
}

function findCityInState(
  text: string,
  isInState: (city: City) => boolean,
): CitySplit | null {
  const stateCities = listIndexedCities().filter(({ city }) => isInState(city));
  const candidates = listEndings(text).flatMap(({ name, remainder }) =>
    stateCities.map(({ city, normalizedName }) => ({
      city,
      remainder,
      similarity: getEditSimilarity(name, normalizedName),
    })),
  );
  const best = maxBy(candidates, ({ similarity }) => similarity);
  return best && best.similarity >= MIN_MISREAD_CITY_SIMILARITY ? best : null;
}

/**
 * Many streets and neighbourhoods share a city's name. Without a state, the name counts only after the house number,
 * and then only when the city is nearby or a neighbourhood precedes it.
 */
function findCityWithoutState(
  text: string,
  nearbyCity: City | null,
): CitySplit | null {
  const getDistance = ({ city }: IndexedCity) =>
    nearbyCity ? getDistanceMeters(city, nearbyCity) : Infinity;
  for (const { name, remainder } of listEndings(text)) {
    const sameNameCities = listIndexedCities().filter(
      ({ normalizedName }) => normalizedName === name,
    );
    const nearest = minBy(sameNameCities, getDistance);
    if (!nearest || !HOUSE_NUMBER_PATTERN.test(remainder)) continue;
    const followsNeighborhood = /\d.*\p{L}{3}\s*[,-][\s,-]*$/u.test(remainder);
    if (
      getDistance(nearest) <= MAX_NEIGHBORING_CITY_METERS ||
      (followsNeighborhood && sameNameCities.length === 1) ||
      !nearbyCity
    )
      return { city: nearest.city, remainder };
  }
  return null;
}

/** Finds the city in a printed address. */
export function splitCity(
  address: string,
  { nearbyCity, stateId }: CityHints,
): CitySplit | null {
  const stateMatches = [
    ...address.matchAll(/(?<![\p{L}\d])[a-z]{2}(?![\p{L}\d])/giu),
  ].filter(([code]) => getStateCodes().has(code.toUpperCase()));
  for (const match of stateMatches.reverse()) {
    const split = findCityInState(
      address.slice(0, match.index),
      ({ stateCode }) => stateCode === match[0].toUpperCase(),
    );
    if (split) return split;
  }
  if (!stateId) return findCityWithoutState(address, nearbyCity);
  const split = findCityInState(
    address.replace(/\W+\p{L}{1,2}$/u, ""),
    ({ id }) => id.startsWith(stateId),
  );
  return split && HOUSE_NUMBER_PATTERN.test(split.remainder) ? split : null;
}
