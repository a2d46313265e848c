import { type Href, router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { devStore } from "../dev-store";
import { sharedTextAtom } from "../services/lists/share-sheet";
import { PanelButton, PanelRow, PanelSection, PanelText } from "./controls";
import { closePanel } from "./panel-state";

export function ShareSheetSection(): ReactNode {
  const sharedText = useAtomValue(sharedTextAtom, { store: devStore });
  const invitePath = sharedText?.match(/\/list\/\S+/)?.[0];
  if (!invitePath) return null;
  return (
    <PanelSection title="Share sheet">
      <PanelText>{sharedText}</PanelText>
      <PanelRow>
        <PanelButton
          label="Open the invite as the current user"
          onPress={() => {
            closePanel();
            router.push(invitePath as Href);
          }}
        />
      </PanelRow>
    </PanelSection>
  );
}
