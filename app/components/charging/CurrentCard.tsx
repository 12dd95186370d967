import {
  currentObstacle,
  isHeldBack,
  minutesWith,
  powerAt,
} from "@companion/core/charging";
import { chargeCurrentRange } from "@companion/core/commandCatalogue";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Stepper } from "components/kit/Stepper";
import { Txt } from "components/kit/Txt";
import { useChargeClock } from "hooks/useChargeClock";
import { useChargeSetting } from "hooks/useChargeSetting";
import { useChargeView } from "hooks/useChargeView";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "utils/theme";
import { SettingStatus } from "./SettingStatus";

export function CurrentCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useChargeClock();
  const view = useChargeView();
  const { nominalCapacityKWh } = useVehicle();
  const setting = useChargeSetting("set_charging_amps");
  const { wanted, command } = setting;
  const { askedA, maxA } = view;
  const amps = wanted ?? askedA;
  const obstacle = currentObstacle(view);
  const label = t("charging.current.label");
  const title = (
    <Txt variant="heading" role="heading" aria-level={2}>
      {label}
    </Txt>
  );
  const range = {
    min: format.current(chargeCurrentRange.min),
    max: format.current(maxA),
  };

  if (obstacle || amps === null || maxA === null)
    return (
      <Card style={styles.card}>
        {title}
        <Txt tone="muted" testID="current-obstacle">
          {t(`charging.current.${obstacle ?? "unknown"}`, range)}
        </Txt>
        {command.state && (
          <SettingStatus setting={setting} hint="" testID="current" />
        )}
      </Card>
    );

  function hint(): string {
    if (wanted !== null)
      return t("charging.inCar", { value: format.current(askedA) });
    if (isHeldBack(view)) return t("charging.current.heldBack", range);
    return t(
      view.plugged ? "charging.current.range" : "charging.current.unplugged",
      range,
    );
  }

  const forecast = wanted !== null;
  const powerKW = powerAt(view, amps);
  return (
    <Card style={styles.card}>
      {title}
      <Stepper
        label={label}
        value={amps}
        min={chargeCurrentRange.min}
        max={Math.min(maxA, chargeCurrentRange.max)}
        onChange={setting.choose}
        format={format.current}
        pending={forecast}
        disabled={command.disabled}
        testID="current"
      />
      {view.flowing && (
        <FigureRow>
          <Figure
            label={t("charging.figures.flowing")}
            {...format.parts("current", view.flowingA)}
            testID="current-flowing"
          />
          <Figure
            label={t(
              forecast
                ? "charging.figures.wouldGive"
                : "charging.figures.power",
            )}
            {...format.parts(
              "power",
              powerKW,
              Number.isInteger(powerKW) ? 0 : 1,
            )}
            testID="current-power"
          />
          <Figure
            label={t(
              forecast ? "charging.figures.wouldEnd" : "charging.figures.ends",
            )}
            value={clock.after(
              minutesWith(view, nominalCapacityKWh, { amps: wanted }),
            )}
            testID="current-finish"
          />
        </FigureRow>
      )}
      <SettingStatus setting={setting} hint={hint()} testID="current" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.m } });
