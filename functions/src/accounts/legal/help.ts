import type { Language } from "@notinha/domain/primitives";

import type { LegalDocument } from "./legal-document";

export const HELP: Record<Language, LegalDocument> = {
  pt: {
    title: "Ajuda e contato",
    updated: "Respostas rápidas, e como falar com a gente.",
    sections: [
      {
        heading: "A minha nota não foi lida",
        paragraphs: [
          "Estique a nota sobre uma mesa, com boa luz, e enquadre do nome do mercado até o total. Uma nota longa pode ir em várias fotos, com algumas linhas repetidas entre elas.",
        ],
      },
      {
        heading: "O que os outros veem",
        paragraphs: [
          "Só o produto, o preço, o mercado e o dia dos itens que você compartilha. Nunca a foto, o seu nome ou o horário. Remédios e itens de saúde começam privados.",
        ],
      },
      {
        heading: "Publiquei algo errado",
        paragraphs: [
          "Em Minhas notas, abra a nota publicada. Toque no item para corrigir ou deixar de compartilhar, ou exclua a nota inteira.",
        ],
      },
      {
        heading: "O que quer dizer ≈",
        paragraphs: [
          "É uma estimativa. Quando faltam preços da semana, usamos preços mais antigos, de outras lojas da rede e o nível geral do mercado.",
        ],
      },
      {
        heading: "Como cancelo o Premium",
        paragraphs: [
          "Em Eu, abra o seu plano e toque em Gerenciar assinatura. O cancelamento é feito na loja de aplicativos.",
        ],
      },
      {
        heading: "Fale com a gente",
        paragraphs: [
          "Escreva para {contact}. Para excluir a conta sem o app, use {deletionPage}.",
        ],
      },
    ],
  },
  en: {
    title: "Help and contact",
    updated: "Quick answers, and how to reach us.",
    sections: [
      {
        heading: "My receipt was not read",
        paragraphs: [
          "Flatten it on a table in good light, and frame it from the store's name to the total. A long receipt can take several photos that overlap by a few lines.",
        ],
      },
      {
        heading: "What others see",
        paragraphs: [
          "Only the product, price, store and day of the items that you share. Never the photo, your name or the time. Medicines and health items start private.",
        ],
      },
      {
        heading: "I published something wrong",
        paragraphs: [
          "In My receipts, open the published receipt. Tap an item to correct it or stop sharing it, or delete the whole receipt.",
        ],
      },
      {
        heading: "What ≈ means",
        paragraphs: [
          "It is an estimate. Where this week's prices are missing, we use older ones, the chain's other stores and the store's general price level.",
        ],
      },
      {
        heading: "How do I cancel Premium",
        paragraphs: [
          "In Me, open your plan and tap Manage subscription. You cancel in the app store.",
        ],
      },
      {
        heading: "Contact us",
        paragraphs: [
          "Write to {contact}. To delete your account without the app, use {deletionPage}.",
        ],
      },
    ],
  },
};
