import { groupItems } from "@notinha/domain/lists/item-groups";
import type {
  ListItem,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { playSelectionHaptic } from "@/libs/haptics";

import { useItemActions } from "./use-item-actions";

/** Longer than a double tap on either platform, and short enough to read as the tap's own result. */
const ROW_MOVE_DELAY_MS = 700;

type Checklist = {
  sections: { key: string; title: string; items: ListItem[] }[];
  toggleItem: (item: ListItem) => void;
  editItem: (item: ListItem) => void;
};

/** A checked row stays in its section until the taps pause, so that a double tap neither hits the next row nor unchecks it. */
export function useChecklist({ id: listId, items }: ShoppingList): Checklist {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { setItemsChecked } = useItemActions();
  const [checksBeforeTaps, setChecksBeforeTaps] = useState<Record<
    string,
    boolean
  > | null>(null);
  const lastTappedId = useRef<string | null>(null);

  useEffect(() => {
    if (!checksBeforeTaps) return;
    const timeout = setTimeout(() => {
      lastTappedId.current = null;
      setChecksBeforeTaps(null);
    }, ROW_MOVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [checksBeforeTaps]);

  const toggleItem = useCallback(
    (item: ListItem) => {
      if (lastTappedId.current === item.id) return;
      lastTappedId.current = item.id;
      playSelectionHaptic();
      setChecksBeforeTaps((checks) => ({ [item.id]: item.checked, ...checks }));
      setItemsChecked(listId, [item], !item.checked);
    },
    [listId, setItemsChecked],
  );

  const editItem = useCallback(
    ({ id: itemId }: ListItem) =>
      router.push({ pathname: "/list-item", params: { listId, itemId } }),
    [listId, router],
  );

  const groups = groupItems(
    items,
    ({ id, checked }) => checksBeforeTaps?.[id] ?? checked,
  );
  return {
    toggleItem,
    editItem,
    sections: groups.map((group) => ({
      ...group,
      title: t(`aisles.${group.key}`),
    })),
  };
}
