import type { Request } from "express";

/** Google's front end appends the address that it saw. A client can forge the entries before it. */
export function getClientAddress(
  request: Pick<Request, "headers">,
): string | null {
  return (
    request.headers["x-forwarded-for"]?.toString().split(",").at(-1)?.trim() ??
    null
  );
}
