import type { Reading, Snapshot } from "./snapshot";

export function isInGear({ gear }: Pick<Snapshot, "gear">): boolean {
  return gear !== null && gear !== "P";
}

/** Driving or charging. A car that falls silent in this state has lost its signal, not gone to sleep. */
export function isUnderWay(
  snapshot: Pick<Snapshot, "gear" | "chargeState">,
): boolean {
  return isInGear(snapshot) || snapshot.chargeState === "charging";
}

function chargeStateOf({ chargePhase }: Snapshot): Snapshot["chargeState"] {
  if (chargePhase === "noPower") return "stopped";
  return chargePhase === "starting" ? "charging" : chargePhase;
}

function chargerTypeOf({
  chargePhase,
  fastCharger,
}: Snapshot): Snapshot["chargerType"] {
  if (chargePhase === "disconnected") return "none";
  if (chargePhase === null || fastCharger === null) return null;
  return fastCharger ? "DC" : "AC";
}

function stateOf(snapshot: Snapshot): Snapshot["state"] {
  if (snapshot.presence !== "online") return snapshot.presence;
  if (isInGear(snapshot)) return "driving";
  return snapshot.chargeState === "charging" ? "charging" : "online";
}

/** Lays a reading over a snapshot and works out the spec's derived fields. Leaves the times alone. */
export function mergeReading(before: Snapshot, reading: Reading): Snapshot {
  const merged: Record<string, unknown> = { ...before };
  for (const [name, value] of Object.entries(reading)) {
    if (value === undefined) continue;
    const isGroup = typeof value === "object" && value !== null;
    merged[name] = isGroup ? { ...(merged[name] as object), ...value } : value;
  }
  const after = merged as Snapshot;
  after.chargeState = chargeStateOf(after);
  after.chargerType = chargerTypeOf(after);
  after.state = stateOf(after);
  after.powerKW =
    after.chargeState === "charging" ? after.chargePowerKW : after.drivePowerKW;
  after.sentryEvent =
    after.sentryActivity === null ? null : after.sentryActivity !== "none";
  return after;
}
