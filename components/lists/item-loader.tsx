import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/error-state";
import { Sheet } from "@/components/ui/screen";

import { ListLoader } from "./list-loader";

type RenderSheet = (item: ListItem) => ReactNode;

function OpenedItem({
  item,
  children,
}: {
  item: ListItem | undefined;
  children: RenderSheet;
}): ReactNode {
  const { t } = useTranslation("lists");
  // Removing or replacing the item must not empty the sheet during its closing animation.
  const [openedItem] = useState(item);
  const shownItem = item ?? openedItem;
  if (shownItem) return children(shownItem);
  return (
    <Sheet>
      <NotFoundState
        title={t("item.notFoundTitle")}
        message={t("item.notFoundMessage")}
      />
    </Sheet>
  );
}

export type ItemParams = { listId: string; itemId: string };

/** Shows a loading, error or not-found sheet until there is an item to pass to `children`. */
export function ItemLoader({
  listId,
  itemId,
  children,
}: ItemParams & { children: RenderSheet }): ReactNode {
  return (
    <ListLoader listId={listId} variant="sheet">
      {({ items }) => (
        <OpenedItem item={items.find(({ id }) => id === itemId)}>
          {children}
        </OpenedItem>
      )}
    </ListLoader>
  );
}
