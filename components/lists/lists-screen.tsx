import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useLists } from "@/hooks/lists/use-lists";
import { useUser } from "@/hooks/accounts/use-user";

import { EditStatusBanners } from "./edit-status-banners";
import { FirstListState } from "./first-list-state";
import { ListCard } from "./list-card";
import { PendingInvites } from "./pending-invites";

export function ListsScreen(): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const user = useUser();
  const lists = useLists();
  const [ownLists, sharedLists] = partition(
    lists.data ?? [],
    ({ ownerId }) => ownerId === user.id,
  );
  const sections = [
    { title: t("overview.ownLists"), lists: ownLists },
    { title: t("overview.sharedLists"), lists: sharedLists },
  ].filter((section) => section.lists.length > 0);

  return (
    <Screen
      variant="tab"
      title={t("title")}
      onRefresh={lists.refetch}
      actions={
        <IconButton
          icon="plus"
          color="primary"
          label={t("overview.newList")}
          onPress={() => router.push("/list-name")}
        />
      }
    >
      {lists.data ? (
        <EditStatusBanners listId={null} />
      ) : (
        <RemoteFallback
          remote={lists}
          skeleton={<SkeletonRows rowCount={3} />}
        />
      )}
      <PendingInvites />
      {lists.data?.length === 0 && <FirstListState />}
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.lists.map((list) => (
            <ListCard key={list.id} list={list} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
