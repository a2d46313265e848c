import type {
  ListMember,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useTranslation } from "react-i18next";

import type { Confirmation } from "@/services/core/types";
import { useServices } from "@/services/services-context";

import { useChangeList } from "./use-change-list";

/** Each action asks for confirmation, and resolves to whether the change was made. */
type MembershipActions = {
  deleteList: () => Promise<boolean>;
  leaveList: () => Promise<boolean>;
  removeMember: (member: ListMember) => Promise<boolean>;
};

export function useMembershipActions({
  id: listId,
  name,
}: ShoppingList): MembershipActions {
  const { t } = useTranslation(["lists", "common"]);
  const { requestConfirmation } = useServices();
  const changeList = useChangeList();

  function confirmChange(
    texts: Pick<Confirmation, "title" | "message" | "confirmLabel">,
  ): Promise<boolean> {
    const cancelLabel = t("common:cancel");
    return requestConfirmation({ ...texts, cancelLabel, isDestructive: true });
  }

  return {
    async deleteList() {
      const isConfirmed = await confirmChange({
        title: t("menu.deleteTitle", { name }),
        message: t("menu.deleteMessage"),
        confirmLabel: t("common:delete"),
      });
      return isConfirmed && changeList(listId, { type: "delete" });
    },
    async leaveList() {
      const isConfirmed = await confirmChange({
        title: t("menu.leaveTitle", { name }),
        message: t("menu.leaveMessage"),
        confirmLabel: t("menu.leave"),
      });
      return isConfirmed && changeList(listId, { type: "leave" });
    },
    async removeMember({ userId, displayName }) {
      const isConfirmed = await confirmChange({
        title: t("members.removeTitle", {
          name: displayName || t("unnamedMember"),
        }),
        message: t("members.removeMessage"),
        confirmLabel: t("members.remove"),
      });
      return (
        isConfirmed && changeList(listId, { type: "removeMember", userId })
      );
    },
  };
}
