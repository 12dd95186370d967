import type { CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import type { Snapshot } from "@companion/core/snapshot";
import Bolt from "@material-symbols/svg-400/rounded/bolt.svg";
import Horn from "@material-symbols/svg-400/rounded/campaign.svg";
import CarFront from "@material-symbols/svg-400/rounded/directions_car.svg";
import Port from "@material-symbols/svg-400/rounded/ev_station.svg";
import Lights from "@material-symbols/svg-400/rounded/backlight_high.svg";
import Locked from "@material-symbols/svg-400/rounded/lock.svg";
import Unlocked from "@material-symbols/svg-400/rounded/lock_open_right.svg";
import Luggage from "@material-symbols/svg-400/rounded/luggage.svg";
import Fan from "@material-symbols/svg-400/rounded/mode_fan.svg";
import Air from "@material-symbols/svg-400/rounded/air.svg";
import Camera from "@material-symbols/svg-400/rounded/videocam.svg";
import Defrost from "@material-symbols/svg-400/rounded/windshield_defrost_front.svg";
import type { Glyph } from "components/kit/Icon";
import type { TFunction } from "i18next";

/** A tile for the car's present state. */
export interface Tile {
  icon: Glyph;
  title: string;
  /** Absent where there is no state, as for the horn. */
  state?: string;
  /** Running, or left open. */
  lit?: "on" | "open" | false | null;
  /** What a tap sends. */
  command: CommandName;
  params?: CommandParams;
}

type StateName =
  | "locked"
  | "unlocked"
  | "open"
  | "closed"
  | "windowsOpen"
  | "windowsClosed"
  | "on"
  | "off";

function either(
  t: TFunction,
  value: boolean | null,
  yes: StateName,
  no: StateName,
): string {
  return value === null
    ? t("common.unknown")
    : t(`commands.states.${value ? yes : no}`);
}

/** Where the state is unknown, a tap sends the harmless one of the two commands. */
export const tiles = {
  lock: ({ locked }, t) => ({
    icon: locked === false ? Unlocked : Locked,
    title: t(`commands.names.${locked ? "door_unlock" : "door_lock"}`),
    state: either(t, locked, "locked", "unlocked"),
    lit: locked === false && "open",
    command: locked ? "door_unlock" : "door_lock",
  }),
  frunk: ({ frontTrunkOpen }, t) => ({
    icon: CarFront,
    title: t("commands.tiles.frunk"),
    state: either(t, frontTrunkOpen, "open", "closed"),
    lit: frontTrunkOpen && "open",
    command: "actuate_trunk",
    params: { which_trunk: "front" },
  }),
  trunk: ({ rearTrunkOpen }, t) => ({
    icon: Luggage,
    title: t("commands.tiles.trunk"),
    state: either(t, rearTrunkOpen, "open", "closed"),
    lit: rearTrunkOpen && "open",
    command: "actuate_trunk",
    params: { which_trunk: "rear" },
  }),
  windows: ({ windowsOpen }, t) => ({
    icon: Air,
    title: t("commands.names.window_control"),
    state: either(t, windowsOpen, "windowsOpen", "windowsClosed"),
    lit: windowsOpen && "open",
    command: "window_control",
    params: { command: windowsOpen === false ? "vent" : "close" },
  }),
  flash: (_, t) => ({
    icon: Lights,
    title: t("commands.names.flash_lights"),
    command: "flash_lights",
  }),
  honk: (_, t) => ({
    icon: Horn,
    title: t("commands.names.honk_horn"),
    command: "honk_horn",
  }),
  climate: ({ climateOn }, t) => ({
    icon: Fan,
    title: t("commands.tiles.climate"),
    state: either(t, climateOn, "on", "off"),
    lit: climateOn && "on",
    command: climateOn ? "auto_conditioning_stop" : "auto_conditioning_start",
  }),
  defrost: ({ defrostOn }, t) => ({
    icon: Defrost,
    title: t("commands.names.set_preconditioning_max"),
    state: either(t, defrostOn, "on", "off"),
    lit: defrostOn && "on",
    command: "set_preconditioning_max",
    params: { on: !defrostOn },
  }),
  port: ({ chargePortOpen, chargeState }, t) => {
    const pluggedIn = chargeState !== null && chargeState !== "disconnected";
    return {
      icon: Port,
      title: t("commands.tiles.port"),
      state: pluggedIn
        ? t("commands.states.pluggedIn")
        : either(t, chargePortOpen, "open", "closed"),
      lit: pluggedIn ? "on" : chargePortOpen && "open",
      // With a cable in, opening releases its latch.
      command:
        chargePortOpen && !pluggedIn
          ? "charge_port_door_close"
          : "charge_port_door_open",
    };
  },
  charging: ({ chargeState }, t) => {
    const states = {
      disconnected: "unplugged",
      stopped: "off",
      charging: "on",
      complete: "complete",
    } as const;
    return {
      icon: Bolt,
      title: t("commands.tiles.charging"),
      state: chargeState
        ? t(`commands.states.${states[chargeState]}`)
        : t("common.unknown"),
      lit: chargeState === "charging" && "on",
      command: chargeState === "charging" ? "charge_stop" : "charge_start",
    };
  },
  sentry: ({ sentryOn }, t) => ({
    icon: Camera,
    title: t("commands.names.set_sentry_mode"),
    state: either(t, sentryOn, "on", "off"),
    lit: sentryOn && "on",
    command: "set_sentry_mode",
    params: { on: !sentryOn },
  }),
} satisfies Record<string, (snapshot: Snapshot, t: TFunction) => Tile>;

export type TileName = keyof typeof tiles;
