import type { AlertEvent, AlertType } from "@companion/core/alert";
import Automation from "@material-symbols/svg-400/rounded/automation.svg";
import LowBattery from "@material-symbols/svg-400/rounded/battery_android_alert.svg";
import Bolt from "@material-symbols/svg-400/rounded/bolt.svg";
import Unlocked from "@material-symbols/svg-400/rounded/lock_open_right.svg";
import Speed from "@material-symbols/svg-400/rounded/speed.svg";
import Tire from "@material-symbols/svg-400/rounded/tire_repair.svg";
import Camera from "@material-symbols/svg-400/rounded/videocam.svg";
import type { Glyph } from "components/kit/Icon";
import type { Tone } from "utils/theme";

export const alertIcons: Record<AlertType, Glyph> = {
  lowBattery: LowBattery,
  chargeComplete: Bolt,
  tirePressure: Tire,
  speed: Speed,
  unlocked: Unlocked,
  sentry: Camera,
  automation: Automation,
};

export function alertTone({ type, values }: AlertEvent): Tone {
  if (type === "chargeComplete" || type === "automation") return "green";
  return type === "sentry" && values.severity === "panic"
    ? "danger"
    : "warning";
}
