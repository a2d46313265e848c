import type { RequestHandler } from "express";

import { getPageLanguage, sendPage } from "./page";

const TEXTS = {
  pt: {
    title: "Página não encontrada",
    message: "Confira se o link está completo.",
  },
  en: { title: "Page not found", message: "Check that the link is complete." },
};

export const sendNotFoundPage: RequestHandler = (request, response) => {
  const language = getPageLanguage(request);
  const { title, message } = TEXTS[language];
  sendPage(response.status(404), {
    language,
    title,
    bodyHtml: `<p>${message}</p>`,
  });
};
