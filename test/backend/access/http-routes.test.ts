import { randomUUID } from "node:crypto";

import { createWebApp } from "@notinha/functions/create-web-app";
import { createMediaApp } from "@notinha/functions/receipts/media/create-media-app";
import { uploadImage } from "@notinha/functions/receipts/uploads";
import { uniq } from "es-toolkit";
import type { Router } from "express";
import { UnsecuredJWT } from "jose";

import { requestApp } from "../../support/http-server";
import { getSmallestPhoto } from "../../support/receipt-factories";
import { type Role, ROLES } from "../../support/roles";
import { type AccessFixture, createAccessFixture } from "./access-fixture";

let fixture: AccessFixture;

beforeAll(async () => {
  fixture = await createAccessFixture();
});

afterAll(() => fixture.backend.dispose());

type RouteRequest = { path: string; body?: BodyInit };
type Row = [
  statuses: Record<Role, number>,
  createRequest?: () => Promise<RouteRequest> | RouteRequest,
];

function createStatuses(status: number): Record<Role, number> {
  return {
    signedOut: status,
    otherUser: status,
    editor: status,
    moderator: status,
    owner: status,
  };
}

const OWNER = { ...createStatuses(404), signedOut: 401, owner: 200 };

async function createImageRequest(): Promise<RouteRequest> {
  return {
    path: `/${await uploadImage(fixture.backend.services, fixture.user.id, randomUUID(), await getSmallestPhoto())}`,
  };
}

async function createUploadRequest(): Promise<RouteRequest> {
  const [, , receiptId] = (await createImageRequest()).path.split("/");
  return {
    path: `/${receiptId}`,
    body: new Uint8Array(await getSmallestPhoto()),
  };
}

const MEDIA_ROWS: Record<string, Row> = {
  "POST /:receiptId": [
    { ...createStatuses(409), signedOut: 401, owner: 200 },
    createUploadRequest,
  ],
  "GET /:userId/:receiptId/:imageId": [OWNER, createImageRequest],
  "DELETE /:userId/:receiptId/:imageId": [OWNER, createImageRequest],
};

/** These routes ignore ID tokens. Each is public, or checks a code or a signature of its own. */
const WEB_ROWS: Record<string, Row> = {
  "GET /.well-known/apple-app-site-association": [createStatuses(200)],
  "GET /.well-known/assetlinks.json": [createStatuses(200)],
  "GET /help": [createStatuses(200)],
  "GET /privacy": [createStatuses(200)],
  "GET /terms": [createStatuses(200)],
  "GET /account-deletion": [createStatuses(200)],
  "POST /account-deletion": [createStatuses(200)],
  "GET /admin/firebase-options.json": [createStatuses(200)],
  "GET /admin": [createStatuses(302)],
  "GET /list/:listId": [
    createStatuses(404),
    () => ({ path: "/list/monthly-list?invite=guessed-code" }),
  ],
  "GET /product/:id": [
    createStatuses(200),
    () => ({ path: `/product/${fixture.product.id}` }),
  ],
  "GET /store/:id": [
    createStatuses(200),
    () => ({ path: `/store/${fixture.store.id}` }),
  ],
  "GET /receipt/:id": [
    createStatuses(200),
    () => ({ path: `/receipt/${fixture.publishedReceiptId}` }),
  ],
  "POST /app-store/notifications": [createStatuses(400)],
};

/** The Auth emulator's tokens are unsigned. */
function createIdToken(userId: string, isModerator = false): string {
  const { projectId = "" } = fixture.backend.services.auth.app.options;
  return new UnsecuredJWT({
    moderator: isModerator,
    auth_time: Math.floor(Date.now() / 1000),
  })
    .setSubject(userId)
    .setAudience(projectId)
    .setIssuer(`https://securetoken.google.com/${projectId}`)
    .setIssuedAt()
    .setExpirationTime("1h")
    .encode();
}

function listRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route)
      return uniq(
        route.stack.map(
          ({ method }) => `${method.toUpperCase()} ${route.path}`,
        ),
      );
    return "stack" in handle ? listRoutes(handle as Router) : [];
  });
}

describe.each([
  ["serveMedia", createMediaApp, MEDIA_ROWS],
  ["handleWebRequest", createWebApp, WEB_ROWS],
])("%s", (_name, createApp, rows) => {
  test("every route has a row", () => {
    expect(
      listRoutes(createApp(fixture.backend.services).router).sort(),
    ).toEqual(Object.keys(rows).sort());
  });

  test.each(Object.entries(rows))(
    "%s answers each role as the table says",
    async (route, [expectedStatuses, createRequest]) => {
      const [method, routePath = ""] = route.split(" ");
      const { path, body } = (await createRequest?.()) ?? {
        path: routePath,
        body: undefined,
      };

      const statuses: Partial<Record<Role, number>> = {};
      for (const role of ROLES) {
        const caller = fixture.callers[role];
        const headers = {
          "Content-Type": "application/octet-stream",
          ...(caller && {
            Authorization: `Bearer ${createIdToken(caller.id, caller.isModerator)}`,
          }),
        };
        statuses[role] = (
          await requestApp(createApp(fixture.backend.services), path, {
            method,
            headers,
            body,
            redirect: "manual",
          })
        ).status;
      }

      expect(statuses).toEqual(expectedStatuses);
    },
  );
});

test("an image is not served for a malformed token", async () => {
  const { path } = await createImageRequest();

  const response = await requestApp(
    createMediaApp(fixture.backend.services),
    path,
    { headers: { Authorization: "Bearer malformed" } },
  );

  expect(response.status).toBe(401);
});
