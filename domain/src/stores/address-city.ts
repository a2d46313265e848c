import { maxBy, sortBy } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { getCapital, listIndexedCities } from "../cities/cities";
import type { City } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import { STATES } from "../geography/states";
import { foldConfusions } from "../reading/confusions";
import { normalizeText } from "../text";
import { expandPlaceAbbreviations } from "./place-words";

const MAX_CITY_WORD_COUNT = 6;
/** The share of a name's letters that may be misread, among one state's cities and among all. */
const MAX_ERROR_RATE_IN_STATE = 0.25;
const MAX_ERROR_RATE = 0.13;
/** In letters: "São José dos Pinhais" with one error outweighs "Pinhais" with none. */
const ERROR_COST = 4;
const MIN_TRUNCATED_NAME_LENGTH = 6;
const MAX_NEIGHBORING_CITY_METERS = 100_000;
const HOUSE_NUMBER_PATTERN = /\d|\bs\/?n\b/i;
const SEPARATOR_PATTERN = /[,;/]|\s-|-\s/g;
/** It is one municipality, whose districts are printed where a city would be. */
export const FEDERAL_DISTRICT_ID = "53";

/** The city of an address, and the text before it. */
type CitySplit = { city: City; remainder: string };

export type CityHints = {
  /** Selects among cities of the same name. */
  nearbyCity: City | null;
  /** The state of the access key, which no printed text overrides. */
  stateId: string | null;
  /** What the CEP says, which may be misread. */
  cepRegion: { stateId: string; isCapital: boolean } | null;
};

type Ending = { name: string; remainder: string; hasSeparator: boolean };

/** Returns the last word of `text`, the last two words and so on, longest first. */
function listEndings(text: string): Ending[] {
  return [...text.matchAll(/[\p{L}\d]+/gu)]
    .slice(-MAX_CITY_WORD_COUNT)
    .map(({ index }) => {
      const ending = text.slice(index).replace(/[^\p{L}\d]+$/u, "");
      return {
        name: normalizeText(expandPlaceAbbreviations(ending)),
        remainder: text.slice(0, index),
        hasSeparator: ending.search(SEPARATOR_PATTERN) !== -1,
      };
    });
}

/** Returns a pattern for the names that `ending` abbreviates, as "S J Campos" does, or null when it has no initial. */
function createInitialsPattern({ name, hasSeparator }: Ending): RegExp | null {
  if (hasSeparator || !/\b[a-z] /.test(name)) return null;
  const source = name
    .replace(/\b[a-z](?= )/g, "$&[a-z]*")
    .replaceAll(" ", " (?:d[aeo]s? )?");
  return new RegExp(`^${source}$`);
}

/** A letter that the recogniser confuses with the right one is half an error. Above `maxCount`, the count is inexact. */
function countErrors(readName: string, name: string, maxCount: number): number {
  const editCount = distance(readName, name);
  if (editCount > 2 * maxCount) return editCount;
  const foldName = (text: string): string => foldConfusions(text.toUpperCase());
  return (editCount + distance(foldName(readName), foldName(name))) / 2;
}

/** Returns the cities that may end `text`, the most likely first. */
function listEndingCities(text: string, stateId: string | null): CitySplit[] {
  const maxErrorRate = stateId ? MAX_ERROR_RATE_IN_STATE : MAX_ERROR_RATE;
  const cities = listIndexedCities().filter(({ city }) =>
    city.id.startsWith(stateId ?? ""),
  );
  const matches = listEndings(text).flatMap((ending) => {
    const { name, remainder, hasSeparator } = ending;
    const initialsPattern = stateId ? createInitialsPattern(ending) : null;
    return cities.flatMap(({ city, normalizedName }) => {
      if (initialsPattern?.test(normalizedName))
        return { city, remainder, score: name.length };
      const { length } = normalizedName;
      const maxErrorCount = (length - 1) * maxErrorRate;
      if (Math.abs(name.length - length) > maxErrorCount) return [];
      const errorCount = countErrors(name, normalizedName, maxErrorCount);
      if (errorCount > maxErrorCount) return [];
      // "Vila Nova - Campinas" is not a misread "Nova Campina".
      const isDoubtful = hasSeparator && errorCount > 0;
      const score = isDoubtful ? -errorCount : length - ERROR_COST * errorCount;
      return { city, remainder, score };
    });
  });
  const bestScore = maxBy(matches, ({ score }) => score)?.score;
  return matches.filter(({ score }) => score === bestScore);
}

/** Returns each state that `address` names by its code or ends with in full, last first, with the text before it. */
function listStateMentions(
  address: string,
): { stateId: string; text: string; isFullName: boolean }[] {
  const codeMentions = [
    ...address.matchAll(/(?<![\p{L}\d])[a-z]{2}(?![\p{L}\d])/giu),
  ].flatMap(({ 0: word, index }) =>
    STATES.filter(({ code }) => code === word.toUpperCase()).map(({ id }) => ({
      stateId: id,
      text: address.slice(0, index),
      isFullName: false,
    })),
  );
  const nameMentions = listEndings(address).flatMap(({ name, remainder }) =>
    STATES.filter((state) => normalizeText(state.name) === name).map(
      ({ id }) => ({ stateId: id, text: remainder, isFullName: true }),
    ),
  );
  return [...codeMentions.reverse(), ...nameMentions];
}

function isWholeSegment({ city }: CitySplit, text: string): boolean {
  const segments = text
    .split(SEPARATOR_PATTERN)
    .map(normalizeText)
    .filter(Boolean);
  return segments.at(-1) === normalizeText(city.name);
}

function findCityBeforeState(
  address: string,
  { stateId: keyStateId, cepRegion }: CityHints,
): CitySplit | null {
  for (const mention of listStateMentions(address)) {
    const stateId = keyStateId ?? mention.stateId;
    const capital = getCapital(stateId);
    const [split] = listEndingCities(mention.text, stateId);
    // "São Paulo" is a city too. What precedes it is a neighbourhood, unless it is exactly another city outside the capital's CEP range.
    const mayNameCapital =
      mention.isFullName &&
      STATES.some(({ id, name }) => id === stateId && name === capital?.name);
    const isNeighborhood =
      mayNameCapital &&
      split?.city !== capital &&
      (cepRegion?.isCapital || !split || !isWholeSegment(split, mention.text));
    if (split && !isNeighborhood) return split;
    // Without a separator before it, "DF" may be a misread "DE".
    const isFederalDistrict =
      [stateId, mention.stateId].every((id) => id === FEDERAL_DISTRICT_ID) &&
      /[,/-]\s*$/.test(mention.text);
    if (capital && isFederalDistrict)
      return { city: capital, remainder: mention.text };
  }
  return null;
}

/** Returns `address`, then without a misread state code, then without each trailing segment. */
function listShortenedTexts(address: string): string[] {
  const separators = [...address.matchAll(SEPARATOR_PATTERN)].reverse();
  return [
    address,
    address.replace(/(?:[^\p{L}\d]+[\p{L}\d$]{1,2}){1,2}$/u, ""),
    ...separators.map(({ index }) => address.slice(0, index)),
  ];
}

function followsNeighborhood({ remainder }: CitySplit): boolean {
  return /\d.*\p{L}{3}\s*[,-][\s,-]*$/u.test(remainder);
}

/**
 * Many streets and neighbourhoods share a city's name, so without a printed state a name counts only after the house
 * number. When the state is unknown, the city must also be nearby or follow a neighbourhood.
 */
function findCityWithoutState(
  address: string,
  { nearbyCity, stateId, cepRegion }: CityHints,
): CitySplit | null {
  const likelyStateId = stateId ?? cepRegion?.stateId ?? null;
  const cepCapital = cepRegion?.isCapital && getCapital(cepRegion.stateId);
  const getDistance = ({ city }: CitySplit): number =>
    nearbyCity ? getDistanceMeters(city, nearbyCity) : 0;

  for (const [index, text] of listShortenedTexts(address).entries()) {
    const splits = listEndingCities(text, likelyStateId).filter(
      ({ remainder }) => HOUSE_NUMBER_PATTERN.test(remainder),
    );
    const [split] = sortBy(splits, [
      getDistance,
      ({ city }) => Number(city !== getCapital(city.id.slice(0, 2))),
    ]);
    if (!split) continue;
    const isLastSegment = index < 2;
    const isLikely =
      likelyStateId !== null ||
      getDistance(split) <= MAX_NEIGHBORING_CITY_METERS;
    if (
      split.city === cepCapital ||
      (followsNeighborhood(split) && (isLikely || splits.length === 1)) ||
      (isLastSegment && isLikely && !cepCapital)
    )
      return split;
  }
  return null;
}

/** Printers cut a long address at the paper's edge. */
function findTruncatedCity(
  address: string,
  { stateId, cepRegion }: CityHints,
): CitySplit | null {
  const likelyStateId = stateId ?? cepRegion?.stateId;
  const ending = listEndings(address).find(({ hasSeparator }) => !hasSeparator);
  if (!likelyStateId || !ending) return null;
  const [match, ...otherMatches] = listIndexedCities().filter(
    ({ city, normalizedName }) =>
      city.id.startsWith(likelyStateId) &&
      normalizedName.startsWith(ending.name),
  );
  const split = match && { city: match.city, remainder: ending.remainder };
  return split &&
    otherMatches.length === 0 &&
    ending.name.length >= MIN_TRUNCATED_NAME_LENGTH &&
    followsNeighborhood(split)
    ? split
    : null;
}

/** Finds the city that a printed address names. */
export function splitCity(address: string, hints: CityHints): CitySplit | null {
  return (
    findCityBeforeState(address, hints) ??
    findCityWithoutState(address, hints) ??
    findTruncatedCity(address, hints)
  );
}
