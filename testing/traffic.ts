import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from "node:timers/promises";
import type { Dialect } from "kysely";
import { type Send, sendOverNetwork } from "../server/send";

/** Counts the server's real I/O, so that simulated time moves on only when none is under way. */
export class Traffic {
  private requests = 0;
  private connections = 0;

  constructor(
    /** The number of requests that are themselves waiting for simulated time. */
    private readonly held: () => number,
    /** The number of streamed messages that the server has yet to receive. */
    private readonly streamed: () => number = () => 0,
  ) {}

  send: Send = async (outgoing) => {
    this.requests++;
    try {
      return await sendOverNetwork(outgoing);
    } finally {
      this.requests--;
    }
  };

  track = <Result>(io: Promise<Result>) => {
    this.connections++;
    return io.finally(() => this.connections--);
  };

  watch(dialect: Dialect): Dialect {
    const createDriver = dialect.createDriver.bind(dialect);
    dialect.createDriver = () => {
      const driver = createDriver();
      const acquire = driver.acquireConnection.bind(driver);
      const release = driver.releaseConnection.bind(driver);
      driver.acquireConnection = () => {
        this.connections++;
        return acquire().catch((error) => {
          this.connections--;
          throw error;
        });
      };
      driver.releaseConnection = (connection) =>
        release(connection).finally(() => this.connections--);
      return driver;
    };
    return dialect;
  }

  settle = async () => {
    const deadline = Date.now() + 20_000;
    for (let quiet = 0, turns = 0; quiet < 2; turns++) {
      await (turns > 200 ? pause(1) : nextTurn());
      const busy =
        this.requests !== this.held() ||
        this.connections > 0 ||
        this.streamed() > 0;
      quiet = busy ? 0 : quiet + 1;
      if (Date.now() > deadline) {
        throw new Error(
          `Never settled: ${this.requests} requests, ${this.held()} held, ${this.connections} connections, ${this.streamed()} messages`,
        );
      }
    }
  };
}
