import type { PushRegistration } from "@notinha/domain/notifications/operations";

/** Receives a push's custom data, which is not yet validated. */
export type PushListener = (data: unknown) => void;

export type Push = {
  /** Returns the device token, or null without permission. Asks for it only when `shouldPrompt` is set. */
  register: (options: {
    shouldPrompt: boolean;
  }) => Promise<PushRegistration | null>;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive: (listener: PushListener) => () => void;
  /** Reports each tap once, including one that launched the app or came before sign-in. */
  onOpen: (listener: PushListener) => () => void;
};

export type PushPermission = "granted" | "denied" | "undetermined";

export type NotificationServices = {
  push: Push;
  getPushPermission: () => Promise<PushPermission>;
  /** Stops delivery to this device until the next `register`, and clears what it shows. */
  revokePushToken: () => Promise<void>;
};
