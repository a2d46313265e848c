import type { User } from "@notinha/domain/accounts/user";
import { AppError } from "@notinha/domain/errors";
import { getInvitePath, type InviteLink } from "@notinha/domain/lists/invite";
import * as logger from "firebase-functions/logger";

import type { FunctionServices } from "../core/services";
import { INVITE_TEXTS } from "./invite-texts";

type InviteMail = {
  email: string;
  inviter: User;
  listName: string;
  link: InviteLink;
};

/** The mail is plain text with a fixed subject, because users write the two names in it. */
export async function sendInviteMail(
  { mailSender, webUrl }: FunctionServices,
  { email, inviter, listName, link }: InviteMail,
): Promise<void> {
  const texts = INVITE_TEXTS[inviter.language];
  const paragraphs = [
    `${texts.formatTitle(inviter.displayName, listName)}.`,
    texts.description,
    webUrl + getInvitePath(link),
    texts.mailFootnote,
  ];
  try {
    await mailSender.sendMail({
      to: email,
      subject: texts.mailSubject,
      text: paragraphs.join("\n\n"),
    });
  } catch (cause) {
    // An SMTP error's message can quote the address, so it is not logged.
    logger.error("Invite delivery failed");
    throw new AppError("inviteDeliveryFailed", "The mail sender failed", {
      cause,
    });
  }
}
