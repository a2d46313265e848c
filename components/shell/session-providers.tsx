import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Provider } from "jotai";
import { type ReactNode, useState } from "react";

import { useStateStore } from "@/hooks/preferences/use-state-store";
import {
  createPersistOptions,
  createQueryClient,
} from "@/libs/storage/query-cache";
import { getUserDirectory } from "@/libs/storage/state-file";
import { useServices } from "@/services/services-context";

/** One user's state and query cache. Mount it with `userId` as its key, so that nothing passes to the next user. */
export function SessionProviders({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const { fileStorage, firebase } = useServices();
  const { store, directory } = useStateStore(getUserDirectory(userId), {
    ...fileStorage,
    // A write that finishes after sign-out would recreate the deleted directory.
    writeText(path, content) {
      if (firebase.auth.currentUser?.uid === userId)
        fileStorage.writeText(path, content);
    },
  });
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(directory));
  return (
    <Provider store={store}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </Provider>
  );
}
