import type {
  AuthenticationInput,
  AuthenticationName,
  AuthenticationOutput,
} from "@notinha/domain/accounts/authentication";
import { AppError } from "@notinha/domain/errors";
import { FirebaseError } from "firebase/app";
import {
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updateProfile,
} from "firebase/auth";
import { httpsCallable } from "firebase/functions";

import type {
  AppleCredential,
  PasskeyProvider,
} from "@/services/accounts/types";
import type { FirebaseClient } from "@/services/core/types";

import { callOperation } from "./operations";
import { runRequest } from "./request";

export type PasswordCredentials = { email: string; password: string };

/** One answer for all three, so that it does not tell whether the account exists. */
const WRONG_CREDENTIAL_CODES = [
  "auth/invalid-credential",
  "auth/user-not-found",
  "auth/wrong-password",
];

export function callAuthentication<Name extends AuthenticationName>(
  firebase: FirebaseClient,
  name: Name,
  input: AuthenticationInput<Name>,
): Promise<AuthenticationOutput<Name>> {
  const authenticateUser = httpsCallable<unknown, AuthenticationOutput<Name>>(
    firebase.functions,
    "authenticateUser",
  );
  return runRequest(
    firebase,
    async () => (await authenticateUser({ name, input })).data,
  );
}

export async function signInWithCode(
  firebase: FirebaseClient,
  input: AuthenticationInput<"verifyCode">,
): Promise<void> {
  const { customToken } = await callAuthentication(
    firebase,
    "verifyCode",
    input,
  );
  await runRequest(firebase, () =>
    signInWithCustomToken(firebase.auth, customToken),
  );
}

export function signInWithPassword(
  firebase: FirebaseClient,
  { email, password }: PasswordCredentials,
): Promise<void> {
  return runRequest(firebase, async () => {
    try {
      await signInWithEmailAndPassword(firebase.auth, email, password);
    } catch (error) {
      if (
        error instanceof FirebaseError &&
        WRONG_CREDENTIAL_CODES.includes(error.code)
      )
        throw new AppError(
          "credentialsInvalid",
          "email and password match no account",
        );
      throw error;
    }
  });
}

export async function signInWithGoogle(
  firebase: FirebaseClient,
  requestIdToken: () => Promise<string | null>,
): Promise<void> {
  const idToken = await requestIdToken();
  if (idToken === null) return;
  await runRequest(firebase, () =>
    signInWithCredential(firebase.auth, GoogleAuthProvider.credential(idToken)),
  );
}

export async function signInWithApple(
  firebase: FirebaseClient,
  requestCredential: () => Promise<AppleCredential | null>,
): Promise<void> {
  const appleCredential = await requestCredential();
  if (appleCredential === null) return;
  const { idToken, rawNonce, authorizationCode, fullName } = appleCredential;
  const credential = new OAuthProvider("apple.com").credential({
    idToken,
    rawNonce,
  });
  const { user } = await runRequest(firebase, () =>
    signInWithCredential(firebase.auth, credential),
  );

  // The user is signed in by now, and a failure of either step does not undo that.
  await Promise.allSettled([
    fullName &&
      !user.displayName &&
      runRequest(firebase, () =>
        updateProfile(user, { displayName: fullName }),
      ),
    authorizationCode &&
      callOperation(firebase, "saveAppleAuthorization", { authorizationCode }),
  ]);
}

export async function signInWithPasskey(
  firebase: FirebaseClient,
  passkeys: PasskeyProvider,
): Promise<void> {
  const assertion = await passkeys.getAssertion(
    await callAuthentication(firebase, "startPasskeySignIn", {}),
  );
  if (assertion === null) return;
  const { customToken } = await callAuthentication(
    firebase,
    "finishPasskeySignIn",
    assertion,
  );
  await runRequest(firebase, () =>
    signInWithCustomToken(firebase.auth, customToken),
  );
}
