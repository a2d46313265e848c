import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useList } from "@/hooks/lists/use-lists";

import { NotFoundState } from "../ui/error-state";
import { RemoteFallback } from "../ui/remote-content";
import { Screen } from "../ui/screen";
import type { HeaderProps } from "../ui/screen-header";
import { RejectedEditsBanner } from "./edit-status-banners";

type ListLoaderProps = Pick<HeaderProps, "variant"> & {
  listId: string;
  /** Renders the whole screen. */
  children: (list: ShoppingList) => ReactNode;
};

/** Shows a loading, error or not-found screen until there is a list to hand to `children`. */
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
