import { readFileSync } from "node:fs";
import { createInterface } from "node:readline/promises";
import { type Environment, readConfig } from "../../server/config";
import { StartupError } from "../../server/startupError";
import { ENV_FILE, readEnvironment, saveSettings } from "../environment";
import { withDatabase } from "../withDatabase";
import { setupFiles } from "./files";
import { ensureSigningKey } from "./keys";
import { prepareProxy, prepareTelemetry } from "./programs";
import { register } from "./register";

interface SetupOptions {
  url?: string;
  clientId?: string;
  streaming: boolean;
  register: boolean;
}

const questions = {
  PUBLIC_URL: "This server's public address, such as https://car.example.com",
  TESLA_CLIENT_ID: "The client ID of your app at developer.tesla.com",
  TESLA_CLIENT_SECRET: "Its client secret",
};
type Answers = Record<keyof typeof questions, string>;

async function ask(
  name: keyof Answers,
  given: string | undefined,
): Promise<string> {
  if (given?.trim()) return given.trim();
  if (!process.stdin.isTTY)
    throw new StartupError(
      `${name} is missing; set it, or run setup in a terminal to be asked`,
    );
  const terminal = createInterface(process.stdin, process.stdout);
  const answer = await terminal.question(`${questions[name]}: `);
  terminal.close();
  return ask(name, answer);
}

async function gather(
  options: SetupOptions,
  environment: Environment,
): Promise<Answers> {
  const url = await ask("PUBLIC_URL", options.url ?? environment.PUBLIC_URL);
  return {
    PUBLIC_URL: url.includes("://") ? url : `https://${url}`,
    TESLA_CLIENT_ID: await ask(
      "TESLA_CLIENT_ID",
      options.clientId ?? environment.TESLA_CLIENT_ID,
    ),
    TESLA_CLIENT_SECRET: await ask(
      "TESLA_CLIENT_SECRET",
      environment.TESLA_CLIENT_SECRET,
    ),
  };
}

export async function setup(options: SetupOptions): Promise<void> {
  const environment = readEnvironment();
  const answers = await gather(options, environment);
  // The files that settings name are about to be made.
  const config = readConfig({
    ...environment,
    ...answers,
    TESLA_PROXY_CA: undefined,
    TESLA_PUBLIC_KEY_FILE: undefined,
    TELEMETRY_CA: undefined,
  });
  const { origin, hostname, pathname } = new URL(answers.PUBLIC_URL);
  if (pathname !== "/")
    throw new StartupError(
      "PUBLIC_URL must have no path, since Tesla looks for the key at the domain's root",
    );
  const { proxy, telemetry, signingKey, publicKey } = setupFiles(
    config.DATA_DIR,
  );
  const proxyUrl = config.TESLA_PROXY_URL ?? "https://localhost:4430";
  const brokerUrl = options.streaming
    ? (config.MQTT_URL ?? "mqtt://127.0.0.1:1883")
    : undefined;

  ensureSigningKey(signingKey, publicKey);
  await prepareProxy(proxy, proxyUrl, signingKey);
  if (brokerUrl)
    await prepareTelemetry(
      telemetry,
      config.TELEMETRY_HOST ?? hostname,
      brokerUrl,
      config,
    );
  await withDatabase(async () => {}, config);
  saveSettings({
    ...answers,
    PUBLIC_URL: origin,
    HOST: config.HOST,
    PORT: String(config.PORT),
    TRUSTED_PROXIES: environment.TRUSTED_PROXIES ?? "1",
    DATA_DIR: config.DATA_DIR,
    DATABASE_URL: config.DATABASE_URL,
    TESLA_PUBLIC_KEY_FILE: publicKey,
    TESLA_PROXY_URL: proxyUrl,
    TESLA_PROXY_CA: proxy.authority,
    MQTT_URL: brokerUrl,
    TELEMETRY_CA: brokerUrl && telemetry.authority,
  });
  console.log(
    `Wrote ${ENV_FILE}, and the keys and configurations in ${config.DATA_DIR}`,
  );

  if (options.register)
    await register(config, origin, readFileSync(publicKey, "utf8"));

  const programs = [
    `(set -a; . '${proxy.settings}'; tesla-http-proxy)`,
    ...(brokerUrl
      ? ["mosquitto", `fleet-telemetry -config '${telemetry.settings}'`]
      : []),
    "tesla-companion serve",
  ];
  console.log(`
The app's redirect URI at developer.tesla.com must be ${origin}/maker/callback
Keep these running (the Compose file does), then run "tesla-companion doctor":
  ${programs.join("\n  ")}`);
}
