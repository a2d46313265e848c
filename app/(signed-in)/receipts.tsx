import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MyReceiptsScreen } from "@/components/receipts/my-receipts-screen";

export default function MyReceiptsRoute(): ReactNode {
  const { tab } = useLocalSearchParams();
  const group = tab === "published" ? "published" : "pending";
  return <MyReceiptsScreen key={group} initialGroup={group} />;
}
