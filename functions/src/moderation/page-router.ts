import express, { Router } from "express";

import type { FunctionServices } from "../core/services";

const SECURITY_HEADERS = {
  "Content-Security-Policy":
    "script-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-Robots-Tag": "noindex",
};

/** Serves the moderator page's static files. They hold no data, so they need no sign-in. */
export function createPageRouter({
  moderatorPageDirectory,
  firebaseOptions,
}: FunctionServices): Router {
  return (
    Router({ strict: true })
      // The location is relative, because the function's own URL can have a path.
      .get("/admin", (_request, response) => response.redirect("admin/"))
      .get("/admin/firebase-options.json", (_request, response) =>
        response.json(firebaseOptions),
      )
      .use(
        "/admin/",
        express.static(moderatorPageDirectory, {
          setHeaders: (response) => response.set(SECURITY_HEADERS),
        }),
      )
  );
}
