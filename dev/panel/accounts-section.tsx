import { useAtom } from "jotai";
import type { ReactNode } from "react";

import { providerEmailAtom } from "../services/accounts/provider-email";
import { devStore } from "../switches";
import { PanelInput, PanelSection } from "./controls";

export function AccountSection(): ReactNode {
  const [email, setEmail] = useAtom(providerEmailAtom, { store: devStore });
  return (
    <PanelSection title="Google and Apple (browser)">
      <PanelInput
        label="Address of the provider's account"
        value={email}
        onChangeText={setEmail}
      />
    </PanelSection>
  );
}
