import type { Language } from "@notinha/domain/primitives";
import escapeHtml from "escape-html";
import type { Response } from "express";

import { sendPage } from "./page";
import type { AppIdentity } from "../core/service-types/accounts";

const APP_SCHEME = "notinha";

const TEXTS = {
  pt: {
    open: "Abrir no Notinha",
    install:
      "Ainda não tem o app? Instale, crie sua conta e toque no link de novo.",
  },
  en: {
    open: "Open in Notinha",
    install:
      "Don't have the app yet? Install it, create your account and tap the link again.",
  },
};

type AppLinkPage = {
  language: Language;
  title: string;
  paragraphs: string[];
  /** The app's route, with a leading slash. */
  path: string;
};

function renderAppStoreLinks({
  applicationId,
  appStoreUrl,
  androidCertificateFingerprints,
}: AppIdentity): string {
  const hasAndroidApp = androidCertificateFingerprints.length > 0;
  const urlsByName = {
    "App Store": appStoreUrl,
    "Google Play": hasAndroidApp
      ? `https://play.google.com/store/apps/details?id=${applicationId}`
      : null,
  };
  return Object.entries(urlsByName)
    .flatMap(([name, url]) =>
      url ? `<a href="${escapeHtml(url)}">${name}</a>` : [],
    )
    .join(" · ");
}

/** Sends the page that a link to `path` opens on a device without the app. */
export function sendAppLinkPage(
  response: Response,
  appIdentity: AppIdentity,
  { language, title, paragraphs, path }: AppLinkPage,
): void {
  const texts = TEXTS[language];
  sendPage(response, {
    language,
    title,
    bodyHtml: `${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join("")}
<a class="button" href="${escapeHtml(`${APP_SCHEME}:/${path}`)}">${texts.open}</a>
<p class="note">${texts.install}</p>
<p>${renderAppStoreLinks(appIdentity)}</p>`,
  });
}
