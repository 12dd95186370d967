import type { CommandName } from "@companion/core/commandCatalogue";
import { SHARED_TEXT, type CommandParams } from "@companion/core/commandParams";
import type { Position } from "@companion/core/geo";

export interface BodyContext {
  /** Through Tesla's signing proxy, which numbers two of the levels from 1. */
  signed: boolean;
  now: number;
  position: Position | null;
}

/** The JSON that Tesla expects for a command whose parameters have been checked. */
export function commandBody(
  name: CommandName,
  params: CommandParams,
  { signed, now, position }: BodyContext,
): object {
  const level = (key: string): number => Number(params[key]) + (signed ? 1 : 0);
  switch (name) {
    case "remote_seat_heater_request":
      // Unsigned cars know the seat as `heater`.
      return { ...params, heater: params.seat_position };
    case "remote_seat_cooler_request":
      return { ...params, seat_cooler_level: level("seat_cooler_level") };
    case "set_cop_temp":
      return { cop_temp: level("cop_temp") };
    case "set_bioweapon_mode":
    case "set_preconditioning_max":
      return { manual_override: false, ...params };
    case "window_control":
      // Unsigned cars close their windows only for someone who stands near them.
      return signed ? params : { ...position, ...params };
    case "navigation_request":
      return {
        type: "share_ext_content_raw",
        locale: "en-US",
        timestamp_ms: now,
        ...params,
        value: { [SHARED_TEXT]: params.value },
      };
    default:
      return params;
  }
}
