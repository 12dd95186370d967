// Builds the browser app: tsx scripts/buildWeb.ts [outDir]. The folder's contents are replaced.
import { spawnSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

const root = fileURLToPath(new URL("..", import.meta.url));
const outDir = resolve(process.argv[2] ?? join(root, "dist/web"));
const expo = createRequire(import.meta.url).resolve("expo/bin/cli");

const { status, stdout, stderr } = spawnSync(
  process.execPath,
  [expo, "export", "--platform", "web", "--output-dir", outDir],
  {
    cwd: join(root, "app"),
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
if (status !== 0) {
  console.error(stdout, stderr);
  process.exit(1);
}

// The server sends a `.gz` twin as it is.
const files = await readdir(outDir, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .map(async (file) => {
      const path = join(outDir, file);
      await writeFile(
        `${path}.gz`,
        await promisify(gzip)(await readFile(path)),
      );
    }),
);
