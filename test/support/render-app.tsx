import { cleanup, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { deleteApp } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";
import { waitForPendingWrites } from "firebase/firestore";
import { toast } from "sonner-native";

import { resetSwitches } from "@/dev/switches";
import type { FirebaseClient } from "@/services/core/types";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

import { createTestServices } from "../services/test-services";
import { callControl } from "./control";

type RenderOptions = {
  /** An account from `createUser`. Without it, the app starts signed out. */
  user?: { email: string };
  path?: string;
  /** Replaces some of the stand-ins of `test/services`. */
  services?: Partial<Services>;
};

const routeContext = getMockContext("./app");
const renderedServices: Services[] = [];

/** A write that is pending when its client is deleted never settles, so its timeout would outlive the test. */
async function deleteClient({
  auth,
  firestore,
}: FirebaseClient): Promise<void> {
  await waitForPendingWrites(firestore);
  await deleteApp(auth.app);
}

afterEach(async () => {
  // Toasts and their timers belong to the library, and survive an unmount.
  toast.dismiss();
  // Before the unmount, so that an app that was switched offline reconnects Firestore.
  resetSwitches();
  cleanup();
  await Promise.all(
    renderedServices.splice(0).map(({ firebase }) => deleteClient(firebase)),
  );
});

/** Renders the app's real routes against the emulators. */
export async function renderApp({
  user,
  path = "/",
  services: overrides,
}: RenderOptions = {}): Promise<Services> {
  const services = { ...createTestServices(), ...overrides };
  renderedServices.push(services);
  if (user) {
    const token = await callControl("createSignInToken", { email: user.email });
    await signInWithCustomToken(services.firebase.auth, token);
  }
  // renderRouter would turn fake timers on, which stall the requests.
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={path} />
    </ServicesContext>,
  );
  return services;
}
