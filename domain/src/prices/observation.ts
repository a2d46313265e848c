import { isEqual, union } from "es-toolkit";
import { z } from "zod";

import {
  idSchema,
  type LocalDate,
  priceCentsSchema,
  timestampSchema,
} from "../primitives";
import { priceSchema } from "./price";

const FLAG_COUNT_TO_HIDE = 3;

export const flagReasonSchema = z.enum([
  "wrongPrice",
  "wrongProduct",
  "wrongStore",
  "other",
]);
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const reviewQueueSchema = z.enum(["flagged", "outlier", "edited"]);

/** `unchecked` lasts from publication until the outlier check. */
const hiddenReasonSchema = z.enum([
  "unchecked",
  "outlier",
  "flags",
  "moderator",
]);

/** `priceObservations/{id}`: the record from which the price index is derived. */
export const observationSchema = priceSchema.extend({
  id: idSchema,
  productId: idSchema,
  storeId: idSchema,
  /** Sorts by purchase date, then printed time, then publication. */
  orderKey: z.string(),
  publishedAt: timestampSchema,
  /** The three links to the contributor are null after the account's deletion. */
  userId: idSchema.nullable(),
  receiptId: idSchema.nullable(),
  sourceLineId: idSchema.nullable(),
  edited: z.boolean(),
  hidden: z.boolean(),
  hiddenReason: hiddenReasonSchema.nullable(),
  /** A moderator showed the price, so no outlier check hides it. */
  isApproved: z.boolean().default(false),
  /** The median that the last outlier check compared the price with; null without one. */
  medianCents: priceCentsSchema.nullable(),
  /** The number of users who reported the price since a moderator last restored it. */
  flags: z.int().nonnegative(),
  flagReasons: z.array(flagReasonSchema),
  /** The moderation queues that list the observation until a moderator decides. */
  reviewQueues: z.array(reviewQueueSchema),
});
export type Observation = z.infer<typeof observationSchema>;

export type ObservationInput = Pick<
  Observation,
  | "id"
  | "productId"
  | "storeId"
  | "unitPriceCents"
  | "discountCents"
  | "observedAt"
  | "publishedAt"
  | "userId"
  | "receiptId"
  | "sourceLineId"
  | "edited"
> & { observedTime: string | null };

/** Returns the exclusive upper bound of the order keys of `date`. `date` itself is the lower bound. */
export function getOrderKeyLimit(date: LocalDate): string {
  return `${date}~`;
}

export function createObservation({
  observedTime,
  ...fields
}: ObservationInput): Observation {
  const time = (observedTime ?? "00:00").padEnd("HH:mm:ss".length, ":00");
  const publicationTime = new Date(fields.publishedAt).toISOString();
  return {
    ...fields,
    orderKey: [fields.observedAt, time, publicationTime, fields.id].join(" "),
    hidden: true,
    hiddenReason: "unchecked",
    isApproved: false,
    medianCents: null,
    flags: 0,
    flagReasons: [],
    reviewQueues: fields.edited ? ["edited"] : [],
  };
}

/** Sets `hiddenReason` and the fields that follow from it. */
export function setHiddenReason(
  observation: Observation,
  hiddenReason: Observation["hiddenReason"],
): Observation {
  const otherQueues = observation.reviewQueues.filter(
    (queue) => queue !== "outlier",
  );
  return {
    ...observation,
    hidden: hiddenReason !== null,
    hiddenReason,
    reviewQueues:
      hiddenReason === "outlier" ? [...otherQueues, "outlier"] : otherQueues,
  };
}

/** True when reports or a moderator hid the observation. It is then no evidence, and no outlier check shows it. */
export function isRejected({ hiddenReason }: Observation): boolean {
  return hiddenReason === "flags" || hiddenReason === "moderator";
}

/** Why reports or a moderator hid an observation. */
export const rejectionSchema = observationSchema.pick({
  hiddenReason: true,
  flags: true,
  flagReasons: true,
  reviewQueues: true,
});

export function restoreRejection(
  observation: Observation,
  rejection: z.infer<typeof rejectionSchema>,
): Observation {
  return { ...observation, ...rejection, hidden: true };
}

/** Applies the owner's correction of anything but the product and the amount. Reports and a rejection stay. */
export function correctObservation(
  stored: Observation,
  fields: Omit<ObservationInput, "id" | "publishedAt">,
): Observation {
  const { id, publishedAt, flags, flagReasons, reviewQueues } = stored;
  const { observedTime, ...storedFields } = fields;
  const created = createObservation({ ...fields, id, publishedAt });
  const { orderKey } = created;
  if (isEqual(stored, { ...stored, ...storedFields, orderKey })) return stored;
  return setHiddenReason(
    {
      ...created,
      flags,
      flagReasons,
      reviewQueues: [
        ...created.reviewQueues,
        ...reviewQueues.filter((queue) => queue === "flagged"),
      ],
    },
    isRejected(stored) ? stored.hiddenReason : "unchecked",
  );
}

/** Adds one user's report to the observations of one price. When one of them has its third, all are hidden. */
export function addFlags(
  observations: Observation[],
  reason: FlagReason,
): Observation[] {
  const flagged = observations.map((observation): Observation => ({
    ...observation,
    flags: observation.flags + 1,
    flagReasons: [...observation.flagReasons, reason],
    reviewQueues: union(observation.reviewQueues, ["flagged"]),
  }));
  return flagged.some(({ flags }) => flags >= FLAG_COUNT_TO_HIDE)
    ? flagged.map((observation) => setHiddenReason(observation, "flags"))
    : flagged;
}

/** A decision empties the queues. Restoring also resets the flags, so that hiding takes three new users. */
export function applyModeratorDecision(
  observation: Observation,
  hidden: boolean,
): Observation {
  const reviewed = { ...observation, isApproved: !hidden, reviewQueues: [] };
  return hidden
    ? setHiddenReason(reviewed, "moderator")
    : setHiddenReason({ ...reviewed, flags: 0, flagReasons: [] }, null);
}
