import { readFileSync } from "node:fs";
import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, type Reading } from "@companion/core/snapshot";
import { HOUR } from "@companion/core/time";
import { parse } from "csv-parse/sync";
import { SignalDecoder } from "../server/tesla/telemetrySignals";
import { decodeVehicleData } from "../server/tesla/vehicleData";
import { sharedFile } from "./shared";
import type { World } from "./world";

export interface LogEntry {
  at: number;
  source: "poll" | "stream" | "status";
  reading: Reading;
}

const text = (name: string) =>
  readFileSync(sharedFile(`payloads/${name}`), "utf8");

/** A Fleet Telemetry log's batches, with values as the MQTT dispatcher would publish them. */
export function telemetryBatches(name: string) {
  return text(name)
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line))
    .map(({ createdAt, data }) => ({
      at: Date.parse(createdAt),
      signals: Object.fromEntries(
        data.map(({ key, value }: any) => [
          key,
          Object.values(value)[0] ?? null,
        ]),
      ),
    }));
}

export function telemetryLog(name: string): LogEntry[] {
  const decoder = new SignalDecoder();
  let snapshot = emptySnapshot;
  return telemetryBatches(name).map(({ at, signals }) => {
    const reading = decoder.decode(signals, snapshot);
    snapshot = mergeReading(snapshot, reading);
    return { at, source: "stream", reading };
  });
}

function pythonValue(cell: string) {
  if (cell === "None") return null;
  if (cell === "True" || cell === "False") return cell === "True";
  return Number.isNaN(Number(cell)) ? cell : Number(cell);
}

/**
 * A TeslaFi export, through the decoder of `vehicle_data`. Its times are local and name no zone: they are read
 * as UTC, and with `mendClockChange` the hour that repeats when the clocks go back is moved on.
 */
export function teslaFiLog(
  name: string,
  { mendClockChange = true } = {},
): LogEntry[] {
  const rows: Record<string, string>[] = parse(text(name), {
    columns: true,
    bom: true,
  });
  let shift = 0;
  let last = -Infinity;
  return rows.flatMap((row): LogEntry[] => {
    const local = Date.parse(`${row.Date.replace(" ", "T")}Z`);
    if (mendClockChange && local < last) shift += HOUR;
    last = local;
    const at = local + shift;
    const presence = row.state;
    if (presence !== "online" && presence !== "asleep") return [];
    // A blank row is a pause in polling: only the state was asked for.
    if (row.battery_level === "")
      return [{ at, source: "status", reading: { presence } }];
    const cells = Object.entries(row).filter(([, cell]) => cell !== "");
    const block = {
      ...Object.fromEntries(
        cells.map(([key, cell]) => [key, pythonValue(cell)]),
      ),
      timestamp: at,
    };
    const { reading } = decodeVehicleData({
      charge_state: block,
      climate_state: block,
      drive_state: block,
      vehicle_state: block,
    });
    return [{ at, source: "poll", reading }];
  });
}

/** Feeds a log to a car at the log's own pace, from now on. The car's poller is stopped, so that only the log speaks. */
export async function replay(
  world: World,
  vin: string,
  log: LogEntry[],
  afterEach: (entry: LogEntry) => void = () => {},
) {
  world.services.polling.of(vin)!.stop();
  const offset = world.clock.now() - log[0].at;
  for (const entry of log) {
    const { source, reading } = entry;
    const at = entry.at + offset;
    await world.advance(Math.max(0, at - world.clock.now()));
    const stampedAt = source === "poll" ? at : undefined;
    await world.services.fleet.report(vin, { source, reading, stampedAt });
    afterEach(entry);
  }
  await world.settle();
}
