/** The words of the landing page and of the mail. */
export const INVITE_TEXTS = {
  pt: {
    formatTitle: (inviter: string, list: string): string =>
      `${inviter || "Alguém"} convidou você para a lista “${list}”`,
    description:
      "No Notinha, vocês editam a mesma lista de compras e descobrem onde ela sai mais barata.",
    mailSubject: "Convite para uma lista de compras no Notinha",
    mailFootnote:
      "O convite vale por 7 dias. Se você criar a conta com este e-mail, ele espera por você em Listas.",
    unavailableTitle: "Este convite não está mais disponível",
    unavailable:
      "Ele venceu, foi usado ou cancelado, ou a lista está cheia ou foi excluída. Peça um novo convite.",
  },
  en: {
    formatTitle: (inviter: string, list: string): string =>
      `${inviter || "Someone"} invited you to the list “${list}”`,
    description:
      "On Notinha you edit one shopping list together and find where it costs least.",
    mailSubject: "An invite to a shopping list on Notinha",
    mailFootnote:
      "The invite lasts 7 days. If you sign up with this address, it waits for you in Lists.",
    unavailableTitle: "This invite is no longer available",
    unavailable:
      "It has expired, it was used or cancelled, or the list is full or deleted, so ask for a new invite.",
  },
};
