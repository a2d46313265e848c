import { createHmac, randomBytes, randomInt } from "node:crypto";

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from "@notinha/domain/accounts/sign-in-code";
import { AppError, type ErrorCode } from "@notinha/domain/errors";
import { milliseconds } from "date-fns";

import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getSignInCodeCollection } from "./collections";

export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Only the phone that asked for the code has `requestToken`, so a copy of the database cannot be searched for the code. */
type IssuedCode = { code: string; requestToken: string };

function hashCode({ code, requestToken }: IssuedCode): string {
  return createHmac("sha256", requestToken).update(code).digest("hex");
}

export async function issueCode(
  { firestore, clock }: FunctionServices,
  address: string,
): Promise<IssuedCode> {
  const issuedCode = {
    code: String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0"),
    requestToken: randomBytes(32).toString("base64url"),
  };
  await getSignInCodeCollection(firestore)
    .doc(createHashId(address))
    .set({
      requestTokenHash: createHashId(issuedCode.requestToken),
      codeHash: hashCode(issuedCode),
      attemptCount: 0,
      expiresAt:
        clock.getTime() + milliseconds({ minutes: CODE_LIFETIME_MINUTES }),
    });
  return issuedCode;
}

/** Consumes the code, or counts a wrong attempt and throws. */
export async function redeemCode(
  { firestore, clock }: FunctionServices,
  address: string,
  attempt: IssuedCode,
): Promise<void> {
  const reference = getSignInCodeCollection(firestore).doc(
    createHashId(address),
  );
  // The refusal is returned, because throwing would roll back the attempt count.
  const refusal = await firestore.runTransaction(
    async (transaction): Promise<ErrorCode | null> => {
      const stored = (await transaction.get(reference)).data();
      if (
        stored?.requestTokenHash !== createHashId(attempt.requestToken) ||
        stored.expiresAt <= clock.getTime()
      )
        return "codeExpired";
      if (stored.attemptCount >= MAX_CODE_ATTEMPT_COUNT)
        return "codeAttemptsExceeded";
      if (stored.codeHash !== hashCode(attempt)) {
        transaction.set(reference, {
          ...stored,
          attemptCount: stored.attemptCount + 1,
        });
        return "codeIncorrect";
      }
      transaction.delete(reference);
      return null;
    },
  );
  if (refusal)
    throw new AppError(refusal, `The sign-in code was refused: ${refusal}`);
}
