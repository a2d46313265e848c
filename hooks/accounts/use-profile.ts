import {
  type User,
  type UserSettings,
  userSettingsSchema,
} from "@notinha/domain/accounts/user";
import { useAtomValue, useSetAtom } from "jotai";
import { useMemo } from "react";

import { createProfileSubscription, saveSettings } from "@/api/profile";
import {
  createOfflineQueue,
  type QueueEntry,
} from "@/libs/queue/offline-queue";
import { useServices } from "@/services/services-context";

import { useQueueProcessor } from "../core/use-queue-processor";
import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useRunWithErrorToast } from "../ui/use-error-message";

const settingsQueue = createOfflineQueue(
  "settings-queue",
  userSettingsSchema.partial(),
);

/** Subscribes to the profile and sends queued settings. `data` is null for an account that has no profile yet. */
export function useProfile(userId: string): RemoteData<User | null> {
  const { firebase } = useServices();
  const profile = useSubscription(
    "profile",
    [userId],
    createProfileSubscription(firebase, userId),
  );
  const entries = useAtomValue(settingsQueue.entriesAtom);

  const sender = useMemo(
    () => ({
      sendEntry: ({ payload }: QueueEntry<Partial<UserSettings>>) =>
        saveSettings(firebase, userId, payload),
    }),
    [firebase, userId],
  );
  useQueueProcessor(settingsQueue, sender);

  const data = useMemo(() => {
    const unsentEntries = entries.filter(
      ({ rejectionCode }) => rejectionCode === null,
    );
    return (
      profile.data &&
      unsentEntries.reduce<User>(
        (user, { payload }) => ({ ...user, ...payload }),
        profile.data,
      )
    );
  }, [profile.data, entries]);
  return { ...profile, data };
}

/** The change shows at once, works offline and survives a restart. Returns false, after showing the error, when it was not saved. */
export function useUpdateSettings(): (
  changes: Partial<UserSettings>,
) => boolean {
  const runWithErrorToast = useRunWithErrorToast();
  const addEntry = useSetAtom(settingsQueue.addEntryAtom);
  return (changes) => runWithErrorToast(() => addEntry(changes));
}

export function useUnsentSettingCount(): number {
  return useAtomValue(settingsQueue.entriesAtom).length;
}
