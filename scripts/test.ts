import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

const workers = Math.min(availableParallelism(), 4);

/** The commands of one stage run side by side. */
const stages: string[][] = [
  [
    "tsc -p . && tsc -p app && prettier --check --cache .",
    "eslint --cache --max-warnings 0 .",
  ],
  [`vitest run --maxWorkers=${workers}`],
  [`jest --config app/jest.config.js --maxWorkers=${workers}`],
  [`playwright test --workers=${workers}`],
];

async function passes(command: string): Promise<boolean> {
  const started = Date.now();
  const [status] = await once(
    spawn(command, { shell: true, stdio: "inherit" }),
    "exit",
  );
  console.log(
    `${status === 0 ? "ok" : "FAILED"} in ${Math.round((Date.now() - started) / 1000)} s: ${command}\n`,
  );
  return status === 0;
}

for (const stage of stages) {
  if ((await Promise.all(stage.map(passes))).includes(false))
    process.exitCode = 1;
}
