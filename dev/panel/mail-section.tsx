import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { callControl } from "../services/core/stack";
import { PanelSection, PanelText } from "./controls";
import { POLL_INTERVAL_MS } from "./panel-state";

const VISIBLE_MAIL_COUNT = 3;

export function MailSection(): ReactNode {
  const { data: messages = [] } = useQuery({
    queryKey: ["mail"],
    queryFn: () => callControl("listMail", { to: null }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <PanelSection title="Sent mail and SMS">
      {messages.length === 0 && <PanelText>Nothing was sent yet.</PanelText>}
      {messages
        .slice(0, VISIBLE_MAIL_COUNT)
        .map(({ to, subject, text }, index) => (
          <PanelText key={index}>
            {`To: ${to}\n${subject}\n${text.replace(/\s+/g, " ").trim()}`}
          </PanelText>
        ))}
    </PanelSection>
  );
}
