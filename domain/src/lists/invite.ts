import { milliseconds } from "date-fns";
import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";
import {
  isListMember,
  MAX_LIST_MEMBER_COUNT,
  type ShoppingList,
} from "./shopping-list";

export const INVITE_LIFETIME_MS = milliseconds({ days: 7 });
export const MAX_RECEIVED_INVITE_COUNT = 20;

/** `code` can be any text, so that a truncated link gets the answer of an unknown code. */
export const inviteLinkSchema = z.object({
  listId: idSchema,
  code: z.string().max(200),
});
export type InviteLink = z.infer<typeof inviteLinkSchema>;

/** `listInvites/{hash of the code}`. `userId` is the member who invited. */
export const inviteSchema = z.object({
  listId: idSchema,
  userId: idSchema,
  usedBy: idSchema.nullable(),
  isRevoked: z.boolean().default(false),
  /** The members who were removed while the invite was open. */
  excludedUserIds: z.array(idSchema).default([]),
  /** Lets an addressed invite wait for its account. It is erased when the invite is used, is revoked or expires. */
  recipient: z
    .object({ email: z.string(), code: z.string(), expiresAt: timestampSchema })
    .nullable()
    .default(null),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteStatusSchema = z.enum([
  "valid",
  "expired",
  "used",
  "revoked",
  "listDeleted",
  "full",
  "alreadyMember",
]);
export type InviteStatus = z.infer<typeof inviteStatusSchema>;

/** What the holder of a code may know about the list before joining it. */
export const invitePreviewSchema = z.object({
  listName: z.string(),
  inviterName: z.string(),
  memberCount: z.int(),
  itemCount: z.int(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const openInviteSchema = z.object({
  id: idSchema,
  inviterId: idSchema,
  /** Null for a link. */
  email: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OpenInvite = z.infer<typeof openInviteSchema>;

export const receivedInviteSchema = inviteLinkSchema.extend({
  preview: invitePreviewSchema,
});
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;

/** An unknown code reads as expired, because old invites are deleted. `userId` is null for a visitor of the landing page. */
export function getInviteStatus(
  invite: Invite | null,
  list: ShoppingList | null,
  userId: string | null,
  now: number,
): InviteStatus {
  if (invite?.usedBy) return "used";
  if (list && userId && isListMember(list, userId)) return "alreadyMember";
  if (!invite) return "expired";
  if (!list) return "listDeleted";
  const isExcluded = userId !== null && invite.excludedUserIds.includes(userId);
  if (invite.isRevoked || isExcluded || !isListMember(list, invite.userId))
    return "revoked";
  if (invite.expiresAt <= now) return "expired";
  return list.members.length < MAX_LIST_MEMBER_COUNT ? "valid" : "full";
}

export function createInvitePreview(
  invite: Invite,
  list: ShoppingList,
): InvitePreview {
  const inviter = list.members.find(({ userId }) => userId === invite.userId);
  return {
    listName: list.name,
    inviterName: inviter?.displayName ?? "",
    memberCount: list.members.length,
    itemCount: list.items.length,
  };
}

/** The route of an invite, in the app and under the web URL. */
export function getInvitePath({ listId, code }: InviteLink): string {
  return `/list/${listId}?invite=${encodeURIComponent(code)}`;
}
