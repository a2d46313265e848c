import { initializeApp } from "firebase/app";

import { createBackend } from "./src/api/backend";
import { renderPage } from "./src/render-page";

void fetch("firebase-options.json")
  .then((response) => response.json())
  .then((options) => renderPage(createBackend(initializeApp(options))));
