import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from "node:timers/promises";
import type { Dialect } from "kysely";
import { type Send, sendOverNetwork } from "../server/send";

/** Turns of the event loop in which a message crosses a loopback socket and the broker. */
const BROKER_TURNS = 12;

/** Counts the server's real I/O, so that simulated time moves on only when none is under way. */
export class Traffic {
  private requests = 0;
  private connections = 0;
  private turnsOwed = 0;

  /** `held` is the number of requests that are themselves waiting for simulated time. */
  constructor(private readonly held: () => number) {}

  send: Send = async (outgoing) => {
    this.requests++;
    try {
      return await sendOverNetwork(outgoing);
    } finally {
      this.requests--;
    }
  };

  published() {
    this.turnsOwed = BROKER_TURNS;
  }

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
        this.turnsOwed-- > 0;
      quiet = busy ? 0 : quiet + 1;
      if (Date.now() > deadline) {
        throw new Error(
          `Never settled: ${this.requests} requests, ${this.held()} held, ${this.connections} connections`,
        );
      }
    }
  };
}
