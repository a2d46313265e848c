import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from "@notinha/domain/accounts/passkey";
import type { ComponentType } from "react";

export type AppleCredential = {
  idToken: string;
  rawNonce: string;
  authorizationCode: string | null;
  /** Apple gives the name only on the first authorisation. */
  fullName: string | null;
};

export type AppleButtonProps = { onPress: () => void };

export type PasskeyProvider = {
  createCredential: (
    options: PasskeyCreationOptions,
  ) => Promise<PasskeyAttestation | null>;
  getAssertion: (
    options: PasskeyRequestOptions,
  ) => Promise<PasskeyAssertion | null>;
};

/** A service is null where the method is unsupported or not configured. A prompt resolves to null when cancelled. */
export type AccountServices = {
  requestAppleCredential: (() => Promise<AppleCredential | null>) | null;
  /** App Review requires Apple's own button. */
  AppleButton: ComponentType<AppleButtonProps>;
  requestGoogleIdToken: (() => Promise<string | null>) | null;
  passkeys: PasskeyProvider | null;
};
