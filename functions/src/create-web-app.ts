import express, { type Express } from "express";

import type { FunctionServices } from "./core/services";
import { features } from "./features";
import { createLinkRouter } from "./link-router";
import { sendNotFoundPage } from "./web/not-found-page";

export function createWebApp(services: FunctionServices): Express {
  const app = express().disable("x-powered-by");
  for (const { createWebRouter } of features) {
    if (createWebRouter) app.use(createWebRouter(services));
  }
  return app.use(createLinkRouter(services), sendNotFoundPage);
}
