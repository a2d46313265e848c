import { Router } from "express";

import type { FunctionServices } from "../core/services";
import type { AppIdentity } from "../core/service-types/accounts";
import { getPageLanguage, sendPage } from "../web/page";
import { HELP } from "./legal/help";
import { PRIVACY_POLICY } from "./legal/privacy-policy";
import { renderLegalDocument } from "./legal/legal-document";
import { TERMS_OF_USE } from "./legal/terms-of-use";

/** The paths that open the app on iOS. `app.config.ts` claims the same ones on Android. */
const APP_LINK_PATH_PREFIXES = ["/list/", "/product/", "/store/", "/receipt/"];

function createAppleAssociation({
  appleTeamId,
  applicationId,
}: AppIdentity): object {
  const appIds = appleTeamId ? [`${appleTeamId}.${applicationId}`] : [];
  return {
    applinks: {
      details: [
        {
          appIDs: appIds,
          components: APP_LINK_PATH_PREFIXES.map((prefix) => ({
            "/": `${prefix}*`,
          })),
        },
      ],
    },
    webcredentials: { apps: appIds },
  };
}

function createAndroidAssetLinks({
  applicationId,
  androidCertificateFingerprints,
}: AppIdentity): object[] {
  return [
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: applicationId,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}

export function createAccountRouter({
  appIdentity,
  operator,
  webUrl,
}: FunctionServices): Router {
  const router = Router();
  router.get(
    "/.well-known/apple-app-site-association",
    (_request, response) => {
      response.json(createAppleAssociation(appIdentity));
    },
  );
  router.get("/.well-known/assetlinks.json", (_request, response) => {
    response.json(createAndroidAssetLinks(appIdentity));
  });
  for (const [path, translations] of Object.entries({
    "/help": HELP,
    "/privacy": PRIVACY_POLICY,
    "/terms": TERMS_OF_USE,
  })) {
    router.get(path, (request, response) => {
      const language = getPageLanguage(request);
      const document = translations[language];
      sendPage(response, {
        language,
        title: document.title,
        bodyHtml: renderLegalDocument(
          document,
          operator,
          `${webUrl}/account-deletion`,
        ),
      });
    });
  }
  return router;
}
