import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";
import { productSummarySchema } from "../products/product";
import { storeSummarySchema } from "../stores/store";

export const nameSubjectSchema = z.object({
  subjectType: z.enum(["store", "product"]),
  subjectId: idSchema,
});
export type NameSubject = z.infer<typeof nameSubjectSchema>;

export const nameReportReasonSchema = z.enum([
  "wrongName",
  "offensive",
  "personalData",
  "other",
]);
export type NameReportReason = z.infer<typeof nameReportReasonSchema>;

/** `nameReports/{subjectType}_{subjectId}`: exists until a moderator decides. It does not record who reported. */
export const nameReportSchema = nameSubjectSchema.extend({
  /** The public name at the latest report. */
  name: z.string(),
  reasons: z.array(nameReportReasonSchema),
  createdAt: timestampSchema,
});

export const nameQueueSchema = z.enum(["reported", "typed"]);
export type NameQueue = z.infer<typeof nameQueueSchema>;

/** A reported public name, or a typed one that only its author sees. */
export const queuedNameSchema = nameReportSchema.extend({
  id: idSchema,
  /** For a store, a user can type either of these or both. */
  name: z.string().nullable(),
  address: z.string().nullable(),
  /** The subject as everyone sees it now. Both are null when it no longer exists. */
  store: storeSummarySchema.nullable(),
  product: productSummarySchema.nullable(),
});
export type QueuedName = z.infer<typeof queuedNameSchema>;

/** Takes a name out of its queue, and changes nothing public. It omits the name, which can be personal data. */
export const nameDismissalSchema = nameSubjectSchema.extend({
  queue: nameQueueSchema,
  entryId: idSchema,
});
export type NameDismissal = z.infer<typeof nameDismissalSchema>;
