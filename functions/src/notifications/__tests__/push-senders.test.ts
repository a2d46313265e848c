import { generateKeyPairSync } from "node:crypto";

import { jwtVerify } from "jose";

import { setUpMockServer } from "@/test/support/mock-server";

import { createApnsSender } from "../apns-sender";
import { createFcmSender } from "../fcm-sender";

const MESSAGE = {
  title: "Baixou: Leite",
  body: "Agora por R$ 3,79",
  notificationId: "n1",
  link: "product/milk",
};

describe("APNs", () => {
  const server = setUpMockServer("http2");
  const keys = generateKeyPairSync("ec", { namedCurve: "P-256" });

  function createSender(getTime = () => Date.parse("2027-03-20")) {
    return createApnsSender({
      baseUrl: server.url,
      bundleId: "example.notinha",
      teamId: "TEAM",
      keyId: "KEY",
      privateKey: keys.privateKey
        .export({ type: "pkcs8", format: "pem" })
        .toString(),
      clock: { getTime },
    });
  }

  function listProviderTokens(): string[] {
    return server.requests.map(({ headers }) =>
      String(headers.authorization).replace("bearer ", ""),
    );
  }

  test("the request addresses the device and the app", async () => {
    expect(await createSender().send("abc123", MESSAGE)).toBe("sent");
    expect(server.requests).toMatchObject([
      {
        method: "POST",
        url: "/3/device/abc123",
        headers: { "apns-topic": "example.notinha", "apns-push-type": "alert" },
      },
    ]);
  });

  test("consecutive pushes share a connection", async () => {
    const sender = createSender();

    await sender.send("abc123", MESSAGE);
    await sender.send("def456", MESSAGE);

    expect(server.sockets).toHaveLength(1);
  });

  test("a connection that was idle for minutes is replaced", async () => {
    const getTime = jest.fn(() => Date.parse("2027-03-20T12:00Z"));
    const sender = createSender(getTime);
    await sender.send("abc123", MESSAGE);
    getTime.mockReturnValue(Date.parse("2027-03-20T12:05Z"));

    await sender.send("abc123", MESSAGE);

    expect(server.sockets).toHaveLength(2);
  });

  test("the link is under the key that expo-notifications reads", async () => {
    await createSender().send("abc123", MESSAGE);

    expect(server.requests.map(({ body }) => JSON.parse(body))).toMatchObject([
      {
        aps: { alert: { title: MESSAGE.title, body: MESSAGE.body } },
        body: { notificationId: "n1", link: "product/milk" },
      },
    ]);
  });

  test("the provider token is signed with the team's key", async () => {
    await createSender().send("abc123", MESSAGE);

    expect(
      await jwtVerify(listProviderTokens().join(), keys.publicKey),
    ).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "KEY" },
      payload: { iss: "TEAM", iat: Date.parse("2027-03-20") / 1000 },
    });
  });

  test.each([
    [20, 1],
    [55, 2],
  ])(
    "sends %i minutes apart use %i provider tokens",
    async (minutes, expectedCount) => {
      let now = Date.parse("2027-03-20");
      const sender = createSender(() => now);
      await sender.send("abc123", MESSAGE);
      now += minutes * 60_000;

      await sender.send("abc123", MESSAGE);

      expect(new Set(listProviderTokens()).size).toBe(expectedCount);
    },
  );

  test.each([
    [410, "Unregistered"],
    [400, "BadDeviceToken"],
  ])("status %i %s marks the token invalid", async (status, reason) => {
    server.getResponse = () => ({ status, body: { reason } });

    expect(await createSender().send("abc123", MESSAGE)).toBe("invalidToken");
  });

  test("a refused provider token is an error", async () => {
    server.getResponse = () => ({
      status: 403,
      body: { reason: "InvalidProviderToken" },
    });

    await expect(createSender().send("abc123", MESSAGE)).rejects.toThrow(
      "InvalidProviderToken",
    );
  });
});

describe("FCM", () => {
  const server = setUpMockServer("http1");

  function sendMessage() {
    return createFcmSender({
      baseUrl: server.url,
      projectId: "demo-notinha",
      getAccessToken: async () => "access-token",
    }).send("fcm:token", MESSAGE);
  }

  test("the request addresses the project with its access token", async () => {
    expect(await sendMessage()).toBe("sent");
    expect(server.requests).toMatchObject([
      {
        url: "/v1/projects/demo-notinha/messages:send",
        headers: { authorization: "Bearer access-token" },
      },
    ]);
  });

  test("the data message has the keys that expo-notifications reads", async () => {
    await sendMessage();

    expect(
      server.requests.map(({ body }) => JSON.parse(body).message),
    ).toMatchObject([
      {
        token: "fcm:token",
        data: {
          title: MESSAGE.title,
          message: MESSAGE.body,
          channelId: "default",
          body: '{"notificationId":"n1","link":"product/milk"}',
        },
      },
    ]);
  });

  test("UNREGISTERED marks the token invalid", async () => {
    server.getResponse = () => ({
      status: 404,
      body: { error: { details: [{ errorCode: "UNREGISTERED" }] } },
    });

    expect(await sendMessage()).toBe("invalidToken");
  });

  test("a 404 without that code is an error", async () => {
    server.getResponse = () => ({ status: 404 });

    await expect(sendMessage()).rejects.toThrow("status 404");
  });
});
