// Builds the browser app: tsx scripts/buildWeb.ts [outDir]
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const app = join(root, "app");
const outDir = resolve(process.argv[2] ?? join(root, "dist/web"));
const expo = createRequire(import.meta.url).resolve("expo/bin/cli");

const { status, stdout, stderr } = spawnSync(
  process.execPath,
  [expo, "export", "--platform", "web", "--output-dir", outDir],
  {
    cwd: app,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
if (status !== 0) console.error(stdout, stderr);
process.exitCode = status ?? 1;
