import { initializeApp } from "firebase/app";

import { createBackend } from "./src/api/backend";
import { renderPage } from "./src/render-page";

// Firebase Hosting serves the project's web configuration at this path.
void fetch("/__/firebase/init.json")
  .then((response) => response.json())
  .then((options) => renderPage(createBackend(initializeApp(options))));
