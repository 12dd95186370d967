import { existsSync } from "node:fs";
import { isIPv6 } from "node:net";
import { isLoopback } from "@companion/core/address";
import { z } from "zod";
import { StartupError } from "./startupError";

const required = z.string("is missing");
const file = z.string().refine(existsSync, "names a file that does not exist");
const port = z.coerce
  .number("must be a port number")
  .int("must be a port number")
  .min(0, "must be a port number")
  .max(65535, "must be a port number");

const address = z
  .url({
    protocol: /^https?$/,
    error: "must be an https:// address",
    abort: true,
  })
  .refine(
    (url) => url.startsWith("https:") || isLoopback(url),
    "must use https, except on a loopback address",
  )
  .transform((url) => url.replace(/\/+$/, ""));

function oneOf<const Values extends readonly [string, ...string[]]>(
  ...values: Values
): z.ZodType<Values[number], string> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of ${values.join(", ")}`));
}

export const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(4680),
  PUBLIC_URL: address.optional(),
  /** How many reverse proxies stand in front, so that rate limits see the caller's own address. */
  TRUSTED_PROXIES: z.coerce.number("must be a count").int().min(0).default(0),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: "must be a postgres:// address",
    })
    .optional(),
  ENCRYPTION_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, "must be 64 hexadecimal digits")
    .optional(),
  WEB_DIR: z
    .string()
    .refine(existsSync, "names a folder that does not exist")
    .optional(),
  LOG_LEVEL: oneOf("debug", "info", "warn", "error", "silent").default("info"),
  SIGNUP: oneOf("invite", "open").default("invite"),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number("must be a count")
    .int()
    .min(1)
    .default(1200),

  TESLA_CLIENT_ID: required,
  TESLA_CLIENT_SECRET: required,
  TESLA_AUTHORIZE_URL: address.default(
    "https://auth.tesla.com/oauth2/v3/authorize",
  ),
  TESLA_TOKEN_URL: address.default(
    "https://fleet-auth.prd.vn.cloud.tesla.com/oauth2/v3/token",
  ),
  TESLA_API_URL: address.optional(),
  TESLA_PROXY_URL: address.optional(),
  TESLA_PROXY_CA: file.optional(),
  TESLA_PUBLIC_KEY_FILE: file.optional(),
  MONTHLY_BUDGET_USD: z.coerce
    .number("must be an amount such as 10 or 7.5")
    .min(0, "must not be negative")
    .default(10),
  ASLEEP_CHECK_MINUTES: z.coerce
    .number("must be from 1 to 15")
    .min(1)
    .max(15)
    .default(15),

  MQTT_URL: z
    .url({
      protocol: /^mqtts?$/,
      error: "must be an mqtt:// or mqtts:// address",
    })
    .optional(),
  MQTT_TOPIC_BASE: z
    .string()
    .regex(/^[^#+]+$/, "must not hold # or +")
    .default("telemetry"),
  /** Where cars reach `fleet-telemetry`. Defaults to the host of `PUBLIC_URL`. */
  TELEMETRY_HOST: z.string().optional(),
  TELEMETRY_PORT: port.default(4443),
  TELEMETRY_CA: file.optional(),
  ROUTING_URL: address.optional(),

  APPLE_CLIENT_IDS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .default([]),
  APPLE_WEB_CLIENT_ID: z.string().optional(),
  APPLE_JWKS_URL: address.default("https://appleid.apple.com/auth/keys"),
  APPLE_AUTHORIZE_URL: address.default(
    "https://appleid.apple.com/auth/authorize",
  ),
});

export type Config = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Reads settings from the environment. A blank one counts as unset. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  const given = Object.keys(schema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues
      .map(({ path, message }) => `${path.join(".")} ${message}`)
      .join("; "),
  );
}

export function readConfig(environment: Environment): Config {
  return readSettings(settingsSchema, environment);
}

/** Where this machine reaches a server that listens on `host`. */
export function httpUrl(host: string, port: number): string {
  if (host === "0.0.0.0" || host === "::") return httpUrl("127.0.0.1", port);
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
