import { cabinTempRange } from "@companion/core/commandCatalogue";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Slider } from "components/kit/Slider";
import { useCommand } from "hooks/useCommand";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CommandStatus } from "./CommandStatus";

const MIDDLE_C = (cabinTempRange.min + cabinTempRange.max) / 2;

export function TemperatureCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const car = useSnapshot(({ driverTempC, cabinC, outsideC }) => ({
    driverTempC,
    cabinC,
    outsideC,
  }));
  const control = useCommand("set_temps");
  const [dragged, setDragged] = useState<number | null>(null);
  const asked = control.pending
    ? Number(control.state?.params.driver_temp)
    : null;
  const shown = dragged ?? asked ?? car.driverTempC;

  function commit(celsius: number): void {
    setDragged(null);
    void control.send("set_temps", {
      driver_temp: celsius,
      passenger_temp: celsius,
    });
  }

  return (
    <Card>
      <FigureRow>
        <Figure
          label={t("commands.climate.target")}
          {...format.parts("temperature", shown, 1)}
          tone={shown === car.driverTempC ? "green" : "muted"}
          testID="temperature-target"
        />
        <Figure
          label={t("commands.climate.cabin")}
          {...format.parts("temperature", car.cabinC)}
        />
        <Figure
          label={t("commands.climate.outside")}
          {...format.parts("temperature", car.outsideC)}
        />
      </FigureRow>
      <Slider
        {...cabinTempRange}
        label={t("commands.climate.temperature")}
        value={shown ?? MIDDLE_C}
        valueText={format.temperature(shown, 1)}
        onChange={setDragged}
        onCommit={commit}
        onCancel={() => setDragged(null)}
        disabled={control.disabled}
        testID="temperature"
      />
      <CommandStatus control={control} testID="temperature-status" />
    </Card>
  );
}
