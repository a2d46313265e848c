import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from "@tanstack/react-query";

import {
  callAuthentication,
  type PasswordCredentials,
  signInWithApple,
  signInWithGoogle,
  signInWithPasskey,
  signInWithPassword,
} from "@/api/sign-in";
import { useServices } from "@/services/services-context";

import { useErrorToast } from "../ui/use-error-message";

export type CredentialMethod = "apple" | "google" | "passkey";

/** The optional methods that both this phone and the server support. The request also triggers the function's cold start before the sign-in. */
export function useSignInMethods(): Record<
  CredentialMethod | "phone",
  boolean
> {
  const { firebase, requestAppleCredential, requestGoogleIdToken, passkeys } =
    useServices();
  const { data: serverMethods } = useQuery({
    queryKey: ["signInMethods"],
    queryFn: () => callAuthentication(firebase, "getSignInMethods", {}),
    // Nothing on screen retries this, and an account with only a phone number has no other sign-in method.
    retry: true,
  });
  return {
    apple: requestAppleCredential !== null,
    google: requestGoogleIdToken !== null,
    passkey: passkeys !== null && serverMethods?.passkey === true,
    phone: serverMethods?.phone === true,
  };
}

/** Signs in through one of the system's own prompts. Cancelling the prompt is not an error. */
export function useCredentialSignIn(): UseMutationResult<
  void,
  Error,
  CredentialMethod
> {
  const { firebase, requestAppleCredential, requestGoogleIdToken, passkeys } =
    useServices();
  const showError = useErrorToast();
  return useMutation({
    async mutationFn(method) {
      if (method === "apple" && requestAppleCredential)
        await signInWithApple(firebase, requestAppleCredential);
      if (method === "google" && requestGoogleIdToken)
        await signInWithGoogle(firebase, requestGoogleIdToken);
      if (method === "passkey" && passkeys)
        await signInWithPasskey(firebase, passkeys);
    },
    onError: (error) => showError(error),
  });
}

export function usePasswordSignIn(): UseMutationResult<
  void,
  Error,
  PasswordCredentials
> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (credentials) => signInWithPassword(firebase, credentials),
  });
}
