import { findNearestCity } from "../cities/cities";
import type { City, Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";

/** About the length of a hypermarket, so that pins at its entrance and at its centre agree. */
const MAX_AGREEMENT_METERS = 100;

/**
 * How much further a pin may be from its city's centre than from any other city's. It admits 99.9% of the addresses
 * in the 2022 census's neighbourhoods; Santa Cruz, in Rio de Janeiro, needs 38 km.
 */
const MAX_EXTRA_CITY_METERS = 40_000;
const MAX_CITY_METERS = 120_000;

export function isPinNearCity(pin: Coordinates, city: City): boolean {
  const cityMeters = getDistanceMeters(pin, city);
  const nearestCityMeters = getDistanceMeters(pin, findNearestCity(pin));
  return (
    cityMeters <=
    Math.min(MAX_CITY_METERS, nearestCityMeters + MAX_EXTRA_CITY_METERS)
  );
}

type PinVote = Coordinates & { userId: string };

/** The newest vote places an unconfirmed pin, and confirms it when another user's vote agrees. */
export function applyPinVote(
  vote: PinVote,
  earlierVotes: PinVote[],
): Coordinates & { isPinConfirmed: boolean } {
  const agreeingVote = earlierVotes.find(
    (earlierVote) =>
      earlierVote.userId !== vote.userId &&
      getDistanceMeters(earlierVote, vote) <= MAX_AGREEMENT_METERS,
  );
  const { lat, lng } = agreeingVote ?? vote;
  return { lat, lng, isPinConfirmed: agreeingVote !== undefined };
}
