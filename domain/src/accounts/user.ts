import { z } from "zod";

import {
  citySchema,
  coordinatesSchema,
  DEFAULT_RADIUS_KM,
  radiusKmSchema,
} from "../geography/area";
import {
  idSchema,
  type Language,
  languageSchema,
  timestampSchema,
} from "../primitives";
import { createTextSchema } from "../text";

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The fields that a client writes directly. `firestore.rules` validates the same fields. */
export const userSettingsSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  homeCity: citySchema.nullable(),
  radiusKm: radiusKmSchema,
  defaultShare: z.boolean(),
  locationConsent: z.boolean(),
  /** Rounded to three decimals (about 100 m), and null without `locationConsent`. */
  lastLocation: coordinatesSchema.nullable(),
  /** The language of mail and notifications. */
  language: languageSchema,
  notificationToggles: z.object({
    receiptReady: z.boolean(),
    priceDrop: z.boolean(),
    listInvite: z.boolean(),
  }),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  id: idSchema,
  authSubject: z.string(),
  createdAt: timestampSchema,
  /** A session that began earlier is revoked, although its last ID token has not expired. */
  sessionsValidFrom: timestampSchema.default(0),
  pushToken: z.string().nullable(),
  pushPlatform: z.enum(["ios", "android"]).nullable(),
});
export type User = z.infer<typeof userSchema>;

export function createUser(
  authSubject: string,
  displayName: string,
  language: Language,
  now: number,
): User {
  return {
    id: authSubject,
    authSubject,
    // The cut can fall inside an emoji, and leave half of its surrogate pair.
    displayName: displayName
      .slice(0, MAX_DISPLAY_NAME_LENGTH)
      .replace(/\p{Cs}/u, ""),
    createdAt: now,
    homeCity: null,
    radiusKm: DEFAULT_RADIUS_KM,
    defaultShare: true,
    locationConsent: false,
    lastLocation: null,
    language,
    notificationToggles: {
      receiptReady: true,
      priceDrop: true,
      listInvite: true,
    },
    sessionsValidFrom: 0,
    pushToken: null,
    pushPlatform: null,
  };
}
