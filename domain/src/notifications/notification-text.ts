import type { Language } from "../primitives";
import type { NotificationContent } from "./notification";

export type NotificationText = { title: string; body: string };

function formatPrice(cents: number, locale: string): string {
  return (cents / 100).toLocaleString(locale, {
    style: "currency",
    currency: "BRL",
  });
}

function formatPortugueseText(content: NotificationContent): NotificationText {
  switch (content.type) {
    case "receiptReady": {
      const items = `${content.lineCount} ${content.lineCount === 1 ? "item" : "itens"}`;
      const store = content.storeName ? `${content.storeName}: ` : "";
      return {
        title: "Sua nota está pronta",
        body: `${store}${items} para conferir e publicar.`,
      };
    }
    case "priceDrop": {
      const list = content.listName
        ? ` Está na lista ${content.listName}.`
        : "";
      return {
        title: `Baixou: ${content.productName}`,
        body: `${content.storeName} está vendendo por ${formatPrice(content.unitPriceCents, "pt-BR")}.${list}`,
      };
    }
    case "listInvite":
      return {
        title: "Convite para uma lista",
        body: `${content.inviterName || "Alguém"} convidou você para a lista ${content.listName}.`,
      };
  }
}

function formatEnglishText(content: NotificationContent): NotificationText {
  switch (content.type) {
    case "receiptReady": {
      const items = `${content.lineCount} ${content.lineCount === 1 ? "item" : "items"}`;
      const store = content.storeName ? `${content.storeName}: ` : "";
      return {
        title: "Your receipt is ready",
        body: `${store}${items} to review and publish.`,
      };
    }
    case "priceDrop": {
      const list = content.listName
        ? ` It is on your list ${content.listName}.`
        : "";
      return {
        title: `Price drop: ${content.productName}`,
        body: `Now ${formatPrice(content.unitPriceCents, "en-US")} at ${content.storeName}.${list}`,
      };
    }
    case "listInvite":
      return {
        title: "List invitation",
        body: `${content.inviterName || "Someone"} invited you to the list ${content.listName}.`,
      };
  }
}

/** The text of both the push notification and its row in the app. */
export function formatNotificationText(
  content: NotificationContent,
  language: Language,
): NotificationText {
  return language === "pt"
    ? formatPortugueseText(content)
    : formatEnglishText(content);
}
