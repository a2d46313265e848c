import { getMonth } from "@notinha/domain/calendar";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import { groupBy, upperFirst } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReceiptGroup } from "@/api/receipts";
import { useIsOnline } from "@/hooks/core/use-is-online";
import { usePendingReceipts } from "@/hooks/receipts/use-receipt-list";
import { useReceiptSearch } from "@/hooks/receipts/use-receipt-search";
import type { UnsentScan } from "@/hooks/receipts/use-scan-queue";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { ReceiptRow } from "./receipt-row";
import { UnsentScanRow } from "./unsent-scan-row";
import { RewardProgressCard } from "../premium/reward-progress-card";
import { SpendingSummaryCard } from "../spending/spending-summary-card";
import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";
import { SearchField } from "../ui/search-field";
import { SegmentedControl } from "../ui/segmented-control";
import { SkeletonRows } from "../ui/skeleton";

const GROUPS: ReceiptGroup[] = ["pending", "published"];
const MAX_QUERY_LENGTH = 80;

type ListItem = UnsentScan | Receipt;

function getReceiptId(item: ListItem): string {
  return "payload" in item ? item.payload.receiptId : item.id;
}

function renderRow(item: ListItem): ReactNode {
  // The key keeps a recycled cell from showing another scan's open menu.
  return "payload" in item ? (
    <UnsentScanRow key={item.sequence} scan={item} />
  ) : (
    <ReceiptRow receipt={item} />
  );
}

function EmptyGroup({ group }: { group: ReceiptGroup }): ReactNode {
  const { t } = useTranslation("receipts");
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={group === "pending" ? "receipt" : "published"}
      title={t(`empty.${group}Title`)}
      message={t(`empty.${group}Message`)}
      action={{
        label: t("scanReceipt"),
        icon: "line-scan",
        onPress: () => openTab("/scan"),
      }}
    />
  );
}

function NoMatches({ query }: { query: string }): ReactNode {
  const { t } = useTranslation("receipts");
  return (
    <EmptyState
      illustration="receipt"
      icon="magnify"
      title={t("search.emptyTitle", { query })}
      message={t("search.emptyMessage")}
    />
  );
}

export function MyReceiptsScreen({
  initialGroup,
}: {
  initialGroup: ReceiptGroup;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const [group, setGroup] = useState(initialGroup);
  const [query, setQuery] = useState("");
  const pending = usePendingReceipts();
  const published = useReceiptSearch(query);
  const isPending = group === "pending";
  const list = isPending ? pending : published;
  const items = [...(isPending ? pending.scans : []), ...(list.data ?? [])];
  const monthSections = Object.entries(
    groupBy(published.data ?? [], ({ purchasedAt }) =>
      getMonth(purchasedAt ?? ""),
    ),
  ).map(([month, receipts]) => ({
    key: month,
    title: upperFirst(formatDate(month, "monthYear")),
    items: receipts,
  }));
  const isSearching = !isPending && query.trim() !== "";

  return (
    <ListScreen<ListItem>
      title={t("title")}
      remote={list}
      sections={isPending ? [{ key: group, items }] : monthSections}
      getKey={getReceiptId}
      renderItem={renderRow}
      onEndReached={list.loadNextPage}
      listHeader={
        <>
          <SegmentedControl
            options={GROUPS.map((value) => ({
              value,
              label: t(`tabs.${value}`),
            }))}
            value={group}
            onValueChange={setGroup}
          />
          {isPending && isOnline && <RewardProgressCard />}
          {!isPending && (items.length > 0 || query !== "") && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              maxLength={MAX_QUERY_LENGTH}
              placeholder={t("search.placeholder")}
            />
          )}
          {!isPending && !isSearching && items.length > 0 && (
            <SpendingSummaryCard />
          )}
        </>
      }
      listFooter={
        list.hasNextPage && !list.error && <SkeletonRows rowCount={1} />
      }
      empty={
        isSearching ? (
          !list.hasNextPage && <NoMatches query={query.trim()} />
        ) : (
          <EmptyGroup group={group} />
        )
      }
    />
  );
}
