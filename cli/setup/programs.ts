import { isLoopback } from "@companion/core/address";
import type { Config } from "../../server/config";
import { writePrivately } from "../../server/writePrivately";
import { envLine } from "../environment";
import type { ProgramFiles } from "./files";
import { ensureCertificate } from "./keys";

/** The environment of Tesla's `tesla-http-proxy`. */
export async function prepareProxy(
  files: ProgramFiles,
  address: string,
  signingKey: string,
): Promise<void> {
  const { hostname, port } = new URL(address);
  await ensureCertificate(files, hostname);
  const settings = {
    TESLA_KEY_FILE: signingKey,
    TESLA_HTTP_PROXY_TLS_CERT: files.certificate,
    TESLA_HTTP_PROXY_TLS_KEY: files.tlsKey,
    TESLA_HTTP_PROXY_HOST: isLoopback(address) ? hostname : "0.0.0.0",
    TESLA_HTTP_PROXY_PORT: port || "443",
  };
  writePrivately(
    files.settings,
    `${Object.entries(settings).map(envLine).join("\n")}\n`,
  );
}

/** The configuration of Tesla's `fleet-telemetry`. */
export async function prepareTelemetry(
  files: ProgramFiles,
  host: string,
  broker: string,
  { TELEMETRY_PORT, MQTT_TOPIC_BASE }: Config,
): Promise<void> {
  const { protocol, hostname, port, username, password } = new URL(broker);
  const [scheme, usualPort] =
    protocol === "mqtts:" ? ["ssl", 8883] : ["tcp", 1883];
  await ensureCertificate(files, host);
  const settings = {
    host: "0.0.0.0",
    port: TELEMETRY_PORT,
    log_level: "warn",
    json_log_enable: true,
    tls: { server_cert: files.certificate, server_key: files.tlsKey },
    records: { V: ["mqtt"], connectivity: ["mqtt"] },
    mqtt: {
      broker: `${scheme}://${hostname}:${port || usualPort}`,
      client_id: "fleet-telemetry",
      username: decodeURIComponent(username),
      password: decodeURIComponent(password),
      topic_base: MQTT_TOPIC_BASE,
      qos: 0,
      retained: false,
    },
  };
  writePrivately(files.settings, `${JSON.stringify(settings, null, 2)}\n`);
}
