import { z } from "zod";
import { WORK, distanceKm, type Point } from "../car/geo";
import type { CarState } from "../car/state";
import { command, switches, type Command } from "./command";

const signedOnly = { only: "signed" } as const;
const unsignedOnly = { only: "unsigned" } as const;
const leavesNoTrace = command({}, () => undefined);
const MAX_VOLUME = 10;
const COORDINATES = /(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)/;

function navigate(state: CarState, to: Point, name: string): void {
  const km = distanceKm(state, to) * 1.2;
  state.route = { lat: to.lat, lon: to.lon, name, km, minutes: km * 1.1 };
}

function volumeStep(step: number): Command {
  return command({}, (state) => {
    state.volume = Math.min(MAX_VOLUME, Math.max(0, state.volume + step));
  });
}

export const INFOTAINMENT_COMMANDS: Record<string, Command> = {
  navigation_request: command(
    {
      type: z.literal("share_ext_content_raw"),
      value: z.object({ "android.intent.extra.TEXT": z.string().min(1) }),
    },
    (state, { value }) => {
      const text = value["android.intent.extra.TEXT"];
      const [, lat, lon] = COORDINATES.exec(text) ?? [];
      // There is no geocoder here, so every address lies at the same place.
      navigate(
        state,
        lat && lon ? { lat: Number(lat), lon: Number(lon) } : WORK,
        text,
      );
    },
    { only: "rest" },
  ),
  navigation_gps_request: command(
    { lat: z.number(), lon: z.number() },
    (state, to) => navigate(state, to, "Dropped pin"),
    unsignedOnly,
  ),
  remote_boombox: command({ sound: z.number() }, () => undefined, unsignedOnly),
  set_vehicle_name: command(
    { vehicle_name: z.string() },
    (state, { vehicle_name }) => {
      state.name = vehicle_name;
    },
    signedOnly,
  ),
  set_low_power_mode: switches("lowPowerMode", "enable", signedOnly),
  keep_accessory_power_mode: switches("accessoryPower", "enable", signedOnly),
  schedule_software_update: command({ offset_sec: z.number() }, (state) => {
    if (state.softwareUpdate === "") return "no_update_available";
    state.softwareUpdate = "scheduled";
  }),
  cancel_software_update: command({}, (state) => {
    if (state.softwareUpdate === "scheduled")
      state.softwareUpdate = "available";
  }),
  media_toggle_playback: command({}, (state) => {
    state.mediaPlaying = !state.mediaPlaying;
  }),
  media_next_track: leavesNoTrace,
  media_prev_track: leavesNoTrace,
  media_next_fav: leavesNoTrace,
  media_prev_fav: leavesNoTrace,
  media_volume_up: volumeStep(1 / 3),
  media_volume_down: volumeStep(-1 / 3),
  adjust_volume: command(
    { volume: z.number() },
    (state, { volume }, { signed }) => {
      if (volume < 0 || volume > MAX_VOLUME + (signed ? 0 : 1))
        return "invalid_value";
      if (!state.userPresent) return "user_not_present";
      state.volume = volume;
    },
  ),
};
