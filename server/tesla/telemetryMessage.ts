import { blockOf, textOf } from "./wire";

// The topics and payloads of fleet-telemetry's MQTT dispatcher.

export interface Connectivity {
  connected: boolean;
  connectionId: string | null;
  at: number;
}

export type TelemetryMessage = { vin: string } & (
  { field: string; value: unknown } | Connectivity
);

/** Room for a long route line. */
const LONGEST_PAYLOAD_BYTES = 128 * 1024;

export function telemetryTopics(base: string): string[] {
  return [`${base}/+/v/+`, `${base}/+/connectivity`];
}

function parseJson(payload: Buffer): unknown {
  try {
    return JSON.parse(payload.toString());
  } catch {
    return undefined;
  }
}

/** `null` for what cannot be read. */
export function decodeTelemetryMessage(
  base: string,
  topic: string,
  payload: Buffer,
): TelemetryMessage | null {
  const [vin, kind, field] = topic.slice(base.length + 1).split("/");
  if (!vin || payload.length > LONGEST_PAYLOAD_BYTES) return null;
  const value = parseJson(payload);
  if (value === undefined) return null;
  if (kind === "v" && field) return { vin, field, value };

  const { Status, ConnectionId, CreatedAt } = blockOf(value);
  const at = Date.parse(textOf(CreatedAt) ?? "");
  if ((Status !== "CONNECTED" && Status !== "DISCONNECTED") || isNaN(at))
    return null;
  const connected = Status === "CONNECTED";
  return { vin, connected, connectionId: textOf(ConnectionId), at };
}
