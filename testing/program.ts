import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { resolve } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import type { Environment } from "../server/config";

let bundle: string | undefined;

/** The command line as it ships, built once for each test worker. */
export function bundledCli() {
  if (!bundle) {
    const folder = `node_modules/.cache/cli-${process.env.VITEST_POOL_ID ?? "alone"}`;
    execFileSync(process.execPath, [
      "--import",
      "tsx",
      "scripts/bundle.ts",
      folder,
    ]);
    bundle = resolve(folder, "main.js");
  }
  return bundle;
}

/** Tries, in real time, until a call stops throwing. */
export async function eventually<Result>(
  attempt: () => Result | Promise<Result>,
  withinMs = 60_000,
): Promise<Result> {
  const deadline = performance.now() + withinMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(200);
    }
  }
}

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** `tesla-companion` as a process of its own, with no settings but those given. */
export class Program {
  readonly child: ChildProcess;
  readonly exited: Promise<number | null>;
  output = "";

  constructor(
    args: string[],
    cwd: string,
    settings: Environment = {},
    main = bundledCli(),
  ) {
    this.child = spawn(process.execPath, [main, ...args], {
      cwd,
      env: { PATH: process.env.PATH, ...settings },
    });
    for (const stream of [this.child.stdout!, this.child.stderr!])
      stream.setEncoding("utf8").on("data", (text) => (this.output += text));
    this.exited = once(this.child, "close").then(([status]) => status);
  }

  async result() {
    return { status: await this.exited, output: this.output };
  }

  /** The pattern's first group, once it has been printed. */
  async printed(pattern: RegExp) {
    const ended = this.exited.then(() => true);
    while (!pattern.test(this.output)) {
      if (await Promise.race([ended, pause(5, false)]))
        throw new Error(`It ended before printing ${pattern}:\n${this.output}`);
    }
    return pattern.exec(this.output)![1];
  }

  listening() {
    return this.printed(/^Listening on (\S+)\n/m);
  }

  stop(signal: NodeJS.Signals = "SIGKILL") {
    this.child.kill(signal);
    return this.exited;
  }
}
