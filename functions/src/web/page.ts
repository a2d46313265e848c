import type { Language } from "@notinha/domain/primitives";
import escapeHtml from "escape-html";
import type { Request, Response } from "express";

const STYLE = `
:root { color-scheme: light dark; --background: #F2F2F7; --surface: #FFFFFF; --text: #000000; --secondary: #6E6E73; --primary: #0B7A4B; --on-primary: #FFFFFF; --separator: #E5E5EA; }
@media (prefers-color-scheme: dark) { :root { --background: #000000; --surface: #1C1C1E; --text: #FFFFFF; --secondary: #AEAEB2; --primary: #3DD68C; --on-primary: #00210F; --separator: #323235; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 24px 16px 56px; background: #0B6B43; color: #FFFFFF; font-size: 28px; font-weight: 800; letter-spacing: -0.5px; text-align: center; }
main { width: min(100% - 32px, 680px); margin: -32px auto 32px; padding: 24px; border-radius: 16px; background: var(--surface); }
h1 { margin: 0 0 8px; font-size: 28px; line-height: 1.2; letter-spacing: -0.5px; }
h2 { margin: 28px 0 4px; font-size: 19px; }
ul, ol { padding-left: 20px; }
li { margin: 6px 0; }
a { color: var(--primary); }
.note { color: var(--secondary); font-size: 14px; }
.button { display: block; width: 100%; margin: 16px 0; padding: 14px 24px; border: 0; border-radius: 26px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
input { width: 100%; padding: 14px 16px; border: 1px solid var(--separator); border-radius: 12px; background: var(--background); color: inherit; font: inherit; }
`;

/** The `lang` query parameter, or else the browser's language. */
export function getPageLanguage(request: Request): Language {
  const { lang } = request.query;
  if (lang === "pt" || lang === "en") return lang;
  return request.acceptsLanguages("pt", "en") === "en" ? "en" : "pt";
}

type Page = {
  language: Language;
  title: string;
  /** Inserted unescaped, so the caller must escape every value in it. It may use the classes `note` and `button`. */
  bodyHtml: string;
};

export function sendPage(
  response: Response,
  { language, title, bodyHtml }: Page,
): void {
  response
    .set({
      "Content-Security-Policy":
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
      "Referrer-Policy": "no-referrer",
      "X-Content-Type-Options": "nosniff",
    })
    .vary("Accept-Language")
    .type("html").send(`<!doctype html>
<html lang="${language === "pt" ? "pt-BR" : "en"}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Notinha</title>
<style>${STYLE}</style>
</head>
<body>
<header>Notinha</header>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</body>
</html>`);
}
