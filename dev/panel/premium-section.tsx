import { useQuery } from "@tanstack/react-query";
import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import {
  simulateStoreEvent,
  STORE_BEHAVIORS,
  storeBehaviorAtom,
  type StoreEvent,
  storeSubscriptionAtom,
} from "@/test/services/store-billing-fake";

import { devClock } from "../services/core/clock";
import { callControl } from "../services/core/stack";
import {
  pushTokenAtom,
  simulatePushTap,
} from "../services/notifications/push-fake";
import { devStore } from "../switches";
import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelText,
} from "./controls";
import { closePanel } from "./panel-state";

const MAX_PUSH_COUNT = 5;

const STORE_EVENT_BUTTONS: { event: StoreEvent; label: string }[] = [
  { event: "completePayment", label: "Complete payment" },
  { event: "cancelRenewal", label: "Cancel renewal" },
  { event: "lapse", label: "Lapse" },
  { event: "refund", label: "Refund" },
];

function StoreSection(): ReactNode {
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

function PushSection(): ReactNode {
  const token = useAtomValue(pushTokenAtom, { store: devStore });
  const { data: pushes = [] } = useQuery({
    queryKey: ["pushes", token],
    queryFn: () => (token ? callControl("listPushes", { token }) : []),
  });
  return (
    <PanelSection title="Pushes">
      {pushes.length === 0 && (
        <PanelText>
          {token
            ? "Nothing was pushed to this device."
            : "This device has no token until the app gets push permission."}
        </PanelText>
      )}
      {pushes
        .slice(-MAX_PUSH_COUNT)
        .reverse()
        .map((push) => (
          <PanelButton
            key={push.notificationId}
            label={`Tap "${push.title}"`}
            onPress={() => {
              closePanel();
              simulatePushTap(push);
            }}
          />
        ))}
    </PanelSection>
  );
}

export function PremiumSection(): ReactNode {
  return (
    <>
      <StoreSection />
      <PushSection />
    </>
  );
}
