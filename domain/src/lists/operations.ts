import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { idSchema } from "../primitives";
import {
  inviteCodeSchema,
  inviteEmailSchema,
  invitePreviewSchema,
  inviteStatusSchema,
} from "./invite";
import { listEditSchema } from "./list-edit";

export const LIST_ERROR_CODES = [
  "listUnavailable",
  "listLimitReached",
  "listItemLimitReached",
  "listMemberLimitReached",
  "inviteExpired",
  "inviteUsed",
] as const;

const inviteLinkSchema = z.object({ listId: idSchema, code: inviteCodeSchema });

export const listOperations = {
  editList: {
    access: "user",
    input: listEditSchema,
    /** `revision` is the first one that contains the edit, or null when there was nothing to write. */
    output: z.object({ revision: z.int().nullable() }),
  },
  createInvite: {
    access: "user",
    input: z.object({ listId: idSchema, email: inviteEmailSchema.nullable() }),
    output: z.object({ code: z.string() }),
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
    input: inviteLinkSchema,
    output: emptySchema,
  },
} satisfies OperationContracts;
