import type { Receipt } from "@notinha/domain/receipts/receipt";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReceiptGroup } from "@/api/receipts";
import { useIsOnline } from "@/hooks/core/use-is-online";
import {
  usePendingReceipts,
  useReceiptList,
} from "@/hooks/receipts/use-receipt-list";
import type { UnsentScan } from "@/hooks/receipts/use-scan-queue";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { ReceiptRow } from "./receipt-row";
import { UnsentScanRow } from "./unsent-scan-row";
import { RewardProgressCard } from "../premium/reward-progress-card";
import { SpendingSummaryCard } from "../spending/spending-summary-card";
import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";
import { SegmentedControl } from "../ui/segmented-control";
import { SkeletonRows } from "../ui/skeleton";

const GROUPS: ReceiptGroup[] = ["pending", "published"];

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

export function MyReceiptsScreen({
  initialGroup,
}: {
  initialGroup: ReceiptGroup;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const [group, setGroup] = useState(initialGroup);
  const pending = usePendingReceipts();
  const published = useReceiptList("published");
  const isPending = group === "pending";
  const list = isPending ? pending : published;
  const items = [...(isPending ? pending.scans : []), ...(list.data ?? [])];

  return (
    <ListScreen
      title={t("title")}
      remote={list}
      sections={[{ key: group, items }]}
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
          {!isPending && items.length > 0 && <SpendingSummaryCard />}
        </>
      }
      listFooter={
        list.hasNextPage && !list.error && <SkeletonRows rowCount={1} />
      }
      empty={
        <EmptyState
          illustration={isPending ? "receipt" : "published"}
          title={t(`empty.${group}Title`)}
          message={t(`empty.${group}Message`)}
          action={{
            label: t("scanReceipt"),
            icon: "line-scan",
            onPress: () => openTab("/scan"),
          }}
        />
      }
    />
  );
}
