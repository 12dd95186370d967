import { SECOND } from "@companion/core/time";
import type { MqttClient } from "mqtt";
import type { Logger } from "pino";
import {
  decodeTelemetryMessage,
  type TelemetryMessage,
  telemetryTopics,
} from "../tesla/telemetryMessage";

interface Listener {
  message(message: TelemetryMessage): void;
  connectionChanged(): void;
}

const KEEPALIVE_S = 20;

/** The server's ear at the broker. It reconnects by itself, with a clean session, so that nothing old is queued for it. */
export class Subscription {
  connected = false;
  received = 0;
  private client: MqttClient | undefined;

  constructor(
    private readonly base: string,
    private readonly listener: Listener,
    private readonly log: Logger,
  ) {}

  async open(url: string): Promise<void> {
    const { base, listener, log } = this;
    const { default: mqtt } = await import("mqtt");
    const client = (this.client = mqtt.connect(url, {
      clean: true,
      resubscribe: false,
      keepalive: KEEPALIVE_S,
      reconnectPeriod: SECOND,
      reconnectOnConnackError: true,
    }));
    let lastFault: string | undefined;
    const complain = ({ message }: Error): void => {
      if (message !== lastFault)
        log.warn(
          { reason: message },
          "the broker at MQTT_URL cannot be used; cars are polled meanwhile",
        );
      lastFault = message;
    };
    client.on("error", complain);
    client.on("close", () => this.setConnected(false));
    client.on("connect", () =>
      client.subscribe(telemetryTopics(base), (error) => {
        if (error) return complain(error);
        lastFault = undefined;
        this.setConnected(true);
      }),
    );
    client.on("message", (topic, payload, { retain, dup }) => {
      this.received++;
      // A retained message may be weeks old, and nothing in it says so.
      if (retain || dup) return;
      const message = decodeTelemetryMessage(base, topic, payload);
      if (message) listener.message(message);
    });
  }

  async close(): Promise<void> {
    await this.client?.endAsync(true);
  }

  private setConnected(connected: boolean): void {
    if (connected === this.connected) return;
    this.connected = connected;
    this.listener.connectionChanged();
  }
}
