import { fireEvent, screen } from "@testing-library/react-native";
import { signInWithCustomToken } from "firebase/auth";

import { simulatePushTap } from "@/dev/services/notifications/push-fake";

import { callControl, createUser, runScenario } from "../support/control";
import { renderApp } from "../support/render-app";

test("a free user who buys a plan continues to the alert form", async () => {
  const user = await createUser({ language: "en" });
  const { productId } = await runScenario("rewardInProgress", user);
  await renderApp({ user, path: `/set-alert?productId=${productId}` });

  fireEvent.press(
    await screen.findByRole("button", { name: /^Subscribe for/ }),
  );

  expect(
    await screen.findByRole("button", { name: "Save alert" }),
  ).toBeOnTheScreen();
});

test("a push that was tapped before launch opens its product", async () => {
  const user = await createUser({ language: "en" });
  const { productId } = await runScenario("rewardInProgress", user);
  simulatePushTap({ notificationId: "n1", link: `product/${productId}` });

  await renderApp({ user });

  expect(
    await screen.findByRole("button", { name: "Set alert" }),
  ).toBeOnTheScreen();
});

test("a push that is tapped while signed out opens its product after sign-in", async () => {
  const user = await createUser({ language: "en" });
  const { productId } = await runScenario("rewardInProgress", user);
  const token = await callControl("createSignInToken", { email: user.email });
  const { firebase } = await renderApp();
  await screen.findByRole("button", { name: "Continue with e-mail" });

  simulatePushTap({ notificationId: "n1", link: `product/${productId}` });
  await signInWithCustomToken(firebase.auth, token);

  expect(
    await screen.findByRole("button", { name: "Set alert" }),
  ).toBeOnTheScreen();
});
