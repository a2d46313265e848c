import { idSchema } from "../primitives";
import type { NotificationContent } from "./notification";

export type NotificationLink =
  | { screen: "receipt" | "product"; id: string }
  | { screen: "list"; id: string; inviteCode: string };

export function getNotificationLink(
  content: NotificationContent,
): NotificationLink {
  const id = content.targetId;
  switch (content.type) {
    case "receiptReady":
      return { screen: "receipt", id };
    case "priceDrop":
      return { screen: "product", id };
    case "listInvite":
      return { screen: "list", id, inviteCode: content.inviteCode };
  }
}

export function formatNotificationLink(link: NotificationLink): string {
  const path = `${link.screen}/${link.id}`;
  return link.screen === "list" ? `${path}?invite=${link.inviteCode}` : path;
}

function isId(value: string | undefined): value is string {
  return idSchema.safeParse(value).success;
}

/** Accepts only `receipt/{id}`, `product/{id}` and `list/{id}?invite={code}`, so that a push payload can open no other screen. */
export function parseNotificationLink(value: unknown): NotificationLink | null {
  if (typeof value !== "string") return null;
  const [, screen, id, inviteCode] =
    /^([a-z]+)\/([^?]+)(?:\?invite=(.*))?$/.exec(value) ?? [];
  if (!isId(id)) return null;
  if (screen === "list")
    return isId(inviteCode) ? { screen, id, inviteCode } : null;
  if (screen !== "receipt" && screen !== "product") return null;
  return inviteCode === undefined ? { screen, id } : null;
}
