import escapeHtml from "escape-html";

import type { AccountServices } from "../services";

/** Paragraphs may contain `{operator}` and `{contact}`. */
export type LegalDocument = {
  title: string;
  updated: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export function renderLegalDocument(
  { updated, sections }: LegalDocument,
  { name, contactEmail }: AccountServices["operator"],
): string {
  const address = escapeHtml(contactEmail);

  function renderParagraph(paragraph: string): string {
    const html = escapeHtml(paragraph)
      .replaceAll("{operator}", escapeHtml(name))
      .replaceAll("{contact}", `<a href="mailto:${address}">${address}</a>`);
    return `<p>${html}</p>`;
  }

  const sectionsHtml = sections.map(
    ({ heading, paragraphs }) =>
      `<h2>${escapeHtml(heading)}</h2>${paragraphs.map(renderParagraph).join("")}`,
  );
  return `<p class="note">${escapeHtml(updated)}</p>${sectionsHtml.join("")}`;
}
