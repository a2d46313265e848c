import express, { type Express } from "express";

import type { FunctionServices } from "./core/services";
import { features } from "./features";

export function createWebApp(services: FunctionServices): Express {
  const app = express().disable("x-powered-by");
  for (const { createWebRouter } of features) {
    if (createWebRouter) app.use(createWebRouter(services));
  }
  return app;
}
