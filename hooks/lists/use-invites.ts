import { getInvitePath } from "@notinha/domain/lists/invite";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { OperationOutput } from "@notinha/domain/operations";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { generateId } from "@/libs/id";
import { useServices } from "@/services/services-context";

import { useOperationMutation, useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";
import { useErrorToast } from "../ui/use-error-message";
import { useSaveSeenInvite } from "./use-pending-invites";

type InviteSender = {
  shareInvite: () => void;
  isSharing: boolean;
  shareError: Error | null;
  sendInvite: (email: string, onSent: () => void) => void;
  isSending: boolean;
  sendError: Error | null;
  /** The address of the last invite that was sent. */
  sentEmail: string | null;
};

export function useInviteSender(list: ShoppingList): InviteSender {
  const { t } = useTranslation("lists");
  const { shareText, webUrl } = useServices();
  const showError = useErrorToast();
  const linkInvite = useOperationMutation("createInvite");
  const emailInvite = useOperationMutation("createInvite");
  // A retry reuses its recipient's code, so that a lost response creates no second invite.
  const unconfirmedCodes = useRef(new Map<string | null, string>());

  function createInvite(
    email: string | null,
    onCreated: (code: string) => void,
  ): void {
    const code = unconfirmedCodes.current.get(email) ?? generateId();
    unconfirmedCodes.current.set(email, code);
    (email === null ? linkInvite : emailInvite).mutate(
      { listId: list.id, code, email },
      {
        onSuccess() {
          unconfirmedCodes.current.delete(email);
          onCreated(code);
        },
      },
    );
  }

  function shareCode(code: string): void {
    const url = webUrl + getInvitePath({ listId: list.id, code });
    shareText(t("invite.shareMessage", { name: list.name, url })).catch(
      showError,
    );
  }

  return {
    shareInvite: () => createInvite(null, shareCode),
    isSharing: linkInvite.isPending,
    shareError: linkInvite.error,
    sendInvite: (email, onSent) => createInvite(email, () => onSent()),
    isSending: emailInvite.isPending,
    sendError: emailInvite.error,
    sentEmail: emailInvite.isSuccess ? emailInvite.variables.email : null,
  };
}

type ReceivedInvite = {
  invite: RemoteData<OperationOutput<"getInvite">>;
  acceptInvite: () => void;
  isAccepting: boolean;
  isAccepted: boolean;
};

export function useReceivedInvite(
  listId: string,
  code: string,
): ReceivedInvite {
  const showError = useErrorToast();
  // A code can be used or expire at any time, so its status is not cached.
  const invite = useOperationQuery(
    "getInvite",
    { listId, code },
    { gcTime: 0 },
  );
  const acceptance = useOperationMutation("acceptInvite");
  const saveSeenInvite = useSaveSeenInvite();
  const isValid = invite.data?.status === "valid";
  useEffect(() => {
    if (isValid) saveSeenInvite({ listId, code }, false);
  }, [isValid, listId, code, saveSeenInvite]);

  return {
    invite,
    acceptInvite: () =>
      acceptance.mutate(
        { listId, code },
        {
          onError(error) {
            showError(error);
            void invite.refetch();
          },
        },
      ),
    isAccepting: acceptance.isPending,
    isAccepted: acceptance.isSuccess,
  };
}
