import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express, { type Express } from "express";

/** Sends one request to `app` on a local port, with a binary body read in advance as Cloud Functions does. */
export async function requestApp(
  app: Express,
  path: string,
  init?: RequestInit,
): Promise<Response> {
  const server = express()
    .use(express.raw({ limit: "32mb" }), app)
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  try {
    const response = await fetch(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`,
      init,
    );
    return new Response(await response.arrayBuffer(), response);
  } finally {
    server.closeAllConnections();
    server.close();
  }
}
