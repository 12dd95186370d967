import type { AlertEvent } from "@companion/core/alert";
import type { Preferences } from "@companion/core/account";
import { DAY } from "@companion/core/time";
import { i18n } from "i18n";
import { createFormatter, type Formatter } from "./formatter";

export interface AlertWords {
  title: string;
  body: string;
}

/** With a decimal more than elsewhere, so that 2.58 bar does not read as "2.6, below 2.6". */
export function finePressure(format: Formatter, bar: number | null): string {
  const inPsi = format.toDisplay("pressure", 1) > 1;
  return format.pressure(bar, inPsi ? 1 : 2);
}

/** An alert in the reader's language, units and numerals. */
export function wordAlert(
  { type, values, at }: AlertEvent,
  preferences: Preferences,
): AlertWords {
  const t = i18n.getFixedT(preferences.language);
  const format = createFormatter(preferences);
  const clock = (moment: string): string =>
    Date.parse(at) - Date.parse(moment) < DAY / 2
      ? format.time(moment)
      : format.dateTime(moment);

  switch (type) {
    case "lowBattery":
      return {
        title: t("alerts.lowBattery.title", {
          level: format.percent(values.batteryPct),
        }),
        body: t(
          values.rangeKm === null
            ? "alerts.lowBattery.body"
            : "alerts.lowBattery.bodyWithRange",
          {
            threshold: format.percent(values.threshold),
            range: format.distance(values.rangeKm),
          },
        ),
      };
    case "chargeComplete":
      if (values.lastSeenAt !== null)
        return {
          title: t("alerts.chargeComplete.probableTitle"),
          body: t("alerts.chargeComplete.probableBody", {
            time: clock(values.lastSeenAt),
          }),
        };
      return {
        title: t("alerts.chargeComplete.title"),
        body:
          values.batteryPct === null
            ? t("alerts.chargeComplete.bodyWithoutLevel")
            : t("alerts.chargeComplete.body", {
                level: format.percent(values.batteryPct),
              }),
      };
    case "tirePressure":
      return {
        title: t(`alerts.tirePressure.title.${values.tire}`),
        body: t("alerts.tirePressure.body", {
          pressure: finePressure(format, values.pressureBar),
          threshold: finePressure(format, values.threshold),
        }),
      };
    case "speed":
      return {
        title: t("alerts.speed.title", {
          speed: format.speed(values.speedKmh),
        }),
        body: t("alerts.speed.body", {
          threshold: format.speed(values.threshold),
        }),
      };
    case "unlocked":
      return {
        title: t("alerts.unlocked.title"),
        body:
          values.lastSeenAt === null
            ? t("alerts.unlocked.body", { since: clock(values.since) })
            : t("alerts.unlocked.lastSeenBody", {
                time: clock(values.lastSeenAt),
              }),
      };
    case "sentry":
      return {
        title: t(`alerts.sentry.title.${values.severity}`),
        body: t(`alerts.sentry.body.${values.severity}`),
      };
    case "automation":
      return { title: values.name, body: values.text };
  }
}
