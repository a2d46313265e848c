import type { Language } from "@notinha/domain/primitives";

import type { LegalDocument } from "./legal-document";

export const PRIVACY_POLICY: Record<Language, LegalDocument> = {
  pt: {
    title: "Política de privacidade",
    updated: "Atualizada em 10 de janeiro de 2027",
    sections: [
      {
        heading: "Quem cuida dos seus dados",
        paragraphs: [
          "{operator} é o controlador dos seus dados, nos termos da Lei Geral de Proteção de Dados (LGPD). Fale com a gente em {contact}.",
        ],
      },
      {
        heading: "O que guardamos",
        paragraphs: [
          "Conta: seu e-mail ou celular, seu nome (se você informar), suas preferências e a parte pública das suas passkeys.",
          "Notas: as fotos que você envia, sem os metadados, e o mercado, a data, os itens e os valores que lemos nelas. Não extraímos CPF nem dados de pagamento, mas eles podem aparecer na foto, que não é pública.",
          "Uso do app: suas listas, alertas, notificações, denúncias de preço, o estado da assinatura e o identificador de notificações do celular. Não recebemos os dados do seu cartão.",
          "Usamos esses dados para prestar o serviço que você pediu e para evitar abusos. Não vendemos dados pessoais nem mostramos anúncios.",
        ],
      },
      {
        heading: "O que outras pessoas veem",
        paragraphs: [
          "Só os itens que você escolhe compartilhar ao publicar: produto, preço, mercado e dia. Nunca seu nome, a foto, o horário ou a quantidade.",
          "Quem participa de uma lista com você vê seu nome e os itens dessa lista.",
        ],
      },
      {
        heading: "Localização",
        paragraphs: [
          "É opcional e depende do seu consentimento. Guardamos só a última, com precisão de cerca de 100 m, para o mapa e os alertas. Ela é apagada quando você desliga a opção na aba Eu.",
        ],
      },
      {
        heading: "Quem nos ajuda",
        paragraphs: [
          "O Google (Firebase) hospeda as contas e os dados. A Mapbox e o serviço de mapas do seu celular recebem seu endereço IP e a área do mapa. A Apple e o Google processam pagamentos, notificações e o login pelas contas deles. Provedores de e-mail e SMS entregam os códigos. Alguns tratam dados fora do Brasil.",
        ],
      },
      {
        heading: "Seus direitos",
        paragraphs: [
          "Na aba Eu você corrige, exporta e exclui seus dados quando quiser. Nós os guardamos enquanto sua conta existir.",
          "Ao excluir a conta, apagamos seus dados em até 30 dias. Os preços já compartilhados continuam, sem nenhuma ligação com você.",
          "Sem o app, exclua a conta em {deletionPage}. Para qualquer outro pedido, escreva para {contact}. Você também pode recorrer à Autoridade Nacional de Proteção de Dados (ANPD).",
        ],
      },
    ],
  },
  en: {
    title: "Privacy policy",
    updated: "Updated on 10 January 2027",
    sections: [
      {
        heading: "Who is responsible for your data",
        paragraphs: [
          "{operator} is the controller of your data under Brazil's General Data Protection Law (LGPD). Contact us at {contact}.",
        ],
      },
      {
        heading: "What we keep",
        paragraphs: [
          "Account: your e-mail or mobile number, your name (if you give it), your settings and the public part of your passkeys.",
          "Receipts: the photos that you send, without their metadata, and the store, date, items and amounts that we read from them. We do not extract your CPF or payment details, but they may appear in the photo, which is not public.",
          "Use of the app: your lists, alerts, notifications, price reports, subscription status and your phone's notification identifier. We do not receive your card details.",
          "We use this data to provide the service that you asked for and to prevent abuse. We do not sell personal data or show ads.",
        ],
      },
      {
        heading: "What other people see",
        paragraphs: [
          "Only the items that you choose to share when you publish: product, price, store and day. Never your name, the photo, the time or the quantity.",
          "The people on a list with you see your name and that list's items.",
        ],
      },
      {
        heading: "Location",
        paragraphs: [
          "It is optional and needs your consent. We keep only the latest one, to about 100 m, for the map and your alerts. It is erased when you turn the option off in the Me tab.",
        ],
      },
      {
        heading: "Who helps us",
        paragraphs: [
          "Google (Firebase) hosts the accounts and the data. Mapbox and your phone's map service receive your IP address and the area of the map. Apple and Google process payments, notifications and sign-in with their accounts. E-mail and SMS providers deliver the codes. Some of them process data outside Brazil.",
        ],
      },
      {
        heading: "Your rights",
        paragraphs: [
          "In the Me tab you can correct, export and delete your data at any time. We keep it for as long as your account exists.",
          "When you delete your account, we erase your data within 30 days. The prices that you shared stay, with no link to you.",
          "Without the app, delete your account at {deletionPage}. For any other request, write to {contact}. You can also complain to Brazil's data protection authority (ANPD).",
        ],
      },
    ],
  },
};
