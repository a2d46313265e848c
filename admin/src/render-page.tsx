import "@fontsource/inter/latin-400.css";
import "@fontsource/inter/latin-600.css";
import "@fontsource/inter/latin-700.css";
import "./styles/theme.css";
import "./styles/layout.css";
import "./styles/controls.css";
import "./styles/content.css";

import { createRoot } from "react-dom/client";

import { type Backend, BackendContext } from "./api/backend";
import { LANGUAGE } from "./messages/messages";
import { SessionGate } from "./session/session-gate";

export function renderPage(backend: Backend): void {
  const container = document.getElementById("root");
  if (!container) throw new Error("The page has no element with the id root");
  document.documentElement.lang = LANGUAGE;
  createRoot(container).render(
    <BackendContext value={backend}>
      <SessionGate />
    </BackendContext>,
  );
}
