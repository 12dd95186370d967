// Bundles the command line and the server: tsx scripts/bundle.ts [outDir]
import { readdirSync, rmSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { dependencies } from "../package.json";

const outdir = process.argv[2] ?? "dist";
mkdirSync(outdir, { recursive: true });
for (const file of readdirSync(outdir))
  if (file.endsWith(".js")) rmSync(join(outdir, file));

await build({
  entryPoints: ["cli/main.ts"],
  outdir,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: Object.keys(dependencies),
  logLevel: "warning",
});
