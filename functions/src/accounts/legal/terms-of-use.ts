import type { Language } from "@notinha/domain/primitives";

import type { LegalDocument } from "./legal-document";

export const TERMS_OF_USE: Record<Language, LegalDocument> = {
  pt: {
    title: "Termos de uso",
    updated: "Atualizados em 10 de janeiro de 2027",
    sections: [
      {
        heading: "O serviço",
        paragraphs: [
          "O Notinha, oferecido por {operator}, compara preços de mercado a partir das notas que as pessoas compartilham. Ao criar uma conta, você aceita estes termos.",
        ],
      },
      {
        heading: "Os preços",
        paragraphs: [
          "Cada preço mostra o que alguém pagou em um dia. Ele pode ter mudado ou ter sido lido errado, e não é uma oferta. Vale o preço do mercado.",
        ],
      },
      {
        heading: "Suas notas",
        paragraphs: [
          "Envie só notas verdadeiras, de compras suas ou da sua casa. Ao publicar, você nos autoriza a mostrar e guardar os preços compartilhados, sem identificar você, mesmo depois de excluir a conta.",
          "Podemos ocultar preços suspeitos e suspender contas que enviem notas falsas ou prejudiquem o serviço.",
        ],
      },
      {
        heading: "Premium",
        paragraphs: [
          "A assinatura é cobrada pela App Store ou pelo Google Play e se renova sozinha até você cancelar na loja, que também cuida dos reembolsos. Excluir a conta não cancela a assinatura.",
          "Quem publica 15 notas em um mês, no horário de Brasília, ganha o Premium no mês seguinte. Notas repetidas não contam. A recompensa não vale dinheiro e não prolonga uma assinatura.",
        ],
      },
      {
        heading: "Mudanças e contato",
        paragraphs: [
          "Avisaremos antes de qualquer mudança importante. Vale a lei brasileira, e nada aqui limita seus direitos como consumidor. Dúvidas: {contact}.",
        ],
      },
    ],
  },
  en: {
    title: "Terms of use",
    updated: "Updated on 10 January 2027",
    sections: [
      {
        heading: "The service",
        paragraphs: [
          "Notinha, provided by {operator}, compares grocery prices from the receipts that people share. By creating an account, you accept these terms.",
        ],
      },
      {
        heading: "Prices",
        paragraphs: [
          "Each price shows what someone paid on one day. It may have changed or been misread, and it is not an offer. The store's own price applies.",
        ],
      },
      {
        heading: "Your receipts",
        paragraphs: [
          "Send only genuine receipts for your own or your household's purchases. By publishing, you allow us to show and keep the shared prices, without identifying you, even after you delete your account.",
          "We may hide suspicious prices, and suspend accounts that send false receipts or harm the service.",
        ],
      },
      {
        heading: "Premium",
        paragraphs: [
          "The App Store or Google Play charges the subscription, which renews until you cancel it in that store. The store also handles refunds. Deleting your account does not cancel the subscription.",
          "Publish 15 receipts in a month, in Brasília time, and you get Premium for the next month. Duplicates do not count. The reward has no cash value and does not extend a subscription.",
        ],
      },
      {
        heading: "Changes and contact",
        paragraphs: [
          "We will tell you before any important change. Brazilian law applies, and nothing here limits your rights as a consumer. Questions: {contact}.",
        ],
      },
    ],
  },
};
