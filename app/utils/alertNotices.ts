import {
  type AlertEvent,
  type ExpectedFinish,
  UNREAD_CAP,
} from "@companion/core/alert";
import { i18n } from "i18n";
import { wordAlert } from "./alertWords";
import { createFormatter } from "./formatter";
import type { Notice } from "./notifierTypes";
import { usePreferences } from "./preferences";

const BACKLOG_LINES = 4;

function fromCar(name: string, text: string): string {
  return i18n.t("alerts.notice.fromCar", { name, text });
}

/** One notice for all that is new. `alerts` is newest first, and not empty. */
export function alertNotice(alerts: AlertEvent[]): Notice {
  const preferences = usePreferences.getState();
  const newest = alerts[0]!;
  const { id, vehicleId, vehicleName } = newest;
  if (alerts.length === 1) {
    const { title, body } = wordAlert(newest, preferences);
    return {
      id,
      title,
      body: fromCar(vehicleName, body),
      target: { screen: "Alert", vehicleId, alertId: id },
    };
  }

  // An alarm must not be crowded out by a night of passers-by.
  const isAlarm = ({ type, values }: AlertEvent): boolean =>
    type === "sentry" && values.severity === "panic";
  const lines = [...alerts.filter(isAlarm), ...alerts].map((alert) =>
    fromCar(alert.vehicleName, wordAlert(alert, preferences).title),
  );
  return {
    id: `backlog-${id}`,
    title:
      alerts.length < UNREAD_CAP
        ? i18n.t("alerts.notice.backlog", { count: alerts.length })
        : i18n.t("alerts.notice.longBacklog", { least: UNREAD_CAP }),
    body: [...new Set(lines)].slice(0, BACKLOG_LINES).join("\n"),
    target: { screen: "AlertInbox", vehicleId },
  };
}

export function estimateId(vehicleId: string): string {
  return `estimate-${vehicleId}`;
}

export function estimateNotice(charge: ExpectedFinish): Notice {
  const { vehicleId, vehicleName, finishAt, limitPct } = charge;
  const format = createFormatter(usePreferences.getState());
  const body = i18n.t(
    limitPct === null
      ? "alerts.notice.estimateWithoutLimit"
      : "alerts.notice.estimate",
    { limit: format.percent(limitPct), time: format.time(finishAt) },
  );
  return {
    id: estimateId(vehicleId),
    title: i18n.t("alerts.notice.estimateTitle"),
    body: fromCar(vehicleName, body),
    target: { screen: "Charging", vehicleId },
  };
}
