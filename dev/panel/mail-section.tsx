import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { callControl } from "../services/core/stack";
import { PanelSection, PanelText } from "./controls";

const REFRESH_INTERVAL_MS = 3_000;
const VISIBLE_MAIL_COUNT = 3;

export function MailSection(): ReactNode {
  const { data: messages = [] } = useQuery({
    queryKey: ["mail"],
    queryFn: () => callControl("listMail", { to: null }),
    refetchInterval: REFRESH_INTERVAL_MS,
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
