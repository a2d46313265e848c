import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/error-state";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import type { HeaderProps } from "@/components/ui/screen-header";
import { useList } from "@/hooks/lists/use-lists";

import { RejectedEditsBanner } from "./edit-status-banners";

type ListLoaderProps = Pick<HeaderProps, "variant"> & {
  listId: string;
  /** Renders the whole screen. */
  children: (list: ShoppingList) => ReactNode;
};

/** Shows a loading, error or not-found screen until there is a list to pass to `children`. */
export function ListLoader({
  listId,
  variant,
  children,
}: ListLoaderProps): ReactNode {
  const { t } = useTranslation("lists");
  const list = useList(listId);
  if (list.data) return children(list.data);
  return (
    <Screen variant={variant}>
      <RejectedEditsBanner listId={listId} />
      {list.data === null ? (
        <NotFoundState
          title={t("detail.notFoundTitle")}
          message={t("detail.notFoundMessage")}
        />
      ) : (
        <RemoteFallback remote={list} />
      )}
    </Screen>
  );
}
