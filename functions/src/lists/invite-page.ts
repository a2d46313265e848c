import {
  getInvitePath,
  type InviteLink,
  inviteLinkSchema,
  type InvitePreview,
} from "@notinha/domain/lists/invite";
import type { Language } from "@notinha/domain/primitives";
import { Router } from "express";

import type { FunctionServices } from "../core/services";
import { renderOpenButton, renderStoreLinks } from "../web/app-link";
import { getPageLanguage, sendPage } from "../web/page";
import { describeInvite } from "./invite-records";

const TEXTS = {
  pt: {
    formatTitle: (inviter: string, list: string) =>
      `${inviter || "Alguém"} convidou você para a lista “${list}”`,
    pitch:
      "No Notinha, vocês editam a mesma lista de compras e descobrem onde ela sai mais barata.",
    install:
      "Ainda não tem o app? Instale, crie sua conta e toque no link do convite de novo.",
    unavailableTitle: "Este convite não está mais disponível",
    unavailable:
      "Ele venceu, já foi usado ou a lista está cheia. Peça um novo convite.",
  },
  en: {
    formatTitle: (inviter: string, list: string) =>
      `${inviter || "Someone"} invited you to the list “${list}”`,
    pitch:
      "On Notinha you edit one shopping list together and find where it costs least.",
    install:
      "Don't have the app yet? Install it, create your account and tap the invite link again.",
    unavailableTitle: "This invite is no longer available",
    unavailable:
      "It has expired, it was used, or the list is full, so ask for a new invite.",
  },
};

function renderInvite(
  services: FunctionServices,
  language: Language,
  link: InviteLink,
  { inviterName, listName }: InvitePreview,
): { title: string; bodyHtml: string } {
  const texts = TEXTS[language];
  return {
    title: texts.formatTitle(inviterName, listName),
    bodyHtml: `<p>${texts.pitch}</p>
${renderOpenButton(language, getInvitePath(link))}
<p class="note">${texts.install}</p>
<p>${renderStoreLinks(services)}</p>`,
  };
}

/** The page that an invite link opens on a device without the app. Opening it does not use the code. */
export function createInviteRouter(services: FunctionServices): Router {
  return Router().get("/list/:listId", async (request, response) => {
    const language = getPageLanguage(request);
    const link = inviteLinkSchema.safeParse({
      listId: request.params.listId,
      code: request.query.invite,
    }).data;
    const preview =
      link && (await describeInvite(services, link, null)).preview;
    response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex" });

    if (preview) {
      const content = renderInvite(services, language, link, preview);
      return sendPage(response, { language, ...content });
    }
    sendPage(response.status(404), {
      language,
      title: TEXTS[language].unavailableTitle,
      bodyHtml: `<p>${TEXTS[language].unavailable}</p>`,
    });
  });
}
