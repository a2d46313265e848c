import { signInWithCustomToken } from "firebase/auth";
import type { ReactNode } from "react";

import { useServices } from "@/services/services-context";

import { TEST_LOGINS } from "../control/test-logins";
import { callControl } from "../services/core/stack";
import { PanelButton, PanelRow, PanelSection, PanelText } from "./controls";
import { closePanel } from "./panel-state";

export function SignInSection(): ReactNode {
  const { auth } = useServices().firebase;

  async function signIn({ email }: { email: string }): Promise<void> {
    const token = await callControl("createSignInToken", { email });
    await signInWithCustomToken(auth, token);
    closePanel();
  }

  return (
    <PanelSection title="Test logins">
      <PanelText>
        Current account: {auth.currentUser?.email ?? "none"}
      </PanelText>
      <PanelRow>
        <PanelButton label="Free" onPress={() => signIn(TEST_LOGINS.free)} />
        <PanelButton
          label="Premium"
          onPress={() => signIn(TEST_LOGINS.premium)}
        />
        <PanelButton
          label="New account"
          onPress={async () => signIn(await callControl("createTestUser"))}
        />
      </PanelRow>
    </PanelSection>
  );
}
