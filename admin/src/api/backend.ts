import { FUNCTIONS_REGION } from "@notinha/domain/deployment";
import type { FirebaseApp } from "firebase/app";
import {
  type Auth,
  browserSessionPersistence,
  initializeAuth,
} from "firebase/auth";
import { type Functions, getFunctions } from "firebase/functions";
import { createContext, use } from "react";

export type Backend = { auth: Auth; functions: Functions };

export function createBackend(app: FirebaseApp): Backend {
  return {
    // A moderator's session ends with the tab.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export const BackendContext = createContext<Backend | null>(null);

export function useBackend(): Backend {
  const backend = use(BackendContext);
  if (!backend)
    throw new Error("useBackend requires a BackendContext provider");
  return backend;
}
