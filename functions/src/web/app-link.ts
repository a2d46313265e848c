import type { Language } from "@notinha/domain/primitives";
import escapeHtml from "escape-html";
import { z } from "zod";

import { loadConfiguration } from "../core/configuration";
import type { FunctionServices } from "../core/services";

const APP_SCHEME = "notinha";

const OPEN_LABELS = { pt: "Abrir no Notinha", en: "Open in Notinha" };

/** Apple assigns the address when the app is first registered, so it cannot be derived like Google Play's. */
const settingsSchema = z.object({ APP_STORE_URL: z.url().optional() });

/** A button that opens `path`, which starts with a slash, in the installed app. */
export function renderOpenButton(language: Language, path: string): string {
  const appUrl = `${APP_SCHEME}:/${path}`;
  return `<a class="button" href="${escapeHtml(appUrl)}">${OPEN_LABELS[language]}</a>`;
}

export function renderStoreLinks({ appIdentity }: FunctionServices): string {
  const stores = {
    "App Store": loadConfiguration(settingsSchema).APP_STORE_URL,
    "Google Play": `https://play.google.com/store/apps/details?id=${appIdentity.applicationId}`,
  };
  return Object.entries(stores)
    .flatMap(([name, url]) =>
      url ? `<a href="${escapeHtml(url)}">${name}</a>` : [],
    )
    .join(" · ");
}
