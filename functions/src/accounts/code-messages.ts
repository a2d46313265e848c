import { CODE_LIFETIME_MINUTES } from "@notinha/domain/accounts/sign-in-code";
import type { Language } from "@notinha/domain/primitives";
import type { Mail } from "../core/service-types/accounts";

const TEXTS = {
  pt: {
    subject: (code: string) => `${code} é o seu código do Notinha`,
    heading: "Seu código para entrar",
    instruction: `Digite este código no app. Ele vale por ${CODE_LIFETIME_MINUTES} minutos e só pode ser usado uma vez.`,
    warning:
      "Não passe o código para ninguém. Se você não pediu, é só ignorar este e-mail.",
    // Without accents, which would halve the length of an SMS and which some gateways garble.
    sms: (code: string) =>
      `Notinha: seu codigo e ${code}. Vale por ${CODE_LIFETIME_MINUTES} minutos. Nao compartilhe.`,
  },
  en: {
    subject: (code: string) => `${code} is your Notinha code`,
    heading: "Your sign-in code",
    instruction: `Enter this code in the app. It lasts ${CODE_LIFETIME_MINUTES} minutes and works once.`,
    warning:
      "Don't give this code to anyone. If you didn't ask for it, you can ignore this e-mail.",
    sms: (code: string) =>
      `Notinha: your code is ${code}. It lasts ${CODE_LIFETIME_MINUTES} minutes. Don't share it.`,
  },
};

export function createCodeSms(code: string, language: Language): string {
  return TEXTS[language].sms(code);
}

export function createCodeMail(
  code: string,
  language: Language,
): Omit<Mail, "to"> {
  const { subject, heading, instruction, warning } = TEXTS[language];
  return {
    subject: subject(code),
    text: [`${heading}: ${code}`, instruction, warning].join("\n\n"),
    // Mail clients drop style sheets, so the styles are inline.
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px 16px;background:#F2F2F7;font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;background:#0B6B43;color:#FFFFFF;font-size:26px;font-weight:800">Notinha</td></tr>
<tr><td style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF;color:#000000">
<h1 style="margin:0 0 8px;font-size:22px">${heading}</h1>
<p style="margin:0;font-size:16px;line-height:22px">${instruction}</p>
<p style="margin:24px 0;padding:16px;border-radius:12px;background:#FFD43B;color:#2A2100;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;color:#6E6E73;font-size:13px;line-height:18px">${warning}</p>
</td></tr>
</table>
</body>
</html>`,
  };
}
