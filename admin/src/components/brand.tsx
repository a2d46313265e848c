import type { ReactNode } from "react";

import { MESSAGES } from "../messages/messages";

const MARK_URL = new URL("../../../assets/mark.svg", import.meta.url).href;

export function Brand(): ReactNode {
  return (
    <div className="brand">
      <img src={MARK_URL} alt="" />
      <div className="stack-tight">
        <strong>Notinha</strong>
        <span className="caption">{MESSAGES.title}</span>
      </div>
    </div>
  );
}
