import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import axios, { type AxiosAdapter } from "axios";
import { WebSocket } from "ws";

const ROOT = join(__dirname, "../..");

const overNodeHttp: AxiosAdapter = async (config) => {
  const options = { method: config.method, headers: config.headers.toJSON() };
  const call = request(axios.getUri(config), options as object);
  const [reply] = await once(call.end(config.data), "response");
  const { statusCode: status, headers } = reply;
  return { status, statusText: "", headers, config, data: await text(reply) };
};

/** Like a phone's, it reports a failure by closing, where Node's would throw. */
class QuietWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on("error", () => undefined);
  }
}

/** The real server and the simulator in a child process, and a real network for the app. */
export async function startRealServer() {
  axios.defaults.adapter = overNodeHttp;
  Object.assign(globalThis, { WebSocket: QuietWebSocket });
  const child = fork(join(ROOT, "testing/remoteOwner.ts"), {
    cwd: ROOT,
    execArgv: ["--import", "tsx"],
  });
  const [{ serverUrl, token, vehicleId }] = await once(child, "message");
  return {
    session: { serverUrl, token },
    vehicleId,
    async changeCar(set: object, thenWaitMs: number) {
      child.send({ set, thenWaitMs });
      await once(child, "message");
    },
    async stop() {
      child.disconnect();
      await once(child, "exit");
    },
  };
}
