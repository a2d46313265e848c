import { getClientAddress } from "../client-address";

test.each([
  ["a direct request", "192.0.2.7"],
  ["a direct request with a forged entry", "198.51.100.1, 192.0.2.7"],
  [
    "a request through the load balancer",
    "198.51.100.1, 192.0.2.7,203.0.113.9",
  ],
])("%s has the client's own address", (_route, header) => {
  expect(
    getClientAddress({ headers: { "x-forwarded-for": header } }, [
      "203.0.113.9",
    ]),
  ).toBe("192.0.2.7");
});
