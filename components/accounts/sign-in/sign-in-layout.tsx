import { QueryClientProvider, useIsMutating } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { Provider } from "jotai";
import { type ReactNode, useState } from "react";

import { useSignedInRedirect } from "@/hooks/accounts/use-sign-in-redirect";
import { useAuthUserId } from "@/hooks/accounts/use-auth-user-id";
import { createQueryClient } from "@/libs/storage/query-cache";

/** Provides an in-memory jotai store and query cache, which are discarded after sign-in. */
export function SignInLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const userId = useAuthUserId();
  // Apple's sign-in saves the name after the session starts, and the profile must be created with it.
  const isSignInRunning = useIsMutating({}, queryClient) > 0;
  useSignedInRedirect(Boolean(userId) && !isSignInRunning);
  return (
    <Provider>
      <QueryClientProvider client={queryClient}>
        <Stack screenOptions={{ headerShown: false }} />
      </QueryClientProvider>
    </Provider>
  );
}
