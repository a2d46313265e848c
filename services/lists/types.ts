export type ListServices = {
  /** Opens the system's share sheet. Resolves when it closes, or on Android when it opens. */
  shareText: (text: string) => Promise<void>;
};
