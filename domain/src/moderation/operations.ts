import { z } from "zod";

import { citySchema } from "../geography/area";
import { emptySchema, type OperationContracts } from "../operation";
import { historyPointSchema } from "../prices/history";
import { observationSchema, reviewQueueSchema } from "../prices/observation";
import { priceReportSchema, reportOutcomeSchema } from "../prices/operations";
import { idSchema, localDateSchema, priceCentsSchema } from "../primitives";
import { productNameSchema, productSummarySchema } from "../products/product";
import {
  storeAddressSchema,
  storeNameSchema,
  storeSummarySchema,
} from "../stores/store";
import { moderationActionSchema } from "./action";
import {
  nameDismissalSchema,
  nameQueueSchema,
  nameReportReasonSchema,
  nameSubjectSchema,
  queuedNameSchema,
} from "./names";
import { pinSchema } from "./pin";

export const MAX_QUERY_LENGTH = 100;
/** A queue is counted up to this size. */
export const MAX_QUEUE_COUNT = 1000;

/** `hidden` lists the prices that a moderator hid, so that one can be restored. */
export const queueNameSchema = z.enum([...reviewQueueSchema.options, "hidden"]);
export type QueueName = z.infer<typeof queueNameSchema>;

/** An observation without its contributor, its receipt or a time of day. */
const queuedPriceSchema = observationSchema
  .pick({
    id: true,
    unitPriceCents: true,
    discountCents: true,
    observedAt: true,
    edited: true,
    hidden: true,
    hiddenReason: true,
    flagReasons: true,
  })
  .extend({ product: productSummarySchema, store: storeSummarySchema });
export type QueuedPrice = z.infer<typeof queuedPriceSchema>;

const actionEntrySchema = moderationActionSchema
  .omit({ moderatorId: true })
  // Null after the account's deletion.
  .extend({ moderatorName: z.string().nullable() });
export type ActionEntry = z.infer<typeof actionEntrySchema>;

const querySchema = z.string().trim().max(MAX_QUERY_LENGTH);

/** The id of the last document of the previous page. */
const cursorSchema = idSchema.nullable();

const pricePageSchema = z.object({
  prices: z.array(queuedPriceSchema),
  nextCursor: cursorSchema,
});

/** The client generates `actionId`, so that a replayed request is recorded and applied once. */
const actionInputSchema = z.object({ actionId: idSchema });

export const moderationOperations = {
  countQueuedPrices: {
    access: "moderator",
    input: emptySchema,
    output: z.record(reviewQueueSchema, z.int()),
  },
  listQueuedPrices: {
    access: "moderator",
    input: z.object({ queue: queueNameSchema, cursor: cursorSchema }),
    output: pricePageSchema,
  },
  /** Lists a product's prices, hidden or not, newest purchase first. */
  findPrices: {
    access: "moderator",
    input: z.object({
      productId: idSchema,
      storeId: idSchema.nullable(),
      cursor: cursorSchema,
    }),
    output: pricePageSchema,
  },
  getPriceContext: {
    access: "moderator",
    input: z.object({ observationId: idSchema }),
    output: z.object({
      /** The median that the outlier rule compares the price with. */
      medianCents: priceCentsSchema.nullable(),
      firstDate: localDateSchema,
      lastDate: localDateSchema,
      /** Daily medians within 20 km of the store. */
      history: z.array(historyPointSchema),
      /** The store's latest visible prices of the product. */
      storePrices: z.array(
        observationSchema.pick({
          id: true,
          unitPriceCents: true,
          observedAt: true,
        }),
      ),
    }),
  },
  setPriceHidden: {
    access: "moderator",
    input: actionInputSchema.extend({
      observationId: idSchema,
      hidden: z.boolean(),
    }),
    output: emptySchema,
  },
  reportName: {
    access: "user",
    input: nameSubjectSchema.extend({ reason: nameReportReasonSchema }),
    output: emptySchema,
  },
  countQueuedNames: {
    access: "moderator",
    input: emptySchema,
    output: z.record(nameQueueSchema, z.int()),
  },
  /** Returns the oldest names. A decision takes one out, so the queue needs no cursor. */
  listQueuedNames: {
    access: "moderator",
    input: z.object({ queue: nameQueueSchema }),
    output: z.object({ names: z.array(queuedNameSchema) }),
  },
  dismissName: {
    access: "moderator",
    input: actionInputSchema.extend(nameDismissalSchema.shape),
    output: emptySchema,
  },
  findCities: {
    access: "moderator",
    input: z.object({ query: querySchema }),
    output: z.object({ cities: z.array(citySchema) }),
  },
  findStores: {
    access: "moderator",
    input: z.object({ cityId: idSchema, query: querySchema }),
    output: z.object({ stores: z.array(storeSummarySchema) }),
  },
  listNeighboringStores: {
    access: "moderator",
    input: z.object({ storeId: idSchema }),
    output: z.object({ stores: z.array(storeSummarySchema) }),
  },
  editStore: {
    access: "moderator",
    input: actionInputSchema.extend({
      storeId: idSchema,
      /** A null field stays as it is, so that it keeps another moderator's change. */
      name: storeNameSchema.nullable(),
      address: storeAddressSchema.nullable(),
      pin: pinSchema.nullable(),
    }),
    output: emptySchema,
  },
  findProducts: {
    access: "moderator",
    input: z.object({ query: querySchema.min(1) }),
    output: z.object({ products: z.array(productSummarySchema) }),
  },
  renameProduct: {
    access: "moderator",
    input: actionInputSchema.extend({
      productId: idSchema,
      name: productNameSchema,
    }),
    output: emptySchema,
  },
  mergeProducts: {
    access: "moderator",
    input: actionInputSchema.extend({
      sourceProductId: idSchema,
      targetProductId: idSchema,
    }),
    output: emptySchema,
  },
  listModerationActions: {
    access: "moderator",
    input: z.object({ cursor: cursorSchema }),
    output: z.object({
      actions: z.array(actionEntrySchema),
      nextCursor: cursorSchema,
    }),
  },
  reportPrice: {
    access: "user",
    changes: ["prices"],
    input: priceReportSchema,
    output: z.object({ outcome: reportOutcomeSchema }),
  },
} satisfies OperationContracts;
