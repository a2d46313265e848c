import { maxBy } from "es-toolkit";

import type { Coordinates } from "../geography/area";
import { getEditSimilarity } from "../search/word-similarity";
import { normalizeText } from "../text";
import { arePlacesAlike, getPlaceKey } from "./address";
import { expandPlaceAbbreviations } from "./place-words";

/** An imported centre. `addressCount` is null when the file does not give it. */
export type Neighborhood = Coordinates & {
  name: string;
  addressCount: number | null;
};

/** In the 2022 census, a "Centro" of fewer addresses is a median 7 km from its city's centre, and others 0.6 km. */
const MIN_RELIABLE_ADDRESS_COUNT = 50;
/** Ranks a sparse neighbourhood's exact name below a reliable one's partial name. */
const SPARSE_PENALTY = 0.3;
const MIN_PARTIAL_NAME_LENGTH = 5;
const PARTIAL_NAME_SCORE = 0.72;

/** Words that begin many neighbourhoods' names, and that people often leave out. */
const TYPE_WORD_PATTERN =
  /^(jardim|vila|parque|setor|conjunto|residencial|loteamento) /;

function normalizeName(name: string): string {
  return normalizeText(expandPlaceAbbreviations(name)).replace(/^bairro /, "");
}

/** Equal for two spellings of one neighbourhood. */
export function getNeighborhoodKey(name: string): string {
  return getPlaceKey(normalizeName(name));
}

/** Scores from 0 to 1 how well `printed`, which may be misread, cut short or among other words, names `name`. */
function scoreName(printed: string, name: string): number {
  const similarity = getEditSimilarity(getPlaceKey(printed), getPlaceKey(name));
  if (arePlacesAlike(printed, name)) return similarity;
  const printedCore = printed.replace(TYPE_WORD_PATTERN, "");
  const core = name.replace(TYPE_WORD_PATTERN, "");
  if (Math.min(printedCore.length, core.length) < MIN_PARTIAL_NAME_LENGTH)
    return 0;
  const isPartial =
    ` ${printed} `.includes(` ${name} `) || core.startsWith(printedCore);
  // The similarity only orders the partial matches.
  return isPartial ? PARTIAL_NAME_SCORE + similarity / 100 : 0;
}

function isSparse({ addressCount }: Neighborhood): boolean {
  return addressCount !== null && addressCount < MIN_RELIABLE_ADDRESS_COUNT;
}

export function findNeighborhood(
  printedName: string,
  neighborhoods: Neighborhood[],
): Neighborhood | null {
  const printed = normalizeName(printedName);
  const matches = neighborhoods.flatMap((neighborhood) => {
    const name = normalizeName(neighborhood.name);
    const score = scoreName(printed, name);
    if (score === 0 || (name === "centro" && isSparse(neighborhood))) return [];
    const penalty = isSparse(neighborhood) ? SPARSE_PENALTY : 0;
    return { neighborhood, score: score - penalty };
  });
  return maxBy(matches, ({ score }) => score)?.neighborhood ?? null;
}
