import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from "@notinha/domain/operations";
import { httpsCallable } from "firebase/functions";

import type { FirebaseClient } from "@/services/core/types";

import { getIdToken, runRequest } from "./request";

export function callOperation<Name extends OperationName>(
  firebase: FirebaseClient,
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const dispatchOperation = httpsCallable<unknown, OperationOutput<Name>>(
    firebase.functions,
    "dispatchOperation",
  );
  return runRequest(firebase, async () => {
    // When a token refresh fails, the SDK sends the call without a token, which would read as a refusal.
    await getIdToken(firebase);
    return (await dispatchOperation({ name, input })).data;
  });
}
