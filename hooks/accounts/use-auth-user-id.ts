import { onAuthStateChanged } from "firebase/auth";
import { useEffect, useState } from "react";

import { useServices } from "@/services/services-context";

/** Returns the signed-in account's id, null when signed out, or undefined while the session is being restored. */
export function useAuthUserId(): string | null | undefined {
  const { auth } = useServices().firebase;
  const [userId, setUserId] = useState<string | null | undefined>(
    auth.currentUser?.uid,
  );
  useEffect(
    () => onAuthStateChanged(auth, (user) => setUserId(user?.uid ?? null)),
    [auth],
  );
  return userId;
}
