import type { Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";

/** About the length of a hypermarket, so that pins at its entrance and at its centre agree. */
const MAX_AGREEMENT_METERS = 100;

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
