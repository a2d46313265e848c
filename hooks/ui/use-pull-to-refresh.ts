import { useState } from "react";

/** Shows the indicator only for the user's own pull, not for a background refetch. */
export function usePullToRefresh(refetch: () => unknown): {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      try {
        await refetch();
      } finally {
        setRefreshing(false);
      }
    },
  };
}
