import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { devStore } from "../dev-store";
import { callControl } from "../services/core/stack";
import {
  pushTokenAtom,
  simulatePushTap,
} from "../services/notifications/push-fake";
import { PanelButton, PanelSection, PanelText } from "./controls";
import { closePanel, POLL_INTERVAL_MS } from "./panel-state";

const VISIBLE_PUSH_COUNT = 5;

export function PushSection(): ReactNode {
  const token = useAtomValue(pushTokenAtom, { store: devStore });
  const { data: pushes = [] } = useQuery({
    queryKey: ["pushes", token],
    queryFn: () => (token ? callControl("listPushes", { token }) : []),
    refetchInterval: POLL_INTERVAL_MS,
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
        .slice(-VISIBLE_PUSH_COUNT)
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
