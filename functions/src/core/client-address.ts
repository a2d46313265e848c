import type { Request } from "express";

/**
 * Google's front end appends the address that it saw to `x-forwarded-for`, and a load balancer then appends its own.
 * A client can forge the entries before those.
 */
export function getClientAddress(
  request: Pick<Request, "headers">,
  loadBalancerAddresses: string[],
): string | null {
  const addresses = request.headers["x-forwarded-for"]
    ?.toString()
    .split(",")
    .map((address) => address.trim());
  return (
    addresses?.findLast(
      (address) => !loadBalancerAddresses.includes(address),
    ) ?? null
  );
}
