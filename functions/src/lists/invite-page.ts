import { getInvitePath, inviteLinkSchema } from "@notinha/domain/lists/invite";
import { Router } from "express";

import type { FunctionServices } from "../core/services";
import { sendAppLinkPage } from "../web/app-link-page";
import { getPageLanguage, sendPage } from "../web/page";
import { describeInvite } from "./invite-records";
import { INVITE_TEXTS } from "./invite-texts";

/** The page that an invite link opens on a device without the app. Opening it does not use the code. */
export function createInviteRouter(services: FunctionServices): Router {
  return Router().get("/list/:listId", async (request, response) => {
    const language = getPageLanguage(request);
    const texts = INVITE_TEXTS[language];
    const link = inviteLinkSchema.safeParse({
      listId: request.params.listId,
      code: request.query.invite,
    }).data;
    const preview =
      link && (await describeInvite(services, link, null)).preview;
    response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex" });

    if (preview)
      return sendAppLinkPage(response, services.appIdentity, {
        language,
        title: texts.formatTitle(preview.inviterName, preview.listName),
        paragraphs: [texts.description],
        path: getInvitePath(link),
      });
    sendPage(response.status(404), {
      language,
      title: texts.unavailableTitle,
      bodyHtml: `<p>${texts.unavailable}</p>`,
    });
  });
}
