import { serverInfo } from "../../server/accounts/serverInfo";
import { type Config, httpUrl, readConfig } from "../../server/config";
import { readEnvironment } from "../environment";
import { withDatabase } from "../withDatabase";
import { checkCars } from "./cars";
import { check, type Finding } from "./finding";
import {
  checkBroker,
  checkProxy,
  checkPublicKey,
  checkRegistrations,
  checkTelemetry,
} from "./network";

async function examine(config: Config): Promise<Finding[]> {
  const publicUrl = config.PUBLIC_URL ?? httpUrl(config.HOST, config.PORT);
  const { keyPairingUrl } = serverInfo({ config, publicUrl: () => publicUrl });
  let cars: Finding[] = [];
  const findings = await Promise.all([
    check(
      "Database",
      'Check DATA_DIR or DATABASE_URL, or run "tesla-companion setup".',
      async () => {
        cars = await withDatabase(({ db }) => checkCars(db, keyPairingUrl));
        return `${config.DATABASE_URL ? "PostgreSQL" : "SQLite"}, up to date`;
      },
    ),
    checkPublicKey(config, publicUrl),
    ...checkRegistrations(config, publicUrl),
    checkProxy(config),
    checkBroker(config),
    ...(config.MQTT_URL ? [checkTelemetry(config, publicUrl)] : []),
  ]);
  return [...findings, ...cars];
}

export async function doctor(): Promise<void> {
  let config: Config | undefined;
  const settings = await check(
    "Settings",
    'Mend them in .env, or run "tesla-companion setup".',
    async () => {
      config = readConfig(readEnvironment());
      if (!config.PUBLIC_URL) throw new Error("PUBLIC_URL is missing");
      return "complete";
    },
  );
  const findings = [settings, ...(config ? await examine(config) : [])];
  for (const { link, detail, fix } of findings)
    console.log(
      fix
        ? `FAIL  ${link}: ${detail}\n      ${fix}`
        : `ok    ${link}: ${detail}`,
    );
  if (findings.some(({ fix }) => fix)) process.exitCode = 1;
}
