// Builds the browser app when it is missing or older than its sources.
import { execFileSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

function newestChange(path: string): number {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const sources = readdirSync(path).filter(
    (name) => !/^(\.|node_modules$|ios$|android$)|\.test\./.test(name),
  );
  return Math.max(0, ...sources.map((name) => newestChange(join(path, name))));
}

const builtAt =
  statSync("dist/web/index.html", { throwIfNoEntry: false })?.mtimeMs ?? 0;
if (
  ["app", "core", "package-lock.json"].some(
    (path) => newestChange(path) > builtAt,
  )
) {
  console.log("Building the browser app…");
  execFileSync(process.execPath, ["--import", "tsx", "scripts/buildWeb.ts"], {
    stdio: "inherit",
  });
}
