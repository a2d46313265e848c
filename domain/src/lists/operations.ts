import { z } from "zod";

import { emailSchema } from "../accounts/sign-in-code";
import { areaSchema } from "../geography/area";
import { emptySchema, type OperationContracts } from "../operation";
import { idSchema, priceCentsSchema } from "../primitives";
import {
  inviteLinkSchema,
  invitePreviewSchema,
  inviteStatusSchema,
  MAX_RECEIVED_INVITE_COUNT,
  openInviteSchema,
  receivedInviteSchema,
} from "./invite";
import { listEditSchema } from "./list-edit";
import {
  anyBrandSubjectSchema,
  comparableSubjectSchema,
  MAX_FREE_TEXT_LENGTH,
} from "./list-item";

export const LIST_ERROR_CODES = [
  "listUnavailable",
  "listLimitReached",
  "listItemLimitReached",
  "listMemberLimitReached",
  "inviteExpired",
  "inviteUsed",
  "inviteRevoked",
  "inviteDeliveryFailed",
] as const;

const itemSuggestionSchema = z.object({
  subject: comparableSubjectSchema,
  lowestPriceCents: priceCentsSchema.nullable(),
});
export type ItemSuggestion = z.infer<typeof itemSuggestionSchema>;

export const listOperations = {
  editList: {
    access: "user",
    input: listEditSchema,
    /** `revision` is the first one that contains the edit, or null when there was nothing to write. */
    output: z.object({ revision: z.int().nullable() }),
  },
  syncListProducts: {
    access: "user",
    input: z.object({ listId: idSchema }),
    output: emptySchema,
  },
  /** The client generates `code`, so that a replayed request finds the same invite. */
  createInvite: {
    access: "user",
    changes: ["invites"],
    input: z.object({
      listId: idSchema,
      code: z.uuidv4(),
      email: emailSchema.nullable(),
    }),
    output: emptySchema,
  },
  getInvite: {
    access: "user",
    input: inviteLinkSchema,
    output: z.object({
      status: inviteStatusSchema,
      preview: invitePreviewSchema.nullable(),
    }),
  },
  acceptInvite: {
    access: "user",
    changes: ["invites"],
    input: inviteLinkSchema,
    output: emptySchema,
  },
  listOpenInvites: {
    access: "user",
    dependsOn: ["invites"],
    input: z.object({ listId: idSchema }),
    output: z.object({ invites: z.array(openInviteSchema) }),
  },
  revokeInvite: {
    access: "user",
    changes: ["invites"],
    input: z.object({ listId: idSchema, inviteId: idSchema }),
    output: emptySchema,
  },
  /** `links` are the invites that the phone knows of. */
  listReceivedInvites: {
    access: "user",
    dependsOn: ["invites"],
    input: z.object({
      links: z.array(inviteLinkSchema).max(MAX_RECEIVED_INVITE_COUNT),
    }),
    output: z.object({ invites: z.array(receivedInviteSchema) }),
  },
  /** The kinds and sizes with most prices in the area, most first. */
  listPopularKinds: {
    access: "user",
    input: z.object({ area: areaSchema }),
    output: z.object({
      kinds: z.array(anyBrandSubjectSchema.omit({ type: true })),
    }),
  },
  suggestListItems: {
    access: "user",
    dependsOn: ["prices", "products"],
    input: z.object({
      query: z.string().trim().min(1).max(MAX_FREE_TEXT_LENGTH),
      area: areaSchema,
    }),
    output: z.object({ suggestions: z.array(itemSuggestionSchema) }),
  },
  setListAlert: {
    access: "premium",
    input: z.object({ listId: idSchema }),
    output: emptySchema,
  },
} satisfies OperationContracts;
