import type { Reading } from "./snapshot";

/** Below every setting's step, and above what Tesla's own rounding moves a value by. */
const TOLERANCE = 0.24;

function agrees(name: string, wanted: unknown, found: unknown): boolean | null {
  if (found === null || found === undefined) return null;
  if (typeof wanted === "object")
    return showsEffect(wanted as Reading, found as Reading);
  if (typeof wanted === "number")
    return Math.abs(wanted - Number(found)) < TOLERANCE;
  if (name !== "chargePhase") return wanted === found;
  const charging = found === "starting" || found === "charging";
  return wanted === "starting" ? charging || found === "complete" : !charging;
}

/** Whether the car's state shows a command's effect; `null` if it does not tell. The effect's first field decides that. */
export function showsEffect(effect: Reading, state: Reading): boolean | null {
  const verdicts = Object.entries(effect).map(([name, wanted]) =>
    agrees(name, wanted, state[name as keyof Reading]),
  );
  return verdicts[0] === null ? null : !verdicts.includes(false);
}

/** The same fields, made unknown. */
export function blanked(effect: Reading): Reading {
  return Object.fromEntries(
    Object.entries(effect).map(([name, value]) => [
      name,
      typeof value === "object" && value ? blanked(value as Reading) : null,
    ]),
  );
}
