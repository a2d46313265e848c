import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { milliseconds } from "date-fns";

import { useServices } from "@/services/services-context";

export type ReceiptImageSource =
  | { type: "thumbnail" | "image"; imagePath: string }
  | { type: "queued"; filePath: string };

/** A local URI can change between launches, and a `gcTime` this short excludes the query from the persisted cache. */
const URI_LIFETIME_MS = milliseconds({ minutes: 10 });

export function useReceiptImageUri(
  source: ReceiptImageSource,
): UseQueryResult<string> {
  const { mediaStore, fileStorage } = useServices();
  return useQuery({
    queryKey: ["receiptImage", source],
    queryFn() {
      switch (source.type) {
        case "queued":
          return fileStorage.getFileUri(source.filePath);
        case "thumbnail":
          return mediaStore.getThumbnail(source.imagePath);
        case "image":
          return mediaStore.getImage(source.imagePath);
      }
    },
    staleTime: Infinity,
    gcTime: URI_LIFETIME_MS,
  });
}
