import type { Language } from "../primitives";
import type { SaleUnit } from "../products/product";
import type { NotificationContent } from "./notification";

export type NotificationText = { title: string; body: string };

const UNIT_SUFFIXES = { un: "", kg: "/kg", l: "/L" };

function formatPrice(cents: number, unit: SaleUnit, locale: string): string {
  const amount = (cents / 100).toLocaleString(locale, {
    style: "currency",
    currency: "BRL",
  });
  return amount + UNIT_SUFFIXES[unit];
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
      const { thresholdPriceCents, unit } = content;
      const reason = thresholdPriceCents
        ? `Abaixo de ${formatPrice(thresholdPriceCents, unit, "pt-BR")}`
        : "Baixou";
      return {
        title: `${reason}: ${content.productName}`,
        body: `${content.storeName} está vendendo por ${formatPrice(content.unitPriceCents, unit, "pt-BR")}.${list}`,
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
      const { thresholdPriceCents, unit } = content;
      const reason = thresholdPriceCents
        ? `Below ${formatPrice(thresholdPriceCents, unit, "en-US")}`
        : "Price drop";
      return {
        title: `${reason}: ${content.productName}`,
        body: `Now ${formatPrice(content.unitPriceCents, unit, "en-US")} at ${content.storeName}.${list}`,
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
