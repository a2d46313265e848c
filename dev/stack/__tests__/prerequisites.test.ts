import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { parsePort, requireFreePorts } from "../prerequisites";

test("a port that is in use is reported by its number", async () => {
  const server = createServer().listen(0).unref();
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;

  await expect(requireFreePorts([port])).rejects.toThrow(
    `Port ${port} is in use`,
  );

  server.close();
});

test.each(["abc", "80", "8081.5", "70000"])("%s is not a port", (text) => {
  expect(() => parsePort(text)).toThrow("The port must be an integer");
});
