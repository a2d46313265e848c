import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PublishedLineSheet } from "@/components/receipts/published-line-sheet";
import { ReadReceiptLoader } from "@/components/receipts/read-receipt-loader";
import { LineSheet } from "@/components/receipts/review/line-sheet";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function ReceiptLineRoute(): ReactNode {
  const { data: lineId } = idSchema.safeParse(useLocalSearchParams().lineId);
  if (!lineId) return <NotFoundScreen />;
  return (
    <ReadReceiptLoader>
      {(content) =>
        content.receipt.status === "published" ? (
          <PublishedLineSheet content={content} lineId={lineId} />
        ) : (
          <LineSheet content={content} lineId={lineId} />
        )
      }
    </ReadReceiptLoader>
  );
}
