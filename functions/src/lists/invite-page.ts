import { getInvitePath, inviteLinkSchema } from "@notinha/domain/lists/invite";
import { Router } from "express";

import type { FunctionServices } from "../core/services";
import { sendAppLinkPage } from "../web/app-link-page";
import { getPageLanguage, sendPage } from "../web/page";
import { describeInvite } from "./invite-records";

const TEXTS = {
  pt: {
    formatTitle: (inviter: string, list: string) =>
      `${inviter || "Alguém"} convidou você para a lista “${list}”`,
    description:
      "No Notinha, vocês editam a mesma lista de compras e descobrem onde ela sai mais barata.",
    unavailableTitle: "Este convite não está mais disponível",
    unavailable:
      "Ele venceu, já foi usado ou a lista está cheia. Peça um novo convite.",
  },
  en: {
    formatTitle: (inviter: string, list: string) =>
      `${inviter || "Someone"} invited you to the list “${list}”`,
    description:
      "On Notinha you edit one shopping list together and find where it costs least.",
    unavailableTitle: "This invite is no longer available",
    unavailable:
      "It has expired, it was used, or the list is full, so ask for a new invite.",
  },
};

/** The page that an invite link opens on a device without the app. Opening it does not use the code. */
export function createInviteRouter(services: FunctionServices): Router {
  return Router().get("/list/:listId", async (request, response) => {
    const language = getPageLanguage(request);
    const texts = TEXTS[language];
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
