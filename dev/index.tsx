import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { type ReactNode, Suspense, use } from "react";
import { Platform } from "react-native";

import { Root } from "@/root";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

import { DevPanel } from "./panel/dev-panel";
import { PushBanner } from "./panel/push-banner";
import { synchronizeClock } from "./services/core/clock";
import { blockRequestsWhileOffline } from "./services/core/connectivity";

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's services throw when the other imports them. */
async function createServices(): Promise<Services> {
  if (Platform.OS === "web") {
    const services: Services =
      require("./services/browser-services").createBrowserServices();
    await require("./preview/prepare-preview").preparePreview(
      services.firebase.auth,
    );
    return services;
  } else {
    return require("./services/phone-services").createPhoneServices();
  }
}
/* eslint-enable @typescript-eslint/no-require-imports */

blockRequestsWhileOffline();
const startup = Promise.all([
  createServices(),
  // Without the backend, the last known offset applies.
  synchronizeClock().catch(() => undefined),
]);

function DevApp(): ReactNode {
  const [services] = use(startup);
  return (
    <ServicesContext value={services}>
      <Root services={services} />
      <PushBanner />
      <DevPanel />
    </ServicesContext>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
