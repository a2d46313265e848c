import {
  callAuthentication,
  EMAIL_RECIPIENT,
  getTokenUserId,
  receiveCode,
  signInWithCode,
} from "@/test/support/account-backend";
import { setUpTestBackend } from "@/test/support/backend";

import { getSignInCodeCollection } from "../collections";
import { MAX_CODE_ATTEMPT_COUNT } from "../sign-in-codes";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();

const PHONE_RECIPIENT = {
  channel: "phone",
  address: "(41) 99876-5432",
} as const;

function changeCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

describe("a correct code", () => {
  test("creates a verified account for a new address", async () => {
    const userId = await signInWithCode(backend);

    expect(await backend.services.auth.getUser(userId)).toMatchObject({
      email: "ana@example.com",
      emailVerified: true,
    });
  });

  test("reaches the existing account however the address is typed", async () => {
    const { uid } = await backend.services.auth.createUser({
      email: "ana@example.com",
      emailVerified: true,
    });

    expect(
      await signInWithCode(backend, {
        channel: "email",
        address: " Ana@Example.com ",
      }),
    ).toBe(uid);
  });

  test("creates an account for a phone number", async () => {
    const userId = await signInWithCode(backend, PHONE_RECIPIENT);

    expect(await backend.services.auth.getUser(userId)).toMatchObject({
      phoneNumber: "+5541998765432",
    });
  });

  test("works after a wrong one", async () => {
    const request = await receiveCode(backend);
    await expect(
      callAuthentication(backend, "verifyCode", {
        ...request,
        code: changeCode(request.code),
      }),
    ).rejects.toMatchObject({ code: "codeIncorrect" });

    const session = await callAuthentication(backend, "verifyCode", request);

    expect(getTokenUserId(session)).toBe(
      (await backend.services.auth.getUserByEmail("ana@example.com")).uid,
    );
  });
});

describe("a code is refused", () => {
  test("when reused", async () => {
    const request = await receiveCode(backend);
    await callAuthentication(backend, "verifyCode", request);

    await expect(
      callAuthentication(backend, "verifyCode", request),
    ).rejects.toMatchObject({ code: "codeExpired" });
  });

  test("after ten minutes", async () => {
    const request = await receiveCode(backend);
    backend.setTime("2027-03-20T12:10:00-03:00");

    await expect(
      callAuthentication(backend, "verifyCode", request),
    ).rejects.toMatchObject({ code: "codeExpired" });
  });

  test("after five wrong guesses", async () => {
    const request = await receiveCode(backend);
    for (let attempt = 0; attempt < MAX_CODE_ATTEMPT_COUNT; attempt++)
      await expect(
        callAuthentication(backend, "verifyCode", {
          ...request,
          code: changeCode(request.code),
        }),
      ).rejects.toMatchObject({ code: "codeIncorrect" });

    await expect(
      callAuthentication(backend, "verifyCode", request),
    ).rejects.toMatchObject({ code: "codeAttemptsExceeded" });
  });

  test("for one of two simultaneous redemptions", async () => {
    const request = await receiveCode(backend);

    const results = await Promise.allSettled([
      callAuthentication(backend, "verifyCode", request),
      callAuthentication(backend, "verifyCode", request),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([
      "fulfilled",
      "rejected",
    ]);
  });

  test("once a newer one was sent", async () => {
    const olderRequest = await receiveCode(backend);
    await receiveCode(backend);

    await expect(
      callAuthentication(backend, "verifyCode", olderRequest),
    ).rejects.toMatchObject({ code: "codeExpired" });
  });

  test("for another address", async () => {
    const request = await receiveCode(backend);

    const result = callAuthentication(backend, "verifyCode", {
      ...request,
      recipient: { channel: "email", address: "bia@example.com" },
    });

    await expect(result).rejects.toMatchObject({ code: "codeExpired" });
  });
});

describe("sending a code", () => {
  test("stores neither the code, the request token nor the address", async () => {
    await receiveCode(backend);

    const { docs } = await getSignInCodeCollection(
      backend.services.firestore,
    ).get();

    expect(docs.map((document) => document.data())).toEqual([
      {
        requestTokenHash: expect.stringMatching(/^[0-9a-f]{32}$/),
        codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attemptCount: 0,
        expiresAt: expect.any(Number),
      },
    ]);
  });

  test("sends the same mail whether or not the account exists", async () => {
    await receiveCode(backend);
    await backend.services.auth.createUser({ email: "ana@example.com" });
    await receiveCode(backend);

    const [withoutAccount, withAccount] = backend.sentMail.map((mail) =>
      JSON.stringify(mail).replace(/\d{6}/g, ""),
    );

    expect(withAccount).toBe(withoutAccount);
  });

  test.each([
    ["pt", /^\d{6} é o seu código do Notinha$/],
    ["en", /^\d{6} is your Notinha code$/],
  ] as const)("writes the mail in %s", async (language, subject) => {
    await callAuthentication(backend, "sendCode", {
      recipient: EMAIL_RECIPIENT,
      language,
    });

    expect(backend.sentMail).toMatchObject([
      { to: "ana@example.com", subject: expect.stringMatching(subject) },
    ]);
  });

  test("addresses an SMS to the gateway", async () => {
    await receiveCode(backend, PHONE_RECIPIENT);

    expect(backend.sentMail).toMatchObject([
      { to: "5541998765432@sms.example" },
    ]);
  });

  test("is limited to five codes for an address in 15 minutes", async () => {
    for (let count = 0; count < 5; count++) await receiveCode(backend);

    await expect(receiveCode(backend)).rejects.toMatchObject({
      code: "rateLimited",
    });
  });

  test.each([
    ["codeRecipientRefused", { command: "RCPT TO", responseCode: 550 }],
    ["codeDeliveryFailed", { command: "RCPT TO", responseCode: 451 }],
    ["codeDeliveryFailed", { command: "CONN", code: "ESOCKET" }],
  ])("reports %s for the SMTP failure %j", async (code, failure) => {
    backend.services.mailSender = {
      sendMail: () => Promise.reject(Object.assign(new Error("SMTP"), failure)),
    };

    await expect(receiveCode(backend)).rejects.toMatchObject({ code });
  });
});

describe("without an SMS gateway", () => {
  beforeEach(() => {
    backend.services.smsSender = null;
  });

  test("phone sign-in is not offered", async () => {
    expect(
      await callAuthentication(backend, "getSignInMethods", {}),
    ).toMatchObject({ phone: false });
  });

  test("a phone code is refused", async () => {
    await expect(receiveCode(backend, PHONE_RECIPIENT)).rejects.toMatchObject({
      code: "invalidInput",
    });
  });
});
