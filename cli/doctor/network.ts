import { createPublicKey } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import { connect } from "node:tls";
import mqtt from "mqtt";
import { Agent } from "undici";
import { PUBLIC_KEY_PATH } from "../../server/commands/publicKey";
import type { Config } from "../../server/config";
import { sendOverNetwork } from "../../server/send";
import { isTeslaError } from "../../server/tesla/errors";
import { telemetryTopics } from "../../server/tesla/telemetryMessage";
import { CREDENTIALS_FIX, partnerOf } from "../partner";
import { check, Fault, type Finding, PATIENCE_MS } from "./finding";

const RUN_SETUP = 'Run "tesla-companion setup".';
const P256_POINT_BYTES = 65;

async function fetchText(url: string, caFile?: string): Promise<string> {
  const dispatcher = new Agent({
    connect: { ca: caFile && readFileSync(caFile) },
  });
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const { status, text } = await sendOverNetwork({
    url,
    method: "GET",
    dispatcher,
    signal,
  }).finally(() => dispatcher.destroy());
  if (status !== 200) throw new Error(`${url} answers ${status}`);
  return text;
}

/** The form in which Tesla shows a key. */
function pointOf(pem: string): string {
  return createPublicKey(pem)
    .export({ type: "spki", format: "der" })
    .subarray(-P256_POINT_BYTES)
    .toString("hex");
}

function ownKey({ TESLA_PUBLIC_KEY_FILE: file }: Config): string {
  if (!file) throw new Fault("TESLA_PUBLIC_KEY_FILE is not set", RUN_SETUP);
  return pointOf(readFileSync(file, "utf8"));
}

export function checkPublicKey(
  config: Config,
  publicUrl: string,
): Promise<Finding> {
  const fix = `Start "tesla-companion serve", and have your HTTPS proxy pass ${publicUrl} to port ${config.PORT}.`;
  return check("Public key", fix, async () => {
    if (
      ownKey(config) !== pointOf(await fetchText(publicUrl + PUBLIC_KEY_PATH))
    )
      throw new Fault(
        `${publicUrl} serves another key than TESLA_PUBLIC_KEY_FILE`,
        "Restart the server, and remove any copy of the key that your HTTPS proxy serves.",
      );
    return `served at ${publicUrl}`;
  });
}

export function checkRegistrations(
  config: Config,
  publicUrl: string,
): Promise<Finding>[] {
  const partner = partnerOf(config, publicUrl);
  const { hostname } = new URL(publicUrl);
  return partner.apiUrls().map((apiUrl) =>
    check("Registration", RUN_SETUP, async () => {
      const registered = await partner
        .registeredKey(hostname, apiUrl)
        .catch((error: Error) => {
          if (isTeslaError(error, "app_refused"))
            throw new Fault(error.message, CREDENTIALS_FIX);
          if (isTeslaError(error, "unreachable", "timeout", "server_fault"))
            throw new Fault(
              error.message,
              "Check this machine's connection, and try again.",
            );
          throw new Error(
            `${apiUrl} does not know ${hostname} (${error.message})`,
          );
        });
      if (registered !== ownKey(config))
        throw new Error(`${apiUrl} holds another key for ${hostname}`);
      return `${hostname} at ${apiUrl}`;
    }),
  );
}

export function checkProxy({
  TESLA_PROXY_URL: url,
  TESLA_PROXY_CA: ca,
}: Config): Promise<Finding> {
  const fix =
    "Start tesla-http-proxy with the proxy.env that setup wrote. TESLA_PROXY_CA must name the ca.pem beside it.";
  return check("Signing proxy", fix, async () => {
    if (!url)
      throw new Fault(
        "TESLA_PROXY_URL is not set, so most cars refuse commands",
        RUN_SETUP,
      );
    await fetchText(`${url}/health`, ca);
    return `answers at ${url}`;
  });
}

export function checkBroker({
  MQTT_URL: url,
  MQTT_TOPIC_BASE,
}: Config): Promise<Finding> {
  return check(
    "Broker",
    "Start the MQTT broker, and check the address and password in MQTT_URL.",
    async () => {
      if (!url) return "none set, so every car is polled";
      const client = await mqtt.connectAsync(
        url,
        { connectTimeout: PATIENCE_MS, reconnectPeriod: 0 },
        false,
      );
      await client
        .subscribeAsync(telemetryTopics(MQTT_TOPIC_BASE))
        .finally(() => client.endAsync(true));
      return `answers at ${new URL(url).host}`;
    },
  );
}

/** Only a car can get past the handshake, so this checks what a car checks first: the certificate. */
export function checkTelemetry(
  config: Config,
  publicUrl: string,
): Promise<Finding> {
  const {
    TELEMETRY_HOST: host = new URL(publicUrl).hostname,
    TELEMETRY_PORT: port,
    TELEMETRY_CA: caFile,
  } = config;
  const fix = `Start fleet-telemetry with the config.json that setup wrote, and open ${host}:${port} to it with no HTTPS proxy between.`;
  return check("Telemetry server", fix, async () => {
    if (!caFile) throw new Fault("TELEMETRY_CA is not set", RUN_SETUP);
    const socket = connect({
      host,
      port,
      servername: isIP(host) ? undefined : host,
      ca: readFileSync(caFile),
    });
    await once(socket, "secureConnect", {
      signal: AbortSignal.timeout(PATIENCE_MS),
    }).finally(() => socket.destroy());
    return `shows its certificate at ${host}:${port}`;
  });
}
