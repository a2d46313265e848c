import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";

export type FirebaseClient = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL under which each HTTP function is served, without a trailing slash. */
  functionsUrl: string;
};

/** The app's private files. Paths are relative, and parent directories are created as needed. */
export type FileStorage = {
  readText: (path: string) => string | null;
  /** Replaces the file atomically: after a crash it has the old or the new content. */
  writeText: (path: string, content: string) => void;
  listFileNames: (directory: string) => string[];
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Returns the URI of a copied file. It can change between launches, so only `path` is stored. */
  getFileUri: (path: string) => Promise<string>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete: (path: string) => void;
};

export type Connectivity = {
  /** Reports the current state and every change, until the returned function is called. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type CoreServices = {
  firebase: FirebaseClient;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  clock: { getTime: () => number };
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** The public URL of the web pages (privacy, terms, invites), without a trailing slash. */
  webUrl: string;
};
