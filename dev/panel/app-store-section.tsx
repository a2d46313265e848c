import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import {
  simulateStoreEvent,
  STORE_BEHAVIORS,
  storeBehaviorAtom,
  type StoreEvent,
  storeSubscriptionAtom,
} from "@/test/services/store-billing-fake";

import { devStore } from "../dev-store";
import { devClock } from "../services/core/clock";
import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelText,
} from "./controls";

const STORE_EVENT_BUTTONS: { event: StoreEvent; label: string }[] = [
  { event: "completePayment", label: "Complete payment" },
  { event: "cancelRenewal", label: "Cancel renewal" },
  { event: "lapse", label: "Lapse" },
  { event: "refund", label: "Refund" },
];

export function AppStoreSection(): ReactNode {
  const [behavior, setBehavior] = useAtom(storeBehaviorAtom, {
    store: devStore,
  });
  const subscription = useAtomValue(storeSubscriptionAtom, { store: devStore });
  return (
    <PanelSection title="App store">
      <PanelChoice
        label="The next purchase"
        options={STORE_BEHAVIORS}
        value={behavior}
        onChange={setBehavior}
      />
      {subscription ? (
        <PanelRow>
          {STORE_EVENT_BUTTONS.map(({ event, label }) => (
            <PanelButton
              key={event}
              label={label}
              onPress={() => simulateStoreEvent(event, devClock.getTime())}
            />
          ))}
        </PanelRow>
      ) : (
        <PanelText>
          Buy a plan on the Paywall to cancel, lapse or refund it.
        </PanelText>
      )}
    </PanelSection>
  );
}
