import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import { createServer as createHttp2Server } from "node:http2";
import type { AddressInfo, Server, Socket } from "node:net";
import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";

type MockRequest = {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
};
type MockResponse = { status: number; body?: unknown };

type MockServer = {
  url: string;
  requests: MockRequest[];
  sockets: Socket[];
  getResponse: (request: MockRequest) => MockResponse;
};

/** Gives each test of the file a server on a loopback port that records requests and by default returns 200. */
export function setUpMockServer(protocol: "http1" | "http2"): MockServer {
  const mock = {} as MockServer;
  let server: Server;

  async function handleRequest(
    incoming: Readable & Omit<MockRequest, "body">,
    outgoing: { statusCode: number; end: (body: string) => void },
  ): Promise<void> {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: await text(incoming) };
    mock.requests.push(request);
    const { status, body = {} } = mock.getResponse(request);
    outgoing.statusCode = status;
    outgoing.end(JSON.stringify(body));
  }

  beforeEach(async () => {
    server =
      protocol === "http2"
        ? createHttp2Server(handleRequest)
        : createServer(handleRequest);
    await once(server.listen(0, "127.0.0.1"), "listening");
    mock.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    mock.requests = [];
    mock.sockets = [];
    server.on("connection", (socket) => mock.sockets.push(socket));
    mock.getResponse = () => ({ status: 200 });
  });
  afterEach(() => {
    mock.sockets.forEach((socket) => socket.destroy());
    server.close();
  });
  return mock;
}
