// Installs the package outside the checkout, from its tarball and from a git URL of HEAD, and tries each.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";
import { name, version } from "../package.json";

const require = createRequire(import.meta.url);
const scratch = mkdtempSync(join(tmpdir(), "companion-package-"));
const commands = [
  "demo",
  "serve",
  "setup",
  "doctor",
  "invite",
  "backup",
  "import-stations",
];

function run(cwd: string, file: string, ...args: string[]): string {
  return execFileSync(file, args, { cwd, encoding: "utf8", stdio: "pipe" });
}

/** Offers the checkout's SQLite binary as the prebuilt one, which spares a compile for each install. */
function lendSqlite(): void {
  const manifest = require.resolve("better-sqlite3/package.json");
  const { versions, platform, arch } = process;
  const archive = `better-sqlite3-v${require(manifest).version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  run(
    dirname(manifest),
    "tar",
    "-czf",
    join(scratch, archive),
    "build/Release/better_sqlite3.node",
  );
  process.env.npm_config_better_sqlite3_local_prebuilds = scratch;
}

async function tryDemo(bin: string, cwd: string): Promise<void> {
  const demo = spawn(bin, ["demo"], {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
    timeout: 120_000,
  });
  const exited = once(demo, "exit");
  try {
    let app: string | undefined;
    for await (const line of createInterface(demo.stdout)) {
      app = /The app: +(\S+)/.exec(line)?.[1];
      if (app) break;
    }
    assert(app, "The demo printed no address");
    const script = /<script src="([^"]+)"/.exec(
      await (await fetch(app)).text(),
    )?.[1];
    assert(script, "The browser app is missing");
    assert((await (await fetch(new URL(script, app))).text()).length > 1000);
  } finally {
    demo.kill("SIGINT");
  }
  assert.deepEqual(await exited, [0, null]);
}

async function tryInstall(source: string): Promise<void> {
  const folder = mkdtempSync(join(scratch, "host-"));
  writeFileSync(join(folder, "package.json"), "{}");
  run(
    folder,
    "npm",
    "install",
    "--no-audit",
    "--no-fund",
    "--prefer-offline",
    source,
  );
  const bin = join(folder, "node_modules/.bin", name);
  const help = run(folder, bin, "--help");
  for (const command of commands)
    assert.match(help, new RegExp(`^  ${command} `, "m"));
  await tryDemo(bin, folder);
  console.log(`ok: npm install ${source}`);
}

try {
  lendSqlite();
  run(".", "npm", "pack", "--pack-destination", scratch);
  await tryInstall(join(scratch, `${name}-${version}.tgz`));
  await tryInstall(`git+${pathToFileURL(".").href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
