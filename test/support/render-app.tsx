import { cleanup } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { deleteApp } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";

import { resetSwitches } from "@/dev/switches";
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

const renderedServices: Services[] = [];

afterEach(async () => {
  cleanup();
  resetSwitches();
  await Promise.all(
    renderedServices
      .splice(0)
      .map(({ firebase }) => deleteApp(firebase.auth.app)),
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
  renderRouter("./app", {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  // renderRouter turns fake timers on, which would stall the requests.
  jest.useRealTimers();
  return services;
}
