import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { selectAvatarAccent } from "@/libs/theme/accents";

/** The colour follows the id, so that a list keeps it when it is renamed. */
export function ListIcon({ list }: { list: ShoppingList }): ReactNode {
  return (
    <IconTile icon="format-list-checks" accent={selectAvatarAccent(list.id)} />
  );
}
