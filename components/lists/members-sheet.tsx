import {
  type ListMember,
  MAX_LIST_MEMBER_COUNT,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PersonAvatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useMembershipActions } from "@/hooks/lists/use-membership-actions";
import { useUser } from "@/hooks/accounts/use-user";

import { ListLoader } from "./list-loader";
import { OpenInvites } from "./open-invites";

function MemberRow({
  list,
  member,
}: {
  list: ShoppingList;
  member: ListMember;
}): ReactNode {
  const { t } = useTranslation("lists");
  const user = useUser();
  const { removeMember } = useMembershipActions(list);
  const isSelf = member.userId === user.id;
  const name = member.displayName || t("unnamedMember");
  const ownName = user.displayName
    ? t("members.you", { name: user.displayName })
    : t("members.youUnnamed");

  return (
    <Row
      leading={<PersonAvatar name={member.displayName} />}
      title={isSelf ? ownName : name}
      subtitle={t(`members.${member.role}`)}
      trailingControl={
        user.id === list.ownerId &&
        !isSelf && (
          <IconButton
            variant="plain"
            icon="account-remove-outline"
            color="error"
            label={t("members.removeNamed", { name })}
            onPress={() => removeMember(member)}
          />
        )
      }
    />
  );
}

function Members({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  return (
    <Sheet
      title={t("members.title")}
      footer={
        <Button
          icon="account-plus-outline"
          label={t("invite.action")}
          onPress={() => router.replace(`/list-invite?listId=${list.id}`)}
        />
      }
    >
      <Section
        footnote={t("members.capacity", {
          memberCount: list.members.length,
          maxCount: MAX_LIST_MEMBER_COUNT,
        })}
      >
        <RowGroup>
          {list.members.map((member) => (
            <MemberRow key={member.userId} list={list} member={member} />
          ))}
        </RowGroup>
      </Section>
      <OpenInvites list={list} />
    </Sheet>
  );
}

export function MembersSheet(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return (
    <ListLoader listId={listId} variant="sheet">
      {(list) => <Members list={list} />}
    </ListLoader>
  );
}
