// npm runs `prepare` after every install in a checkout, and it is also the only script that it runs before packing
// a git dependency. Only then was npm started outside this folder, and only then is a build wanted.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";
import { sep } from "node:path";

const startedIn = realpathSync(process.env.INIT_CWD ?? ".") + sep;
if (!startedIn.startsWith(process.cwd() + sep))
  execSync("npm run prepack", { stdio: "inherit" });
