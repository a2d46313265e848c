import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { CameraPermission } from "@/services/receipts/types";
import { useServices } from "@/services/services-context";

const QUERY_KEY = ["cameraPermission"];

/** `permission` is undefined until it is read, and is read again when the user returns from Settings. */
export function useCameraPermission(): {
  permission: CameraPermission | undefined;
  requestPermission: () => Promise<void>;
} {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: camera.getPermission,
    staleTime: 0,
    gcTime: 0,
  });
  return {
    permission,
    async requestPermission() {
      queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
    },
  };
}
