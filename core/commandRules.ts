import {
  catalogue,
  chargeCurrentRange,
  type CommandName,
} from "./commandCatalogue";
import {
  checkParams,
  type CommandParams,
  type NumberParam,
  type ParamsCheck,
  type ParamSpecs,
} from "./commandParams";
import type { VehicleLink } from "./vehicle";

export const commandBars = [
  "relink_required",
  "not_permitted",
  "not_available",
  "owner_only",
  "proxy_required",
  "key_required",
] as const;
export type CommandBar = (typeof commandBars)[number];

export type CommandLink = Pick<
  VehicleLink,
  "scopes" | "accessType" | "active" | "relinkRequired" | "equipment"
>;

/** Why this link may not use a command, or `null` if it may. Without `params`, whether it may use it at all. */
export function commandBar(
  link: CommandLink,
  server: { signingProxy: boolean },
  name: CommandName,
  params: CommandParams = {},
): CommandBar | null {
  const spec = catalogue[name];
  const { equipment, scopes } = link;
  if (link.relinkRequired || !link.active) return "relink_required";
  const permitted =
    scopes.includes("vehicle_cmds") ||
    (spec.chargingScope && scopes.includes("vehicle_charging_cmds"));
  if (!permitted) return "not_permitted";
  if (spec.fitted?.(equipment, params) === false) return "not_available";
  if (spec.signedOnly && equipment.signingRequired === false)
    return "not_available";
  if (spec.ownerOnly && link.accessType !== "owner") return "owner_only";
  if (spec.neverSigned || !equipment.signingRequired) return null;
  if (!server.signingProxy) return "proxy_required";
  return equipment.keyPaired === false ? "key_required" : null;
}

/** A command's parameters, with the current capped at what the attached charger gives. */
export function paramsOf(
  name: CommandName,
  maxCurrentA: number | null = null,
): ParamSpecs {
  const { params } = catalogue[name];
  const capped =
    name === "set_charging_amps" &&
    maxCurrentA !== null &&
    maxCurrentA >= chargeCurrentRange.min;
  if (!capped) return params;
  const amps = params.charging_amps as NumberParam;
  return { charging_amps: { ...amps, max: maxCurrentA } };
}

export function checkCommand(
  name: CommandName,
  given: Record<string, unknown>,
  maxCurrentA: number | null = null,
): ParamsCheck {
  const specs = paramsOf(name, maxCurrentA);
  const check = checkParams(specs, given);
  const capped = specs !== catalogue[name].params;
  return !check.ok && capped && check.field === "charging_amps"
    ? { ...check, message: `${check.message}, the attached charger's maximum` }
    : check;
}

export function takesPin(name: CommandName): boolean {
  return Object.values(catalogue[name].params).some(
    ({ kind }) => kind === "pin",
  );
}

export function asksFirst(name: CommandName, params: CommandParams): boolean {
  return catalogue[name].asksFirst?.(params) ?? false;
}
