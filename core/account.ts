import { z } from "zod";
import { timeZoneSchema } from "./time";

export const APP_SCHEME = "teslacompanion";

export const preferencesSchema = z.object({
  language: z.enum(["en", "ar"]),
  arabicDigits: z.boolean(),
  theme: z.enum(["light", "stealth", "system"]),
  units: z.enum(["metric", "imperial"]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = {
  language: "en",
  arabicDigits: false,
  theme: "system",
  units: "metric",
};

export const userSchema = preferencesSchema.extend({
  id: z.string(),
  appleSub: z.string().nullable(),
  email: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

/** What the app needs to know about a server before signing in. */
export const serverInfoSchema = z.object({
  version: z.string(),
  signup: z.enum(["invite", "open"]),
  /** Tesla's address is a loopback one, so the cars cannot be real. */
  simulated: z.boolean(),
  /** Apple's web flow, for Android and the browser; `null` where the host has not set it up. */
  appleWeb: z
    .object({
      authorizeUrl: z.string(),
      clientId: z.string(),
      redirectUri: z.string(),
    })
    .nullable(),
  signingProxy: z.boolean(),
  streaming: z.boolean(),
  routing: z.boolean(),
  /** Tesla's page that adds this server's key to a car; append `?vin=`. */
  keyPairingUrl: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

const inviteCode = z.string().trim().min(1).max(100);

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  /** The raw nonce; the token holds it or its SHA-256 in hex. */
  nonce: z.string().max(200).optional(),
  invite: inviteCode.optional(),
});
export const inviteSignInSchema = z.object({ invite: inviteCode });
export const signInReplySchema = z.object({ token: z.string() });

export const linkStartSchema = z.object({
  /** Where Tesla's answer is sent on: the phone app's deep link, or the browser app. */
  returnTo: z.enum(["app", "web"]).default("app"),
  timeZone: timeZoneSchema.optional(),
});
export const linkCompleteSchema = z.object({
  code: z.string().min(1).max(2048),
  state: z.string().min(1).max(200),
});
