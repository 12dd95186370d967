// Bundles the command line and the server: tsx scripts/bundle.ts [outDir]
import { mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";

const outdir = process.argv[2] ?? "dist";
mkdirSync(outdir, { recursive: true });
for (const file of readdirSync(outdir))
  if (file.endsWith(".js")) rmSync(join(outdir, file));

// Libraries go in too: loading their thousands of files takes a third more memory and time.
await build({
  entryPoints: ["cli/main.ts"],
  outdir,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: ["better-sqlite3"],
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
  logLevel: "warning",
});
