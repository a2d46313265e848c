import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";

import { selectAvatarAccent } from "@/libs/theme/accents";

import { IconTile } from "../ui/icon-tile";

/** The colour follows the id, so that a list keeps it when it is renamed. */
export function ListIcon({ list }: { list: ShoppingList }): ReactNode {
  return (
    <IconTile icon="format-list-checks" accent={selectAvatarAccent(list.id)} />
  );
}
