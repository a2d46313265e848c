export type ModerationServices = {
  /** The built files of `admin/`. */
  moderatorPageDirectory: string;
  /** What the page passes to `initializeApp`. A Firebase API key identifies the project and is not a secret. */
  firebaseOptions: { apiKey: string; projectId: string };
};
