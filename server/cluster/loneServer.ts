import { EventEmitter } from "node:events";
import type { Scheduler } from "../scheduler";
import { Turns } from "../turns";
import type { Cluster } from "./cluster";

export function loneServer(clock: Scheduler): Cluster {
  const topics = new EventEmitter().setMaxListeners(50);
  const turns = new Turns();
  return {
    owns: () => true,
    publish: (topic, message) => void topics.emit(topic, message),
    subscribe: (topic, listener) =>
      void topics.on(topic, (message) => clock.run(() => listener(message))),
    exclusive: (key, task) => turns.take(key, task),
    close: async () => {},
  };
}
