/** The callers that the access tests try against the owner's data. The owner is last, since only their calls may change it. */
export const ROLES = [
  "signedOut",
  "otherUser",
  "editor",
  "moderator",
  "owner",
] as const;
export type Role = (typeof ROLES)[number];
