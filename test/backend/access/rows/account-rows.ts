import {
  ANY_USER,
  createEmptyInput,
  createOutcomes,
  type OperationRows,
} from "./row";

export const ACCOUNT_ROWS = {
  createProfile: [ANY_USER, () => ({ language: "pt" })],
  saveAppleAuthorization: [ANY_USER, () => ({ authorizationCode: "code" })],
  listPasskeys: [ANY_USER, createEmptyInput],
  startPasskeyRegistration: [ANY_USER, createEmptyInput],
  finishPasskeyRegistration: [
    createOutcomes("passkeyRejected"),
    () => ({
      id: "id",
      response: { clientDataJSON: "e30", attestationObject: "e30" },
    }),
  ],
  removePasskey: [ANY_USER, ({ passkeyId }) => ({ passkeyId })],
} satisfies OperationRows;
