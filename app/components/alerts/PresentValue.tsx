import type { RuleType } from "@companion/core/alertRule";
import type { Snapshot } from "@companion/core/snapshot";
import { Badge } from "components/kit/Badge";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { finePressure } from "utils/alertWords";
import type { Formatter } from "utils/formatter";

/** `null` while the car has not said. */
function presentValue(
  type: RuleType,
  car: Snapshot,
  format: Formatter,
  t: TFunction,
): string | null {
  switch (type) {
    case "lowBattery":
      return car.batteryPct === null ? null : format.percent(car.batteryPct);
    case "chargeComplete":
      return car.chargeState && t(`alerts.present.${car.chargeState}`);
    case "tirePressure": {
      const known = Object.values(car.tirePressureBar).filter(
        (bar) => bar !== null,
      );
      return known.length === 0
        ? null
        : t("alerts.present.lowest", {
            pressure: finePressure(format, Math.min(...known)),
          });
    }
    case "speed":
      if (car.gear === "P") return t("alerts.present.parked");
      return car.speedKmh === null ? null : format.speed(car.speedKmh);
    case "unlocked":
      if (car.locked === null) return null;
      return t(`alerts.present.${car.locked ? "locked" : "unlocked"}`);
    case "sentry":
      if (car.sentryOn === null) return null;
      return t(`alerts.present.${car.sentryOn ? "sentryOn" : "sentryOff"}`);
  }
}

/** What the car says of the value that a rule watches. */
export function PresentValue({ type }: { type: RuleType }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = useSnapshot((car) => {
    const value = presentValue(type, car, format, t);
    if (value === null) return t("alerts.present.unknown");
    const isCurrent =
      car.presence === "online" && car.feed !== "resting" && !car.stale;
    return t(`alerts.present.${isCurrent ? "now" : "lastSeen"}`, { value });
  });
  return <Badge label={label} testID={`rule-${type}-present`} />;
}
