import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

const routeContext = require.context("./app");

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
