import {
  INVITE_LIFETIME_MS,
  type InviteLink,
  inviteLinkSchema,
  MAX_RECEIVED_INVITE_COUNT,
  type ReceivedInvite,
} from "@notinha/domain/lists/invite";
import { timestampSchema } from "@notinha/domain/primitives";
import { keepPreviousData } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { useAtomValue, useSetAtom } from "jotai";
import { useCallback } from "react";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";
import { useServices } from "@/services/services-context";

import { useOperationQuery } from "../core/use-operation";
import { useNotifications } from "../notifications/use-notifications";
import { useRunWithErrorToast } from "../ui/use-error-message";
import { useLists } from "./use-lists";

/** The invites that the user opened or dismissed, newest first. Only the phone knows who opened a link. */
const seenInvitesAtom = createPersistedAtom(
  "seen-invites",
  z.array(
    inviteLinkSchema.extend({
      seenAt: timestampSchema,
      isDismissed: z.boolean(),
    }),
  ),
  [],
);

export function useSaveSeenInvite(): (
  link: InviteLink,
  isDismissed: boolean,
) => void {
  const { clock } = useServices();
  const setSeenInvites = useSetAtom(seenInvitesAtom);
  const runWithErrorToast = useRunWithErrorToast();
  return useCallback(
    ({ listId, code }, isDismissed) => {
      const invite = { listId, code, isDismissed, seenAt: clock.getTime() };
      runWithErrorToast(() =>
        setSeenInvites((invites) =>
          uniqBy([invite, ...invites], (seen) => seen.code).slice(
            0,
            MAX_RECEIVED_INVITE_COUNT,
          ),
        ),
      );
    },
    [clock, setSeenInvites, runWithErrorToast],
  );
}

/** Returns one invite for each list that the user can still join, however it arrived, until the user dismisses it. */
export function usePendingInvites(): ReceivedInvite[] {
  const { clock } = useServices();
  const { data: notifications = [] } = useNotifications();
  const { data: lists = [] } = useLists();
  const seenInvites = useAtomValue(seenInvitesAtom);

  const notifiedInvites = notifications.flatMap((notification) =>
    notification.type === "listInvite"
      ? {
          listId: notification.targetId,
          code: notification.inviteCode,
          seenAt: notification.sentAt,
        }
      : [],
  );
  const isPending = ({ listId, code }: InviteLink): boolean =>
    !lists.some(({ id }) => id === listId) &&
    !seenInvites.some((seen) => seen.code === code && seen.isDismissed);
  const links = [...notifiedInvites, ...seenInvites]
    .filter(
      (invite) =>
        isPending(invite) &&
        invite.seenAt > clock.getTime() - INVITE_LIFETIME_MS,
    )
    .map(({ listId, code }) => ({ listId, code }));
  const { data } = useOperationQuery(
    "listReceivedInvites",
    {
      links: uniqBy(links, ({ code }) => code).slice(
        0,
        MAX_RECEIVED_INVITE_COUNT,
      ),
    },
    { placeholderData: keepPreviousData },
  );
  return uniqBy(data?.invites.filter(isPending) ?? [], ({ listId }) => listId);
}
