import type { Refusal } from "@companion/core/command";

export type CommandAnswer =
  | { result: "done" | "already_so" | "not_permitted" | "not_available" }
  | { result: "refused"; refusal: Refusal };

/** What the signing proxy puts before the car's own words. */
const PROXY_PREFIX = /^(car|vcsec) could not execute command: /;
const ALREADY_SO =
  /already[ _]|^(not_charging|is_charging|complete|requested)$/i;

const refusalPatterns: [RegExp, Refusal][] = [
  [/disconnected/i, "unplugged"],
  [/no_power/i, "no_power"],
  [/cable connected/i, "cable_connected"],
  [/closures_open|door.*open/i, "closures_open"],
  [/not[ _]in[ _]park|not[ _]parked/i, "not_parked"],
  [/cabin comfort/i, "climate_off"],
  [/low[ _](soc|battery)|battery.*low/i, "low_battery"],
  [/(invalid|incorrect|wrong)[ _](pin|password)/i, "wrong_pin"],
  [/user[ _]not[ _]present/i, "nobody_inside"],
];

/** Reads a 200, which may be a refusal. The car's words are dropped, since they could quote a PIN. */
export function answerOf(response: Record<string, unknown>): CommandAnswer {
  if (response.result === true) return { result: "done" };
  const reason = String(response.reason).replace(PROXY_PREFIX, "");
  if (ALREADY_SO.test(reason)) return { result: "already_so" };
  if (/unauthorized/i.test(reason)) return { result: "not_permitted" };
  if (/not[ _]supported|non-motorized/i.test(reason))
    return { result: "not_available" };
  const match = refusalPatterns.find(([pattern]) => pattern.test(reason));
  return { result: "refused", refusal: match?.[1] ?? "other" };
}
