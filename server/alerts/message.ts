import type { AlertFact } from "@companion/core/alert";
import { roundTo } from "@companion/core/units";

const tireNames = {
  fl: "Front left",
  fr: "Front right",
  rl: "Rear left",
  rr: "Rear right",
};

/** An alert in plain English, for API clients. The app words it from the values instead. */
export function messageOf({ type, values }: AlertFact): string {
  switch (type) {
    case "lowBattery":
      return `Battery at ${values.batteryPct} %, below ${values.threshold} %`;
    case "chargeComplete":
      return values.lastSeenAt
        ? `Charging has probably finished; the car was last seen at ${values.lastSeenAt}`
        : `Charging complete${values.batteryPct === null ? "" : ` at ${values.batteryPct} %`}`;
    case "tirePressure":
      return `${tireNames[values.tire]} tire at ${roundTo(values.pressureBar, 2)} bar, below ${roundTo(values.threshold, 2)} bar`;
    case "speed":
      return `Speed ${Math.round(values.speedKmh)} km/h, above ${Math.round(values.threshold)} km/h`;
    case "unlocked":
      return `Unlocked with nobody inside since ${values.since}${values.lastSeenAt ? `; last seen at ${values.lastSeenAt}` : ""}`;
    case "sentry":
      return values.severity === "panic"
        ? "Sentry Mode set off the alarm"
        : "Sentry Mode noticed activity near the car";
    case "automation":
      return `${values.name}: ${values.text}`;
  }
}
