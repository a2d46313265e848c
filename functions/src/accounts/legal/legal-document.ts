import escapeHtml from "escape-html";
import type { AccountServices } from "../../core/service-types/accounts";

/** Paragraphs may contain `{operator}`, `{contact}` and `{deletionPage}`. */
export type LegalDocument = {
  title: string;
  updated: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export function renderLegalDocument(
  { updated, sections }: LegalDocument,
  { name, contactEmail }: AccountServices["operator"],
  deletionUrl: string,
): string {
  const address = escapeHtml(contactEmail);

  function renderParagraph(paragraph: string): string {
    const html = escapeHtml(paragraph)
      .replaceAll("{operator}", escapeHtml(name))
      .replaceAll(
        "{deletionPage}",
        `<a href="${escapeHtml(deletionUrl)}">${escapeHtml(deletionUrl)}</a>`,
      )
      .replaceAll("{contact}", `<a href="mailto:${address}">${address}</a>`);
    return `<p>${html}</p>`;
  }

  const sectionsHtml = sections.map(
    ({ heading, paragraphs }) =>
      `<h2>${escapeHtml(heading)}</h2>${paragraphs.map(renderParagraph).join("")}`,
  );
  return `<p class="note">${escapeHtml(updated)}</p>${sectionsHtml.join("")}`;
}
