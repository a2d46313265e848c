import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/services-context";

export type ReceiptImageSource =
  | { type: "thumbnail" | "image"; imagePath: string }
  | { type: "queued"; filePath: string };

/** A local URI does not outlive the launch, and a lifetime this short keeps it out of the persisted cache. */
const URI_LIFETIME_MS = 10 * 60_000;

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
