import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { parseEnv } from "node:util";
import type { Environment } from "../server/config";
import { StartupError } from "../server/startupError";
import { writePrivately } from "../server/writePrivately";

export const ENV_FILE = ".env";

/** The same place from `cli/` and from the bundle in `dist/`. */
export const PACKAGED_WEB_DIR = fileURLToPath(
  new URL("../dist/web", import.meta.url),
);

function envFileText(): string {
  return existsSync(ENV_FILE) ? readFileSync(ENV_FILE, "utf8") : "";
}

/** The process's settings over those in `.env`. A blank one counts as unset. */
export function readEnvironment(): Environment {
  const given = Object.entries(process.env).filter(([, text]) => text?.trim());
  return { ...parseEnv(envFileText()), ...Object.fromEntries(given) };
}

/** Quoted, since Tesla's secrets hold characters such as `#` and `$`. */
export function envLine([name, value]: [string, string]): string {
  const quote = ["'", '"', "`"].find((mark) => !value.includes(mark));
  if (!quote || value.includes("\n"))
    throw new StartupError(`${name} cannot be written to a settings file`);
  return `${name}=${quote}${value}${quote}`;
}

/** Sets these in `.env`, or removes those without a value, and keeps every other line. */
export function saveSettings(settings: Environment): void {
  const kept = envFileText()
    .trimEnd()
    .split("\n")
    .filter((line) => {
      const [name = ""] = Object.keys(parseEnv(line));
      return !(name in settings);
    });
  const added = Object.entries(settings).flatMap(([name, value]) =>
    value === undefined ? [] : envLine([name, value]),
  );
  writePrivately(ENV_FILE, `${[...kept, ...added].join("\n").trim()}\n`);
}
