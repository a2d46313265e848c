import { useAtom } from "jotai";
import type { ReactNode } from "react";

import { devStore } from "../dev-store";
import { providerEmailAtom } from "../services/accounts/provider-email";
import { PanelInput, PanelSection } from "./controls";

export function ProviderSection(): ReactNode {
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
