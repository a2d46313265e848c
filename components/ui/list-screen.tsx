import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import type { RemoteData } from "@/hooks/core/use-subscription";
import { SPACING } from "@/libs/theme/tokens";

import { GroupedCell } from "./card";
import { CachedDataBanner, RemoteFallback } from "./remote-content";
import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { SectionHeader } from "./section";

type ListSection<Item> = { key: string; title?: string; items: Item[] };

type Cell<Item> =
  | {
      type: "header";
      key: string;
      title: string | undefined;
      isFirstSection: boolean;
    }
  | {
      type: "item";
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

function flattenSections<Item>(
  sections: ListSection<Item>[],
  getKey: (item: Item) => string,
): Cell<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ key, title, items }, sectionIndex): Cell<Item>[] => [
      {
        type: "header",
        key: `section:${key}`,
        title,
        isFirstSection: sectionIndex === 0,
      },
      ...items.map((item, index) => ({
        type: "item" as const,
        key: `${key}:${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

type ListScreenProps<Item> = ScreenFrameProps & {
  /** Each section is one card of rows. An empty section is left out. */
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** The source of `sections`. It adds the skeleton, the error state, the cached-data banner and pull to refresh. */
  remote?: RemoteData<unknown>;
  skeleton?: ReactNode;
  empty?: ReactNode;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  onEndReached?: () => void;
};

/** A `Screen` whose rows are virtualised. */
export function ListScreen<Item>({
  sections,
  getKey,
  renderItem,
  remote,
  skeleton,
  empty,
  listHeader,
  listFooter,
  onEndReached,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const cells = useMemo(
    () => flattenSections(sections, getKey),
    [sections, getKey],
  );
  const placeholder =
    remote && remote.data === undefined ? (
      <RemoteFallback remote={remote} skeleton={skeleton} />
    ) : (
      empty
    );

  function renderCell(cell: Cell<Item>): ReactNode {
    if (cell.type === "item")
      return (
        <GroupedCell isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderItem(cell.item)}
        </GroupedCell>
      );
    return (
      <View
        style={[
          styles.sectionHeader,
          !cell.isFirstSection && styles.afterSection,
        ]}
      >
        {cell.title !== undefined && (
          <View style={styles.sectionTitle}>
            <SectionHeader title={cell.title} />
          </View>
        )}
      </View>
    );
  }

  return (
    <ScreenFrame
      onRefresh={remote?.refetch}
      {...frameProps}
      renderScrollArea={({ largeTitle, scrollProps }) => (
        <FlashList
          {...scrollProps}
          renderScrollComponent={KeyboardAwareScrollView}
          maintainVisibleContentPosition={{ disabled: true }}
          data={cells}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <>{renderCell(item)}</>}
          onEndReached={onEndReached}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {largeTitle}
              {remote && <CachedDataBanner remote={remote} />}
              {listHeader}
              {/* Adds a gap after the last element, and none when the header is empty. */}
              <View />
            </View>
          }
          ListEmptyComponent={<>{placeholder}</>}
          ListFooterComponent={
            listFooter ? (
              <View style={styles.listFooter}>{listFooter}</View>
            ) : null
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
  listFooter: { gap: SPACING.md, paddingTop: SPACING.md },
  // FlashList treats a cell of height 0 as unmeasured.
  sectionHeader: { minHeight: StyleSheet.hairlineWidth },
  afterSection: { paddingTop: SPACING.md },
  sectionTitle: { paddingBottom: SPACING.sm },
});
