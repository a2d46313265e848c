import { Image } from "expo-image";
import { signOut } from "firebase/auth";

import { getUserDirectory } from "@/libs/storage/state-file";
import { useServices } from "@/services/services-context";

import { useHasOpenSession } from "./use-open-session";

/** Returns a function that signs out and deletes the user's files and cached images. */
export function useEndSession(): () => Promise<void> {
  const { firebase, fileStorage } = useServices();
  const userId = firebase.auth.currentUser?.uid;
  const [, setHasOpenSession] = useHasOpenSession();
  return async () => {
    setHasOpenSession(false);
    await signOut(firebase.auth);
    if (userId) fileStorage.delete(getUserDirectory(userId));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  };
}
