import type { Condition } from "@companion/core/automationCondition";
import type { Position } from "@companion/core/geo";
import Battery from "@material-symbols/svg-400/rounded/battery_full.svg";
import Bolt from "@material-symbols/svg-400/rounded/bolt.svg";
import Thermometer from "@material-symbols/svg-400/rounded/device_thermostat.svg";
import Car from "@material-symbols/svg-400/rounded/directions_car.svg";
import Pin from "@material-symbols/svg-400/rounded/location_on.svg";
import Clock from "@material-symbols/svg-400/rounded/schedule.svg";
import Weather from "@material-symbols/svg-400/rounded/thermostat.svg";
import type { Glyph } from "components/kit/Icon";

interface ConditionKind {
  kind: Condition["kind"];
  icon: Glyph;
  /** What it starts as; `null` if it cannot be added. */
  start: Condition | null;
}

function offer(icon: Glyph, start: Condition): ConditionKind {
  return { kind: start.kind, icon, start };
}

/** A place starts where the car is. */
export function conditionKinds(car: Position | null): ConditionKind[] {
  const days = [0, 1, 2, 3, 4, 5, 6];
  return [
    offer(Clock, { kind: "time", op: "at", value: { days, time: "07:30" } }),
    {
      kind: "location",
      icon: Pin,
      start: car && {
        kind: "location",
        op: "inside",
        value: { ...car, radiusKm: 0.2 },
      },
    },
    offer(Thermometer, { kind: "cabinTemp", op: "above", value: 40 }),
    offer(Weather, { kind: "outsideTemp", op: "below", value: 5 }),
    offer(Battery, { kind: "battery", op: "below", value: 30 }),
    offer(Bolt, { kind: "chargeState", op: "is", value: "disconnected" }),
    offer(Car, { kind: "vehicleState", op: "isNot", value: "driving" }),
  ];
}
