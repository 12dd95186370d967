import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { Aedes } from "aedes";
import type { Publish } from "./world";

export interface Broker {
  url: string;
  publish: Publish;
  close(): Promise<void>;
}

/** An MQTT broker inside this process, for the demo and for tests. */
export async function startBroker({
  host = "127.0.0.1",
  port = 0,
} = {}): Promise<Broker> {
  const sockets = new Set<Socket>();
  const aedes = await Aedes.createBroker();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
    aedes.handle(socket);
  });
  const close = async (): Promise<void> => {
    for (const socket of sockets) socket.destroy();
    await new Promise<void>((resolve) => aedes.close(resolve));
    await new Promise((resolve) => server.close(resolve));
  };
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    await close();
    throw error;
  }
  return {
    url: `mqtt://${host}:${(server.address() as AddressInfo).port}`,
    publish: (topic, payload) =>
      aedes.publish(
        { cmd: "publish", topic, payload, qos: 0, retain: false, dup: false },
        () => undefined,
      ),
    close,
  };
}
